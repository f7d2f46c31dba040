import { sql, type SQL } from 'drizzle-orm'
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
import { inBackend } from '../config/paths'
import { withRowReader } from './rowReader'

export type Db = PgDatabase<PgQueryResultHKT>

export interface OpenTransaction {
  db: Db
  /**
   * For a statement whose answer the transaction does not need. Awaiting this need not wait for it, so it travels with
   * the next. If it fails, the whole transaction fails with its error.
   */
  sendAhead(statement: Promise<unknown>): Promise<unknown>
}

export interface Database {
  db: Db
  transaction<Result>(work: (open: OpenTransaction) => Promise<Result>): Promise<Result>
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

/** One statement made of named steps in plain SQL, which Drizzle cannot otherwise prepare. It answers a row for each that the step `counted` returns. */
export const inSteps = <Name extends string>(db: Db, steps: Record<Name, SQL>, counted: NoInfer<Name>) =>
  db
    .with(...Object.entries<SQL>(steps).map(([name, step]) => db.$with(name, {}).as(step)))
    .select({})
    .from(sql`${sql.identifier(counted)}`)

/** `prepared`, for a write that is sent ahead. */
export const preparedAhead = (name: string, build: (db: Db) => Preparable<unknown>) => {
  const write = prepared(name, build)
  return (tx: OpenTransaction, values: Record<string, unknown>) => tx.sendAhead(write(tx, values))
}

/**
 * Starts in order, and sends in one trip, statements that do not need each other's answers. Unlike `Promise.all` it
 * waits for every one before it throws, so that none outlives its transaction.
 */
export const together = async <const Work extends readonly unknown[]>(...work: Work) => {
  await Promise.allSettled(work)
  return Promise.all(work)
}

/** The name of the constraint that a failed query broke, if that is why it failed. */
export const brokenConstraint = (error: unknown) =>
  error instanceof Error &&
  error.cause instanceof Error &&
  'constraint' in error.cause &&
  typeof error.cause.constraint === 'string'
    ? error.cause.constraint
    : null
