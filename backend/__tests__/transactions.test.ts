import { sql } from 'drizzle-orm'
import { setTimeout as sleep } from 'node:timers/promises'
import { brokenConstraint } from '../src/db/database'
import { pipelined } from '../src/db/pipelined'
import { prepared } from '../src/db/prepared'
import { serials } from '../src/models/receipts'
import { useWorld } from './support/world'

const world = useWorld()

const addSerial = prepared('add_serial', (db, { name }) => db.insert(serials).values({ name, last: 1 }))
const allSerials = prepared('all_serials', (db) =>
  db.select({ name: serials.name }).from(serials).orderBy(serials.name),
)
const divide = prepared('divide', (db, { by }) =>
  db.select({ share: sql`12 / ${by}::integer` }).from(sql`(select) one`),
)

const stored = async () => (await allSerials(world.deps, {})).map(({ name }) => name)

const failureOf = (work) =>
  world.deps.transaction(work).then(
    () => null,
    (error) => error,
  )

describe('a pipelined write', () => {
  test('is seen by what follows it, and committed with it', async () => {
    const [, seen] = await world.deps.transaction((tx) =>
      pipelined(addSerial(tx, { name: 'first' }), allSerials(tx, {}), addSerial(tx, { name: 'second' })),
    )
    expect(seen).toEqual([{ name: 'first' }])
    expect(await stored()).toEqual(['first', 'second'])
  })

  test.each([
    ['the commit', async () => undefined],
    ['a read', (tx) => allSerials(tx, {})],
    ['another write', (tx) => addSerial(tx, { name: 'other' })],
  ])('fails the transaction with its own error when it is followed by %s', async (_what, follow) => {
    const error = await failureOf((tx) =>
      pipelined(addSerial(tx, { name: 'twice' }), addSerial(tx, { name: 'twice' }), follow(tx)),
    )
    expect(brokenConstraint(error)).toBe('serials_pkey')
    expect(await stored()).toEqual([])
  })

  test('fails the transaction even if it never reached the database', async () => {
    const error = await failureOf((tx) => pipelined(addSerial(tx, { name: 'first' }), addSerial(tx, {})))
    expect(error.message).toContain('No value for placeholder')
    expect(await stored()).toEqual([])
  })

  test('is undone when the work then refuses', async () => {
    const refusal = new Error('refused')
    const error = await failureOf(async (tx) => {
      await pipelined(addSerial(tx, { name: 'first' }))
      throw refusal
    })
    expect(error).toBe(refusal)
    expect(await stored()).toEqual([])
  })

  test('runs once when it is a plain Drizzle query', async () => {
    await world.deps.transaction(({ db }) => pipelined(db.insert(serials).values({ name: 'plain', last: 1 })))
    expect(await stored()).toEqual(['plain'])
  })
})

test('pipelined work ends before its transaction does, though some of it fails', async () => {
  const refusal = new Error('refused')
  let late
  const error = await failureOf((tx) => {
    late = sleep(50).then(() => addSerial(tx, { name: 'late' }))
    return pipelined(Promise.reject(refusal), late)
  })
  expect(error).toBe(refusal)
  await late
  expect(await stored()).toEqual([])
})

test('each of the reads that are made at once gets its own answer, or its own error', async () => {
  const answers = await Promise.allSettled([1, 0, 2, 3].map((by) => divide(world.deps, { by })))
  expect(answers.map(({ value, reason }) => value?.[0].share ?? reason.cause.code)).toEqual([12, '22012', 6, 4])
  expect(await divide(world.deps, { by: 4 })).toEqual([{ share: 3 }])
})
