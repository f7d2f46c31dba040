import { sql, type SQL } from 'drizzle-orm'

/** A placeholder of each name. They bypass Drizzle's encoders, which would make JSON of a null and fail on a null instant. */
export const placeholders = <const Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, sql`${sql.placeholder(name)}`])) as Record<Name, SQL>
