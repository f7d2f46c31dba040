import { MINUTE_MS } from '@rental/rules'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Socket } from 'node:net'
import pg from 'pg'
import { describeError, type Log } from '../utils/log'
import { connectionConfig } from './connectionConfig'
import { MIGRATIONS, NAMING, type Database, type Db, type Share } from './database'
import { SESSION_TIMEOUTS, SILENCE_MS, timeoutOf } from './timeouts'

const MIGRATION_LOCK = 592

const CONNECTIONS: Record<Share, number> = { general: 10, doors: 6 }

const inTransaction = async <Result>(client: pg.PoolClient, work: () => Promise<Result>) => {
  try {
    await client.query('begin')
    const result = await work()
    // After a failed statement PostgreSQL answers a commit by rolling back, with no error.
    const { command } = await client.query('commit')
    if (command !== 'COMMIT') {
      throw new Error('The transaction was rolled back, as one of its statements failed')
    }
    client.release()
    return result
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(error instanceof Error ? error : true),
    )
    throw error
  }
}

/** After a failover every old connection is silent. Found out one by one, each would cost a request its whole wait. */
const trackSockets = () => {
  const openedAt = new Map<Socket, number>()
  return {
    open() {
      const socket = new Socket()
      openedAt.set(socket, performance.now())
      return socket.once('close', () => openedAt.delete(socket))
    },
    closeOlderThan(ms: number) {
      for (const [socket, at] of openedAt) {
        if (performance.now() - at >= ms) {
          socket.destroy()
        }
      }
    },
  }
}

export const connectPostgres = (url: string, log: Log): Database => {
  const sockets = trackSockets()
  const config = {
    ...connectionConfig(url),
    connectionTimeoutMillis: SILENCE_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: SILENCE_MS,
  }
  // With no listener, a connection that PostgreSQL drops would end the process.
  const logLoss = (error: Error) => log.warn('A database connection was lost', describeError(error))

  const openPool = (share: Share) =>
    new pg.Pool({
      ...config,
      max: CONNECTIONS[share],
      pipeline: true,
      stream: sockets.open,
      query_timeout: SILENCE_MS,
      idleTimeoutMillis: 5 * MINUTE_MS,
      async onConnect(client) {
        client.on('error', logLoss)
        // On a large table, PostgreSQL may spend seconds compiling a query that runs in milliseconds.
        await client.query(`set jit = off; ${SESSION_TIMEOUTS}`)
      },
    })
      .on('error', () => undefined)
      .on('release', (error) => timeoutOf(error) === 'silence' && sockets.closeOlderThan(SILENCE_MS / 2))
  const pools = { general: openPool('general'), doors: openPool('doors') }

  // Drizzle's own transaction makes a new instance each time, which would lose the prepared statements.
  const instances = new WeakMap<pg.PoolClient, Db>()

  const usageOf = (share: Share) => {
    const { totalCount: total, idleCount: idle, waitingCount: waiting } = pools[share]
    return { share, total, idle, waiting }
  }

  return {
    db: drizzle({ client: pools.general, ...NAMING }),
    doorsDb: drizzle({ client: pools.doors, ...NAMING }),

    async transaction(work, share = 'general') {
      const client = await pools[share].connect()
      const db = instances.get(client) ?? drizzle({ client, ...NAMING })
      instances.set(client, db)
      return inTransaction(client, () => work(db))
    },

    connections: () => [usageOf('general'), usageOf('doors')],

    /** On a connection with no time-outs, as an index of a large table takes minutes. */
    async migrate() {
      const client = new pg.Client(config).on('error', logLoss)
      await client.connect()
      try {
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK])
        await migrate(drizzle(client), MIGRATIONS)
      } finally {
        await client.end()
      }
    },

    async close() {
      await Promise.all([pools.general.end(), pools.doors.end()])
    },
  }
}
