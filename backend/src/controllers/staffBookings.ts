import { staffOdometerMessage, type api, type STAFF_ACTIONS } from '@rental/contract'
import { checkInStateProblem, formatMoney, isDepositReady, OPEN_STATUSES, staffCompletion } from '@rental/rules'
import { t } from '../lang/i18n'
import type { BookingRow } from '../models/bookings'
import { bookingForUpdate, getBooking, updateBooking } from '../queries/bookings'
import { searchBookingViews } from '../queries/bookingSearch'
import { getBookingView } from '../queries/bookingViews'
import { listReplacements } from '../queries/replacements'
import type { Caller } from '../queries/sessions'
import { insertStaffAction } from '../queries/staffActions'
import { refundPart } from '../services/bookings/closing'
import { getReceiptReply } from '../services/bookings/receipts'
import { moveToCar, pageNearestFirst } from '../services/bookings/replacement'
import { pageBookings } from '../services/bookings/replies'
import { dispatchCommand, openCommand } from '../services/cars/commands'
import type { Dependencies, Transaction } from '../services/dependencies'
import { cancelWithFullRefund, waiveRental } from '../services/office/bookingActions'
import { getBookingFileReply } from '../services/office/bookingFile'
import { settleBooking } from '../services/payments/movements'
import { bookingAtCar, idleRentalForUpdate, rentalForUpdate, type Rental } from '../services/rentals/rental'
import { completeRental } from '../services/rentals/returns'
import { conflict, invalid, refuseIfExpired } from '../utils/refusal'
import type { Controller } from './controller'

export const search: Controller<typeof api.searchBookings> = (deps, _caller, { query }) => {
  const { q: text = '', status, ...filters } = query
  if (filters.from && filters.to && filters.to < filters.from) {
    throw invalid({ to: t('office.csv.backwards') })
  }
  const now = deps.clock.now()
  const statuses = status === 'open' ? OPEN_STATUSES : status && [status]
  return pageBookings(deps, query, (range) => searchBookingViews(deps, { ...filters, text, statuses, now, ...range }))
}

export const showFile = (deps: Dependencies, _caller: Caller, { params }: Pick<ActionInput, 'params'>) =>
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
  const problem = checkInStateProblem(bookingAtCar(rental, now), now)
  if (problem?.code === 'car_withdrawn') {
    throw conflict('car_withdrawn', { message: t('office.unlockWithdrawn') })
  }
  if (problem && problem.code !== 'car_not_back') {
    throw conflict('wrong_state', { message: t('office.unlockOutsideBooking') })
  }
  if (!isDepositReady(rental.booking.depositState)) {
    throw conflict('wrong_state', { message: t('office.unlockNeedsDeposit') })
  }
}

/** A closed booking's car can be opened too, for something that was left in it. */
export const sendCommand: Controller<typeof api.staffCommand> = async (deps, caller, input) => {
  const { action, validUntil } = input.body
  const command = await withAuditRecord(deps, caller, input, action, async (tx, before) => {
    const rental = await rentalForUpdate(tx, before)
    refuseIfExpired(validUntil, tx.clock.now())
    if (action === 'unlock' && rental.booking.status === 'confirmed') {
      requireMayStart(rental, tx.clock.now())
    }
    return openCommand(tx, rental, { action, sentBy: caller.id, position: null })
  })
  await dispatchCommand(deps, command)
  return getBookingFileReply(deps, input.params.id)
}

export const showFreeCars: Controller<typeof api.moveChoices> = async (deps, _caller, { params, query }) => {
  const { id, station } = await getBookingView(deps, params.id)
  return pageNearestFirst(await listReplacements(deps, id, deps.clock.now(), 'staff'), station, query)
}

export const move: Controller<typeof api.moveBooking> = async (deps, caller, input) => {
  await withAuditRecord(deps, caller, input, 'move', (tx, before) =>
    moveToCar(tx, before, { by: 'staff', carId: input.body.carId }),
  )
  return getBookingFileReply(deps, input.params.id)
}

export const cancel: Controller<typeof api.staffCancel> = async (deps, caller, input) => {
  await withAuditRecord(deps, caller, input, 'cancel', async (tx, before) => {
    const { booking } = await idleRentalForUpdate(tx, before)
    const { expectedStatus = booking.status } = input.body
    if (expectedStatus !== booking.status) {
      throw conflict('wrong_state', { message: t('office.changedMeanwhile') })
    }
    await cancelWithFullRefund(tx, booking, t('office.cancelled.byStaff'))
  })
  return settleAndShowFile(deps, input.params.id)
}

const activeRentalForUpdate = async (tx: Transaction, before: BookingRow) => {
  const rental = await idleRentalForUpdate(tx, before)
  if (rental.booking.status !== 'active') {
    throw conflict('wrong_state', { message: t('office.notUnderWay') })
  }
  return rental
}

export const waive: Controller<typeof api.waiveRental> = async (deps, caller, input) => {
  await withAuditRecord(deps, caller, input, 'waive', async (tx, before) =>
    waiveRental(tx, (await activeRentalForUpdate(tx, before)).booking),
  )
  return settleAndShowFile(deps, input.params.id)
}

export const complete: Controller<typeof api.staffComplete> = async (deps, caller, input) => {
  await withAuditRecord(deps, caller, input, 'complete', async (tx, before) => {
    const { booking, car } = await activeRentalForUpdate(tx, before)
    const now = tx.clock.now()
    const bill = staffCompletion(booking, car, input.body, now)
    if (bill.problem) {
      throw invalid({ kmEnd: staffOdometerMessage(bill) })
    }
    const { charge, odometers, kmStart, kmEnd } = bill
    if (charge.total !== (input.body.expectedCharge ?? charge.total)) {
      throw conflict('price_changed', { message: t('office.chargeChanged', { amount: formatMoney(charge.total) }) })
    }
    const ended = await updateBooking(tx, booking, { actualEndAt: booking.actualEndAt ?? now, odometers, kmStart })
    await completeRental(tx, ended, kmEnd)
  })
  return settleAndShowFile(deps, input.params.id)
}

export const refund: Controller<typeof api.refundPart> = async (deps, caller, input) => {
  await withAuditRecord(deps, caller, input, 'refund', async (tx, { id }) =>
    refundPart(tx, await bookingForUpdate(tx, id), input.body.amount, input.idempotencyKey),
  )
  return settleAndShowFile(deps, input.params.id)
}
