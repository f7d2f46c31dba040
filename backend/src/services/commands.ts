import { addMs, COMMAND_MS, msBetween, SECOND_MS, type LockAction, type Position } from '@rental/rules'
import { and, eq, isNull } from 'drizzle-orm'
import type { Delivery } from '../gateways/cars'
import { preparedInsert } from '../gateways/preparedWrite'
import { t } from '../lang/i18n'
import type { CarRow } from '../models/catalog'
import { commandSenders, lockCommands, type CommandRow } from '../models/rentals'
import { newId } from '../utils/ids'
import { conflict, found } from '../utils/refusal'
import { alertStaff } from './alerts'
import { isCarBack, type Scene } from './carScene'
import type { Dependencies, Transaction } from './dependencies'

export const FIRST_ASK_MS = 2 * SECOND_MS

// The last seconds are left to the car, so that a command is not handed over as its time runs out.
const HAND_OVER_MS = COMMAND_MS / 2

interface OpenCommand extends CommandRow {
  car: CarRow
  /** It was in flight already, so it is not sent again. */
  repeated: boolean
}

interface Request {
  action: LockAction
  /** A user's id. */
  sentBy: string
  position: Position | null
}

const insertCommand = preparedInsert('insert_command', lockCommands)
const insertSender = preparedInsert('insert_command_sender', commandSenders)

/** The car must be locked, with nothing in flight. */
export const recordCommand = async (
  tx: Transaction,
  car: CarRow,
  command: Pick<CommandRow, 'bookingId' | 'action' | 'automatic'>,
): Promise<OpenCommand> => {
  const timing = { sentAt: tx.clock.now(), askAt: addMs(tx.clock.steady(), FIRST_ASK_MS) }
  const row = found(await insertCommand(tx, { ...command, ...timing, id: newId(), carId: car.id, state: 'sent' }))
  return { ...row, car, repeated: false }
}

export const openCommandIn = async (
  tx: Transaction,
  scene: Scene,
  { action, sentBy, position }: Request,
): Promise<OpenCommand> => {
  const { car, booking, inFlight } = scene
  if (!isCarBack(scene)) {
    throw conflict('car_not_back', { message: t('rentals.carRentedToAnother') })
  }
  if (inFlight?.bookingId === booking.id && inFlight.action === action) {
    return { ...inFlight, car, repeated: true }
  }
  if (inFlight) {
    throw conflict('command_in_flight')
  }
  const command = await recordCommand(tx, car, { bookingId: booking.id, action, automatic: false })
  await tx.sendAhead(insertSender(tx, { commandId: command.id, userId: sentBy, position }))
  return command
}

const recordTrouble = (
  deps: Dependencies,
  command: OpenCommand,
  { outcome, why }: Extract<Delivery, { why: string }>,
) =>
  deps.transaction(async (tx) => {
    await tx.db
      .update(lockCommands)
      .set({ outcome: why, ...(outcome === 'not_sent' && { mayArrive: false, askAt: null }) })
      .where(and(eq(lockCommands.id, command.id), isNull(lockCommands.answeredAt)))
    if (outcome === 'queued') {
      const message = t('rentals.alerts.queued', { plate: command.car.plate, action: command.action })
      await alertStaff(tx, { kind: 'command_queued', subject: command.id, message, bookingId: command.bookingId })
    }
  })

/** After the commit. It is tried once and by this process only: if that dies first, the command fails unsent. */
export const dispatchCommand = async (deps: Dependencies, command: OpenCommand) => {
  if (command.repeated) {
    return
  }
  const withinMs = HAND_OVER_MS - Math.max(0, msBetween(command.sentAt, deps.clock.now()))
  const delivery: Delivery =
    withinMs > 0
      ? await deps.cars.send(command.car.deviceId, command.action, withinMs)
      : { outcome: 'not_sent', why: t('rentals.tooLateToSend') }
  if (delivery.outcome !== 'sent') {
    deps.log.warn('A command was not handed to its car', { commandId: command.id, ...delivery })
    await recordTrouble(deps, command, delivery)
  }
}

export const toLockCommand = ({ id, bookingId, carId, action, state, sentAt }: CommandRow) => ({
  id,
  bookingId,
  carId,
  action,
  state,
  sentAt,
})
