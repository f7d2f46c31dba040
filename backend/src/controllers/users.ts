import type { api } from '@rental/contract'
import { fullName, mayChangeBirthDate } from '@rental/rules'
import { t } from '../lang/i18n'
import { listConfirmedBookings } from '../queries/bookings'
import { carsForUpdate } from '../queries/cars'
import { deleteOldPushTokens, findPushToken, savePushToken } from '../queries/pushTokens'
import { findSessionForShare } from '../queries/sessions'
import { findLastSuspension, insertStaffAction } from '../queries/staffActions'
import { updateWaitingSubmission } from '../queries/submissions'
import { updateUser, userForUpdate } from '../queries/users'
import { deleteAccountOf } from '../services/accounts/deletion'
import { exportPersonalData } from '../services/accounts/export'
import { submitForReview } from '../services/accounts/submissions'
import { awaitsReview, requireOldEnough, toMe } from '../services/accounts/users'
import type { Transaction } from '../services/dependencies'
import { suspensionEmail } from '../services/emails/accountEmails'
import { queueEmail } from '../services/emails/outbox'
import { cancelWithFullRefund } from '../services/office/bookingActions'
import { idleRentalForUpdate, type Rental } from '../services/rentals/rental'
import { newId } from '../utils/ids'
import { conflict, refuse } from '../utils/refusal'
import { FileReply } from '../utils/replies'
import type { Controller } from './controller'

const MAX_PHONES = 10

export const showMe: Controller<typeof api.me> = async (_deps, caller) => toMe(caller)

export const editProfile: Controller<typeof api.editProfile> = (deps, caller, { body }) =>
  deps.transaction(async (tx) => {
    const before = await userForUpdate(tx, caller.id)
    const { birthDate = before.birthDate } = body
    const newBirthDate = birthDate !== before.birthDate
    if (newBirthDate) {
      if (!mayChangeBirthDate(before)) {
        throw conflict('wrong_state', { message: t('accounts.birthDateFixed') })
      }
      requireOldEnough(tx, birthDate)
    }
    const after = await updateUser(tx, caller.id, body)
    // A new id keeps an agent who has the old details on screen from validating the new ones unseen.
    if (awaitsReview(after) && (newBirthDate || fullName(after) !== fullName(before))) {
      await updateWaitingSubmission(tx, caller.id, { id: newId() })
    }
    return toMe(after)
  })

export const submitDocuments: Controller<typeof api.submitDocuments> = (deps, caller, { body }) =>
  deps.transaction(async (tx) => toMe(await submitForReview(tx, caller.id, body)))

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

export const exportAccount: Controller<typeof api.exportAccount> = async (deps, caller) => {
  const file = JSON.stringify(await exportPersonalData(deps, caller), null, 2)
  return new FileReply(file, { 'Content-Disposition': 'attachment; filename="my-data.json"' })
}

export const deleteAccount: Controller<typeof api.deleteAccount> = (deps, caller) => deleteAccountOf(deps, caller)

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
