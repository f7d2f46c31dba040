import type { api, STAFF_ACTIONS } from '@rental/contract'
import { checkInStateProblem, formatNumber } from '@rental/rules'
import { t } from '../../lang/i18n'
import { changeBooking, glanceAtBooking, lockBooking, type Glance } from '../../services/bookingChanges'
import { isCarBack, lockScene, type Scene } from '../../services/carScene'
import { refundPart } from '../../services/closing'
import { dispatchCommand, openCommandIn } from '../../services/commands'
import type { Dependencies, Transaction } from '../../services/dependencies'
import { settleBooking } from '../../services/money/settling'
import { cancelInFull, lockAtRest, moveToCar } from '../../services/rescues'
import { completeRental } from '../../services/returns'
import type { Caller } from '../../services/sessions'
import { recordAction } from '../../services/staffActions'
import { conflict, invalid } from '../../utils/refusal'
import type { Controller } from '../controller'
import { readBookingFile } from './bookingFile'

interface Request {
  params: { id: string }
  body: { reason: string }
}

/** Does the work and records who asked and why, both or neither. Work that answers false was done before. */
const recorded = async <Result>(
  deps: Dependencies,
  caller: Caller,
  { params, body }: Request,
  action: (typeof STAFF_ACTIONS)[number],
  work: (tx: Transaction, seen: Glance) => Promise<Result>,
) => {
  const seen = await glanceAtBooking(deps, params.id)
  return deps.transaction(async (tx) => {
    const result = await work(tx, seen)
    if (result !== false) {
      await recordAction(tx, { action, reason: body.reason, staffId: caller.id, bookingId: seen.id })
    }
    return result
  })
}

const settledFile = async (deps: Dependencies, { params: { id } }: Request) => {
  await settleBooking(deps, id)
  return readBookingFile(deps, id)
}

/** Unlocking a confirmed booking starts its rental, so it needs the booking's own time and its deposit. A closed one is opened for something left behind. */
const requireUnlockable = (scene: Scene, now: Date) => {
  const { booking } = scene
  if (booking.status !== 'confirmed') {
    return
  }
  const closed = checkInStateProblem({ ...booking, carBack: isCarBack(scene) }, now)
  if (closed && closed.code !== 'car_not_back') {
    throw conflict('wrong_state', { message: t('office.unlockOutsideBooking') })
  }
  if (!['held', 'none'].includes(booking.depositState)) {
    throw conflict('wrong_state', { message: t('office.unlockNeedsDeposit') })
  }
}

export const commandCar: Controller<typeof api.staffCommand> = async (deps, caller, input) => {
  const { action } = input.body
  await dispatchCommand(
    deps,
    await recorded(deps, caller, input, action, async (tx, seen) => {
      const scene = await lockScene(tx, seen)
      if (action === 'unlock') {
        requireUnlockable(scene, tx.clock.now())
      }
      return openCommandIn(tx, scene, { action, sentBy: caller.id, position: null })
    }),
  )
  return readBookingFile(deps, input.params.id)
}

export const moveBooking: Controller<typeof api.moveBooking> = async (deps, caller, input) => {
  await recorded(deps, caller, input, 'move', (tx, seen) => moveToCar(tx, seen, input.body.carId))
  return readBookingFile(deps, input.params.id)
}

export const cancelBooking: Controller<typeof api.staffCancel> = async (deps, caller, input) => {
  await recorded(deps, caller, input, 'cancel', async (tx, seen) => {
    await cancelInFull(tx, (await lockAtRest(tx, seen)).booking, t('office.cancelled.byStaff'))
  })
  return settledFile(deps, input)
}

/** A figure that is in doubt, or that only the renter gave, is charged once staff type it. */
const kmToBill = ({ booking, car }: Scene, typed: number | undefined) => {
  if (typed === undefined && (booking.odometerInDoubt || (car.odometer === null && booking.checkedOutAt))) {
    throw invalid({ kmEnd: t('office.confirmOdometer') })
  }
  if (typed !== undefined && typed < (booking.kmStart ?? 0)) {
    throw invalid({ kmEnd: t('office.odometerBelowStart', { start: formatNumber(booking.kmStart ?? 0) }) })
  }
  return typed ?? car.odometer
}

export const completeBooking: Controller<typeof api.staffComplete> = async (deps, caller, input) => {
  await recorded(deps, caller, input, 'complete', async (tx, seen) => {
    const scene = await lockAtRest(tx, seen)
    const { booking } = scene
    if (booking.status !== 'active') {
      throw conflict('wrong_state', { message: t('office.onlyActiveCompletes') })
    }
    const ended = await changeBooking(tx, booking, { actualEndAt: booking.actualEndAt ?? tx.clock.now() })
    await completeRental(tx, ended, kmToBill(scene, input.body.kmEnd))
  })
  return settledFile(deps, input)
}

export const refundBooking: Controller<typeof api.refundPart> = async (deps, caller, input) => {
  await recorded(deps, caller, input, 'refund', async (tx, seen) =>
    refundPart(tx, await lockBooking(tx, seen.id), input.body.amount, input.idempotencyKey),
  )
  return settledFile(deps, input)
}
