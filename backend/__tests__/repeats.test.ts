import { jest } from '@jest/globals'
import { allEndpoints, pathTo, repeatSafety, successStatus } from '@rental/contract'
import { DAY_MS } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { outcomes } from '../src/models/outcomes'
import { addApplicant, signUpBody } from './support/accounts'
import { addCar, addStation, addUser, PASSWORD } from './support/fixtures'
import { keyed, letPass } from './support/money'
import { addRental, refusedAs } from './support/rentals'
import { useWorld } from './support/world'
import { writeSamples } from './support/writeSamples'

const world = useWorld()
const samples = writeSamples(world)

const STATION = { name: 'Ogle', address: 'Ogle Airport', lat: 6.8, lng: -58.1 }

const safeBy = (safety) => allEndpoints.filter((endpoint) => repeatSafety(endpoint) === safety)

const readTables = async () => {
  const { rows } = await world.db.execute(sql`select tablename from pg_tables where schemaname = 'public'`)
  const tables = {}
  for (const { tablename } of rows) {
    tables[tablename] = (await world.db.execute(sql.raw(`select t::text from "${tablename}" t order by 1`))).rows
  }
  return tables
}

const prepare = async (endpoint) => {
  if (!samples.has(endpoint)) {
    throw new Error('Add this write to support/writeSamples.ts')
  }
  const { who, params, body, headers: own } = await samples.get(endpoint)()
  return (headers) =>
    world[endpoint.method](pathTo(endpoint, params), who, (endpoint.body ?? endpoint.upload) && body, {
      ...own,
      ...headers,
    })
}

const answerOf = ({ status, body }) => ({ status, body })

/** Nothing after the commit that stores a key is run, as when the process dies there. */
const dieAfterCommit = async (send) => {
  const { transaction } = world.deps
  const dying = jest.spyOn(world.deps, 'transaction').mockImplementation(async (work) => {
    const result = await transaction(work)
    if ((await world.db.$count(outcomes)) > 0) {
      throw new Error('The process died')
    }
    return result
  })
  expect(answerOf(await send())).toMatchObject({ status: 500, body: { code: 'server_error' } })
  dying.mockRestore()
  expect(world.takeErrors()).toHaveLength(1)
}

describe('every write in the contract', () => {
  test.each(safeBy('key'))('$method $path is done once, though the server dies before it answers', async (endpoint) => {
    const send = await prepare(endpoint)
    const key = keyed()
    await dieAfterCommit(() => send(key))
    const afterFirst = await readTables()

    expect((await send(key)).status).toBe(successStatus(endpoint))
    expect(await readTables()).toEqual(afterFirst)
  })

  test.each(safeBy('nature'))('$method $path needs no key to be done once', async (endpoint) => {
    const send = await prepare(endpoint)
    const countRows = async () => Object.entries(await readTables()).map(([name, rows]) => [name, rows.length])
    const first = answerOf(await send())
    const afterFirst = await countRows()

    expect(first.status).toBe(successStatus(endpoint))
    expect(answerOf(await send())).toEqual(first)
    expect(await countRows()).toEqual(afterFirst)
  })

  test('that keeps its own keys is an upload, or a payment that demands one', () => {
    expect(safeBy('ownKey').filter(({ upload, idempotency }) => !upload && idempotency !== 'required')).toEqual([])
  })

  test('is described with its key in the OpenAPI document', async () => {
    const { paths } = (await world.get('/openapi.json')).body
    for (const endpoint of allEndpoints) {
      const { parameters = [] } = paths[endpoint.path.replace(/:(\w+)/g, '{$1}')][endpoint.method]
      expect([endpoint.path, parameters.find(({ name }) => name === 'Idempotency-Key')?.required]).toEqual([
        endpoint.path,
        repeatSafety(endpoint) === 'read' ? undefined : endpoint.idempotency === 'required',
      ])
    }
  })
})

describe('a key', () => {
  let manager
  const addStationWith = (headers, changes, who = manager) =>
    world.post('/admin/stations', who, { ...STATION, ...changes }, headers).then(answerOf)
  const stationNames = async () => (await world.get('/admin/stations', manager)).body.items.map(({ name }) => name)
  const settle = async (key) => (await world.post(`/me/keys/${key}/settle`, manager)).body

  beforeEach(async () => {
    manager = await addUser(world, { role: 'fleet' })
  })

  test('sent eight times at once adds one station, and every answer is the same', async () => {
    const answers = await Promise.all(Array.from({ length: 8 }, () => addStationWith(keyed('one'))))

    expect(answers[0]).toMatchObject({ status: 201, body: STATION })
    expect(answers).toEqual(Array(8).fill(answers[0]))
    expect(await stationNames()).toEqual(['Ogle'])
  })

  test('sent twice at once approves once, and tells neither that someone else had decided', async () => {
    const { id } = await addApplicant(world)
    const approve = () => world.post(`/reviews/${id}/approve`, manager, {}, keyed('one'))

    expect((await Promise.all([approve(), approve()])).map(({ status }) => status)).toEqual([200, 200])
  })

  test('is refused with another body or route, but not for the order of fields or an ignored one', async () => {
    const first = await addStationWith(keyed('one'))
    const reordered = { colour: 'red', ...Object.fromEntries(Object.entries(STATION).reverse()) }

    expect(await addStationWith(keyed('one'), { name: 'Ogle East' })).toMatchObject(refusedAs('key_reused'))
    expect(await world.patch('/me', manager, { firstName: 'Anna' }, keyed('one'))).toMatchObject(
      refusedAs('key_reused'),
    )
    expect(answerOf(await world.post('/admin/stations', manager, reordered, keyed('one')))).toEqual(first)
    expect(await stationNames()).toEqual(['Ogle'])
  })

  test("is optional, and is its sender's alone", async () => {
    await addStationWith({}, { name: 'A' })
    await addStationWith(keyed('one'), { name: 'B' })
    await addStationWith(keyed('one'), { name: 'C' }, await addUser(world, { role: 'fleet' }))
    const signUp = async () => (await world.post('/auth/signup', null, signUpBody(), keyed('one'))).status

    expect(await stationNames()).toEqual(['A', 'B', 'C'])
    expect([await signUp(), await signUp()]).toEqual([201, 201])
    expect((await addStationWith(keyed('k'.repeat(201)))).body.fields).toHaveProperty('Idempotency-Key')
  })

  test('keeps a delayed copy of an edit from undoing a later one', async () => {
    await world.patch('/me', manager, { firstName: 'Ann' }, keyed('one'))
    await world.patch('/me', manager, { firstName: 'Anna' }, keyed('two'))
    await world.patch('/me', manager, { firstName: 'Ann' }, keyed('one'))

    expect((await world.get('/me', manager)).body.firstName).toBe('Anna')
  })

  test('that was refused stays refused, though the reason has gone', async () => {
    const station = await addStation(world)
    const car = await addCar(world, station)
    const remove = (key) => world.delete(`/admin/stations/${station.id}`, manager, undefined, keyed(key))
    expect(await remove('one')).toMatchObject(refusedAs('in_use'))
    await world.delete(`/admin/cars/${car.id}`, manager)

    expect(await remove('one')).toMatchObject(refusedAs('in_use'))
    expect(await settle('one')).toMatchObject({ status: 409, refusal: { code: 'in_use' } })
    expect((await remove('two')).status).toBe(204)
  })

  test('is not spent by a request that failed before its commit', async () => {
    const { transaction } = world.deps
    jest
      .spyOn(world.deps, 'transaction')
      .mockImplementationOnce((work) => transaction((tx) => work(tx).then(() => Promise.reject(new Error('Died')))))
    expect((await addStationWith(keyed('one'))).status).toBe(500)
    world.takeErrors()

    expect((await addStationWith(keyed('one'))).status).toBe(201)
    expect(await stationNames()).toEqual(['Ogle'])
  })

  test('tells its outcome alone, and once settled lets no late request through', async () => {
    await addStationWith(keyed('arrived'))

    expect(await settle('arrived')).toEqual({ status: 201, refusal: null })
    expect(await settle('late')).toMatchObject({ status: 409, refusal: { code: 'request_expired' } })
    expect(await addStationWith(keyed('late'), { name: 'Late' })).toMatchObject(refusedAs('request_expired'))
    expect(await stationNames()).toEqual(['Ogle'])
  })

  test('is forgotten after 30 days', async () => {
    await addStationWith(keyed())
    await letPass(world, (29 * DAY_MS) / 1000)
    expect(await world.db.$count(outcomes)).toBe(1)
    await letPass(world, (2 * DAY_MS) / 1000)
    expect(await world.db.$count(outcomes)).toBe(0)
  })

  test('of a sign-up is stored with no key, password, token or name in view', async () => {
    const form = signUpBody({ lastName: 'Persaud' })
    const { body } = await world.post('/auth/signup', null, form, keyed('a-key-of-the-phone'))
    const [row] = await world.db.select().from(outcomes)
    const stored = JSON.stringify(row) + Buffer.from(row.sealed, 'base64').toString('latin1')

    const secrets = ['a-key-of-the-phone', PASSWORD, body.token, form.email, 'Persaud']
    expect(secrets.filter((secret) => stored.includes(secret))).toEqual([])
    expect((await world.post('/auth/signup', null, form, keyed('a-key-of-the-phone'))).body).toEqual(body)
  })

  test('counts a repeated wrong password once, and is no way to try many', async () => {
    const signIn = (password, key) => world.post('/auth/signin', null, { email: manager.email, password }, keyed(key))
    for (let tries = 0; tries < 11; tries += 1) {
      expect((await signIn('a wrong password', 'wrong')).status).toBe(401)
    }
    expect((await signIn(PASSWORD, 'right')).status).toBe(200)

    for (let guess = 0; guess < 11; guess += 1) {
      await signIn(`guess ${guess}`, 'right')
    }
    expect(await signIn(PASSWORD, 'right')).toMatchObject(refusedAs('key_reused'))
  })

  test('gives staff nothing about a person who has since been deleted', async () => {
    const applicant = await addApplicant(world)
    const { booking, renter } = await addRental(world)
    const approve = () => world.post(`/reviews/${applicant.id}/approve`, manager, {}, keyed('approve'))
    const cancel = () =>
      world.post(`/admin/bookings/${booking.id}/cancel`, manager, { reason: 'Flood' }, keyed('cancel'))
    expect((await approve()).text).toContain(applicant.email)
    expect((await cancel()).text).toContain(renter.email)
    await world.patch('/me', renter, { firstName: 'Anna' }, keyed())

    await world.delete('/me', applicant)
    await world.delete('/me', renter)

    expect(await approve()).toMatchObject({
      status: 404,
      body: { message: expect.stringMatching(/since been deleted/) },
    })
    expect((await cancel()).text).not.toContain(renter.email)
    expect((await world.db.select().from(outcomes)).filter(({ sealed }) => sealed === null)).toHaveLength(2)
  })

  test('opens nothing else to a token that has ended', async () => {
    const renter = await addUser(world)
    await world.patch('/me', renter, { firstName: 'Anna' }, keyed('edit'))
    await world.post('/me/signout', renter, undefined, keyed('out'))

    expect((await world.patch('/me', renter, { firstName: 'Anna' }, keyed('edit'))).status).toBe(401)
    expect((await world.delete('/me', renter, undefined, keyed('delete'))).status).toBe(401)
  })
})
