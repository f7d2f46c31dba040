import type { api } from '@rental/contract'
import { isOpen } from '@rental/rules'
import { and, asc, eq, isNull, or, sql } from 'drizzle-orm'
import { prepared, preparedAhead, together } from '../gateways/database'
import { bookings } from '../models/bookings'
import { uploads } from '../models/uploads'
import { users } from '../models/users'
import { lockUser } from '../services/accountViews'
import { forgetPayer } from '../services/money/attempts'
import { removeStrayPhotos, uploadDiscarder } from '../services/photoFiles'
import { clearTallies } from '../services/tallies'
import { conflict } from '../utils/refusal'
import type { Controller } from './controller'

const lockBookingsOf = prepared('lock_bookings_of_user', (db) =>
  db
    .select({ status: bookings.status, balanceDue: bookings.balanceDue })
    .from(bookings)
    .where(eq(bookings.userId, sql.placeholder('id')))
    .orderBy(asc(bookings.id))
    .for('no key update'),
)

const discardPersonalUploads = uploadDiscarder('discard_personal_uploads', () =>
  and(eq(uploads.ownerId, sql.placeholder('id')), or(isNull(uploads.usedAs), eq(uploads.usedAs, 'document'))),
)

const deleteUser = preparedAhead('delete_user', (db) => db.delete(users).where(eq(users.id, sql.placeholder('id'))))

/** Whatever else is personal refers to the user's row, and goes with it. Bookings, receipts and inspections stay, with no name. */
export const deleteAccount: Controller<typeof api.deleteAccount> = async (deps, { id }) => {
  const imageKeys = await deps.transaction(async (tx) => {
    // A payment starts and ends under this lock, so a booking is either seen here, seen as running, or never made.
    const [{ email }, theirs] = await together(lockUser(tx, id), lockBookingsOf(tx, { id }))
    if (theirs.some(({ status }) => isOpen(status))) {
      throw conflict('open_bookings')
    }
    if (theirs.some(({ balanceDue }) => balanceDue > 0)) {
      throw conflict('balance_due')
    }
    await forgetPayer(tx, id)

    const discarded = await discardPersonalUploads(tx, { id })
    await clearTallies(tx, email)
    await deleteUser(tx, { id })
    return discarded
  })
  await removeStrayPhotos(deps, imageKeys)
  await deps.purge?.()
}
