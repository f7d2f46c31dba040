import { and, desc, eq, isNull, ne, sql } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { jsonArray, jsonObject } from '../db/json'
import { identityDocuments, submissions } from '../models/submissions'
import { users } from '../models/users'
import { newId } from '../utils/ids'
import { fullNameSql, profileFields } from './users'

const waitingSubmissionOf = (userId: string) => and(eq(submissions.userId, userId), isNull(submissions.approved))

/** For a query of submissions that is joined to their users. */
export const inReviewQueue = and(isNull(submissions.approved), ne(users.status, 'suspended'))

const documentFields = {
  id: identityDocuments.id,
  userId: identityDocuments.userId,
  kind: identityDocuments.kind,
  imageKey: identityDocuments.imageKey,
  licenseNumber: identityDocuments.licenseNumber,
  licenseExpiry: identityDocuments.licenseExpiry,
  uploadedAt: identityDocuments.uploadedAt,
}

/** Oldest first, from after the submission that has this time and `seq`. */
export const listReviewQueue = ({ db }: DbScope, after: [submittedAt: Date, seq: number] | null, take: number) => {
  const imageKeys = db
    .select({ item: identityDocuments.imageKey })
    .from(identityDocuments)
    .where(eq(identityDocuments.submissionId, submissions.id))
  const afterCursor = after
    ? sql`(${submissions.submittedAt}, ${submissions.seq}) > (${after[0]}, ${after[1]})`
    : undefined
  return db
    .select({
      user: jsonObject(profileFields),
      submittedAt: submissions.submittedAt,
      seq: submissions.seq,
      photoKeys: jsonArray(imageKeys),
    })
    .from(submissions)
    .innerJoin(users, eq(users.id, submissions.userId))
    .where(and(inReviewQueue, afterCursor))
    .orderBy(submissions.submittedAt, submissions.seq)
    .limit(take)
}

/** Newest first, each with the name of the agent who decided on it. */
export const listSubmissions = ({ db }: DbScope, userId: string) => {
  const { id, submittedAt, approved, reason, decidedAt } = submissions
  return db
    .select({ id, submittedAt, approved, reason, decidedAt, decidedBy: fullNameSql })
    .from(submissions)
    .leftJoin(users, eq(users.id, submissions.decidedBy))
    .where(eq(submissions.userId, userId))
    .orderBy(desc(submissions.seq))
}

export const listDocuments = ({ db }: DbScope, submissionId: string) =>
  db.select(documentFields).from(identityDocuments).where(eq(identityDocuments.submissionId, submissionId))

export const listWaitingDocuments = ({ db }: DbScope, userId: string) =>
  db
    .select({ ...documentFields, submissionId: submissions.id })
    .from(submissions)
    .innerJoin(identityDocuments, eq(identityDocuments.submissionId, submissions.id))
    .where(waitingSubmissionOf(userId))

type NewDocument = Pick<typeof identityDocuments.$inferInsert, 'kind' | 'imageKey' | 'licenseNumber' | 'licenseExpiry'>

export const insertSubmission = async (
  { db }: TransactionScope,
  userId: string,
  submittedAt: Date,
  documents: NewDocument[],
) => {
  const submissionId = newId()
  await db.insert(submissions).values({ id: submissionId, userId, submittedAt })
  await db
    .insert(identityDocuments)
    .values(documents.map((document) => ({ ...document, id: newId(), userId, submissionId, uploadedAt: submittedAt })))
}

export const updateWaitingSubmission = async (
  { db }: TransactionScope,
  userId: string,
  changes: Partial<typeof submissions.$inferInsert>,
) => {
  await db.update(submissions).set(changes).where(waitingSubmissionOf(userId))
}
