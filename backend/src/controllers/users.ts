import type { api } from '@rental/contract'
import { fullName, isOpen } from '@rental/rules'
import { t } from '../lang/i18n'
import { bookingsOfUserForUpdate, listConfirmedBookings } from '../queries/bookings'
import { carsForUpdate } from '../queries/cars'
import { deleteOldPushTokens, findPushToken, savePushToken } from '../queries/pushTokens'
import { anonymiseReceipts } from '../queries/receipts'
import { findSessionForShare } from '../queries/sessions'
import { findLastSuspension, insertStaffAction } from '../queries/staffActions'
import { updateWaitingSubmission } from '../queries/submissions'
import { deletePersonalUploads } from '../queries/uploads'
import { deleteUser, updateUser, userForUpdate } from '../queries/users'
import { submitForReview } from '../services/accounts/submissions'
import { clearThrottles } from '../services/accounts/throttles'
import { awaitsReview, toMe } from '../services/accounts/users'
import type { Transaction } from '../services/dependencies'
import { suspensionEmail } from '../services/emails/accountEmails'
import { queueEmail } from '../services/emails/outbox'
import { cancelWithFullRefund, idleRentalForUpdate } from '../services/office/bookingActions'
import { endPaymentsOfUser } from '../services/payments/attempts'
import { removeStrayPhotos } from '../services/photos/files'
import type { Rental } from '../services/rentals/rental'
import { newId } from '../utils/ids'
import { conflict, refuse } from '../utils/refusal'
import type { Controller } from './controller'

const MAX_PHONES = 10

export const showMe: Controller<typeof api.me> = (deps, caller) => toMe(deps, caller)

export const editProfile: Controller<typeof api.editProfile> = (deps, caller, { body }) =>
  deps.transaction(async (tx) => {
    const before = await userForUpdate(tx, caller.id)
    const after = await updateUser(tx, caller.id, body)
    // A new id keeps an agent who has the old name on screen from validating the new one unseen.
    if (awaitsReview(after) && fullName(after) !== fullName(before)) {
      await updateWaitingSubmission(tx, caller.id, { id: newId() })
    }
    return toMe(tx, after)
  })

export const submitDocuments: Controller<typeof api.submitDocuments> = (deps, caller, { body }) =>
  deps.transaction(async (tx) => toMe(tx, await submitForReview(tx, caller.id, body)))

export const addPushToken: Controller<typeof api.addPushToken> = async (deps, caller, { body: { token } }) => {
  // The app registers at every start, and nearly always nothing has changed.
  const registered = await findPushToken(deps, token)
  if (registered?.sessionId === caller.sessionId) {
    return
  }
  await deps.transaction(async (tx) => {
    if (!(await findSessionForShare(tx, caller.sessionId))) {
      throw refuse(401, 'signed_out')
    }
    await savePushToken(tx, token, caller.sessionId)
    await deleteOldPushTokens(tx, caller.id, MAX_PHONES)
  })
}

/** What is personal refers to the user's row, and goes with it. Bookings, receipts and inspections stay, unnamed. */
export const deleteAccount: Controller<typeof api.deleteAccount> = async (deps, { id }) => {
  const imageKeys = await deps.transaction(async (tx) => {
    // A payment takes this row as it starts and ends, so no booking can appear after the checks below.
    const { email } = await userForUpdate(tx, id)
    const ownBookings = await bookingsOfUserForUpdate(tx, id)
    if (ownBookings.some(({ status }) => isOpen(status))) {
      throw conflict('open_bookings')
    }
    if (ownBookings.some(({ balanceDue }) => balanceDue > 0)) {
      throw conflict('balance_due')
    }
    await endPaymentsOfUser(tx, id)
    await anonymiseReceipts(tx, id)
    const deletedKeys = await deletePersonalUploads(tx, id, tx.clock.steady())
    await clearThrottles(tx, email)
    await deleteUser(tx, id)
    return deletedKeys
  })
  await removeStrayPhotos(deps, imageKeys)
  await deps.purge?.()
}

const cancelConfirmedBookings = async (tx: Transaction, userId: string) => {
  const confirmed = await listConfirmedBookings(tx, userId)
  const carIds = confirmed.map((booking) => booking.carId)
  await carsForUpdate(tx, carIds)
  // Every row is taken before the first closing, as the receipt's serial number must be the last to be taken.
  const rentals: Rental[] = []
  for (const booking of confirmed) {
    rentals.push(await idleRentalForUpdate(tx, booking))
  }
  for (const { booking } of rentals) {
    if (booking.status === 'confirmed') {
      await cancelWithFullRefund(tx, booking, t('office.cancelled.bySuspension'))
    }
  }
}

export const suspendUser: Controller<typeof api.suspendUser> = (deps, caller, { params, body: { reason } }) =>
  deps.transaction(async (tx) => {
    const { id: userId, status } = await userForUpdate(tx, params.id)
    if (userId === caller.id) {
      throw conflict('wrong_state', { message: t('office.cannotSuspendSelf') })
    }
    if (status === 'suspended') {
      throw conflict('wrong_state', { message: t('office.alreadySuspended') })
    }
    await updateUser(tx, userId, { status: 'suspended' })
    await insertStaffAction(tx, {
      action: 'suspend',
      reason,
      staffId: caller.id,
      userId,
      statusBefore: status,
      createdAt: tx.clock.now(),
    })
    await queueEmail(tx, userId, suspensionEmail('suspended'))
    await cancelConfirmedBookings(tx, userId)
  })

export const reinstateUser: Controller<typeof api.reinstateUser> = (deps, caller, { params, body: { reason } }) =>
  deps.transaction(async (tx) => {
    const { id: userId, status } = await userForUpdate(tx, params.id)
    if (status !== 'suspended') {
      throw conflict('wrong_state', { message: t('office.notSuspended') })
    }
    const suspension = await findLastSuspension(tx, userId)
    await updateUser(tx, userId, { status: suspension?.statusBefore ?? 'draft' })
    await insertStaffAction(tx, { action: 'reinstate', reason, staffId: caller.id, userId, createdAt: tx.clock.now() })
    await queueEmail(tx, userId, suspensionEmail('reinstated'))
  })
