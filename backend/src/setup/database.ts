import { sql } from 'drizzle-orm'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { databaseEnvironment, readEnvironment, SetupError } from '../config/environment'
import { MIGRATIONS, type Database } from '../db/database'
import { sharesSessions } from '../db/pooler'
import { connectPostgres } from '../db/postgres'
import { createLog, describeError, type Log } from '../utils/log'

const UNDEFINED_TABLE = '42P01'

const unusable = (error: unknown) =>
  new SetupError(`The database at DATABASE_URL cannot be used. ${describeError(error).error}`)

const connect = async (url: string, log: Log) => {
  if (await sharesSessions(url).catch((error: unknown) => Promise.reject(unusable(error)))) {
    throw new SetupError(
      'DATABASE_URL leads to a pooler in transaction mode, which cannot be used. Connect to PostgreSQL itself, or set pool_mode = session in PgBouncer.',
    )
  }
  return connectPostgres(url, log)
}

const countApplied = async ({ db }: Database) => {
  try {
    return await db.$count(sql`drizzle.__drizzle_migrations`)
  } catch (error) {
    if (describeError(error).code === UNDEFINED_TABLE) {
      return 0
    }
    throw unusable(error)
  }
}

export const openMigratedDatabase = async (url: string, log: Log) => {
  const database = await connect(url, log)
  const missing = readMigrationFiles(MIGRATIONS).length - (await countApplied(database))
  if (missing !== 0) {
    throw new SetupError(
      missing > 0
        ? 'The database is not up to date. Run: car-rental migrate'
        : 'The database is of a later version than this server. Upgrade the server.',
    )
  }
  return database
}

export const migrate = async (environment: NodeJS.ProcessEnv) => {
  const database = await connect(readEnvironment(databaseEnvironment, environment).DATABASE_URL, createLog('warn'))
  await database
    .migrate()
    .catch((error: unknown) => Promise.reject(unusable(error)))
    .finally(database.close)
  return 'The database is up to date.'
}
