import { jest } from '@jest/globals'
import { sql } from 'drizzle-orm'
import { routes } from '../src/routes'
import { worksWhilePaused } from '../src/routes/whilePaused'
import { resumeWith } from '../src/setup/resume'
import { addUser, positionNear, tryToBook } from './support/fixtures'
import { moved } from './support/money'
import { addRental, alertKinds, refusedAs } from './support/rentals'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

/** Keeps every row. What it answers puts them back and leaves the restore script's mark. The bank forgets nothing. */
const backUp = async () => {
  await world.jobs.runDue()
  const { rows: tables } = await world.db.execute(sql`
    select table_name, string_agg(quote_ident(column_name), ', ') as columns from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' group by table_name`)
  const copies = []
  for (const table of tables) {
    const name = sql.identifier(table.table_name)
    const { rows } = await world.db.execute(sql`select coalesce(json_agg(kept), '[]')::text as json from ${name} kept`)
    copies.push({ name, columns: sql.raw(table.columns), json: rows[0].json })
  }
  return async () => {
    await world.database.transaction(async (db) => {
      await db.execute(sql`set local session_replication_role = replica`)
      await db.execute(
        sql`truncate ${sql.join(
          copies.map(({ name }) => name),
          sql`, `,
        )}`,
      )
      for (const { name, columns, json } of copies) {
        await db.execute(sql`insert into ${name} (${columns}) overriding system value
          select ${columns} from json_populate_recordset(null::${name}, ${json}::text::json)`)
      }
      await db.execute(sql`create schema just_restored`)
    })
    await world.jobs.runDue()
  }
}

const resume = async (options, answers = []) => {
  const said = []
  const terminal = { say: (text) => said.push(text), ask: async () => answers.shift(), attended: answers.length > 1 }
  const outcome = await resumeWith(world.deps, options, terminal).catch(({ message }) => message)
  await world.jobs.runDue()
  return { outcome, said: said.join('\n') }
}

const invoiceOf = async ({ path, renter }) => (await world.get(`${path}/receipt`, renter)).body.number

describe('two rentals run after the backup, which is restored 8 hours later', () => {
  let returned, driver, tomorrow, atBank, onTheRoad
  beforeEach(async () => {
    returned = await addRental(world, { endAt: minutesOn(240) })
    driver = await addRental(world)
    tomorrow = await addRental(world, { startAt: minutesOn(1500) })
    const restore = await backUp()
    await returned.begin()
    await driver.begin()
    await returned.finish()
    await tomorrow.cancel()
    await driver.moveCar(5000)
    onTheRoad = { position: positionNear(driver.station, 5000) }
    await world.setClock(minutesOn(480))
    atBank = await moved(world)
    await restore()
    await world.setClock(minutesOn(485))
    await world.setClock(minutesOn(490))
  })

  test('nothing is sold, closed, refunded or invoiced, however long the pause lasts', async () => {
    const order = returned.fleet.order({ startAt: minutesOn(600) })
    expect(await tryToBook(world, await addUser(world), order)).toMatchObject(refusedAs('paused'))
    expect(await tomorrow.cancel()).toMatchObject(refusedAs('paused'))
    const manager = await addUser(world, { role: 'fleet' })
    expect(await world.post(`/admin${returned.path}/cancel`, manager, { reason: 'Over' })).toMatchObject(
      refusedAs('paused'),
    )
    await world.setClock(minutesOn(10_000))
    await tomorrow.startCheckIn()

    for (const rental of [returned, driver, tomorrow]) {
      expect((await rental.read()).status).toBe('confirmed')
    }
    expect(await moved(world)).toEqual(atBank)
    expect((await world.get('/operator')).body.paused).toBe(true)
    expect(await alertKinds(world)).toContain('paused')
  })

  test('the driver works the doors and returns the car, and is invoiced under a new number afterwards', async () => {
    expect(await driver.send('lock')).toMatchObject(refusedAs('too_far'))
    for (const action of ['lock', 'unlock']) {
      expect(await driver.stateOf((await driver.send(action, onTheRoad)).body, 15_000)).toBe('acked')
    }
    await driver.moveCar(0)
    expect(await driver.finish()).toMatchObject({ status: 'active', finalTotal: null, carState: null })
    expect(await moved(world)).toEqual(atBank)

    await resume({ lastInvoice: '2', returned: [returned.booking.id] })
    expect(await driver.read()).toMatchObject({ status: 'completed', finalTotal: 33_630 })
    expect(await returned.read()).toMatchObject({ status: 'completed', finalTotal: returned.booking.quotedTotal })
    expect([await invoiceOf(driver), await invoiceOf(returned)].sort()).toEqual([3, 4])
    expect((await moved(world)).slice(atBank.length)).toEqual(['release 50000'])
    expect(await alertKinds(world)).not.toContain('paused')
  })

  test('a car that stands returned does not open for a booking that is over', async () => {
    expect(await returned.send('unlock')).toMatchObject(refusedAs('wrong_state'))
  })

  test('resume lists the bookings and asks about each in doubt', async () => {
    const [first] = [returned, driver].sort((one, other) => (one.booking.id < other.booking.id ? -1 : 1))
    const fates = first === returned ? ['what?', ' R ', ''] : ['', 'what?', ' R ']
    const { outcome, said } = await resume({}, [...fates, 'No. 1,002'])
    const [others, inDoubt] = said.split('Bookings in doubt')
    expect(others).toContain(tomorrow.booking.id)
    expect(inDoubt).toContain(returned.booking.id)
    expect(inDoubt).toMatch(/away from its station.*driving/)
    expect(outcome).toBe('The service has resumed. The next invoice is number 1003.')

    expect(await invoiceOf(returned)).toBe(1003)
    expect((await driver.read()).status).toBe('active')
    expect((await tomorrow.cancel()).body).toMatchObject({ status: 'cancelled', finalTotal: 0 })
    expect(await moved(world)).toEqual(atBank)
    expect((await resume({ lastInvoice: '5' })).outcome).toBe('The service is not paused.')
  })

  test('a refund and a release that the bank has made already are recorded, and not sent again', async () => {
    await resume({ lastInvoice: '2', driving: [returned.booking.id] })
    // As PowerTranz answers: it knows them by the totals of their original, and not by our ids.
    jest.spyOn(world.sandbox.processor, 'lookUp').mockResolvedValue({ result: 'approved' })
    const send = jest.spyOn(world.sandbox.processor, 'send')
    expect((await tomorrow.cancel()).body).toMatchObject({
      refundedTotal: tomorrow.booking.quotedTotal,
      depositState: 'released',
    })
    expect(send).not.toHaveBeenCalled()
  })

  test('a mistake leaves it paused, and says what is wrong', async () => {
    const { id } = driver.booking
    for (const [options, complaint] of [
      [{}, 'with --last-invoice'],
      [{ lastInvoice: '2.5' }, 'a whole number'],
      [{ lastInvoice: '-2' }, 'a whole number'],
      [{ lastInvoice: '5926001234' }, 'over 100,000 past'],
      [{ lastInvoice: '2', returned: [tomorrow.booking.id] }, 'not among the bookings in doubt'],
      [{ lastInvoice: '2', returned: [id], driving: [id] }, 'cannot be both'],
    ]) {
      expect((await resume(options)).outcome).toContain(complaint)
    }
    expect((await world.get('/operator')).body.paused).toBe(true)
  })
})

test('a number lower than the backup holds is refused', async () => {
  await (await addRental(world)).atStart(30)
  await (
    await backUp()
  )()
  expect((await resume({ lastInvoice: '0' })).outcome).toContain('goes up to invoice 1')
})

describe('the backup has the car with its previous renter', () => {
  let previous, next
  beforeEach(async () => {
    previous = await addRental(world, { endAt: minutesOn(180) })
    next = await addRental(world, { fleet: previous.fleet, startAt: minutesOn(300) })
    await previous.begin()
    const restore = await backUp()
    await world.setClock(minutesOn(480))
    await restore()
  })

  test('the next driver can lock it, and the previous rental ends on time', async () => {
    await next.operate('lock')
    await resume({ lastInvoice: '1' })
    expect((await next.read()).status).toBe('active')
    expect(await previous.read()).toMatchObject({ status: 'completed', finalTotal: previous.booking.quotedTotal })
  })

  test('nobody takes it from a renter who has used its doors since the restore', async () => {
    await previous.wait(60)
    await previous.operate('lock')
    expect(await next.send('unlock')).toMatchObject(refusedAs('car_not_back'))
  })
})

test('no route that takes a payment goes on in a pause', () => {
  const paying = routes.map(({ endpoint }) => endpoint).filter(({ accepted, idempotency }) => accepted || idempotency)
  expect(paying.length).toBeGreaterThan(5)
  expect(paying.filter(worksWhilePaused)).toEqual([])
})
