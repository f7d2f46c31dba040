import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { describeError, type Log } from '../utils/log'
import { MIGRATIONS, NAMING, type Database, type Db } from './database'

const MIGRATION_LOCK = 592

export const connectPostgres = (connectionString: string, log: Log): Database => {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000, idleTimeoutMillis: 300_000 })
  // With no listener, a connection that PostgreSQL drops would end the process.
  pool.on('connect', (client) => client.on('error', (error) => log.warn('A database connection was lost', describeError(error))))
  pool.on('error', () => undefined)

  // Drizzle's own transaction makes a new instance each time, which would lose the prepared statements.
  const instances = new WeakMap<pg.PoolClient, Db>()

  return {
    db: drizzle(pool, NAMING),

    async transaction(work) {
      const client = await pool.connect()
      const db = instances.get(client) ?? drizzle(client, NAMING)
      instances.set(client, db)
      try {
        await client.query('begin')
        const result = await work(db)
        await client.query('commit')
        client.release()
        return result
      } catch (error) {
        await client.query('rollback').then(() => client.release(), () => client.release(true))
        throw error
      }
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
