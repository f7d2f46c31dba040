import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { describeError, type Log } from '../utils/log'
import { MIGRATIONS, NAMING, type Database, type Db } from './database'

const MIGRATION_LOCK = 592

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
      () => client.release(true),
    )
    throw error
  }
}

export const connectPostgres = (connectionString: string, log: Log): Database => {
  const pool = new pg.Pool({
    connectionString,
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    async onConnect(client) {
      // With no listener, a connection that PostgreSQL drops would end the process.
      client.on('error', (error) => log.warn('A database connection was lost', describeError(error)))
      // On a large table, PostgreSQL may spend seconds compiling a query that runs in milliseconds.
      await client.query('set jit = off')
    },
  })
  pool.on('error', () => undefined)

  // Drizzle's own transaction makes a new instance each time, which would lose the prepared statements.
  const instances = new WeakMap<pg.PoolClient, Db>()

  return {
    db: drizzle({ client: pool, ...NAMING }),

    async transaction(work) {
      const client = await pool.connect()
      const db = instances.get(client) ?? drizzle({ client, ...NAMING })
      instances.set(client, db)
      return inTransaction(client, () => work(db))
    },

    async migrate() {
      const client = await pool.connect()
      try {
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK])
        await migrate(drizzle(client), MIGRATIONS)
      } finally {
        client.release(true)
      }
    },

    close: () => pool.end(),
  }
}
