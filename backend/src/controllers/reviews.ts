import { DOCUMENT_KINDS, instant, REVIEW_FLAGS, type api } from '@rental/contract'
import { fullName, licenseExpired } from '@rental/rules'
import * as z from 'zod'
import { getHolidayDates } from '../queries/holidays'
import { isLicenseOnOtherAccount, listDocuments, listReviewQueue, listSubmissions } from '../queries/submissions'
import { getAccount } from '../queries/users'
import { decideOnSubmission, type Decision } from '../services/accounts/submissions'
import { describeUser, toUser } from '../services/accounts/users'
import type { Dependencies } from '../services/dependencies'
import { readCursor, toPage } from '../utils/paging'
import type { Controller } from './controller'

const queueKey = z.tuple([instant, z.int()])

export const list: Controller<typeof api.reviewQueue> = async (deps, _caller, { query: { cursor, limit } }) => {
  const rows = await listReviewQueue(deps, readCursor(cursor, queueKey), limit + 1)
  const daysOff = await getHolidayDates(deps)
  return toPage(
    rows,
    limit,
    ({ submittedAt, seq }) => [submittedAt, seq],
    ({ user, photoKeys }) => ({ ...toUser(user, daysOff), photoKeys }),
  )
}

export const show: Controller<typeof api.review> = async (deps, _caller, { params: { userId } }) => {
  const user = await getAccount(deps, userId)
  const history = await listSubmissions(deps, userId)
  const submissionId = history[0]?.id ?? null
  const documents = submissionId ? await listDocuments(deps, submissionId) : []
  documents.sort((one, other) => DOCUMENT_KINDS.indexOf(one.kind) - DOCUMENT_KINDS.indexOf(other.kind))
  const { licenseNumber = null, licenseExpiry = null } = documents.find(({ kind }) => kind === 'license') ?? {}
  const decisions = history.flatMap(({ approved, reason, decidedAt, decidedBy }) =>
    approved === null || decidedAt === null ? [] : [{ approved, reason, decidedAt, decidedBy }],
  )

  const { validatedName } = user
  const raised = {
    license_expired: licenseExpiry !== null && licenseExpired(licenseExpiry, deps.clock.now()),
    license_on_other_account: licenseNumber !== null && (await isLicenseOnOtherAccount(deps, licenseNumber, userId)),
    rejected_before: decisions.some(({ approved }) => !approved),
    renewal: user.renewing,
    name_changed: validatedName !== null && validatedName !== fullName(user),
  }
  const flags = REVIEW_FLAGS.filter((flag) => raised[flag])
  return { ...(await describeUser(deps, user)), submissionId, documents, validatedName, flags, decisions }
}

const decide = (deps: Dependencies, decision: Decision) =>
  deps.transaction(async (tx) => describeUser(tx, await decideOnSubmission(tx, decision)))

export const approve: Controller<typeof api.approve> = (deps, caller, { params, body }) =>
  decide(deps, { userId: params.userId, agentId: caller.id, submissionId: body.submissionId })

export const reject: Controller<typeof api.reject> = (deps, caller, { params, body }) =>
  decide(deps, { userId: params.userId, agentId: caller.id, ...body })
