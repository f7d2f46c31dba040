import { sql } from 'drizzle-orm'
import { connectPostgres } from '../../backend/src/db/postgres'
import { createLog } from '../../backend/src/utils/log'
import { startScratchPostgres } from '../scratchPostgres'

let postgres
let database

// Drizzle sends nothing until it is asked for the answer.
const send = (db, statement) => db.execute(sql.raw(statement)).then(({ rows }) => rows)

beforeAll(async () => {
  postgres = await startScratchPostgres()
  database = connectPostgres(postgres.url, createLog('error'))
  await send(database.db, 'create table counts as select 0 as count')
})

afterAll(async () => {
  await database.close()
  await postgres.remove()
})

test('a read is not held up by a slow one that began in the same instant', async () => {
  let slow
  // The slow read cannot end until the quick one has, so a shared connection would wait for ever.
  await database.transaction(async (db) => {
    await send(db, 'select pg_advisory_xact_lock(1)')
    slow = send(database.db, 'select pg_advisory_xact_lock(1)')
    expect(await send(database.db, 'select 1 as answer')).toEqual([{ answer: 1 }])
  })
  await slow
})

test('PostgreSQL compiles no query', async () => {
  expect(await send(database.db, 'show jit')).toEqual([{ jit: 'off' }])
})

test.each([
  'update counts set count = 1',
  'select count from counts for no key update',
  'with changed as (update counts set count = 1 returning count) select count from changed',
])('no read waits behind "%s" while that waits for a row', async (statement) => {
  let waiting
  await database.transaction(async (db) => {
    await send(db, 'select from counts for update')
    waiting = send(database.db, statement)
    expect(await send(database.db, 'select 1 as answer')).toEqual([{ answer: 1 }])
  })
  await waiting
})

test('a transaction whose failed statement was overlooked is not reported as committed', async () => {
  await expect(database.transaction((db) => send(db, 'select 1 / 0').catch(() => undefined))).rejects.toThrow(
    'rolled back',
  )
})

test('reads and transactions fail while the database is down, and give their connections back', async () => {
  const tryBoth = () =>
    Promise.allSettled([send(database.db, 'select 1'), database.transaction((db) => send(db, 'select 1'))])
  const underWay = Promise.allSettled([
    send(database.db, 'select pg_sleep(60)'),
    database.transaction((db) => send(db, 'select pg_sleep(60)')),
  ])
  await postgres.stop('immediate')
  const whileDown = await underWay
  // More than the pool holds, so one that was never given back would show.
  for (let round = 0; round < 12; round += 1) {
    whileDown.push(...(await tryBoth()))
  }
  expect(new Set(whileDown.map(({ status }) => status))).toEqual(new Set(['rejected']))

  await postgres.start()
  expect((await tryBoth()).map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled'])
})
