import { commandAnswered, isBefore, openedUnwanted } from '@rental/rules'
import { and, desc, eq, gt, lte } from 'drizzle-orm'
import type { CarReply } from '../gateways/cars'
import { t } from '../lang/i18n'
import type { BookingRow } from '../models/bookings'
import { cars, type CarRow } from '../models/catalog'
import { carReplies, lockCommands, type CommandRow } from '../models/rentals'
import { alertStaff } from './alerts'
import { catchUpIn } from './arrivals'
import { sendOwedLock } from './automaticLocks'
import { changeStatus, lockBooking } from './bookingChanges'
import { carIsTracked, lockCar, reportedOdometer, type CarScene } from './carScene'
import { withdrawFailureAlert } from './commandFailures'
import type { Dependencies, Transaction } from './dependencies'
import { markCarReported } from './inspections'
import { settleBooking } from './money/settling'
import { queuePush } from './outbox'
import { forgetOwedLock, oweLock } from './owedLocks'
import { finishReturn } from './returns'

const COMMANDS_REMEMBERED = 20

/** What is left to do after the commit. */
interface Sequel {
  completedId?: string
  lockAgain?: boolean
}

interface Answer extends CarScene {
  reply: CarReply
  /** As it was before the reply. Undefined when the car acted on no command that we know of. */
  command: CommandRow | undefined
  lastAsked: CommandRow | undefined
  /** The command's booking, unless it has since moved to another car. */
  booking: BookingRow | null
  /** The car has done something since, so this says nothing of its doors now. */
  overtaken: boolean
}

const setLocked = (tx: Transaction, car: CarRow, locked: boolean) => tx.db.update(cars).set({ locked }).where(eq(cars.id, car.id))

const startRental = async (tx: Transaction, car: CarRow, booking: BookingRow) => {
  const reported = reportedOdometer(car, tx.clock.now())
  if (reported !== null) {
    await markCarReported(tx, booking)
  }
  return changeStatus(tx, booking, 'active', { unlockedAt: tx.clock.now(), kmStart: reported ?? booking.kmStart })
}

const followUnlock = async (tx: Transaction, answer: Answer): Promise<Sequel> => {
  const { car, holder, command, reply } = answer
  const awaited = command?.state === 'sent'
  const caughtUp = answer.booking && await catchUpIn(tx, { ...answer, booking: answer.booking })
  const booking = caughtUp?.status === 'confirmed' && !holder ? await startRental(tx, car, caughtUp) : caughtUp
  if (answer.overtaken) {
    return {}
  }

  const ownRental = booking?.status === 'active'
  const rental = ownRental ? booking : holder
  const lockAgain = openedUnwanted({ lastAsked: answer.lastAsked?.action, rented: rental !== null, awaited })
  const bookingId = command?.bookingId ?? null
  await setLocked(tx, car, false)
  // With neither, staff opened an idle car and are left to lock it.
  await (lockAgain || rental
    ? oweLock(tx, { carId: car.id, bookingId: lockAgain ? bookingId : rental?.id, onClosing: !lockAgain })
    : forgetOwedLock(tx, car.id))

  if (ownRental && !awaited && (lockAgain || car.locked || !holder)) {
    const note = lockAgain ? 'lockedAgain' : 'openedLate'
    await queuePush(tx, booking.userId, { title: t(`rentals.push.${note}.title`), body: t(`rentals.push.${note}.body`), bookingId: booking.id })
  } else if (!ownRental && lockAgain) {
    await alertStaff(tx, { kind: 'opened_late', subject: `${car.id}:${reply.id}`, message: t('rentals.alerts.openedLate', { plate: car.plate }), bookingId })
  }
  return { lockAgain }
}

const followLock = async (tx: Transaction, { car, booking, lastAsked, overtaken }: Answer): Promise<Sequel> => {
  if (overtaken) {
    return {}
  }
  await setLocked(tx, car, true)
  await forgetOwedLock(tx, car.id)
  // A renter who has since asked for an unlock may have gone back for something.
  const completed = booking && lastAsked?.action === 'lock' && await finishReturn(tx, car, booking)
  return completed ? { completedId: booking.id } : {}
}

const takeReply = async (tx: Transaction, carId: string, heard: CarReply): Promise<Sequel> => {
  const scene = await lockCar(tx, carId)
  const now = tx.clock.now()
  const reply = { ...heard, at: isBefore(now, heard.at) ? now : heard.at }
  const moved = reply.fits.length > 0
  const recorded = await tx.db.insert(carReplies).values({ carId, replyId: reply.id, text: reply.text, moved, at: reply.at }).onConflictDoNothing().returning()
  if (recorded.length === 0) {
    return {}
  }
  if (!moved) {
    // It may answer something else altogether, so a command in flight keeps its 20 seconds.
    await tx.db.update(lockCommands).set({ outcome: t('rentals.unexpectedReply', { text: reply.text }) })
      .where(and(eq(lockCommands.carId, carId), eq(lockCommands.state, 'sent')))
    return {}
  }

  const recent = await tx.db.select().from(lockCommands).where(eq(lockCommands.carId, carId)).orderBy(desc(lockCommands.seq)).limit(COMMANDS_REMEMBERED)
  const command = commandAnswered(recent, reply, now)
  const booking = command?.bookingId ? await lockBooking(tx, command.bookingId) : null
  if (command) {
    await withdrawFailureAlert(tx, command)
    await tx.db.update(lockCommands).set({ state: 'acked', outcome: reply.text, answeredAt: reply.at, askAt: null }).where(eq(lockCommands.id, command.id))
  }
  const overtaken = await tx.db.$count(carReplies, and(eq(carReplies.carId, carId), eq(carReplies.moved, true), gt(carReplies.at, reply.at), lte(carReplies.at, now))) > 0
  const answer = { ...scene, reply, command, lastAsked: recent[0], booking: booking?.carId === carId ? booking : null, overtaken }
  if (command?.action === 'lock') {
    return followLock(tx, answer)
  }
  return command || !reply.fits.includes('lock') ? followUnlock(tx, answer) : {}
}

/** Safe to call again with the same reply, from any process. */
export const hearReply = async (deps: Dependencies, reply: CarReply) => {
  const [car] = await deps.db.select({ id: cars.id }).from(cars).where(and(eq(cars.deviceId, reply.deviceId), carIsTracked)).orderBy(cars.archived).limit(1)
  if (!car) {
    return
  }
  const { completedId, lockAgain } = await deps.transaction((tx) => takeReply(tx, car.id, reply))
  if (lockAgain) {
    await sendOwedLock(deps, car.id)
  }
  if (completedId) {
    await settleBooking(deps, completedId)
  }
}
