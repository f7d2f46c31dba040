import { jest } from '@jest/globals'
import { sql } from 'drizzle-orm'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'
import { makeTemplate } from '../../backend/__tests__/support/databases'
import { createGate } from '../../backend/__tests__/support/gate'
import { addRental, eventually } from '../../backend/__tests__/support/rentals'
import { useWorld } from '../../backend/__tests__/support/world'
import { connectPostgres } from '../../backend/src/db/postgres'
import { timeoutOf } from '../../backend/src/db/timeouts'
import { carReportRoutes } from '../../backend/src/routes/carReports'
import { migrate, openMigratedDatabase } from '../../backend/src/setup/database'
import { startFailoverProxy } from '../failoverProxy'
import { freePort } from '../scratchPostgres'
import { launch, query } from './support/production'

beforeAll(makeTemplate)
const world = useWorld()

const times = (count, make) => Array.from({ length: count }, make)
const run = (db, statement) => db.execute(sql.raw(statement)).then(({ rows }) => rows)

test("an open transaction on one car's row makes only that car wait, and not for ever", async () => {
  const [held, other] = [await addRental(world), await addRental(world)]
  await held.begin()
  await other.begin()
  const listener = carReportRoutes({ ...world.deps, cars: { ...world.deps.cars, listen: (given) => given } })
  const holder = new pg.Client(world.database.url)
  await holder.connect()
  await holder.query(`begin; select from cars where id = '${held.car.id}' for update`)

  const news = { deviceId: held.car.deviceId, at: world.clock.now() }
  const taps = times(20, () => held.send('lock'))
  const sent = Promise.allSettled([
    ...taps,
    ...times(20, () => listener.reports([{ ...news, alarms: [] }])),
    ...times(20, () => listener.reply({ ...news, id: 'reply', text: 'lock done', fits: ['lock'] })),
  ])
  const waitingForRows = "select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()"
  try {
    await eventually(async () => expect(await query(world.database.url, waitingForRows)).not.toEqual([]))
    await other.operate('lock')
    expect((await world.get('/health')).status).toBe(200)
    expect((await query(world.database.url, waitingForRows)).length).toBeLessThanOrEqual(4)
    expect(await Promise.race(taps)).toMatchObject({
      status: 503,
      body: { code: 'busy' },
      headers: { 'retry-after': '1' },
    })
  } finally {
    await holder.end()
    await sent
  }
})

test('doors work while everything else waits for a connection', async () => {
  const rental = await addRental(world)
  await rental.begin()
  // The simulated cars read their own state on the general connections.
  jest.spyOn(world.deps.cars, 'send').mockResolvedValue({ outcome: 'sent' })
  const gate = createGate()
  const holding = Promise.allSettled(times(11, () => world.database.transaction(gate.wait)))
  try {
    await eventually(() => expect(world.database.connections()[0]).toMatchObject({ idle: 0, total: 10 }))
    expect(await rental.stateOf(await rental.ask('lock'))).toBe('sent')
    expect((await world.get('/health')).status).toBe(200)
  } finally {
    gate.open()
    await holding
  }
})

test('every connection has its time-outs', async () => {
  const settings = `select current_setting('lock_timeout') as lock, current_setting('statement_timeout') as statement,
    current_setting('idle_in_transaction_session_timeout') as idle`
  for (const db of [world.db, world.database.doorsDb]) {
    expect(await run(db, settings)).toEqual([{ lock: '5s', statement: '8s', idle: '10s' }])
  }
})

test('after a failover, the first silent connection is the last that anything waits for', async () => {
  const failOverUnder = async (firstUse) => {
    const proxy = await startFailoverProxy(world.database.url)
    const database = connectPostgres(proxy.url, world.deps.log)
    const useAll = () =>
      Promise.all([database.db, database.doorsDb].flatMap((db) => times(10, () => run(db, 'select 1'))))
    await useAll()
    proxy.failOver()

    expect(await firstUse(database).catch(timeoutOf)).toBe('silence')
    await eventually(() => expect(database.connections()).toMatchObject([{ total: 0 }, { total: 0 }]))
    expect(await useAll()).toHaveLength(20)
    await database.close()
    await proxy.stop()
  }
  await Promise.all([
    failOverUnder(({ db }) => run(db, 'select 1')),
    failOverUnder(({ transaction }) => transaction((db) => run(db, 'select 1'))),
  ])
})

describe('PgBouncer', () => {
  let folder, pooler, port

  const through = (mode) => `postgres://rental@127.0.0.1:${port}/${mode}`

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'rental-pooler-'))
    port = await freePort()
    const url = new URL(world.database.url)
    const target = `host=${url.hostname} port=${url.port} dbname=${url.pathname.slice(1)} user=${url.username}`
    const lines = [
      '[databases]',
      ...['session', 'transaction'].map((mode) => `${mode} = ${target} pool_mode=${mode}`),
      '[pgbouncer]',
      'listen_addr = 127.0.0.1',
      `listen_port = ${port}`,
      'unix_socket_dir =',
      'auth_type = any',
    ]
    const file = join(folder, 'pgbouncer.ini')
    writeFileSync(file, lines.join('\n'))
    // It refuses to run as root.
    const user = process.getuid() === 0 ? ['--user', 'nobody'] : []
    pooler = launch(['pgbouncer', ...user, file], { PATH: `${process.env.PATH}:/usr/sbin` })
    await eventually(() => query(through('session'), 'select 1'))
  })

  afterAll(async () => {
    await pooler.stop('SIGKILL')
    rmSync(folder, { recursive: true })
  })

  test('in transaction mode is refused by the start and by migrate, which leaves no lock', async () => {
    await expect(openMigratedDatabase(through('transaction'), world.deps.log)).rejects.toThrow('pool_mode = session')
    await expect(migrate({ DATABASE_URL: through('transaction') })).rejects.toThrow('pool_mode = session')
    expect(await query(world.database.url, "select from pg_locks where locktype = 'advisory'")).toEqual([])
  })

  test('in session mode works, with the time-outs', async () => {
    await migrate({ DATABASE_URL: through('session') })
    const database = await openMigratedDatabase(through('session'), world.deps.log)
    expect(await run(database.db, 'show lock_timeout')).toEqual([{ lock_timeout: '5s' }])
    await database.close()
  })
})
