import type { api } from '@rental/contract'
import { eq, or, sql } from 'drizzle-orm'
import { prepared, type Db } from '../../gateways/database'
import { t } from '../../lang/i18n'
import { bookings } from '../../models/bookings'
import { cars, stations } from '../../models/catalog'
import { rowsOf } from '../../models/json'
import { ledger, ledgerOutcomes, movementState } from '../../models/ledger'
import { receipts } from '../../models/receipts'
import { commandSenders, lockCommands } from '../../models/rentals'
import { staffActions } from '../../models/staffActions'
import { users } from '../../models/users'
import { bookingColumns, itsCar, itsStation, readBooking, toBookingView } from '../../services/bookingViews'
import type { Context } from '../../services/dependencies'
import { conditionColumns, toCondition } from '../../services/inspections'
import { readReceipt, toReceipt } from '../../services/money/receipts'
import { nameOfUser } from '../../services/staffActions'
import { conflict, found } from '../../utils/refusal'
import type { Controller } from '../controller'

/** Sender and position are null once the account is deleted. */
const itsCommands = (db: Db) => {
  const { id, bookingId, carId, action, state, sentAt, answeredAt, outcome, automatic } = lockCommands
  return db
    .select({
      id,
      bookingId,
      carId,
      action,
      state,
      sentAt,
      answeredAt,
      outcome,
      automatic,
      sender: nameOfUser,
      position: commandSenders.position,
    })
    .from(lockCommands)
    .leftJoin(commandSenders, eq(commandSenders.commandId, id))
    .leftJoin(users, eq(users.id, commandSenders.userId))
    .where(eq(bookingId, bookings.id))
    .orderBy(lockCommands.seq)
}

const itsMovements = (db: Db) =>
  db
    .select({
      id: ledger.id,
      kind: ledger.kind,
      amount: ledger.amount,
      state: movementState,
      message: ledgerOutcomes.message,
      createdAt: ledger.createdAt,
    })
    .from(ledger)
    .leftJoin(ledgerOutcomes, eq(ledgerOutcomes.movementId, ledger.id))
    .where(eq(ledger.bookingId, bookings.id))
    .orderBy(ledger.seq)

/** Those on the booking and on its renter's account. */
const itsStaffActions = (db: Db) =>
  db
    .select({
      action: staffActions.action,
      reason: staffActions.reason,
      by: nameOfUser,
      createdAt: staffActions.createdAt,
    })
    .from(staffActions)
    .leftJoin(users, eq(users.id, staffActions.staffId))
    .where(or(eq(staffActions.bookingId, bookings.id), eq(staffActions.userId, bookings.userId)))
    .orderBy(staffActions.seq)

const fileOfBooking = prepared('booking_file', (db) =>
  db
    .select({
      renterName: nameOfUser,
      renter: {
        id: users.id,
        email: users.email,
        phone: users.phone,
        status: users.status,
        validatedName: users.validatedName,
      },
      condition: conditionColumns(db),
      commands: rowsOf(itsCommands(db)),
      ledger: rowsOf(itsMovements(db)),
      receipt: receipts,
      actions: rowsOf(itsStaffActions(db)),
      ...bookingColumns,
    })
    .from(bookings)
    .innerJoin(cars, itsCar)
    .innerJoin(stations, itsStation)
    .leftJoin(users, eq(users.id, bookings.userId))
    .leftJoin(receipts, eq(receipts.bookingId, bookings.id))
    .where(eq(bookings.id, sql.placeholder('id'))),
)

/** One statement, so that its parts are of the same moment. */
export const readBookingFile = async (context: Context, id: string) => {
  const { condition, commands, receipt, ...file } = toBookingView(found(await fileOfBooking(context, { id })))
  return {
    condition: toCondition(condition),
    commands: commands.map(({ automatic, sender, ...command }) => ({
      sentBy: automatic ? t('rentals.automatic') : sender,
      ...command,
    })),
    receipt: receipt && toReceipt(receipt),
    ...file,
  }
}

export const showBookingFile: Controller<typeof api.bookingFile> = (deps, _caller, { params }) =>
  readBookingFile(deps, params.id)

export const showAnyReceipt: Controller<typeof api.staffReceipt> = async (deps, _caller, { params: { id } }) => {
  const receipt = await readReceipt(deps, id)
  if (!receipt) {
    await readBooking(deps, id)
    throw conflict('not_closed')
  }
  return receipt
}
