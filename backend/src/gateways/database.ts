import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
import { inBackend } from '../config/paths'
import { withRowReader } from './rowReader'

export type Db = PgDatabase<PgQueryResultHKT>

export interface Database {
  db: Db
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>
  migrate(): Promise<void>
  /** Takes what deleted rows left behind out of the database's files. A shared server cannot be stopped for that. */
  purge?(): Promise<void>
  close(): Promise<void>
}

export const NAMING = { casing: 'snake_case' } as const

export const MIGRATIONS = { migrationsFolder: inBackend('migrations') }

interface Statement<Rows> {
  execute(values?: Record<string, unknown>): Promise<Rows>
}

export interface Preparable<Rows> {
  prepare(name: string): Statement<Rows>
}

/** Builds and plans a query once for each connection. Drizzle spends longer building most queries than running them. */
export const prepared = <Rows>(name: string, build: (db: Db) => Preparable<Rows>) => {
  const statements = new WeakMap<Db, Statement<Rows>>()
  return ({ db }: { db: Db }, values?: Record<string, unknown>) => {
    const statement = statements.get(db) ?? withRowReader(build(db).prepare(name))
    statements.set(db, statement)
    return statement.execute(values)
  }
}

/** The name of the constraint that a failed query broke, if that is why it failed. */
export const brokenConstraint = (error: unknown) =>
  error instanceof Error && error.cause instanceof Error && 'constraint' in error.cause && typeof error.cause.constraint === 'string'
    ? error.cause.constraint
    : null
