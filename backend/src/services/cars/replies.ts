import { findAnsweredCommand, hasTheCar, mustLockAgain } from '@rental/rules'
import type { CarReply } from '../../gateways/cars'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { CommandRow } from '../../models/commands'
import { bookingForUpdate } from '../../queries/bookings'
import { doorsMovedBetween, findCarOfDevice, insertCarReply } from '../../queries/carReports'
import { updateCar } from '../../queries/cars'
import { listRecentCommands, updateCommand } from '../../queries/commands'
import { deleteOwedLock, saveOwedLock } from '../../queries/owedLocks'
import type { Dependencies, Transaction } from '../dependencies'
import { pushToRenter, rentalPush } from '../emails/outbox'
import { alertStaff } from '../office/alerts'
import { settleBooking } from '../payments/movements'
import { applyDeadlines } from '../rentals/deadlines'
import { startRental } from '../rentals/pickUp'
import { finishReturn } from '../rentals/returns'
import { failTimedOutCommand, withdrawFailureAlert } from './commandFailures'
import { dispatchCommand, releaseUnlock, type OpenCommand } from './commands'
import { sendOwedLock } from './owedLocks'
import { actOnReports, notAfter } from './reports'
import { isStarterReply, recordStarterReply } from './starter'
import { carStateForUpdate, type CarState } from './state'

const COMMANDS_REMEMBERED = 20

interface AfterCommit {
  completedBookingId?: string
  lockAgain?: boolean
  releasedUnlock?: OpenCommand
  /** The car has changed hands or its starter is in question, so its last reports may now call for something. */
  judgeAgain?: boolean
}

/** A reply that says that the doors moved, with what it is taken to answer. */
interface MatchedReply extends CarState {
  reply: CarReply
  /** As it was before the reply. Undefined when the car acted on no command that we know of. */
  command: CommandRow | undefined
  newestCommand: CommandRow | undefined
  /** The command's booking, unless it has since moved to another car. */
  booking: BookingRow | null
  /** The doors have moved again since, so this reply does not tell how they are now. */
  outdated: boolean
}

/** An unlock starts a confirmed booking, unless its deadline has closed it or another booking has the car. */
const bookingAfterUnlock = async (tx: Transaction, matched: MatchedReply) => {
  if (!matched.booking) {
    return null
  }
  const booking = await applyDeadlines(tx, { ...matched, booking: matched.booking })
  return booking.status === 'confirmed' && !matched.activeBooking ? startRental(tx, matched.car, booking) : booking
}

const handleUnlocked = async (tx: Transaction, matched: MatchedReply): Promise<AfterCommit> => {
  const { car, activeBooking, command, newestCommand, reply } = matched
  const booking = await bookingAfterUnlock(tx, matched)
  if (matched.outdated) {
    return {}
  }

  const awaited = command?.state === 'sent'
  const ownRental = booking && hasTheCar(booking) ? booking : null
  const rental = ownRental ?? activeBooking
  const lockAgain = mustLockAgain({ lastAsked: newestCommand?.action, rented: rental !== null, awaited })
  const bookingId = command?.bookingId ?? null
  const owed = { carId: car.id, dueAt: tx.clock.steady() }
  await updateCar(tx, car.id, { locked: false, lockedBy: null })
  if (lockAgain) {
    await saveOwedLock(tx, { ...owed, bookingId, onClosing: false })
  } else if (rental) {
    await saveOwedLock(tx, { ...owed, bookingId: rental.id, onClosing: true })
  } else {
    // Staff opened an idle car, and are left to lock it.
    await deleteOwedLock(tx, car.id)
    await updateCar(tx, car.id, { staffUse: car.awaySince ? 'out' : 'opened' })
  }

  const isNewsToRenter = !awaited && (lockAgain || car.locked || !activeBooking)
  if (ownRental && isNewsToRenter) {
    await pushToRenter(tx, ownRental, rentalPush(lockAgain ? 'lockedAgain' : 'openedLate'))
  } else if (!ownRental && lockAgain) {
    const message = t('rentals.alerts.openedLate', { plate: car.plate })
    await alertStaff(tx, { kind: 'opened_late', subject: `${car.id}:${reply.id}`, message, bookingId, carId: car.id })
  }
  return { lockAgain, judgeAgain: car.starter !== 'free' }
}

const senderOf = ({ automatic, byStaff }: CommandRow) => {
  if (automatic) {
    return 'server'
  }
  return byStaff ? 'staff' : 'renter'
}

const handleLocked = async (
  tx: Transaction,
  { car, booking, activeBooking, newestCommand, outdated }: MatchedReply,
  command: CommandRow,
): Promise<AfterCommit> => {
  if (outdated) {
    return {}
  }
  // Staff who lock a car that they never took away are done with it.
  const staffUse = car.staffUse === 'out' ? 'out' : null
  await updateCar(tx, car.id, { locked: true, lockedBy: senderOf(command), staffUse })
  await deleteOwedLock(tx, car.id)
  // A renter who has since asked for an unlock may have gone back for something.
  const completed = booking && newestCommand?.action === 'lock' && (await finishReturn(tx, car, booking))
  return completed ? { completedBookingId: booking.id, judgeAgain: true } : { judgeAgain: !activeBooking }
}

const recordReply = async (tx: Transaction, carId: string, received: CarReply): Promise<AfterCommit> => {
  const state = await failTimedOutCommand(tx, await carStateForUpdate(tx, carId))
  const now = tx.clock.now()
  const reply = notAfter(now, received)
  const fromStarter = isStarterReply(state.car, reply)
  const moved = !fromStarter && reply.fits.length > 0
  if (!(await insertCarReply(tx, { carId, replyId: reply.id, text: reply.text, moved, at: reply.at }))) {
    return {}
  }
  if (fromStarter) {
    const starter = await recordStarterReply(tx, state.car, reply)
    const inUse = state.activeBooking !== null || state.car.staffUse !== null
    return starter === 'free' ? { releasedUnlock: await releaseUnlock(tx, state) } : { judgeAgain: inUse }
  }
  if (!moved) {
    // It may answer something else altogether, so a command in flight keeps its 20 seconds.
    if (state.commandInFlight) {
      await updateCommand(tx, state.commandInFlight.id, { outcome: t('rentals.unexpectedReply', { text: reply.text }) })
    }
    return {}
  }

  const recent = await listRecentCommands(tx, carId, COMMANDS_REMEMBERED)
  const command = findAnsweredCommand(recent, reply, now)
  const booking = command?.bookingId ? await bookingForUpdate(tx, command.bookingId) : null
  if (command) {
    await withdrawFailureAlert(tx, command)
    await updateCommand(tx, command.id, { state: 'acked', outcome: reply.text, answeredAt: reply.at, askAt: null })
  }
  const matched: MatchedReply = {
    ...state,
    reply,
    command,
    newestCommand: recent[0],
    booking: booking?.carId === carId ? booking : null,
    outdated: await doorsMovedBetween(tx, carId, reply.at, now),
  }
  if (command?.action === 'lock') {
    return handleLocked(tx, matched, command)
  }
  const unlocked = command !== undefined || !reply.fits.includes('lock')
  return unlocked ? handleUnlocked(tx, matched) : {}
}

/** Safe to call again with the same reply, from any process. */
export const handleCarReply = async (deps: Dependencies, reply: CarReply) => {
  const car = await findCarOfDevice(deps, reply.deviceId)
  if (!car) {
    return
  }
  const next = await deps.transaction((tx) => recordReply(tx, car.id, reply))
  if (next.releasedUnlock) {
    await dispatchCommand(deps, next.releasedUnlock)
  }
  if (next.lockAgain) {
    await sendOwedLock(deps, car.id)
  }
  if (next.completedBookingId) {
    await settleBooking(deps, next.completedBookingId)
  }
  if (next.judgeAgain) {
    await actOnReports(deps, car.id)
  }
}
