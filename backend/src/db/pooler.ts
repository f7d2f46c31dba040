import pg from 'pg'
import { connectionConfig } from './connectionConfig'
import { SILENCE_MS } from './timeouts'

const sessionOf = async (client: pg.Client) =>
  (await client.query<{ pid: number }>('select pg_backend_pid() as pid')).rows[0]?.pid

/**
 * Whether a pooler hands one session to several connections in turn, as PgBouncer does in transaction mode. Prepared
 * statements, time-outs and the lock on migrations would all go astray. Such a pooler either gives the second
 * connection the session that the first has just used, or moves the first to another.
 */
export const sharesSessions = async (url: string) => {
  const config = { ...connectionConfig(url), connectionTimeoutMillis: SILENCE_MS, query_timeout: SILENCE_MS }
  const newClient = () => new pg.Client(config).on('error', () => undefined)
  const [one, other] = [newClient(), newClient()]
  try {
    await one.connect()
    await other.connect()
    const first = await sessionOf(one)
    if ((await sessionOf(one)) !== first) {
      return true
    }
    await other.query('begin')
    return (await sessionOf(other)) === first || (await sessionOf(one)) !== first
  } finally {
    await Promise.all([one.end(), other.end()])
  }
}
