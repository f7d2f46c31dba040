import { checkInClosed, isBefore, lapse } from '@rental/rules'
import { t } from '../lang/i18n'
import { changeBooking } from './bookingChanges'
import { isCarBack, lockScene, type Scene } from './carScene'
import { closeBooking } from './closing'
import type { Dependencies, Transaction } from './dependencies'
import { settleBooking } from './money/settling'
import { queuePush } from './outbox'

const hasStarted = ({ booking }: Scene, now: Date) => !isBefore(now, booking.startAt)

/** The renter is asking for the car, and is turned away through no fault of theirs. */
const isTurnedAway = (scene: Scene, now: Date) => {
  const { booking, holder } = scene
  const closed = checkInClosed({ ...booking, carBack: isCarBack(scene) }, now)
  const carOverdue = closed?.code === 'car_not_back' && holder !== null && isBefore(holder.endAt, now)
  const holdNotTried = !closed && booking.checkedInAt !== null && booking.depositState === 'scheduled' && hasStarted(scene, now)
  return carOverdue || holdNotTried
}

const excuseIfLetDown = async (tx: Transaction, scene: Scene, arriving: boolean) => {
  const { booking } = scene
  const now = tx.clock.now()
  if (booking.excused) {
    return booking
  }
  if (!isCarBack(scene) && hasStarted(scene, now)) {
    await queuePush(tx, booking.userId, { title: t('rentals.push.notBack.title'), body: t('rentals.push.notBack.body'), bookingId: booking.id })
    return changeBooking(tx, booking, { excused: true })
  }
  return arriving && isTurnedAway(scene, now) ? changeBooking(tx, booking, { excused: true }) : booking
}

/** Applies to a confirmed booking what the passing of time has done to it, and answers the booking as it then is. */
export const catchUpIn = async (tx: Transaction, scene: Scene, { arriving = false } = {}) => {
  if (scene.booking.status !== 'confirmed') {
    return scene.booking
  }
  const booking = await excuseIfLetDown(tx, scene, arriving)
  const status = lapse(booking, tx.clock.now())
  // An unlock in flight decides: its ack starts the rental, and its failure excuses the renter.
  if (!status || scene.inFlight?.bookingId === booking.id) {
    return booking
  }
  return closeBooking(tx, booking, status === 'no_show' ? { status } : { status, fee: false, why: t('rentals.neverStarted') })
}

/** In a transaction of its own, so that it stands when the request that follows is refused. Answers whether anything changed. */
export const catchUp = async (deps: Dependencies, seen: { id: string, carId: string }, options?: { arriving: boolean }) => {
  const { before, after } = await deps.transaction(async (tx) => {
    const scene = await lockScene(tx, seen)
    return { before: scene.booking, after: await catchUpIn(tx, scene, options) }
  })
  if (after.status !== before.status) {
    await settleBooking(deps, seen.id)
  }
  return after !== before
}
