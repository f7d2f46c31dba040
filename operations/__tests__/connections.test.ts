import { sql } from 'drizzle-orm'
import { connectPostgres } from '../../backend/src/gateways/postgres'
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

test('reads that are made at once share one connection', async () => {
  const answers = await Promise.all([1, 2, 3].map(() => send(database.db, 'select pg_backend_pid() as process')))
  expect(new Set(answers.map(([{ process }]) => process)).size).toBe(1)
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
  await database.transaction(async ({ db }) => {
    await send(db, 'select from counts for update')
    waiting = send(database.db, statement)
    expect(await send(database.db, 'select 1 as answer')).toEqual([{ answer: 1 }])
  })
  await waiting
})

test('a transaction whose failed statement was overlooked is not reported as committed', async () => {
  await expect(database.transaction(({ db }) => send(db, 'select 1 / 0').catch(() => undefined))).rejects.toThrow(
    'rolled back',
  )
})

test('reads and transactions fail while the database is down, and give their connections back', async () => {
  const tryBoth = () =>
    Promise.allSettled([send(database.db, 'select 1'), database.transaction(({ db }) => send(db, 'select 1'))])
  const underWay = Promise.allSettled([
    send(database.db, 'select pg_sleep(60)'),
    database.transaction(({ db }) => send(db, 'select pg_sleep(60)')),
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
