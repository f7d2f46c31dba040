import type { api } from '@rental/contract'
import { isOldEnough, MIN_AGE } from '@rental/rules'
import { and, eq } from 'drizzle-orm'
import { t } from '../lang/i18n'
import { sessions, users } from '../models/users'
import { openSession } from '../services/accountViews'
import { hashPassword, passwordMatches } from '../services/passwords'
import { checkTally, lockTally } from '../services/tallies'
import { newId } from '../utils/ids'
import { conflict, invalid, refuse } from '../utils/refusal'
import type { Controller } from './controller'

export const signUp: Controller<typeof api.signUp> = async (deps, _caller, { body: { password, ...profile } }) => {
  const createdAt = deps.clock.now()
  if (!isOldEnough(profile.birthDate, createdAt)) {
    throw invalid({ birthDate: t('accounts.tooYoung', { age: MIN_AGE }) })
  }
  const passwordHash = await hashPassword(deps, password)
  return deps.transaction(async (tx) => {
    const [user] = await tx.db
      .insert(users)
      .values({ ...profile, id: newId(), passwordHash, role: 'renter', status: 'draft', createdAt })
      .onConflictDoNothing()
      .returning({ id: users.id })
    if (!user) {
      throw conflict('email_taken')
    }
    return openSession(tx, user.id)
  })
}

export const signIn: Controller<typeof api.signIn> = async (deps, _caller, { body: { email, password } }) => {
  await checkTally(deps, 'signIn', email)
  const [known] = await deps.db.select({ passwordHash: users.passwordHash }).from(users).where(eq(users.email, email))
  // An unknown address costs a hash too, so the time taken tells nothing.
  const matches = known
    ? await passwordMatches(password, known.passwordHash)
    : await hashPassword(deps, password).then(() => false)

  const session = await deps.transaction(async (tx) => {
    // Read again under a lock: a reset or a deletion may have come while the password was being hashed.
    const [user] = await tx.db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.email, email), eq(users.passwordHash, known?.passwordHash ?? '')))
      .for('no key update')
    const failures = await lockTally(tx, 'signIn', email)
    return user && matches ? openSession(tx, user.id) : failures.count()
  })
  if (!session) {
    throw refuse(401, 'wrong_password')
  }
  return session
}

export const signOut: Controller<typeof api.signOut> = async ({ db }, caller) => {
  await db.delete(sessions).where(eq(sessions.id, caller.sessionId))
}
