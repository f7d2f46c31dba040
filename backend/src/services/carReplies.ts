import { findAnsweredCommand, isBefore, mustLockAgain } from '@rental/rules'
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm'
import type { CarReply } from '../gateways/cars'
import { prepared } from '../gateways/database'
import { preparedWrite } from '../gateways/preparedWrite'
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

const { placeholder } = sql

const carOfDevice = prepared('car_of_device', (db) =>
  db
    .select({ id: cars.id })
    .from(cars)
    .where(and(eq(cars.deviceId, placeholder('deviceId')), carIsTracked))
    .orderBy(cars.archived)
    .limit(1),
)

const insertReply = preparedWrite('insert_reply', carReplies, (db, reply) =>
  db.insert(carReplies).values(reply).onConflictDoNothing().returning(),
)

const laterMoves = prepared('later_moves', (db) =>
  db
    .select({ at: carReplies.at })
    .from(carReplies)
    .where(
      and(
        eq(carReplies.carId, placeholder('carId')),
        eq(carReplies.moved, true),
        gt(carReplies.at, placeholder('at')),
        lte(carReplies.at, placeholder('now')),
      ),
    ),
)

const recentCommands = prepared('recent_commands', (db) =>
  db
    .select()
    .from(lockCommands)
    .where(eq(lockCommands.carId, placeholder('carId')))
    .orderBy(desc(lockCommands.seq))
    .limit(COMMANDS_REMEMBERED),
)

const updateCar = preparedWrite('update_car', cars, (db, changes) =>
  db
    .update(cars)
    .set(changes)
    .where(eq(cars.id, placeholder('id'))),
)

const updateCommand = preparedWrite('update_command', lockCommands, (db, changes) =>
  db
    .update(lockCommands)
    .set(changes)
    .where(eq(lockCommands.id, placeholder('id'))),
)

const setLocked = (tx: Transaction, { id }: CarRow, locked: boolean) => tx.sendAhead(updateCar(tx, { locked }, { id }))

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
  const caughtUp = answer.booking && (await catchUpIn(tx, { ...answer, booking: answer.booking }))
  const booking = caughtUp?.status === 'confirmed' && !holder ? await startRental(tx, car, caughtUp) : caughtUp
  if (answer.overtaken) {
    return {}
  }

  const ownRental = booking?.status === 'active'
  const rental = ownRental ? booking : holder
  const lockAgain = mustLockAgain({ lastAsked: answer.lastAsked?.action, rented: rental !== null, awaited })
  const bookingId = command?.bookingId ?? null
  await setLocked(tx, car, false)
  // With neither, staff opened an idle car and are left to lock it.
  await (lockAgain || rental
    ? oweLock(tx, { carId: car.id, bookingId: lockAgain ? bookingId : rental?.id, onClosing: !lockAgain })
    : forgetOwedLock(tx, car.id))

  if (ownRental && !awaited && (lockAgain || car.locked || !holder)) {
    const note = lockAgain ? 'lockedAgain' : 'openedLate'
    await queuePush(tx, booking.userId, {
      title: t(`rentals.push.${note}.title`),
      body: t(`rentals.push.${note}.body`),
      bookingId: booking.id,
    })
  } else if (!ownRental && lockAgain) {
    await alertStaff(tx, {
      kind: 'opened_late',
      subject: `${car.id}:${reply.id}`,
      message: t('rentals.alerts.openedLate', { plate: car.plate }),
      bookingId,
    })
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
  const completed = booking && lastAsked?.action === 'lock' && (await finishReturn(tx, car, booking))
  return completed ? { completedId: booking.id } : {}
}

const takeReply = async (tx: Transaction, carId: string, heard: CarReply): Promise<Sequel> => {
  const scene = await lockCar(tx, carId)
  const now = tx.clock.now()
  const reply = { ...heard, at: isBefore(now, heard.at) ? now : heard.at }
  const moved = reply.fits.length > 0
  const recorded = await insertReply(tx, { carId, replyId: reply.id, text: reply.text, moved, at: reply.at })
  if (recorded.length === 0) {
    return {}
  }
  if (!moved) {
    // It may answer something else altogether, so a command in flight keeps its 20 seconds.
    await tx.db
      .update(lockCommands)
      .set({ outcome: t('rentals.unexpectedReply', { text: reply.text }) })
      .where(and(eq(lockCommands.carId, carId), eq(lockCommands.state, 'sent')))
    return {}
  }

  const recent = await recentCommands(tx, { carId })
  const command = findAnsweredCommand(recent, reply, now)
  const booking = command?.bookingId ? await lockBooking(tx, command.bookingId) : null
  if (command) {
    await withdrawFailureAlert(tx, command)
    await tx.sendAhead(
      updateCommand(tx, { state: 'acked', outcome: reply.text, answeredAt: reply.at, askAt: null }, { id: command.id }),
    )
  }
  const overtaken = (await laterMoves(tx, { carId, at: reply.at, now })).length > 0
  const answer = {
    ...scene,
    reply,
    command,
    lastAsked: recent[0],
    booking: booking?.carId === carId ? booking : null,
    overtaken,
  }
  if (command?.action === 'lock') {
    return followLock(tx, answer)
  }
  return command || !reply.fits.includes('lock') ? followUnlock(tx, answer) : {}
}

/** Safe to call again with the same reply, from any process. */
export const hearReply = async (deps: Dependencies, reply: CarReply) => {
  const [car] = await carOfDevice(deps, { deviceId: reply.deviceId })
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
