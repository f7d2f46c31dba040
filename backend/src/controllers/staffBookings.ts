import type { api, STAFF_ACTIONS } from '@rental/contract'
import { checkInStateProblem, formatNumber, isDepositReady, OPEN_STATUSES } from '@rental/rules'
import { t } from '../lang/i18n'
import type { BookingRow } from '../models/bookings'
import { bookingForUpdate, getBooking, updateBooking } from '../queries/bookings'
import { searchBookingViews } from '../queries/bookingSearch'
import type { Caller } from '../queries/sessions'
import { insertStaffAction } from '../queries/staffActions'
import { refundPart } from '../services/bookings/closing'
import { getReceiptReply } from '../services/bookings/receipts'
import { pageBookings } from '../services/bookings/replies'
import { dispatchCommand, openCommand } from '../services/cars/commands'
import type { Dependencies, Transaction } from '../services/dependencies'
import { cancelWithFullRefund, idleRentalForUpdate, moveToCar } from '../services/office/bookingActions'
import { getBookingFileReply } from '../services/office/bookingFile'
import { settleBooking } from '../services/payments/movements'
import { rentalForUpdate, withCarBack, type Rental } from '../services/rentals/rental'
import { completeRental } from '../services/rentals/returns'
import { conflict, invalid } from '../utils/refusal'
import type { Controller } from './controller'

export const search: Controller<typeof api.searchBookings> = (deps, _caller, { query }) => {
  const { q: text = '', carId, status } = query
  const statuses = status === 'open' ? OPEN_STATUSES : status && [status]
  return pageBookings(deps, query, (range) => searchBookingViews(deps, { text, carId, statuses, ...range }))
}

export const showFile: Controller<typeof api.bookingFile> = (deps, _caller, { params }) =>
  getBookingFileReply(deps, params.id)

export const showReceipt: Controller<typeof api.staffReceipt> = async (deps, _caller, { params }) =>
  getReceiptReply(deps, await getBooking(deps, params.id))

interface ActionInput {
  params: { id: string }
  body: { reason: string }
}

/** Does the work and records who asked and why, both or neither. Work that answers false was done before. */
const withAuditRecord = async <Result>(
  deps: Dependencies,
  caller: Caller,
  { params, body: { reason } }: ActionInput,
  action: (typeof STAFF_ACTIONS)[number],
  work: (tx: Transaction, before: BookingRow) => Promise<Result>,
) => {
  const before = await getBooking(deps, params.id)
  return deps.transaction(async (tx) => {
    const result = await work(tx, before)
    if (result !== false) {
      await insertStaffAction(tx, {
        action,
        reason,
        staffId: caller.id,
        bookingId: before.id,
        createdAt: tx.clock.now(),
      })
    }
    return result
  })
}

const settleAndShowFile = async (deps: Dependencies, bookingId: string) => {
  await settleBooking(deps, bookingId)
  return getBookingFileReply(deps, bookingId)
}

/** Unlocking a confirmed booking starts its rental, so it must be the booking's time, with its deposit held. */
const requireMayStart = (rental: Rental, now: Date) => {
  const problem = checkInStateProblem(withCarBack(rental), now)
  if (problem && problem.code !== 'car_not_back') {
    throw conflict('wrong_state', { message: t('office.unlockOutsideBooking') })
  }
  if (!isDepositReady(rental.booking.depositState)) {
    throw conflict('wrong_state', { message: t('office.unlockNeedsDeposit') })
  }
}

/** A closed booking's car can be opened too, for something that was left in it. */
export const sendCommand: Controller<typeof api.staffCommand> = async (deps, caller, input) => {
  const { action } = input.body
  const command = await withAuditRecord(deps, caller, input, action, async (tx, before) => {
    const rental = await rentalForUpdate(tx, before)
    if (action === 'unlock' && rental.booking.status === 'confirmed') {
      requireMayStart(rental, tx.clock.now())
    }
    return openCommand(tx, rental, { action, sentBy: caller.id, position: null })
  })
  await dispatchCommand(deps, command)
  return getBookingFileReply(deps, input.params.id)
}

export const move: Controller<typeof api.moveBooking> = async (deps, caller, input) => {
  await withAuditRecord(deps, caller, input, 'move', (tx, before) => moveToCar(tx, before, input.body.carId))
  return getBookingFileReply(deps, input.params.id)
}

export const cancel: Controller<typeof api.staffCancel> = async (deps, caller, input) => {
  await withAuditRecord(deps, caller, input, 'cancel', async (tx, before) => {
    const { booking } = await idleRentalForUpdate(tx, before)
    await cancelWithFullRefund(tx, booking, t('office.cancelled.byStaff'))
  })
  return settleAndShowFile(deps, input.params.id)
}

/** A figure that is in doubt, or that only the renter gave, is charged once staff type it. */
const kmToBill = ({ booking, car }: Rental, typed: number | undefined) => {
  if (typed === undefined) {
    const onlyFromRenter = car.odometer === null && booking.checkedOutAt !== null
    if (booking.odometerInDoubt || onlyFromRenter) {
      throw invalid({ kmEnd: t('office.confirmOdometer') })
    }
    return car.odometer
  }
  const kmStart = booking.kmStart ?? 0
  if (typed < kmStart) {
    throw invalid({ kmEnd: t('office.odometerBelowStart', { start: formatNumber(kmStart) }) })
  }
  return typed
}

export const complete: Controller<typeof api.staffComplete> = async (deps, caller, input) => {
  await withAuditRecord(deps, caller, input, 'complete', async (tx, before) => {
    const rental = await idleRentalForUpdate(tx, before)
    const { booking } = rental
    if (booking.status !== 'active') {
      throw conflict('wrong_state', { message: t('office.onlyActiveCompletes') })
    }
    const ended = await updateBooking(tx, booking, { actualEndAt: booking.actualEndAt ?? tx.clock.now() })
    await completeRental(tx, ended, kmToBill(rental, input.body.kmEnd))
  })
  return settleAndShowFile(deps, input.params.id)
}

export const refund: Controller<typeof api.refundPart> = async (deps, caller, input) => {
  await withAuditRecord(deps, caller, input, 'refund', async (tx, { id }) =>
    refundPart(tx, await bookingForUpdate(tx, id), input.body.amount, input.idempotencyKey),
  )
  return settleAndShowFile(deps, input.params.id)
}
