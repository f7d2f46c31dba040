import { Column, is, SQL, sql, type GetColumnData } from 'drizzle-orm'
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder'
import type { JsonText } from '../utils/jsonText'

type Field = Column | SQL

interface Fields {
  [name: string]: Field | Fields
}

type InJson<Value> = Value extends Date ? string : Value

type Written<Of> = Of extends Column
  ? InJson<GetColumnData<Of>>
  : Of extends SQL<infer Value>
    ? Value
    : { [Name in keyof Of]: Written<Of[Name]> }

const isInstant = (field: unknown) => is(field, Column) && field.dataType === 'date'

const write = (field: Field | Fields): SQL => {
  if (isInstant(field)) {
    return sql`to_char(${field} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
  }
  if (is(field, Column) || is(field, SQL)) {
    return sql`${field}`
  }
  const named = Object.entries(field).map(([name, inner]) => sql`${write(inner)} as ${sql.identifier(name)}`)
  return sql`(select row_to_json(fields) from (select ${sql.join(named, sql`, `)}) fields)`
}

/** An object that PostgreSQL writes as the API gives it. */
export const asJson = <Of extends Fields>(fields: Of) => sql<Written<Of>>`${write(fields)}`

/** The same, left as text. Reading values only to print them again takes most of a long list's time. */
export const asJsonText = <Of extends Fields>(fields: Of) => sql<JsonText<Written<Of>>>`${write(fields)}::text`

/**
 * A query's rows as one value of another query, so that several share a round trip. Its selection must be flat. Values
 * come as JSON has them, but for columns of instants, which become Dates: `mapWith` has no effect here.
 */
export const rowsOf = <Row>(query: TypedQueryBuilder<Record<string, unknown>, Row[]>) => {
  const { selectedFields } = query._
  const names = Object.keys(selectedFields)
  const instants = names.filter((name) => isInstant(selectedFields[name]))
  return sql`array_to_json(array(select part from ${query} part (${sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  )})))`.mapWith((rows: Record<string, unknown>[]) => {
    for (const row of rows) {
      for (const name of instants) {
        row[name] &&= new Date(row[name] as string)
      }
    }
    return rows as Row[]
  })
}
