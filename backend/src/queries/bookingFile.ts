import { eq, or } from 'drizzle-orm'
import type { Db, DbScope } from '../db/database'
import { jsonArray, jsonObject } from '../db/json'
import { prepared, type Placeholders } from '../db/prepared'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { commandSenders, lockCommands } from '../models/commands'
import { ledger, ledgerOutcomes, movementState } from '../models/ledger'
import { receipts } from '../models/receipts'
import { staffActions } from '../models/staffActions'
import { stations } from '../models/stations'
import { users } from '../models/users'
import { found } from '../utils/rows'
import { bookingCar, bookingFields, bookingStation } from './bookingViews'
import { helpReportsOfBooking } from './help'
import { conditionFields } from './inspections'
import { fullNameSql } from './users'

/** Sender and position are null once the account is deleted. */
const commandsOfBooking = (db: Db) => {
  const { id, bookingId, carId, action, state, sentAt, answeredAt, outcome, automatic } = lockCommands
  const command = { id, bookingId, carId, action, state, sentAt, answeredAt, outcome, automatic }
  return db
    .select({ item: jsonObject({ ...command, sender: fullNameSql, position: commandSenders.position }) })
    .from(lockCommands)
    .leftJoin(commandSenders, eq(commandSenders.commandId, id))
    .leftJoin(users, eq(users.id, commandSenders.userId))
    .where(eq(bookingId, bookings.id))
    .orderBy(lockCommands.seq)
}

const movementsOfBooking = (db: Db) => {
  const { id, kind, amount, createdAt } = ledger
  return db
    .select({
      item: jsonObject({ id, kind, amount, state: movementState, message: ledgerOutcomes.message, createdAt }),
    })
    .from(ledger)
    .leftJoin(ledgerOutcomes, eq(ledgerOutcomes.movementId, id))
    .where(eq(ledger.bookingId, bookings.id))
    .orderBy(ledger.seq)
}

/** Those on the booking and on its renter's account. */
const staffActionsOfBooking = (db: Db) => {
  const { action, reason, createdAt } = staffActions
  return db
    .select({ item: jsonObject({ action, reason, by: fullNameSql, createdAt }) })
    .from(staffActions)
    .leftJoin(users, eq(users.id, staffActions.staffId))
    .where(or(eq(staffActions.bookingId, bookings.id), eq(staffActions.userId, bookings.userId)))
    .orderBy(staffActions.seq)
}

/** One statement, so that its parts are of the same moment. */
const selectFile = prepared('booking_file', (db, { id }: Placeholders<{ id: string }>) => {
  const { email, phone, status, validatedName } = users
  return db
    .select({
      view: jsonObject(bookingFields),
      renterName: fullNameSql,
      renter: { id: users.id, email, phone, status, validatedName },
      condition: conditionFields(db),
      helpReports: helpReportsOfBooking(db),
      commands: jsonArray(commandsOfBooking(db)),
      ledger: jsonArray(movementsOfBooking(db)),
      receipt: receipts,
      actions: jsonArray(staffActionsOfBooking(db)),
    })
    .from(bookings)
    .innerJoin(cars, bookingCar)
    .innerJoin(stations, bookingStation)
    .leftJoin(users, eq(users.id, bookings.userId))
    .leftJoin(receipts, eq(receipts.bookingId, bookings.id))
    .where(eq(bookings.id, id))
})

export const getBookingFile = async (scope: DbScope, id: string) => found(await selectFile(scope, { id }))
