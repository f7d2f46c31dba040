import type { api } from '@rental/contract'
import { isStaff } from '@rental/rules'
import { t } from '../lang/i18n'
import type { UserRow } from '../models/users'
import { listAccountActions } from '../queries/people'
import { insertStaffAction } from '../queries/staffActions'
import {
  findUserByEmailForUpdate,
  fleetManagersForUpdate,
  getAccount,
  insertUser,
  updateUser,
  userForUpdate,
} from '../queries/users'
import { sendEmailCode } from '../services/accounts/codes'
import { ownPassword, revokeAccess, withPassword } from '../services/accounts/credentials'
import { hashPassword } from '../services/accounts/passwords'
import { actsAsStaff, toUser } from '../services/accounts/users'
import type { Transaction } from '../services/dependencies'
import { newId } from '../utils/ids'
import { conflict, refuse } from '../utils/refusal'
import type { Controller } from './controller'

const NO_AUTHENTICATOR = { totpSeed: null, totpLastStep: null }

/** The caller's own row, read again under a lock, as they may have been removed while the request was on its way. */
const requireManager = (caller: UserRow | undefined) => {
  if (!caller || caller.role !== 'fleet' || !actsAsStaff(caller)) {
    throw refuse(403, 'forbidden')
  }
}

/** The manager learns the password, so only a former colleague's account with nothing of a renter's in it will do. */
const mayRejoin = async (tx: Transaction, { id, role, submittedAt, card }: UserRow) => {
  const actions = await listAccountActions(tx, id)
  return !isStaff({ role }) && !submittedAt && !card && actions.some(({ action }) => action === 'removeStaff')
}

/** The password is handed over in person. A mistyped address gets a code that is useless without it. */
export const add: Controller<typeof api.addStaff> = async (deps, caller, { body: { password, ...details } }) => {
  const firstPassword = newId()
  const account = {
    ...details,
    ...NO_AUTHENTICATOR,
    status: 'approved' as const,
    emailConfirmed: false,
    emailSetByStaff: true,
    passwordHash: await hashPassword(deps, firstPassword),
  }

  return withPassword(deps, ownPassword(caller, password), async (tx, manager) => {
    requireManager(manager)
    const createdAt = tx.clock.now()
    const existing = await findUserByEmailForUpdate(tx, details.email)
    const userId = existing?.id ?? newId()
    if (existing && (await mayRejoin(tx, existing))) {
      await updateUser(tx, userId, account)
      await revokeAccess(tx, userId)
    } else if (!(await insertUser(tx, { ...account, id: userId, createdAt }))) {
      throw conflict('email_taken', { message: t('office.people.emailHasAccount') })
    }
    await sendEmailCode(tx, userId, details.email)
    const reason = t(`office.people.addedAs.${details.role}`)
    await insertStaffAction(tx, { action: 'addStaff', reason, staffId: caller.id, userId, createdAt })
    return { user: toUser(await getAccount(tx, userId)), firstPassword }
  })
}

/** The account stays, so that what they did keeps their name. */
export const remove: Controller<typeof api.removeStaff> = (deps, caller, { params, body: { reason } }) =>
  deps.transaction(async (tx) => {
    // Every manager's row is taken, so that the last two cannot remove each other.
    requireManager((await fleetManagersForUpdate(tx)).find(({ id }) => id === caller.id))
    const user = await userForUpdate(tx, params.id)
    if (user.id === caller.id) {
      throw conflict('wrong_state', { message: t('office.people.cannotRemoveSelf') })
    }
    if (!isStaff(user)) {
      throw conflict('wrong_state', { message: t('office.people.notStaff') })
    }
    // Staff count as approved without documents, and a renter does not.
    const status = user.submittedAt ? user.status : 'draft'
    await updateUser(tx, user.id, { role: 'renter', status, ...NO_AUTHENTICATOR })
    await revokeAccess(tx, user.id)
    const createdAt = tx.clock.now()
    await insertStaffAction(tx, { action: 'removeStaff', reason, staffId: caller.id, userId: user.id, createdAt })
  })
