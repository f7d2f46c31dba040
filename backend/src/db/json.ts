import { Column, is, SQL, sql, type GetColumnData, type SQLWrapper } from 'drizzle-orm'

type Field = Column | SQL

interface Fields {
  [name: string]: Field | Fields
}

type InJson<Value> = Value extends Date ? string : Value

type JsonOf<Of> = Of extends Column
  ? InJson<GetColumnData<Of>>
  : Of extends SQL<infer Value>
    ? Value
    : { [Name in keyof Of]: JsonOf<Of[Name]> }

const toSql = (field: Field | Fields): SQL => {
  if (is(field, Column) && field.dataType === 'date') {
    return sql`to_char(${field} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
  }
  if (is(field, Column) || is(field, SQL)) {
    return sql`${field}`
  }
  const named = Object.entries(field).map(([name, inner]) => sql`${toSql(inner)} as ${sql.identifier(name)}`)
  return sql`(select row_to_json(fields) from (select ${sql.join(named, sql`, `)}) fields)`
}

/** Selects the fields as one JSON object, with instants as the API writes them. */
export const jsonObject = <Of extends Fields>(fields: Of) => sql<JsonOf<Of>>`${toSql(fields)}`

/** Selects a subquery's rows as one JSON array. The subquery selects a single field, `item`. */
export const jsonArray = <Item>(subquery: SQLWrapper & PromiseLike<{ item: Item }[]>) =>
  sql<Item[]>`to_json(array${subquery})`
