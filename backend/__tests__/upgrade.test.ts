import { addMs, MINUTE_MS, reviewTarget } from '@rental/rules'
import { migrate } from 'drizzle-orm/pglite/migrator'
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import request from 'supertest'
import { assembleDemo } from '../demo/assemble'
import { openEmbeddedDatabase } from '../demo/embeddedDatabase'
import { demoSettings } from '../demo/settings'
import { inBackend } from '../src/config/paths'
import { MIGRATIONS } from '../src/db/database'
import { searchPeople } from '../src/queries/people'
import { startSession } from '../src/services/accounts/sessions'
import { createLog } from '../src/utils/log'

// Each file holds the tables that a release wrote over a few days of rentals, and what that release then answered.
const RELEASED = inBackend('__tests__/released')

const readJson = (...path) => JSON.parse(readFileSync(join(...path), 'utf8'))

/** By heading, so that a column may be added as a field may. No stored cell holds a comma. */
const csvRecords = (text) => {
  const [headings, ...rows] = text.split('\r\n').map((line) => line.split(','))
  return rows.map((cells) => Object.fromEntries(cells.map((cell, index) => [`${index} ${headings[index]}`, cell])))
}

/** A release wrote a reference that the processor never had on each row that follows a hold or a charge. */
const withTrueReferences = (csv, ledger) => {
  const firstOf = (id) => {
    const parentId = ledger.find((row) => row.id === id).parent_id
    return parentId ? firstOf(parentId) : id
  }
  return ledger.reduce((text, { id }) => text.replace(id, firstOf(id)), csv)
}

const applyFirstMigrations = async ({ db }, count) => {
  const migrationsFolder = mkdtempSync(join(tmpdir(), 'rental-migrations-'))
  cpSync(MIGRATIONS.migrationsFolder, migrationsFolder, { recursive: true })
  const journal = readJson(migrationsFolder, 'meta/_journal.json')
  writeFileSync(
    join(migrationsFolder, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }),
  )
  await migrate(db, { migrationsFolder })
  rmSync(migrationsFolder, { recursive: true })
}

const load = ({ engine }, tables) =>
  engine.transaction(async (tx) => {
    // Lets the tables be filled in any order.
    await tx.exec('set local session_replication_role = replica')
    for (const [table, rows] of Object.entries(tables)) {
      await tx.query(
        `insert into "${table}" overriding system value select * from json_populate_recordset(null::"${table}", $1)`,
        [rows],
      )
    }
  })

describe.each(readdirSync(RELEASED))('the data in %s, once migrated', (file) => {
  const { migrations, now, tables, answers } = readJson(RELEASED, file)
  let database
  let demo

  beforeAll(async () => {
    database = await openEmbeddedDatabase({})
    await applyFirstMigrations(database, migrations)
    await load(database, tables)
    await database.migrate()
    const settings = demoSettings('http://127.0.0.1', 'a secret that only the tests know')
    demo = await assembleDemo({
      database,
      photos: { get: async () => null },
      settings,
      log: createLog('error'),
      folder: null,
    })
    demo.clock.set(new Date(now), false)
  })

  afterAll(async () => {
    await demo.stop()
    await database.close()
  })

  test('has every row that it had', async () => {
    for (const [table, rows] of Object.entries(tables)) {
      const stored = (await database.engine.query(`select to_json(stored) as stored from "${table}" stored`)).rows.map(
        (row) => row.stored,
      )
      expect([table, stored.length, stored]).toEqual([
        table,
        rows.length,
        expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
      ])
    }
  })

  test('has the addresses of staff confirmed, and no others', async () => {
    const { rows } = await database.engine.query('select distinct role, email_confirmed from users order by role')
    expect(rows.map((row) => [row.role, row.email_confirmed])).toEqual([
      ['fleet', true],
      ['renter', false],
    ])
  })

  test('has an invoice for each receipt, as that stood, with a PDF', async () => {
    const token = await startSession(demo.deps, tables.users.find(({ role }) => role === 'fleet').id)
    const get = (path) => request(demo.app).get(path).auth(token, { type: 'bearer' }).expect(200)
    expect(tables.receipts).not.toEqual([])
    for (const { booking_id: id, number, tax, total } of tables.receipts) {
      const { items } = (await get(`/bookings/${id}/invoices`)).body
      expect(items).toMatchObject([{ kind: 'invoice', number, tax, total }])
      expect((await get(items[0].pdfPath)).type).toBe('application/pdf')
    }
  })

  test("has each closed booking keep its car's plate and model", async () => {
    const { rows } = await database.engine.query(
      `select distinct status in ('confirmed', 'active') as open, (car_plate, car_model) = (plate, model) as kept
      from bookings join cars on cars.id = car_id order by 1`,
    )
    expect(rows).toEqual([
      { open: false, kept: true },
      { open: true, kept: null },
    ])
  })

  test("dates each car's figures by its last report, and has each rental's odometer figures", async () => {
    const query = async (text) => (await database.engine.query(text)).rows
    expect(
      await query('select distinct reported_at = all (array[position_at, odometer_at, fuel_at]) as dated from cars'),
    ).toEqual([{ dated: true }])
    const atStart = { carStart: 20_000, typedStart: 20_000 }
    expect(await query('select status, odometers from bookings where km_start is not null order by 1')).toMatchObject([
      { status: 'active', odometers: atStart },
      { status: 'completed', odometers: { ...atStart, carEnd: 20_000, typedEnd: 20_000 } },
    ])
  })

  test('finds each stored person by name', async () => {
    for (const { id, first_name, last_name } of tables.users) {
      const found = await searchPeople(demo.deps, { text: `${last_name} ${first_name}`, before: null, take: 200 })
      expect(found.map(({ account }) => account.id)).toContain(id)
    }
  })

  test.each(answers)('answers $path with all that it did', async ({ userId, path, answer }) => {
    const { body, text } = await request(demo.app)
      .get(path)
      .auth(await startSession(demo.deps, userId), { type: 'bearer' })
      .expect(200)
    const [given, released] =
      typeof answer === 'string' ? [text, withTrueReferences(answer, tables.ledger)].map(csvRecords) : [body, answer]
    expect(given).toMatchObject(released)
  })
})

test('a review that was waiting keeps the deadline that it had, at any hour of a fortnight with holidays', async () => {
  const daysOff = ['2027-01-13', '2027-01-18']
  const instants = Array.from({ length: 14 * 48 }, (_none, index) =>
    addMs('2027-01-09T00:00:00-04:00', index * 30 * MINUTE_MS),
  )
  const database = await openEmbeddedDatabase({})
  await applyFirstMigrations(database, 2)
  const { engine } = database
  await engine.query("insert into holidays select unnest($1::date[]), 'Holiday'", [daysOff])
  await engine.query(
    `insert into users (id, email, password_hash, first_name, last_name, phone, birth_date, role, status,
      submitted_at, created_at)
    select sent, sent, '', '', '', '', '1990-01-01', 'renter', 'pending', sent::timestamptz, now()
    from unnest($1::text[]) sent`,
    [instants.map((instant) => instant.toISOString())],
  )
  await engine.query('insert into submissions (id, user_id, submitted_at) select id, id, submitted_at from users')

  await database.migrate()

  const { rows } = await engine.query('select review_by from users order by submitted_at')
  await database.close()
  expect(rows.map((row) => row.review_by)).toEqual(instants.map((instant) => reviewTarget(instant, new Set(daysOff))))
})
