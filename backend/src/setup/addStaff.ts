import { oneOf, signUpForm } from '@rental/contract'
import { USER_ROLES } from '@rental/rules'
import { eq } from 'drizzle-orm'
import { databaseEnvironment, readEnvironment, SetupError } from '../config/environment'
import { BCRYPT_COST } from '../config/settings'
import { systemClock } from '../gateways/clock'
import { sessions, users } from '../models/users'
import { hashPassword } from '../services/passwords'
import { newId } from '../utils/ids'
import { createLog } from '../utils/log'
import { found } from '../utils/refusal'
import { openMigratedDatabase } from './database'

const staffForm = signUpForm.omit({ password: true }).extend({ role: oneOf(USER_ROLES) })

const asOption = (field: PropertyKey | undefined) =>
  `--${String(field).replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}`

/**
 * Makes an account with a role, or gives the role to the account that has the email. Either way it gets a new
 * password and its tokens end: anyone can sign up with any email, so whoever held the account is not trusted.
 */
export const addStaff = async (environment: NodeJS.ProcessEnv, options: unknown) => {
  const form = staffForm.safeParse(options)
  if (!form.success) {
    throw new SetupError(form.error.issues.map(({ path, message }) => `${asOption(path[0])}: ${message}`).join('\n'))
  }
  const password = newId()
  const account = {
    ...form.data,
    passwordHash: await hashPassword({ settings: { bcryptCost: BCRYPT_COST } }, password),
  }

  const database = await openMigratedDatabase(
    readEnvironment(databaseEnvironment, environment).DATABASE_URL,
    createLog('warn'),
  )
  await database
    .transaction(async ({ db }) => {
      const { id } = found(
        await db
          .insert(users)
          .values({
            ...account,
            id: newId(),
            status: account.role === 'renter' ? 'draft' : 'approved',
            createdAt: systemClock.now(),
          })
          .onConflictDoUpdate({ target: users.email, set: { role: account.role, passwordHash: account.passwordHash } })
          .returning({ id: users.id }),
      )
      await db.delete(sessions).where(eq(sessions.userId, id))
    })
    .finally(database.close)

  return `${account.email} has the role ${account.role}. This password is shown only once: ${password}`
}
