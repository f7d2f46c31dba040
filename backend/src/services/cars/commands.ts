import { addMs, COMMAND_MS, isCarBack, msBetween, SECOND_MS, type LockAction, type Position } from '@rental/rules'
import type { Delivery } from '../../gateways/cars'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { CarRow } from '../../models/cars'
import type { CommandRow } from '../../models/commands'
import { insertCommand, insertCommandSender, updateCommand, updateUnansweredCommand } from '../../queries/commands'
import { newId } from '../../utils/ids'
import { conflict } from '../../utils/refusal'
import type { Dependencies, Transaction } from '../dependencies'
import { alertStaff } from '../office/alerts'
import { recordStarterCommand, stopAwaitingUnblock } from './starter'
import type { CarState } from './state'

/** How long after a command is sent the gateway is first asked for a reply that we missed. */
export const FIRST_ASK_MS = 2 * SECOND_MS

// The rest of a command's time is left for the car to act and answer.
const SEND_WITHIN_MS = COMMAND_MS / 2

export interface OpenCommand extends CommandRow {
  car: CarRow
  /** It was in flight already, so it is not sent again. */
  repeated: boolean
}

export const toCommandReply = ({ id, bookingId, carId, action, state, sentAt }: CommandRow) => ({
  id,
  bookingId,
  carId,
  action,
  state,
  sentAt,
})

interface CommandRequest {
  action: LockAction
  /** A user's id. */
  sentBy: string
  /** Null from staff, who are not at the car. */
  position: Position | null
}

/** The car must have been read for update, with nothing in flight. */
export const recordCommand = async (
  tx: Transaction,
  car: CarRow,
  command: Pick<CommandRow, 'bookingId' | 'action' | 'automatic'> & Partial<CommandRow>,
): Promise<OpenCommand> => {
  const timing = { sentAt: tx.clock.now(), askAt: addMs(tx.clock.steady(), FIRST_ASK_MS) }
  const row = await insertCommand(tx, { ...command, ...timing, id: newId(), carId: car.id, state: 'sent' })
  return { ...row, car, repeated: false }
}

/** Records a person's command for `dispatchCommand` to send. While the same one is in flight, that one is answered. */
export const openCommand = async (
  tx: Transaction,
  state: CarState & { booking: BookingRow | null },
  request: CommandRequest,
): Promise<OpenCommand> => {
  const { car, booking, activeBooking, commandInFlight } = state
  const bookingId = booking?.id ?? null
  const { action, sentBy, position } = request
  if (booking && !isCarBack(booking, activeBooking)) {
    throw conflict('car_not_back', { message: t('rentals.carRentedToAnother') })
  }
  if (commandInFlight?.bookingId === bookingId && commandInFlight.action === action) {
    return { ...commandInFlight, car, repeated: true }
  }
  if (commandInFlight) {
    throw conflict('command_in_flight')
  }
  const awaitsStarter = action === 'unlock' && !activeBooking && tx.settings.starterBlock && car.starter !== 'free'
  if (awaitsStarter) {
    await recordStarterCommand(tx, car.id, 'unblock')
  }
  const command = await recordCommand(tx, car, {
    bookingId,
    action,
    automatic: false,
    byStaff: position === null,
    ...(awaitsStarter && { awaitsStarter, mayArrive: false, outcome: t('cars.starterNotLifted') }),
  })
  await insertCommandSender(tx, { commandId: command.id, userId: sentBy, position })
  return command
}

const msLeftToSend = ({ sentAt }: CommandRow, now: Date) => SEND_WITHIN_MS - Math.max(0, msBetween(sentAt, now))

/** For a car whose starter is now free. Answers the unlock that was kept back for that, if it can still be sent. */
export const releaseUnlock = async (tx: Transaction, state: CarState): Promise<OpenCommand | undefined> => {
  const { car, commandInFlight: command } = state
  if (!command?.awaitsStarter || msLeftToSend(command, tx.clock.now()) <= 0) {
    return undefined
  }
  const askAt = addMs(tx.clock.steady(), FIRST_ASK_MS)
  const released = { awaitsStarter: false, mayArrive: true, outcome: null, askAt, timesAsked: 0 }
  await updateCommand(tx, command.id, released)
  return { ...command, ...released, car, repeated: false }
}

const recordFailedDelivery = async (
  tx: Transaction,
  command: OpenCommand,
  { outcome, why }: Extract<Delivery, { why: string }>,
) => {
  const neverLeft = outcome === 'not_sent' && { mayArrive: false, askAt: null }
  if (neverLeft && command.awaitsStarter) {
    await stopAwaitingUnblock(tx, command.carId)
  }
  await updateUnansweredCommand(tx, command.id, { outcome: why, ...neverLeft })
  if (outcome === 'queued') {
    const message = t('rentals.alerts.queued', { plate: command.car.plate, action: command.action })
    await alertStaff(tx, {
      kind: 'command_queued',
      subject: command.id,
      message,
      bookingId: command.bookingId,
      carId: command.carId,
    })
  }
}

/** After the commit. It is tried once and by this process only: if that dies first, the command fails unsent. */
export const dispatchCommand = async (deps: Dependencies, command: OpenCommand) => {
  if (command.repeated) {
    return
  }
  const withinMs = msLeftToSend(command, deps.clock.now())
  const delivery: Delivery =
    withinMs > 0
      ? await deps.cars.send(command.car.deviceId, command.awaitsStarter ? 'unblock' : command.action, withinMs)
      : { outcome: 'not_sent', why: t('rentals.tooLateToSend') }
  if (delivery.outcome !== 'sent') {
    deps.log.warn('A command was not handed to its car', { commandId: command.id, ...delivery })
    await deps.transaction((tx) => recordFailedDelivery(tx, command, delivery))
  }
}
