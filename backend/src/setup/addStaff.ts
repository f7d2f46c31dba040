import { oneOf, signUpForm } from '@rental/contract'
import { isStaff, USER_ROLES } from '@rental/rules'
import { databaseEnvironment, readEnvironment, SetupError } from '../config/environment'
import { BCRYPT_COST } from '../config/settings'
import { systemClock } from '../gateways/clock'
import { upsertUser } from '../queries/users'
import { revokeAccess } from '../services/accounts/credentials'
import { hashPassword } from '../services/accounts/passwords'
import { newId } from '../utils/ids'
import { createLog } from '../utils/log'
import { openMigratedDatabase } from './database'

const staffForm = signUpForm.omit({ password: true }).extend({ role: oneOf(USER_ROLES) })

const asOption = (field: PropertyKey | undefined) =>
  `--${String(field).replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}`

/**
 * Makes an account with a role, or gives the role to the account that has the email. Either way it gets a new
 * password, and loses its tokens and its authenticator: anyone can sign up with any email, so whoever held the account
 * is not trusted.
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
  const status = account.role === 'renter' ? 'draft' : 'approved'
  const { role, passwordHash } = account
  // The operator vouches for a staff member's address.
  const emailConfirmed = isStaff(account) || undefined
  const access = { role, passwordHash, emailConfirmed, emailSetByStaff: false, totpSeed: null, totpLastStep: null }
  try {
    await database.transaction(async (db) => {
      const tx = { db, inTransaction: true } as const
      const userId = await upsertUser(tx, { ...account, id: newId(), status, createdAt: systemClock.now() }, access)
      await revokeAccess(tx, userId)
    })
  } finally {
    await database.close()
  }

  return `${account.email} has the role ${account.role}. This password is shown only once: ${password}`
}
