import { DOCUMENT_KINDS, type api, type OnServer } from '@rental/contract'
import { fullName, reviewTarget } from '@rental/rules'
import { t } from '../../lang/i18n'
import { getHolidayDates } from '../../queries/holidays'
import { insertSubmission, listWaitingDocuments, updateWaitingSubmission } from '../../queries/submissions'
import { getAccount, updateUser, userForUpdate } from '../../queries/users'
import { conflict, invalid, refuse } from '../../utils/refusal'
import type { Transaction } from '../dependencies'
import { approvalNotice, rejectionNotice } from '../emails/accountEmails'
import { queueEmail, queuePush } from '../emails/outbox'
import { tellReviewers } from '../office/reviewers'
import { recordAcceptance } from '../pages/texts'
import { attachPhotos } from '../photos/attachments'
import { findLicenseProblem } from './licenses'
import { awaitsReview } from './users'

type DocumentsForm = OnServer<typeof api.submitDocuments, 'body'>
type WaitingDocument = Awaited<ReturnType<typeof listWaitingDocuments>>[number]

const KEY_FIELDS = { id_card: 'idCardKey', license: 'licenseKey', selfie: 'selfieKey' } as const

const matchesForm = (document: WaitingDocument, form: DocumentsForm) => {
  const samePhoto = document.imageKey === form[KEY_FIELDS[document.kind]]
  const sameLicense = document.licenseNumber === form.licenseNumber && document.licenseExpiry === form.licenseExpiry
  return samePhoto && (document.kind !== 'license' || sameLicense)
}

/** Sent again while they wait, as after a lost answer, the same documents change nothing. */
export const submitForReview = async (tx: Transaction, userId: string, form: DocumentsForm) => {
  const user = await userForUpdate(tx, userId)
  if (user.status === 'suspended') {
    throw conflict('wrong_state', { message: t('accounts.suspended') })
  }
  const waiting = await listWaitingDocuments(tx, userId)
  if (waiting.length > 0) {
    if (!waiting.every((document) => matchesForm(document, form))) {
      throw conflict('wrong_state', { message: t('accounts.alreadyInReview') })
    }
    return getAccount(tx, userId)
  }

  const { licenseNumber, licenseExpiry } = form
  const problem = await findLicenseProblem(tx, userId, licenseExpiry)
  if (problem) {
    throw invalid({ licenseExpiry: problem })
  }
  const submittedAt = tx.clock.now()
  const photos = Object.values(KEY_FIELDS).map((field) => ({ field, imageKey: form[field] }))
  const documents = DOCUMENT_KINDS.map((kind) => ({
    kind,
    imageKey: form[KEY_FIELDS[kind]],
    ...(kind === 'license' && { licenseNumber, licenseExpiry }),
  }))
  await attachPhotos(tx, userId, 'document', photos)
  await insertSubmission(tx, userId, submittedAt, documents)
  await recordAcceptance(tx, userId, 'documents', 'privacy')

  const inReview = user.status === 'approved' ? { renewing: true } : { status: 'pending' as const, licenseExpiry }
  const reviewBy = reviewTarget(submittedAt, await getHolidayDates(tx))
  await tellReviewers(tx, user.status === 'approved' ? 'renewal' : 'signUp', reviewBy)
  return updateUser(tx, userId, { submittedAt, reviewBy, rejectReason: null, ...inReview })
}

export interface Decision {
  userId: string
  agentId: string
  /** The submission that the agent looked at, if the app says. */
  submissionId?: string
  /** Given for a rejection only. */
  reason?: string
}

/** The first decision wins, and its email and push are queued with it. */
export const decideOnSubmission = async (tx: Transaction, { userId, agentId, submissionId, reason }: Decision) => {
  if (userId === agentId) {
    throw refuse(403, 'own_account')
  }
  const user = await userForUpdate(tx, userId)
  const license = (await listWaitingDocuments(tx, userId)).find(({ kind }) => kind === 'license')
  if (!awaitsReview(user) || !license?.licenseExpiry) {
    throw conflict('already_decided')
  }
  if (submissionId !== undefined && submissionId !== license.submissionId) {
    throw conflict('documents_replaced')
  }

  const approved = reason === undefined
  const reviewedAt = tx.clock.now()
  const { licenseExpiry } = license
  const problem = approved && (await findLicenseProblem(tx, userId, licenseExpiry))
  if (problem) {
    throw conflict('license_unusable', { values: { problem } })
  }
  await updateWaitingSubmission(tx, userId, { approved, reason, decidedBy: agentId, decidedAt: reviewedAt })

  const renewal = user.status === 'approved'
  const notice = approved ? approvalNotice(user, renewal, licenseExpiry) : rejectionNotice(user, renewal, reason)
  await queueEmail(tx, userId, notice.email)
  await queuePush(tx, userId, notice.push)

  return updateUser(tx, userId, {
    reviewedAt,
    renewing: false,
    status: approved || renewal ? 'approved' : 'rejected',
    ...(approved ? { licenseExpiry, validatedName: fullName(user) } : { rejectReason: reason }),
  })
}
