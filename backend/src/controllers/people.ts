import { id, instant, type api } from '@rental/contract'
import { isStaff } from '@rental/rules'
import * as z from 'zod'
import { t } from '../lang/i18n'
import { listDocumentLooks } from '../queries/documentLooks'
import { listAccountActions, searchPeople } from '../queries/people'
import { insertStaffAction } from '../queries/staffActions'
import { listDocuments, listSubmissions } from '../queries/submissions'
import { findUserByEmail, getAccount, userForUpdate, type Account } from '../queries/users'
import { emailTaken, proposeAddress } from '../services/accounts/addresses'
import { toUser } from '../services/accounts/users'
import { readCursor, toPage } from '../utils/paging'
import { conflict, invalid } from '../utils/refusal'
import type { Controller } from './controller'

const MOST_LOOKS_SHOWN = 200

const cursorKey = z.tuple([instant, id])

const toPerson = (account: Account) => ({
  ...toUser(account),
  validatedName: account.validatedName,
  balanceDue: account.balanceDue,
})

export const search: Controller<typeof api.people> = async (deps, _caller, { query }) => {
  const { q: text = '', group, cursor, limit } = query
  const rows = await searchPeople(deps, { text, group, before: readCursor(cursor, cursorKey), take: limit + 1 })
  return toPage(
    rows,
    limit,
    ({ account }) => [account.createdAt, account.id],
    ({ account }) => toPerson(account),
  )
}

export const showFile: Controller<typeof api.personFile> = async (deps, _caller, { params }) => {
  const account = await getAccount(deps, params.id)
  const [latest] = await listSubmissions(deps, account.id)
  return {
    ...toPerson(account),
    pendingEmail: account.pendingEmail,
    documents: latest ? await listDocuments(deps, latest.id) : [],
    actions: await listAccountActions(deps, account.id),
    looks: (await listDocumentLooks(deps, account.id)).slice(0, MOST_LOOKS_SHOWN),
  }
}

/** Whoever asks for it may not be the renter, so it opens the account to nobody: see `proposeAddress`. */
export const correctEmail: Controller<typeof api.correctEmail> = (deps, caller, { params, body: { email, reason } }) =>
  deps.transaction(async (tx) => {
    const user = await userForUpdate(tx, params.id)
    if (isStaff(user)) {
      throw conflict('wrong_state', { message: t('office.people.staffChangeOwnEmail') })
    }
    if (email === user.email) {
      throw invalid({ email: t('office.people.sameEmail') })
    }
    if (await findUserByEmail(tx, email)) {
      throw emailTaken()
    }
    await proposeAddress(tx, user, email, 'staff')
    const createdAt = tx.clock.now()
    await insertStaffAction(tx, { action: 'correctEmail', reason, staffId: caller.id, userId: user.id, createdAt })
  })
