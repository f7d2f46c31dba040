import { sum } from '@rental/rules'
import { parse } from 'csv-parse/sync'
import { sql } from 'drizzle-orm'
import { cars } from '../src/models/cars'
import { powerTranz } from '../src/payment/powerTranz'
import { useBooks } from './support/books'
import { addCar, addStation, addUser } from './support/fixtures'
import { CARDS, driveOff, keyed, standing } from './support/money'
import { MERCHANT, startPowerTranzFake } from './support/powerTranzFake'
import { useWorld } from './support/world'

const world = useWorld()
const shop = useBooks(world)

const read = async (path) => (await world.get(path, shop.manager)).body
const vatOf = (month) => read(`/admin/reports/vat?month=${month}`)
const reportOf = (month) => read(`/admin/reports/month?month=${month}`)
const readCsv = async (path) => parse((await world.get(path, shop.manager)).text, { columns: true, bom: true })
const csvOf = (table, month = '2027-01') => readCsv(`/admin/reports/month.csv?month=${month}&table=${table}`)

const NEXT_WEEK = { startAt: '2027-01-18T11:00:00-04:00', endAt: '2027-01-20T11:00:00-04:00' }

describe('VAT', () => {
  test('is the invoices less the credit notes of a month in Guyana, to the millisecond', async () => {
    const booking = await shop.rent()
    await world.setClock('2027-01-31T23:59:59.999-04:00')
    await shop.refund(booking, 1140)
    await world.setClock('2027-02-01T00:00:00-04:00')
    await shop.refund(booking, 2280)

    expect(await vatOf('2026-12')).toEqual({ net: 0, tax: 0, total: 0 })
    expect(await vatOf('2027-01')).toEqual({ net: 28_500, tax: 3990, total: 32_490 })
    expect(await vatOf('2027-02')).toEqual({ net: -2000, tax: -280, total: -2280 })
    const { vat, days } = await reportOf('2027-01')
    expect(vat).toMatchObject({ invoices: { count: 1, total: 33_630 }, creditNotes: { count: 1, total: 1140 } })
    expect([days.length, days.filter(({ net }) => net)]).toEqual([
      31,
      [
        { date: '2027-01-14', net: 29_500 },
        { date: '2027-01-31', net: -1000 },
      ],
    ])
    expect((await csvOf('vat', '2027-02')).map((row) => row.Number)).toEqual(['3'])
  })

  test('less the balances owed, equals what the processor took, and its CSV adds up to it', async () => {
    await world.put('/me/company', shop.renter, { company: { name: '=1+1', address: 'Linden', vatNumber: '110' } })
    const paid = await shop.rent()
    await shop.refund(paid, 999)
    await world.post(`/claims/${(await shop.claim(paid, 'damage', 20_000)).id}/pay`, shop.renter, {}, keyed())
    const debtor = await addUser(world, { firstName: 'Owing' })
    const owing = await shop.rent({ ...NEXT_WEEK, renter: debtor, card: CARDS.bookingOnly, km: 550 })
    await shop.claim(owing, 'cleaning', 4560)
    await world.setClock('2027-01-25T09:00:00-04:00')

    const { vat, balances, cars } = await reportOf('2027-01')
    expect(balances).toMatchObject({
      count: 2,
      total: 6840 + 4560,
      oldest: [
        { bookingId: owing.id, renterName: 'Owing Renter', invoice: 4, amount: 6840 },
        { invoice: 5, amount: 4560 },
      ],
    })
    expect(vat.total - balances.total).toBe(standing(world).paid)
    expect([cars[0].revenue, cars[0].revenue + cars[0].claims]).toEqual([29_500 - 876 + 35_500, vat.net])

    const rows = await csvOf('vat')
    const column = (name, among = rows) => sum(among.map((row) => Number(row[`${name} (GYD)`])))
    expect(['Net', 'VAT', 'Total'].map((name) => column(name))).toEqual([vat.net, vat.tax, vat.total])
    expect(vat.withoutVat).toBe(
      column(
        'Net',
        rows.filter((row) => row['VAT (GYD)'] === '0'),
      ),
    )
    expect(rows[1]).toMatchObject({
      Document: 'Tax Credit Note',
      'Credits invoice': '1',
      Company: "'=1+1",
      'Total (GYD)': '-999',
    })
    expect(await csvOf('balances')).toMatchObject([{ Email: debtor.email, 'Owed (GYD)': '6840' }, { Invoice: '5' }])
  })

  test('has every document in its CSV once, though thousands share an instant', async () => {
    await shop.rent()
    await world.db.execute(sql`insert into invoices select (jsonb_populate_record(invoices,
      jsonb_build_object('number', n, 'kind', 'credit_note'))).* from invoices, generate_series(2, 2001) n`)
    const numbers = (await csvOf('vat')).map((row) => Number(row.Number))
    expect(numbers).toEqual(Array.from({ length: 2001 }, (_none, index) => index + 1))
  })
})

describe('cars and stations', () => {
  test('share the hours of a rental between its months, and have its revenue when it is invoiced', async () => {
    const idle = await addCar(world, shop.station)
    await shop.rent({ startAt: '2027-01-31T12:00:00-04:00', endAt: '2027-02-02T12:00:00-04:00' })
    await world.setClock('2027-03-05T09:00:00-04:00')

    expect(await reportOf('2027-01')).toMatchObject({
      stations: [{ rentals: 1, hours: 12, usePercent: 0.8, revenue: 0 }],
    })
    expect(await reportOf('2027-02')).toMatchObject({
      cars: [
        { id: shop.car.id, rentals: 0, hours: 36, usePercent: 5.4, revenue: 29_500 },
        { id: idle.id, rentals: 0, hours: 0, usePercent: 0, revenue: 0 },
      ],
      stations: [{ hours: 36, usePercent: 2.7, revenue: 29_500 }],
    })
    expect(await csvOf('cars', '2027-02')).toMatchObject([
      { Plate: shop.car.plate, 'Use (%)': '5.4' },
      { Plate: idle.plate },
    ])
    expect(await csvOf('stations', '2027-02')).toMatchObject([{ Station: 'Stabroek Market', 'Hours out': '36' }])
  })

  test('count a rental under way up to now, against the month so far', async () => {
    await driveOff(world, (await shop.confirm()).body)
    await world.setClock('2027-01-13T12:00:00-04:00')
    expect((await reportOf('2027-01')).cars).toMatchObject([{ rentals: 1, hours: 27, usePercent: 9 }])
    expect((await reportOf('2027-02')).cars).toMatchObject([{ rentals: 0, hours: 0, usePercent: 0 }])
  })

  test('keep what a car earned at a station after it has moved and been removed', async () => {
    await shop.rent()
    await world.db.update(cars).set({ stationId: (await addStation(world, { name: 'Ogle' })).id, archived: true })
    expect(await reportOf('2027-01')).toMatchObject({
      cars: [{ revenue: 29_500 }],
      stations: [
        { name: 'Stabroek Market', revenue: 29_500 },
        { name: 'Ogle', revenue: 0, usePercent: 0 },
      ],
    })
    expect((await reportOf('2026-12')).cars).toEqual([])
  })
})

test.each(['vat', 'month', 'month.csv'])('%s is for fleet managers, and names a bad month', async (report) => {
  const path = `/admin/reports/${report}`
  for (const who of [shop.renter, await addUser(world, { role: 'agent' })]) {
    expect((await world.get(`${path}?month=2027-01`, who)).status).toBe(403)
  }
  for (const query of ['', '?month=2027-13', '?month=2027-01-01', '?month=0000-01', '?month=January']) {
    expect(await read(path + query)).toMatchObject({
      code: 'invalid',
      fields: { month: 'Give a month such as 2027-01.' },
    })
  }
})

describe("the ledger's export", () => {
  let fake
  beforeEach(async () => {
    fake = await startPowerTranzFake()
    world.deps.processor = powerTranz({ url: fake.url, ...MERCHANT, threeDSecure: false })
  })
  afterEach(() => fake.stop())

  test('gives each row the reference under which the processor has it', async () => {
    await shop.refund(await shop.rent({ km: 550 }), 40_000)
    await shop.rent(NEXT_WEEK)

    const [charge, hold, nextCharge, nextHold] = fake.requests().map((request) => request.TransactionIdentifier)
    const rows = (await readCsv('/admin/ledger.csv')).map((row) => `${row.Kind} ${row['Processor reference']}`)
    const known = [`hold ${hold}`, `capture ${hold}`, `refund ${hold}`, `charge ${charge}`, `refund ${charge}`]
    expect(rows.sort()).toEqual([...known, `hold ${nextHold}`, `release ${nextHold}`, `charge ${nextCharge}`].sort())
  })

  test("gives a claim's charge the claim's own invoice", async () => {
    await world.post(
      `/claims/${(await shop.claim(await shop.rent(), 'cleaning', 4560)).id}/pay`,
      shop.renter,
      {},
      keyed(),
    )
    expect((await readCsv('/admin/ledger.csv')).map((row) => row.Invoice)).toEqual(['1', '1', '1', '2'])
  })
})
