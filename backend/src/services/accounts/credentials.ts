import type { TransactionScope } from '../../db/database'
import { t } from '../../lang/i18n'
import type { UserRow } from '../../models/users'
import { deleteResetCode } from '../../queries/codes'
import { deleteInstalls } from '../../queries/installs'
import { deleteSessionsOfUser, type Caller } from '../../queries/sessions'
import { findUserByEmail, findUserByEmailForUpdate, updateUser } from '../../queries/users'
import { invalid, type Refusal } from '../../utils/refusal'
import type { Dependencies, Transaction } from '../dependencies'
import { hashPassword, passwordMatches } from './passwords'
import { checkThrottle, commitThenRefuse, enterThrottle, type Throttle } from './throttles'

interface PasswordCheck {
  email: string
  /** Any of these will do. */
  passwords: string[]
  /** Whether it comes from one of the account's own phones. */
  own: boolean
  /** The refusal when none is right. */
  wrong: Refusal
}

const findMatch = async (deps: Dependencies, passwords: string[], hash: string | undefined) => {
  for (const password of passwords) {
    if (hash === undefined) {
      // An unknown address costs a hash too, so the time taken tells nothing.
      await hashPassword(deps, password)
    } else if (await passwordMatches(deps, password, hash)) {
      return password
    }
  }
  return undefined
}

/** The one way to check a password. If it is right, runs `work` with the user's row held. A wrong one is counted. */
export const withPassword = async <Result>(
  deps: Dependencies,
  { email, passwords, own, wrong }: PasswordCheck,
  work: (tx: Transaction, user: UserRow, matched: string) => Promise<Result | Refusal>,
) => {
  const throttle: Throttle = { kind: 'signIn', subject: email, own }
  await checkThrottle(deps, throttle)
  const checkedHash = (await findUserByEmail(deps, email))?.passwordHash
  const matched = await findMatch(deps, passwords, checkedHash)

  return commitThenRefuse<Result>(deps, async (tx) => {
    // Read again, as a reset or a deletion may have come while the password was being hashed.
    const user = await findUserByEmailForUpdate(tx, email)
    const guesses = await enterThrottle(tx, throttle)
    const right = matched !== undefined && user !== undefined && user.passwordHash === checkedHash
    return right ? work(tx, user, matched) : guesses.countWrong(wrong)
  })
}

/** For a caller who is signed in. A wrong password is not a 401, which would sign them out. */
export const ownPassword = ({ email }: Caller, ...passwords: string[]): PasswordCheck => ({
  email,
  passwords,
  own: true,
  wrong: invalid({ password: t('accounts.wrongPassword') }),
})

/** Ends whatever someone who knew the old password may have left behind, but for the one session to keep. */
export const revokeAccess = async (tx: TransactionScope, userId: string, keepSessionId?: string) => {
  await updateUser(tx, userId, { pendingEmail: null })
  await deleteSessionsOfUser(tx, userId, keepSessionId)
  await deleteInstalls(tx, userId)
  await deleteResetCode(tx, userId)
}
