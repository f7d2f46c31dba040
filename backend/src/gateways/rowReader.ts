import { Column, getTableName, is, SQL, type DriverValueDecoder } from 'drizzle-orm'

type Field = Column | SQL | SQL.Aliased
type Read = (row: unknown[]) => unknown

interface Selected {
  path: string[]
  field: Field
  index: number
}

/** The parts of a prepared query that Drizzle's types leave out. rowReader.test.ts fails if a release changes them. */
interface Internals {
  fields?: Omit<Selected, 'index'>[]
  joinsNotNullableMap?: Record<string, boolean>
  customResultMapper?: (rows: unknown[][]) => unknown[]
}

const decoderOf = (field: Field): DriverValueDecoder<unknown, unknown> =>
  is(field, Column)
    ? field
    : is(field, SQL.Aliased)
      ? decoderOf(field.sql)
      : (field as SQL & { decoder: Column }).decoder

const valueReader = ({ field, index }: Selected): Read => {
  const decoder = decoderOf(field)
  return (row) => (row[index] === null ? null : decoder.mapFromDriverValue(row[index]))
}

/** As in Drizzle, a group of columns from one outer-joined table is null when its first column is. */
const orNull = (read: Read, group: Selected[], alwaysJoined: Internals['joinsNotNullableMap']): Read => {
  const columns = group.flatMap(({ field, index, path }) =>
    is(field, Column) && path.length === 2 ? [{ index, table: getTableName(field.table) }] : [],
  )
  const [first] = columns
  return first && alwaysJoined && !alwaysJoined[first.table] && columns.every(({ table }) => table === first.table)
    ? (row) => (row[first.index] === null ? null : read(row))
    : read
}

const objectReader = (selected: Selected[], alwaysJoined: Internals['joinsNotNullableMap'], depth = 0): Read => {
  const parts = [...new Set(selected.map(({ path }) => path[depth] ?? ''))].map((name) => {
    const group = selected.filter(({ path }) => path[depth] === name)
    const value = group.find(({ path }) => path.length === depth + 1)
    return {
      name,
      read: value ? valueReader(value) : orNull(objectReader(group, alwaysJoined, depth + 1), group, alwaysJoined),
    }
  })
  return (row) => {
    const object: Record<string, unknown> = {}
    for (const { name, read } of parts) {
      object[name] = read(row)
    }
    return object
  }
}

/** Drizzle works out anew, for every value of every row, where it goes and how it is decoded. This does so once for a statement. */
export const withRowReader = <Statement extends object>(statement: Statement) => {
  const internals: Internals = statement
  if (internals.fields) {
    const read = objectReader(
      internals.fields.map((selected, index) => ({ ...selected, index })),
      internals.joinsNotNullableMap,
    )
    internals.customResultMapper ??= (rows) => rows.map(read)
  }
  return statement
}
