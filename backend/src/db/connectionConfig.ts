import type pg from 'pg'

/**
 * How the driver reaches the database at this address. `sslmode` is read as `psql` and `pg_dump` read it, so one
 * address serves all three. Left to itself, the driver takes `require` to mean `verify-full`.
 */
export const connectionConfig = (url: string): pg.ClientConfig => {
  const hasLibpqMode = /[?&]sslmode=(prefer|require|verify-ca)(&|$)/.test(url) && !url.includes('uselibpqcompat=')
  return { connectionString: hasLibpqMode ? `${url}&uselibpqcompat=true` : url }
}
