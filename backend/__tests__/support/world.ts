import { sql } from 'drizzle-orm'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { Writable } from 'node:stream'
import request from 'supertest'
import winston from 'winston'
import { assembleDemo } from '../../demo/assemble'
import { demoSettings } from '../../demo/settings'
import { checkAgainstContract } from './contractCheck'
import { openTestDatabase } from './databases'

/** A Tuesday, 09:00 in Guyana. Every test starts here, on a frozen clock. */
export const NOW = new Date('2027-01-12T09:00:00-04:00')

export const minutesOn = (minutes) => new Date(NOW.getTime() + minutes * 60_000).toISOString()

/** Calls over HTTP as `who` (anything with a token, or null), and checks each answer against the contract. */
export const clientOf = (url) => {
  const call =
    (method) =>
    async (path, who, body, headers = {}) => {
      const authorization = who && { Authorization: `Bearer ${who.token}` }
      const pending = request(url)[method](path)
      const response = await pending.set({ ...authorization, ...headers }).send(body)
      checkAgainstContract(method, path, response)
      return response
    }
  return { get: call('get'), post: call('post'), put: call('put'), patch: call('patch'), delete: call('delete') }
}

const emptyTables = async ({ db }) => {
  const { rows } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`)
  await db.execute(sql.raw(`truncate ${rows.map((row) => `"${row.tablename}"`).join()} restart identity`))
}

const mapPhotoStore = (stored) => ({
  put: async (name, bytes) => void stored.set(name, bytes),
  get: async (name) => stored.get(name) ?? null,
  remove: async (name) => void stored.delete(name),
})

const logInto = (lines) =>
  winston.createLogger({
    level: 'debug',
    transports: new winston.transports.Stream({
      stream: new Writable({
        write(line, _encoding, done) {
          lines.push(JSON.parse(line))
          done()
        },
      }),
    }),
  })

/**
 * Gives each test of the file an empty database, fresh stand-ins and a server on loopback. Jobs run when the clock
 * is set or `world.jobs.runDue()` is called. A logged error fails the test, unless it takes it with `takeErrors()`.
 */
export const useWorld = (settings = {}) => {
  const world = {}

  beforeAll(async () => {
    world.database = await openTestDatabase()
  })

  beforeEach(async () => {
    await emptyTables(world.database)
    const server = createServer().listen(0, '127.0.0.1')
    await once(server, 'listening')
    const url = `http://127.0.0.1:${server.address().port}`
    const storedPhotos = new Map()
    const logged = []
    const demo = await assembleDemo({
      database: world.database,
      photos: mapPhotoStore(storedPhotos),
      settings: { ...demoSettings(url, 'a secret that only the tests know'), bcryptCost: 4, ...settings },
      log: logInto(logged),
      folder: null,
    })
    server.on('request', demo.app)
    demo.clock.set(NOW, false)

    let taken = 0
    Object.assign(world, demo, clientOf(url), {
      url,
      server,
      db: world.database.db,
      storedPhotos,
      logged,
      takeErrors: () => logged.slice(taken, (taken = logged.length)).filter((line) => line.level === 'error'),
      setClock: async (now) => expect((await world.put('/demo/clock', null, { now, running: false })).status).toBe(200),
    })
  })

  afterEach(async () => {
    await world.stop()
    world.server.close()
    world.server.closeAllConnections()
    expect(world.takeErrors()).toEqual([])
  })

  afterAll(() => world.database.close())

  return world
}
