import type { api } from '@rental/contract'
import { addMs, MINUTE_MS } from '@rental/rules'
import { and, eq, gt } from 'drizzle-orm'
import { customAlphabet } from 'nanoid'
import { t } from '../lang/i18n'
import { resetCodes, sessions, users } from '../models/users'
import { resetCodeLetter } from '../services/accountLetters'
import { changeUser, openSession } from '../services/accountViews'
import type { Context, Transaction } from '../services/dependencies'
import { queueMail } from '../services/outbox'
import { hashPassword } from '../services/passwords'
import { checkTally, clearTallies, lockTally } from '../services/tallies'
import { invalid } from '../utils/refusal'
import { keyedDigest } from '../utils/secrets'
import type { Controller } from './controller'

const CODE_MINUTES = 30

const newCode = customAlphabet('0123456789', 6)

const digestOf = ({ settings }: Context, userId: string, code: string) =>
  keyedDigest(settings.secret, 'reset', userId, code)

const lockOwnerOf = async (tx: Transaction, email: string) =>
  (await tx.db.select({ id: users.id }).from(users).where(eq(users.email, email)).for('no key update'))[0]?.id

/** Answers the same whether or not the account exists. A new code replaces the last. */
export const requestResetCode: Controller<typeof api.requestResetCode> = (deps, _caller, { body: { email } }) =>
  deps.transaction(async (tx) => {
    const userId = await lockOwnerOf(tx, email)
    const requests = await lockTally(tx, 'codeRequest', email)
    await requests.count()
    if (userId) {
      const code = newCode()
      const issued = { digest: digestOf(tx, userId, code), expiresAt: addMs(tx.clock.now(), CODE_MINUTES * MINUTE_MS) }
      await tx.db
        .insert(resetCodes)
        .values({ userId, ...issued })
        .onConflictDoUpdate({ target: resetCodes.userId, set: issued })
      await queueMail(tx, userId, resetCodeLetter(code, CODE_MINUTES))
    }
  })

const spendCode = async (tx: Transaction, userId: string, code: string) => {
  const spent = await tx.db
    .delete(resetCodes)
    .where(
      and(
        eq(resetCodes.userId, userId),
        eq(resetCodes.digest, digestOf(tx, userId, code)),
        gt(resetCodes.expiresAt, tx.clock.now()),
      ),
    )
    .returning()
  return spent.length > 0
}

export const resetPassword: Controller<typeof api.resetPassword> = async (
  deps,
  _caller,
  { body: { email, code, password } },
) => {
  await checkTally(deps, 'codeGuess', email)
  const passwordHash = await hashPassword(deps, password)

  const session = await deps.transaction(async (tx) => {
    const userId = await lockOwnerOf(tx, email)
    const failures = await lockTally(tx, 'codeGuess', email)
    if (!userId || !(await spendCode(tx, userId, code))) {
      return failures.count()
    }
    await changeUser(tx, userId, { passwordHash })
    await tx.db.delete(sessions).where(eq(sessions.userId, userId))
    await clearTallies(tx, email)
    return openSession(tx, userId)
  })
  if (!session) {
    throw invalid({ code: t('accounts.wrongCode') })
  }
  return session
}
