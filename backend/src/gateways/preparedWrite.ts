import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'
import { prepared, type Db, type Preparable } from './database'

type Given<Table extends PgTable> = Record<keyof Table['$inferInsert'], SQL>

/**
 * `prepared`, for an insert or update whose callers give different columns. Each set of columns gets a statement of
 * its own, built with a placeholder for each as `given`. Undefined values are left out, as Drizzle leaves them out.
 */
export const preparedWrite = <Table extends PgTable, Rows>(
  name: string,
  table: Table,
  build: (db: Db, given: Given<Table>) => Preparable<Rows>,
) => {
  const columns: Record<string, Column> = getTableColumns(table)
  const statements = new Map<string, ReturnType<typeof prepared<Rows>>>()

  const statementFor = (names: string[]) => {
    const statement =
      statements.get(names.join()) ??
      prepared(`${name}_${statements.size}`, (db) =>
        build(
          db,
          Object.fromEntries(
            names.map((column): [string, SQL] => [column, sql`${sql.placeholder(`given.${column}`)}`]),
          ) as Given<Table>,
        ),
      )
    statements.set(names.join(), statement)
    return statement
  }

  return (context: { db: Db }, row: Partial<Table['$inferInsert']>, others?: Record<string, unknown>) => {
    const given = Object.entries(row).filter(([column, value]) => column in columns && value !== undefined)
    const values = Object.fromEntries(
      given.map(([column, value]) => [
        `given.${column}`,
        value === null ? null : columns[column]?.mapToDriverValue(value),
      ]),
    )
    return statementFor(given.map(([column]) => column))(context, Object.assign(values, others))
  }
}

/** Inserts one row, and answers it as stored. */
export const preparedInsert = <Table extends PgTable>(name: string, table: Table) =>
  preparedWrite<PgTable, unknown>(name, table, (db, given) => db.insert<PgTable>(table).values(given).returning()) as (
    context: { db: Db },
    row: Table['$inferInsert'],
  ) => Promise<Table['$inferSelect'][]>
