import { DOCUMENT_KINDS, instant, REVIEW_FLAGS, type api } from '@rental/contract'
import { fullName, licenseExpired } from '@rental/rules'
import * as z from 'zod'
import { listDocuments, listReviewQueue, listSubmissions } from '../queries/submissions'
import { getAccount } from '../queries/users'
import { checkLicenseHolders } from '../services/accounts/licenses'
import { decideOnSubmission, type Decision } from '../services/accounts/submissions'
import { toUser } from '../services/accounts/users'
import type { Dependencies } from '../services/dependencies'
import { readCursor, toPage } from '../utils/paging'
import type { Controller } from './controller'

const queueKey = z.tuple([instant, z.int()])

export const list: Controller<typeof api.reviewQueue> = async (deps, _caller, { query: { cursor, limit } }) => {
  const rows = await listReviewQueue(deps, readCursor(cursor, queueKey), limit + 1)
  return toPage(
    rows,
    limit,
    ({ submittedAt, seq }) => [submittedAt, seq],
    ({ user, photoKeys }) => ({ ...toUser(user), photoKeys }),
  )
}

export const show: Controller<typeof api.review> = async (deps, _caller, { params: { userId } }) => {
  const user = await getAccount(deps, userId)
  const history = await listSubmissions(deps, userId)
  const submissionId = history[0]?.id ?? null
  const documents = submissionId ? await listDocuments(deps, submissionId) : []
  documents.sort((one, other) => DOCUMENT_KINDS.indexOf(one.kind) - DOCUMENT_KINDS.indexOf(other.kind))
  const { licenseExpiry = null } = documents.find(({ kind }) => kind === 'license') ?? {}
  const decisions = history.flatMap(({ approved, reason, decidedAt, decidedBy }) =>
    approved === null || decidedAt === null ? [] : [{ approved, reason, decidedAt, decidedBy }],
  )

  const { validatedName } = user
  const holders = await checkLicenseHolders(deps, userId)
  const raised = {
    license_expired: licenseExpiry !== null && licenseExpired(licenseExpiry, deps.clock.now()),
    license_shortened: user.renewing && licenseExpiry !== null && licenseExpiry < (user.licenseExpiry ?? ''),
    license_suspended: holders.suspended,
    license_on_other_account: holders.onOtherAccount,
    rejected_before: decisions.some(({ approved }) => !approved),
    renewal: user.renewing,
    name_changed: validatedName !== null && validatedName !== fullName(user),
  }
  const flags = REVIEW_FLAGS.filter((flag) => raised[flag])
  return { ...toUser(user), submissionId, documents, validatedName, flags, decisions }
}

const decide = (deps: Dependencies, decision: Decision) =>
  deps.transaction(async (tx) => toUser(await decideOnSubmission(tx, decision)))

export const approve: Controller<typeof api.approve> = (deps, caller, { params, body }) =>
  decide(deps, { userId: params.userId, agentId: caller.id, submissionId: body.submissionId })

export const reject: Controller<typeof api.reject> = (deps, caller, { params, body }) =>
  decide(deps, { userId: params.userId, agentId: caller.id, ...body })
