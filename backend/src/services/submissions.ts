import { DOCUMENT_KINDS, type api, type OnServer } from '@rental/contract'
import { fullName } from '@rental/rules'
import { and, eq, isNull, ne } from 'drizzle-orm'
import { t } from '../lang/i18n'
import { identityDocuments, submissions } from '../models/documents'
import { users } from '../models/users'
import { newId } from '../utils/ids'
import { conflict, refuse } from '../utils/refusal'
import { approvalNotice, rejectionNotice } from './accountLetters'
import { awaitsReview, changeUser, lockUser, readAccount } from './accountViews'
import { attachPhotos } from './attachments'
import type { Context, Transaction } from './dependencies'
import { queueMail, queuePush } from './outbox'

type Papers = OnServer<typeof api.submitDocuments, 'body'>

const KEY_FIELDS = { id_card: 'idCardKey', license: 'licenseKey', selfie: 'selfieKey' } as const

export const waitingSubmissionOf = (userId: string) => and(eq(submissions.userId, userId), isNull(submissions.approved))

/** The review queue, as a condition on submissions joined with their users. */
export const inReviewQueue = and(isNull(submissions.approved), ne(users.status, 'suspended'))

const waitingDocuments = async ({ db }: Context, userId: string) =>
  (
    await db
      .select({ document: identityDocuments })
      .from(submissions)
      .innerJoin(identityDocuments, eq(identityDocuments.submissionId, submissions.id))
      .where(waitingSubmissionOf(userId))
  ).map(({ document }) => document)

/** Sent again while they wait, as after a lost answer, the same papers change nothing. */
export const submitPapers = async (tx: Transaction, userId: string, papers: Papers) => {
  const user = await lockUser(tx, userId)
  if (user.status === 'suspended') {
    throw conflict('wrong_state', { message: t('accounts.suspended') })
  }
  const { licenseNumber, licenseExpiry } = papers
  const waiting = await waitingDocuments(tx, userId)
  if (waiting.length > 0) {
    const repeated = waiting.every(
      (document) =>
        document.imageKey === papers[KEY_FIELDS[document.kind]] &&
        (document.kind !== 'license' ||
          (document.licenseNumber === licenseNumber && document.licenseExpiry === licenseExpiry)),
    )
    if (!repeated) {
      throw conflict('wrong_state', { message: t('accounts.alreadyInReview') })
    }
    return readAccount(tx, userId)
  }

  await attachPhotos(
    tx,
    userId,
    'document',
    Object.values(KEY_FIELDS).map((field) => [field, papers[field]]),
  )
  const submissionId = newId()
  const submittedAt = tx.clock.now()
  await tx.db.insert(submissions).values({ id: submissionId, userId, submittedAt })
  await tx.db.insert(identityDocuments).values(
    DOCUMENT_KINDS.map((kind) => ({
      id: newId(),
      userId,
      submissionId,
      kind,
      imageKey: papers[KEY_FIELDS[kind]],
      uploadedAt: submittedAt,
      ...(kind === 'license' && { licenseNumber, licenseExpiry }),
    })),
  )
  return changeUser(tx, userId, {
    submittedAt,
    rejectReason: null,
    ...(user.status === 'approved' ? { renewing: true } : { status: 'pending', licenseExpiry }),
  })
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
export const decideOnPapers = async (tx: Transaction, { userId, agentId, submissionId, reason }: Decision) => {
  if (userId === agentId) {
    throw refuse(403, 'own_account')
  }
  const user = await lockUser(tx, userId)
  const license = (await waitingDocuments(tx, userId)).find(({ kind }) => kind === 'license')
  if (!awaitsReview(user) || !license?.licenseExpiry) {
    throw conflict('already_decided')
  }
  if (submissionId !== undefined && submissionId !== license.submissionId) {
    throw conflict('documents_replaced')
  }

  const approved = reason === undefined
  const reviewedAt = tx.clock.now()
  const { licenseExpiry } = license
  await tx.db
    .update(submissions)
    .set({ approved, reason, decidedBy: agentId, decidedAt: reviewedAt })
    .where(eq(submissions.id, license.submissionId))

  const renewal = user.status === 'approved'
  const { letter, push } = approved
    ? approvalNotice(renewal, fullName(user), licenseExpiry)
    : rejectionNotice(renewal, reason)
  await queueMail(tx, userId, letter)
  await queuePush(tx, userId, push)

  return changeUser(tx, userId, {
    reviewedAt,
    renewing: false,
    status: approved || renewal ? 'approved' : 'rejected',
    ...(approved ? { licenseExpiry, validatedName: fullName(user) } : { rejectReason: reason }),
  })
}
