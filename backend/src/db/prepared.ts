import { sql, type SQL } from 'drizzle-orm'
import type { Db, DbScope } from './database'

/** A prepared statement's arguments, as placeholders for its SQL. */
export type Placeholders<Args> = { [Name in keyof Args]: SQL<Args[Name]> }

/** For a condition that both plain queries and prepared statements use. */
export type OrPlaceholder<Value> = Value | SQL<Value>

interface Statement<Rows> {
  execute(values: Record<string, unknown>): Promise<Rows>
}

const placeholders = new Proxy({}, { get: (_target, name: string) => sql`${sql.placeholder(name)}` })

/**
 * Builds and plans a query once for each connection. It is for busy routes, as Drizzle spends longer building most
 * queries than PostgreSQL does running them. The arguments reach the driver as they are, so write a JSON array as text.
 */
export const prepared = <Args extends object, Rows>(
  name: string,
  build: (db: Db, args: Placeholders<Args>) => { prepare(name: string): Statement<Rows> },
) => {
  const statements = new WeakMap<Db, Statement<Rows>>()
  return ({ db }: DbScope, args: Args) => {
    const statement = statements.get(db) ?? build(db, placeholders as Placeholders<Args>).prepare(name)
    statements.set(db, statement)
    return statement.execute(args as Record<string, unknown>)
  }
}

/** Drizzle's `limit` takes a placeholder only in this form. */
export const limitFrom = (_args: Placeholders<{ take: number }>) => sql.placeholder('take')
