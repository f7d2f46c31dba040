import type { api } from '@rental/contract'
import type { UserRow } from '../models/users'
import { findUserByEmail, updateUser, userForUpdate } from '../queries/users'
import { emailTaken, proposeAddress, replaceAddress, requireCodeSent } from '../services/accounts/addresses'
import { isEmailCode, wrongCode } from '../services/accounts/codes'
import { ownPassword, withPassword } from '../services/accounts/credentials'
import { clearThrottles, commitThenRefuse, enterThrottle } from '../services/accounts/throttles'
import { getMe, toMe } from '../services/accounts/users'
import { securityEmail } from '../services/emails/accountEmails'
import { queueEmail } from '../services/emails/outbox'
import type { Controller } from './controller'

/** Null when the account's address is confirmed and no other waits. */
const addressToConfirm = ({ email, emailConfirmed, pendingEmail }: UserRow) => (emailConfirmed ? pendingEmail : email)

export const change: Controller<typeof api.changeEmail> = (deps, caller, { body: { email, password } }) =>
  withPassword(deps, ownPassword(caller, password), async (tx, user) => {
    if (user.emailConfirmed && email === user.email) {
      return toMe(await updateUser(tx, user.id, { pendingEmail: null }))
    }
    // Counted even when the address is taken, so that this is no way to list who has an account.
    const changes = await enterThrottle(tx, { kind: 'emailChange', subject: user.id })
    await changes.countTry()
    if (email !== user.email && (await findUserByEmail(tx, email))) {
      return emailTaken()
    }
    return toMe(await proposeAddress(tx, user, email, 'owner'))
  })

export const cancelChange: Controller<typeof api.cancelEmailChange> = (deps, caller) =>
  deps.transaction(async (tx) => toMe(await updateUser(tx, caller.id, { pendingEmail: null })))

export const requestCode: Controller<typeof api.requestEmailCode> = (deps, caller) =>
  deps.transaction(async (tx) => {
    const address = addressToConfirm(await userForUpdate(tx, caller.id))
    if (address) {
      await requireCodeSent(tx, caller.id, address)
    }
    return getMe(tx, caller.id)
  })

export const confirm: Controller<typeof api.confirmEmail> = (deps, caller, { body: { code } }) =>
  commitThenRefuse(deps, async (tx) => {
    const user = await userForUpdate(tx, caller.id)
    const waiting = addressToConfirm(user)
    // With nothing waiting, the code that confirmed the address is still right, as when its answer was lost.
    const address = waiting ?? user.email
    const guesses = await enterThrottle(tx, { kind: 'emailCodeGuess', subject: address })
    if (!(await isEmailCode(tx, user.id, address, code))) {
      return guesses.countWrong(wrongCode())
    }
    if (!waiting) {
      return getMe(tx, user.id)
    }
    if (user.emailConfirmed) {
      await queueEmail(tx, user.id, securityEmail('emailChanged'), user.email)
    }
    // The codes so far went to someone who wanted them.
    await clearThrottles(tx, address, ['codeRequest'])
    return toMe(await replaceAddress(tx, user.id, { email: address, emailConfirmed: true, emailSetByStaff: false }))
  })
