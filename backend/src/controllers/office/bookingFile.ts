import type { api } from '@rental/contract'
import { fullName } from '@rental/rules'
import { readAccount } from '../../services/accountViews'
import { readBooking } from '../../services/bookingViews'
import { readCommands } from '../../services/commands'
import type { Context } from '../../services/dependencies'
import { readCondition } from '../../services/inspections'
import { readLedger } from '../../services/money/ledger'
import { readReceipt } from '../../services/money/receipts'
import { readActions } from '../../services/staffActions'
import { conflict } from '../../utils/refusal'
import type { Controller } from '../controller'

export const readBookingFile = async (context: Context, id: string) => {
  const booking = await readBooking(context, id)
  const [renter, condition, commands, ledger, receipt, actions] = await Promise.all([
    booking.userId === null ? null : readAccount(context, booking.userId),
    readCondition(context, booking),
    readCommands(context, id),
    readLedger(context, id),
    readReceipt(context, id),
    readActions(context, booking),
  ])
  return {
    ...booking,
    renterName: renter && fullName(renter),
    renter: renter && { id: renter.id, email: renter.email, phone: renter.phone, status: renter.status, validatedName: renter.validatedName },
    condition,
    commands,
    ledger,
    receipt,
    actions,
  }
}

export const showBookingFile: Controller<typeof api.bookingFile> = (deps, _caller, { params }) => readBookingFile(deps, params.id)

export const showAnyReceipt: Controller<typeof api.staffReceipt> = async (deps, _caller, { params: { id } }) => {
  const receipt = await readReceipt(deps, id)
  if (!receipt) {
    await readBooking(deps, id)
    throw conflict('not_closed')
  }
  return receipt
}
