import { DOCUMENT_KINDS, instant, REVIEW_FLAGS, type api } from '@rental/contract'
import { fullName, licenseExpired } from '@rental/rules'
import { and, asc, desc, eq, ne, sql } from 'drizzle-orm'
import * as z from 'zod'
import { prepared } from '../gateways/database'
import { bareLicenseNumber, identityDocuments, submissions } from '../models/documents'
import { users } from '../models/users'
import { describeUser, holidayDates, readAccount, toMe, toUser } from '../services/accountViews'
import type { Dependencies } from '../services/dependencies'
import { decideOnPapers, inReviewQueue, submitPapers, type Decision } from '../services/submissions'
import { readCursor, toPage } from '../utils/paging'
import type { Controller } from './controller'

const { placeholder } = sql

export const submitDocuments: Controller<typeof api.submitDocuments> = (deps, caller, { body }) =>
  deps.transaction(async (tx) => toMe(tx, await submitPapers(tx, caller.id, body)))

// As one text, which the driver reads faster than an array.
const photoKeys = sql<
  string | null
>`(select string_agg(${identityDocuments.imageKey}, ' ') from ${identityDocuments} where ${identityDocuments.submissionId} = ${submissions.id})`

const queuePage = prepared('review_queue_page', (db) =>
  db
    .select({ user: users, submittedAt: submissions.submittedAt, seq: submissions.seq, photoKeys })
    .from(submissions)
    .innerJoin(users, eq(users.id, submissions.userId))
    .where(
      and(
        inReviewQueue,
        sql`(${submissions.submittedAt}, ${submissions.seq}) > (${placeholder('submittedAt')}, ${placeholder('seq')})`,
      ),
    )
    .orderBy(asc(submissions.submittedAt), asc(submissions.seq))
    .limit(placeholder('limit')),
)

const queueKey = z.tuple([instant, z.int()])

export const listReviews: Controller<typeof api.reviewQueue> = async (deps, _caller, { query: { cursor, limit } }) => {
  const [after, seq] = readCursor(cursor, queueKey) ?? [null, 0]
  const [rows, daysOff] = await Promise.all([
    queuePage(deps, { submittedAt: after?.toISOString() ?? '-infinity', seq, limit: limit + 1 }),
    holidayDates(deps),
  ])
  return toPage(
    rows,
    limit,
    (row) => [row.submittedAt, row.seq],
    (row) => ({ ...toUser(row.user, daysOff), photoKeys: row.photoKeys?.split(' ') ?? [] }),
  )
}

const submissionsOf = prepared('submissions_of_user', (db) =>
  db
    .select({ submission: submissions, agent: { firstName: users.firstName, lastName: users.lastName } })
    .from(submissions)
    .leftJoin(users, eq(users.id, submissions.decidedBy))
    .where(eq(submissions.userId, placeholder('userId')))
    .orderBy(desc(submissions.seq)),
)

const documentsOf = prepared('documents_of_submission', (db) =>
  db
    .select()
    .from(identityDocuments)
    .where(eq(identityDocuments.submissionId, placeholder('id'))),
)

const othersWithLicense = prepared('others_with_license', (db) =>
  db
    .select({ id: identityDocuments.id })
    .from(identityDocuments)
    .where(
      and(
        eq(bareLicenseNumber(identityDocuments.licenseNumber), bareLicenseNumber(placeholder('number'))),
        ne(identityDocuments.userId, placeholder('userId')),
      ),
    )
    .limit(1),
)

export const showReview: Controller<typeof api.review> = async (deps, _caller, { params: { userId } }) => {
  const [user, history] = await Promise.all([readAccount(deps, userId), submissionsOf(deps, { userId })])
  const submissionId = history[0]?.submission.id ?? null
  const documents = (await documentsOf(deps, { id: submissionId }))
    .map(({ submissionId: _submissionId, ...document }) => document)
    .sort((one, other) => DOCUMENT_KINDS.indexOf(one.kind) - DOCUMENT_KINDS.indexOf(other.kind))
  const { licenseNumber = null, licenseExpiry = null } = documents.find(({ kind }) => kind === 'license') ?? {}
  const decisions = history.flatMap(({ submission: { approved, reason, decidedAt }, agent }) =>
    approved === null || decidedAt === null
      ? []
      : [{ approved, reason, decidedAt, decidedBy: agent && fullName(agent) }],
  )

  const raised = {
    license_expired: licenseExpiry !== null && licenseExpired(licenseExpiry, deps.clock.now()),
    license_on_other_account: (await othersWithLicense(deps, { number: licenseNumber, userId })).length > 0,
    rejected_before: decisions.some(({ approved }) => !approved),
    renewal: user.renewing,
    name_changed: user.validatedName !== null && user.validatedName !== fullName(user),
  }
  const flags = REVIEW_FLAGS.filter((flag) => raised[flag])
  return {
    ...(await describeUser(deps, user)),
    submissionId,
    documents,
    validatedName: user.validatedName,
    flags,
    decisions,
  }
}

const decide = (deps: Dependencies, decision: Decision) =>
  deps.transaction(async (tx) => describeUser(tx, await decideOnPapers(tx, decision)))

export const approve: Controller<typeof api.approve> = (deps, caller, { params, body }) =>
  decide(deps, { userId: params.userId, agentId: caller.id, submissionId: body.submissionId })

export const reject: Controller<typeof api.reject> = (deps, caller, { params, body }) =>
  decide(deps, { userId: params.userId, agentId: caller.id, ...body })
