import type { api } from '@rental/contract'
import { addMs, isOldEnough, MIN_AGE, MINUTE_MS } from '@rental/rules'
import { customAlphabet } from 'nanoid'
import { t } from '../lang/i18n'
import { saveResetCode, spendResetCode } from '../queries/resetCodes'
import { deleteSession, deleteSessionsOfUser } from '../queries/sessions'
import { findCredentials, findCredentialsForUpdate, insertUser, updateUser } from '../queries/users'
import { hashPassword, passwordMatches } from '../services/accounts/passwords'
import { signInAs } from '../services/accounts/sessions'
import { checkThrottle, clearThrottles, enterThrottle } from '../services/accounts/throttles'
import type { Context, Dependencies } from '../services/dependencies'
import { resetCodeEmail } from '../services/emails/accountEmails'
import { queueEmail } from '../services/emails/outbox'
import { newId } from '../utils/ids'
import { conflict, invalid, refuse } from '../utils/refusal'
import { keyedDigest } from '../utils/secrets'
import type { Controller } from './controller'

export const signUp: Controller<typeof api.signUp> = async (deps, _caller, { body: { password, ...profile } }) => {
  const createdAt = deps.clock.now()
  if (!isOldEnough(profile.birthDate, createdAt)) {
    throw invalid({ birthDate: t('accounts.tooYoung', { age: MIN_AGE }) })
  }
  const id = newId()
  const passwordHash = await hashPassword(deps, password)
  return deps.transaction(async (tx) => {
    if (!(await insertUser(tx, { ...profile, id, passwordHash, role: 'renter', status: 'draft', createdAt }))) {
      throw conflict('email_taken')
    }
    return signInAs(tx, id)
  })
}

const isRightPassword = async (deps: Dependencies, password: string, hash: string | undefined) => {
  if (hash !== undefined) {
    return passwordMatches(password, hash)
  }
  // An unknown address costs a hash too, so the time taken tells nothing.
  await hashPassword(deps, password)
  return false
}

export const signIn: Controller<typeof api.signIn> = async (deps, _caller, { body: { email, password } }) => {
  await checkThrottle(deps, 'signIn', email)
  const checkedHash = (await findCredentials(deps, email))?.passwordHash
  const matches = await isRightPassword(deps, password, checkedHash)

  const session = await deps.transaction(async (tx) => {
    // Read again, as a reset or a deletion may have come while the password was being hashed.
    const user = await findCredentialsForUpdate(tx, email)
    const throttle = await enterThrottle(tx, 'signIn', email)
    if (matches && user && user.passwordHash === checkedHash) {
      return signInAs(tx, user.id)
    }
    // The refusal comes after the commit, so that the try stays counted.
    await throttle.countTry()
    return null
  })
  if (!session) {
    throw refuse(401, 'wrong_password')
  }
  return session
}

export const signOut: Controller<typeof api.signOut> = (deps, caller) => deleteSession(deps, caller.sessionId)

const CODE_MINUTES = 30

const newCode = customAlphabet('0123456789', 6)

const digestOf = ({ settings }: Context, userId: string, code: string) =>
  keyedDigest(settings.secret, 'reset', userId, code)

/** Answers the same whether or not the account exists. A new code replaces the last. */
export const requestResetCode: Controller<typeof api.requestResetCode> = (deps, _caller, { body: { email } }) =>
  deps.transaction(async (tx) => {
    const user = await findCredentialsForUpdate(tx, email)
    const throttle = await enterThrottle(tx, 'codeRequest', email)
    await throttle.countTry()
    if (user) {
      const code = newCode()
      const expiresAt = addMs(tx.clock.now(), CODE_MINUTES * MINUTE_MS)
      await saveResetCode(tx, { userId: user.id, digest: digestOf(tx, user.id, code), expiresAt })
      await queueEmail(tx, user.id, resetCodeEmail(code, CODE_MINUTES))
    }
  })

export const resetPassword: Controller<typeof api.resetPassword> = async (deps, _caller, { body }) => {
  const { email, code, password } = body
  await checkThrottle(deps, 'codeGuess', email)
  const passwordHash = await hashPassword(deps, password)

  const session = await deps.transaction(async (tx) => {
    const user = await findCredentialsForUpdate(tx, email)
    const throttle = await enterThrottle(tx, 'codeGuess', email)
    if (!user || !(await spendResetCode(tx, user.id, digestOf(tx, user.id, code), tx.clock.now()))) {
      await throttle.countTry()
      return null
    }
    await updateUser(tx, user.id, { passwordHash })
    await deleteSessionsOfUser(tx, user.id)
    await clearThrottles(tx, email)
    return signInAs(tx, user.id)
  })
  if (!session) {
    throw invalid({ code: t('accounts.wrongCode') })
  }
  return session
}
