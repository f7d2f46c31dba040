import { sql } from 'drizzle-orm'
import { setTimeout as sleep } from 'node:timers/promises'
import { brokenConstraint, prepared, preparedAhead, together } from '../src/gateways/database'
import { serials } from '../src/models/receipts'
import { useWorld } from './support/world'

const world = useWorld()

const addSerial = preparedAhead('add_serial', (db) =>
  db.insert(serials).values({ name: sql.placeholder('name'), last: 1 }),
)
const allSerials = prepared('all_serials', (db) =>
  db.select({ name: serials.name }).from(serials).orderBy(serials.name),
)
const divide = prepared('divide', (db) =>
  db.select({ share: sql`12 / ${sql.placeholder('by')}::integer` }).from(sql`(select) one`),
)

const stored = async () => (await allSerials(world.deps)).map(({ name }) => name)

const failureOf = (work) =>
  world.deps.transaction(work).then(
    () => null,
    (error) => error,
  )

afterEach(() => world.deps.db.delete(serials))

describe('a write that is sent ahead', () => {
  test('is seen by what follows it, and committed with it', async () => {
    const seen = await world.deps.transaction(async (tx) => {
      await addSerial(tx, { name: 'first' })
      const before = await allSerials(tx)
      await addSerial(tx, { name: 'second' })
      return before
    })
    expect(seen).toEqual([{ name: 'first' }])
    expect(await stored()).toEqual(['first', 'second'])
  })

  test.each([
    ['the commit', async () => undefined],
    ['a read', (tx) => allSerials(tx)],
    ['another write', (tx) => addSerial(tx, { name: 'other' })],
  ])('fails the transaction with its own error when it is followed by %s', async (_what, follow) => {
    const error = await failureOf(async (tx) => {
      await addSerial(tx, { name: 'twice' })
      await addSerial(tx, { name: 'twice' })
      await follow(tx)
    })
    expect(brokenConstraint(error)).toBe('serials_pkey')
    expect(await stored()).toEqual([])
  })

  test('fails the transaction even if it never reached the database', async () => {
    const error = await failureOf(async (tx) => {
      await addSerial(tx, { name: 'first' })
      await addSerial(tx, {})
    })
    expect(error.message).toContain('No value for placeholder')
    expect(await stored()).toEqual([])
  })

  test('is undone when the work then refuses', async () => {
    const refusal = new Error('refused')
    expect(
      await failureOf(async (tx) => {
        await addSerial(tx, { name: 'first' })
        throw refusal
      }),
    ).toBe(refusal)
    expect(await stored()).toEqual([])
  })
})

test('work that is started together ends before its transaction does, though some of it fails', async () => {
  const refusal = new Error('refused')
  let late
  expect(
    await failureOf((tx) => {
      late = sleep(50).then(() => addSerial(tx, { name: 'late' }))
      return together(Promise.reject(refusal), late)
    }),
  ).toBe(refusal)
  await late
  expect(await stored()).toEqual([])
})

test('each of the reads that are made at once gets its own answer, or its own error', async () => {
  const answers = await Promise.allSettled([1, 0, 2, 3].map((by) => divide(world.deps, { by })))
  expect(answers.map(({ value, reason }) => value?.[0].share ?? reason.cause.code)).toEqual([12, '22012', 6, 4])
  expect(await divide(world.deps, { by: 4 })).toEqual([{ share: 3 }])
})
