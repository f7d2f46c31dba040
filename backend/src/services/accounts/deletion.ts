import type { Damage } from '@rental/contract'
import { createRedactor, fullName, isOpen } from '@rental/rules'
import { isDeepStrictEqual } from 'node:util'
import { t } from '../../lang/i18n'
import type { UserRow } from '../../models/users'
import { bookingsOfUserForUpdate } from '../../queries/bookings'
import { updateInspection } from '../../queries/inspections'
import { anonymiseInvoices } from '../../queries/invoices'
import { eraseOutcomesMentioning } from '../../queries/outcomes'
import {
  listBookingIds,
  listMarksOfUser,
  listNamesOnReceipts,
  reasonsAboutUserForUpdate,
  updateReason,
} from '../../queries/personalData'
import { anonymiseReceipts } from '../../queries/receipts'
import { deletePersonalUploads } from '../../queries/uploads'
import { deleteUser, fleetManagersForUpdate, userForUpdate } from '../../queries/users'
import { conflict } from '../../utils/refusal'
import { deleteFineNotices, redactClaims, requireNoUnpaidClaim } from '../claims/deletion'
import type { Dependencies, Transaction } from '../dependencies'
import { endPaymentsOfUser } from '../payments/attempts'
import { removeStrayPhotos } from '../photos/files'
import { rememberSuspendedLicenses } from './licenses'
import { clearThrottles } from './throttles'
import { actsAsStaff } from './users'

/** Takes the person out of reasons and damage notes, which stay as the record of what happened. */
const redactPerson = async (tx: Transaction, user: UserRow) => {
  const earlierNames = await listNamesOnReceipts(tx, user.id)
  const names = [fullName(user), user.validatedName, ...earlierNames].filter((name) => name !== null)
  const person = { names, email: user.email, phone: user.phone }
  const mark = t('accounts.redacted')
  const redactOwn = createRedactor(person, mark, 'any word')
  // Elsewhere a first name alone may be someone else's.
  const redactOthers = createRedactor(person, mark, 'whole names')

  for (const { id, reason, onOwnBooking } of await reasonsAboutUserForUpdate(tx, user.id, [...names, user.email])) {
    await updateReason(tx, id, onOwnBooking ? redactOwn(reason) : redactOthers(reason))
  }
  await redactClaims(tx, user.id, redactOwn)

  const redactMarks = <Marked extends { damages: Damage[] }>(marked: Marked) => ({
    ...marked,
    damages: marked.damages.map((damage) => ({ ...damage, note: redactOwn(damage.note) })),
  })
  for (const { id, ...marks } of await listMarksOfUser(tx, user.id)) {
    const redacted = { ...redactMarks(marks), corrections: marks.corrections.map(redactMarks) }
    if (!isDeepStrictEqual(redacted, marks)) {
      await updateInspection(tx, id, redacted)
    }
  }
}

/** Takes every manager's row, so that the last two cannot each leave in the belief that the other stays. */
const requireAnotherManager = async (tx: Transaction, userId: string) => {
  const working = (await fleetManagersForUpdate(tx)).filter(actsAsStaff)
  if (working.length === 1 && working[0]?.id === userId) {
    throw conflict('last_fleet_manager')
  }
}

/** What is personal refers to the user's row, and goes with it. Bookings, receipts and inspections stay, unnamed. */
export const deleteAccountOf = async (deps: Dependencies, { id, role }: Pick<UserRow, 'id' | 'role'>) => {
  const imageKeys = await deps.transaction(async (tx) => {
    if (role === 'fleet') {
      await requireAnotherManager(tx, id)
    }
    // A payment takes this row as it starts and ends, so no booking can appear after the checks below.
    const user = await userForUpdate(tx, id)
    const ownBookings = await bookingsOfUserForUpdate(tx, id)
    if (ownBookings.some(({ status }) => isOpen(status))) {
      throw conflict('open_bookings')
    }
    if (ownBookings.some(({ balanceDue }) => balanceDue > 0)) {
      throw conflict('balance_due')
    }
    await requireNoUnpaidClaim(tx, id)
    await endPaymentsOfUser(tx, id)
    if (user.status === 'suspended') {
      await rememberSuspendedLicenses(tx, id)
    }
    await redactPerson(tx, user)
    await anonymiseReceipts(tx, id)
    await anonymiseInvoices(tx, id)
    await eraseOutcomesMentioning(tx, [id, ...(await listBookingIds(tx, id))])
    const deletedKeys = [
      ...(await deletePersonalUploads(tx, id, tx.clock.steady())),
      ...(await deleteFineNotices(tx, id)),
    ]
    // The count of codes stays, or deleting and signing up again would send a stranger any number of them.
    await clearThrottles(tx, user.email, ['signIn', 'codeGuess'])
    await deleteUser(tx, id)
    return deletedKeys
  })
  await removeStrayPhotos(deps, imageKeys)
  await deps.purge?.()
}
