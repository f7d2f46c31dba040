import { checkInStateProblem, isBefore, statusPastDeadline } from '@rental/rules'
import { t } from '../lang/i18n'
import { alertStaff } from './alerts'
import { changeBooking } from './bookingChanges'
import { isCarBack, lockScene, type Scene } from './carScene'
import { closeBooking } from './closing'
import type { Dependencies, Transaction } from './dependencies'
import { queuePush } from './outbox'

const hasStarted = ({ booking }: Scene, now: Date) => !isBefore(now, booking.startAt)

/** The renter is asking for the car, and is turned away through no fault of theirs. */
const isTurnedAway = (scene: Scene, now: Date) => {
  const { booking, holder } = scene
  const closed = checkInStateProblem({ ...booking, carBack: isCarBack(scene) }, now)
  const carOverdue = closed?.code === 'car_not_back' && holder !== null && isBefore(holder.endAt, now)
  const holdNotTried =
    !closed && booking.checkedInAt !== null && booking.depositState === 'scheduled' && hasStarted(scene, now)
  return carOverdue || holdNotTried
}

const excuseIfLetDown = async (tx: Transaction, scene: Scene, arriving: boolean) => {
  const { booking } = scene
  const now = tx.clock.now()
  if (booking.excused) {
    return booking
  }
  if (!isCarBack(scene) && hasStarted(scene, now)) {
    await queuePush(tx, booking.userId, {
      title: t('rentals.push.notBack.title'),
      body: t('rentals.push.notBack.body'),
      bookingId: booking.id,
    })
    await alertStaff(tx, {
      kind: 'next_renter_at_risk',
      subject: booking.id,
      message: t('rentals.alerts.renterWaiting', { plate: scene.car.plate }),
      bookingId: booking.id,
    })
    return changeBooking(tx, booking, { excused: true })
  }
  if (scene.car.inMaintenance && hasStarted(scene, now)) {
    await queuePush(tx, booking.userId, {
      title: t('rentals.push.offTheRoad.title'),
      body: t('rentals.push.offTheRoad.body'),
      bookingId: booking.id,
    })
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
  const status = statusPastDeadline(booking, tx.clock.now())
  // An unlock in flight decides: its ack starts the rental, and its failure excuses the renter.
  if (!status || scene.inFlight?.bookingId === booking.id) {
    return booking
  }
  return closeBooking(
    tx,
    booking,
    status === 'no_show' ? { status } : { status, fee: false, why: t('rentals.neverStarted') },
  )
}

/**
 * In a transaction of its own, so that it stands when the request that follows is refused. Answers whether anything
 * changed. Any refund is left to its job, so a slow processor holds up neither a renter nor the next no-show.
 */
export const catchUp = (deps: Dependencies, seen: { id: string; carId: string }, options?: { arriving: boolean }) =>
  deps.transaction(async (tx) => {
    const scene = await lockScene(tx, seen)
    return (await catchUpIn(tx, scene, options)) !== scene.booking
  })
