import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
import { inBackend } from '../config/paths'

export type Db = PgDatabase<PgQueryResultHKT>

/** What a query runs on: the pool, or one transaction. */
export interface DbScope {
  db: Db
}

/** A query that takes a row lock asks for this, so that the compiler refuses it outside a transaction. */
export interface TransactionScope extends DbScope {
  inTransaction: true
}

/** Doors have connections of their own, so that no other load can keep a renter out of a car. */
export type Share = 'general' | 'doors'

export interface Database extends DbScope {
  /** The doors' connections. The embedded database has one connection, and so no share of it. */
  doorsDb?: Db
  transaction<Result>(work: (db: Db) => Promise<Result>, share?: Share): Promise<Result>
  connections?(): { share: Share; total: number; idle: number; waiting: number }[]
  migrate(): Promise<void>
  /** Takes what deleted rows left behind out of the database's files. A shared server cannot be stopped for that. */
  purge?(): Promise<void>
  close(): Promise<void>
}

export const NAMING = { casing: 'snake_case' } as const

export const MIGRATIONS = { migrationsFolder: inBackend('migrations') }

/** The name of the constraint that a failed query broke, if that is why it failed. */
export const brokenConstraint = (error: unknown) => {
  const cause = error instanceof Error ? error.cause : undefined
  return cause instanceof Error && 'constraint' in cause ? cause.constraint : undefined
}
