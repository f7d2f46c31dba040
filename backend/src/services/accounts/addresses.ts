import { brokenConstraint } from '../../db/database'
import { t } from '../../lang/i18n'
import type { UserRow } from '../../models/users'
import { deleteResetCode } from '../../queries/codes'
import { updateUser } from '../../queries/users'
import { conflict } from '../../utils/refusal'
import type { Transaction } from '../dependencies'
import { securityEmail } from '../emails/accountEmails'
import { queueEmail } from '../emails/outbox'
import { sendEmailCode } from './codes'

export const emailTaken = () => conflict('email_taken', { message: t('accounts.emailOnOtherAccount') })

export const requireCodeSent = async (tx: Transaction, userId: string, address: string) => {
  const refusal = await sendEmailCode(tx, userId, address)
  if (refusal) {
    throw refusal
  }
}

type Address = Pick<UserRow, 'email' | 'emailConfirmed' | 'emailSetByStaff'>

/** A reset code that went to the old address must not open the account afterwards. */
export const replaceAddress = async (tx: Transaction, userId: string, address: Address) => {
  await deleteResetCode(tx, userId)
  return updateUser(tx, userId, { ...address, pendingEmail: null }).catch((error: unknown) => {
    throw brokenConstraint(error) === 'users_email_unique' ? emailTaken() : error
  })
}

/**
 * Sends a code to the new address, which only someone who is signed in can type. An unconfirmed address is replaced at
 * once. A confirmed one stays in use until then, and is told.
 */
export const proposeAddress = async (tx: Transaction, user: UserRow, email: string, by: 'owner' | 'staff') => {
  await requireCodeSent(tx, user.id, email)
  if (!user.emailConfirmed) {
    return replaceAddress(tx, user.id, { email, emailConfirmed: false, emailSetByStaff: by === 'staff' })
  }
  if (email !== user.pendingEmail) {
    const warning = securityEmail(by === 'staff' ? 'emailCorrectionAsked' : 'emailChangeAsked')
    await queueEmail(tx, user.id, warning, user.email)
  }
  return updateUser(tx, user.id, { pendingEmail: email })
}
