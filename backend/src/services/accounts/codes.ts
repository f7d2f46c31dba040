import { addMs, EMAIL_CODE_MS, isBefore, RESET_CODE_MS } from '@rental/rules'
import { customAlphabet } from 'nanoid'
import { t } from '../../lang/i18n'
import type { UserRow } from '../../models/users'
import { findEmailCode, findResetCode, saveEmailCode, saveResetCode } from '../../queries/codes'
import { invalid } from '../../utils/refusal'
import { keyedDigest } from '../../utils/secrets'
import type { Context, Transaction } from '../dependencies'
import { addressCodeEmail, resetCodeEmail, securityEmail } from '../emails/accountEmails'
import { queueEmail } from '../emails/outbox'
import { openThrottle } from './throttles'

const newCode = customAlphabet('0123456789', 6)

const resetDigest = ({ settings }: Context, userId: string, code: string) =>
  keyedDigest(settings.secret, 'reset', userId, code)

const emailDigest = ({ settings }: Context, userId: string, address: string, code: string) =>
  keyedDigest(settings.secret, 'email', userId, address, code)

/** A new code replaces the last. The caller counts it against the address's limit. */
export const sendResetCode = async (tx: Transaction, { id: userId, email, emailSetByStaff }: UserRow) => {
  // Whoever talked staff into the address may know the phone number too.
  if (emailSetByStaff) {
    return queueEmail(tx, userId, securityEmail('resetRefused'), email)
  }
  const code = newCode()
  const expiresAt = addMs(tx.clock.now(), RESET_CODE_MS)
  await saveResetCode(tx, { userId, digest: resetDigest(tx, userId, code), expiresAt })
  await queueEmail(tx, userId, resetCodeEmail(code), email)
}

export const isResetCode = async (tx: Transaction, userId: string, code: string) => {
  const stored = await findResetCode(tx, userId)
  return stored?.digest === resetDigest(tx, userId, code) && isBefore(tx.clock.now(), stored.expiresAt)
}

/** A new code replaces the last. When the address has had too many, it sends nothing and answers the refusal. */
export const sendEmailCode = async (tx: Transaction, userId: string, address: string) => {
  const requests = await openThrottle(tx, { kind: 'codeRequest', subject: address })
  if (requests.refusal) {
    return requests.refusal
  }
  await requests.countTry()
  const code = newCode()
  const expiresAt = addMs(tx.clock.now(), EMAIL_CODE_MS)
  await saveEmailCode(tx, { userId, digest: emailDigest(tx, userId, address, code), expiresAt })
  await queueEmail(tx, userId, addressCodeEmail(code), address)
  return null
}

export const isEmailCode = async (tx: Transaction, userId: string, address: string, code: string) => {
  const stored = await findEmailCode(tx, userId)
  return stored?.digest === emailDigest(tx, userId, address, code) && isBefore(tx.clock.now(), stored.expiresAt)
}

export const wrongCode = () => invalid({ code: t('accounts.wrongCode') })
