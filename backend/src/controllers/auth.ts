import type { api } from '@rental/contract'
import { t } from '../lang/i18n'
import { deleteSession } from '../queries/sessions'
import { findUserByEmail, findUserByEmailForUpdate, insertUser, updateUser, userForUpdate } from '../queries/users'
import { isResetCode, sendEmailCode, sendResetCode, wrongCode } from '../services/accounts/codes'
import { ownPassword, revokeAccess, withPassword } from '../services/accounts/credentials'
import { isOwnInstall, rememberInstall } from '../services/accounts/installs'
import { hashPassword } from '../services/accounts/passwords'
import { checkSecondStep } from '../services/accounts/secondStep'
import { signInAs } from '../services/accounts/sessions'
import {
  checkThrottle,
  clearThrottles,
  commitThenRefuse,
  enterThrottle,
  type Throttle,
} from '../services/accounts/throttles'
import { requireOldEnough } from '../services/accounts/users'
import { securityEmail } from '../services/emails/accountEmails'
import { queueEmail } from '../services/emails/outbox'
import { recordAcceptance } from '../services/pages/texts'
import { newId } from '../utils/ids'
import { conflict, invalid, refuse } from '../utils/refusal'
import type { Controller } from './controller'

export const signUp: Controller<typeof api.signUp> = async (deps, _caller, { body }) => {
  const { password, installId, ...profile } = body
  requireOldEnough(deps, profile.birthDate)
  const id = newId()
  const passwordHash = await hashPassword(deps, password)
  return deps.transaction(async (tx) => {
    const createdAt = tx.clock.now()
    if (!(await insertUser(tx, { ...profile, id, passwordHash, role: 'renter', status: 'draft', createdAt }))) {
      throw conflict('email_taken')
    }
    await recordAcceptance(tx, id, 'sign_up', 'terms')
    await recordAcceptance(tx, id, 'sign_up', 'privacy')
    // An address that has had too many codes gets none now, which must not stop the sign-up.
    await sendEmailCode(tx, id, profile.email)
    return signInAs(tx, { id, role: 'renter' }, installId)
  })
}

export const signIn: Controller<typeof api.signIn> = async (deps, _caller, { body }) => {
  const { email, password, installId, secondStepCode } = body
  const own = await isOwnInstall(deps, await findUserByEmail(deps, email), installId)
  const check = { email, passwords: [password], own, wrong: refuse(401, 'wrong_password') }
  return withPassword(deps, check, async (tx, user) => {
    const refusal = await checkSecondStep(tx, user, secondStepCode)
    return refusal ?? signInAs(tx, user, installId)
  })
}

export const signOut: Controller<typeof api.signOut> = (deps, caller) =>
  deps.transaction((tx) => deleteSession(tx, caller.sessionId))

/** Answers the same whether or not the account exists. */
export const requestResetCode: Controller<typeof api.requestResetCode> = (deps, _caller, { body }) =>
  deps.transaction(async (tx) => {
    const user = await findUserByEmailForUpdate(tx, body.email)
    // Whoever signed up with an unconfirmed address may not own it, so they get no codes beyond its limit.
    const own = user?.emailConfirmed && (await isOwnInstall(tx, user, body.installId))
    const requests = await enterThrottle(tx, { kind: 'codeRequest', subject: body.email, own })
    await requests.countTry()
    if (user) {
      await sendResetCode(tx, user)
    }
  })

export const resetPassword: Controller<typeof api.resetPassword> = async (deps, _caller, { body }) => {
  const { email, code, phone, installId } = body
  const own = await isOwnInstall(deps, await findUserByEmail(deps, email), installId)
  const throttle: Throttle = { kind: 'codeGuess', subject: email, own }
  await checkThrottle(deps, throttle)
  const passwordHash = await hashPassword(deps, body.password)

  return commitThenRefuse(deps, async (tx) => {
    const user = await findUserByEmailForUpdate(tx, email)
    const guesses = await enterThrottle(tx, throttle)
    if (!user || !(await isResetCode(tx, user.id, code))) {
      return guesses.countWrong(wrongCode())
    }
    // The code shows only that they read this inbox, which may be a stranger's.
    if (!user.emailConfirmed && phone !== user.phone) {
      return phone ? guesses.countWrong(invalid({ phone: t('accounts.wrongPhone') })) : conflict('phone_needed')
    }
    const refusal = await checkSecondStep(tx, user, body.secondStepCode)
    if (refusal) {
      return refusal
    }
    await updateUser(tx, user.id, { passwordHash })
    await revokeAccess(tx, user.id)
    await clearThrottles(tx, email, ['signIn', 'codeGuess'])
    return signInAs(tx, user, installId)
  })
}

export const changePassword: Controller<typeof api.changePassword> = async (deps, caller, { body }) => {
  const { password, newPassword, installId } = body
  const passwordHash = await hashPassword(deps, newPassword)
  // After a lost answer the new password is the right one already.
  await withPassword(deps, ownPassword(caller, password, newPassword), async (tx, user, matched) => {
    await updateUser(tx, user.id, { passwordHash })
    await revokeAccess(tx, user.id, caller.sessionId)
    await rememberInstall(tx, user.id, installId)
    if (user.emailConfirmed && matched === password) {
      await queueEmail(tx, user.id, securityEmail('passwordChanged'))
    }
  })
}

export const addInstall: Controller<typeof api.addInstall> = async (deps, caller, { body: { installId } }) => {
  // The app sends this at every start, and nearly always it is known.
  if (!(await isOwnInstall(deps, caller, installId))) {
    await deps.transaction(async (tx) => {
      await userForUpdate(tx, caller.id)
      await rememberInstall(tx, caller.id, installId)
    })
  }
}
