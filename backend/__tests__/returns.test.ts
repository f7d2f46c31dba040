import { addReturn } from './support/claims'
import { addUser } from './support/fixtures'
import { addRental, alertKinds } from './support/rentals'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

const SCRAPE = { x: 0.1, y: 0.5, note: 'Scrape' }

const listed = async (manager) =>
  (await world.get('/admin/returns', manager)).body.items.map(({ findings }) => findings)

test.each([
  [{ fuelPercent: 75, damageAsked: true }, [], []],
  [{ damages: [SCRAPE] }, [['new_marks']], []],
  [{ fuelPercent: 16 }, [['less_fuel']], []],
  [{ fuelPercent: 15, damages: [SCRAPE] }, [['new_marks', 'less_fuel']], ['nearly_empty']],
])('a check-out of %j is listed as %j', async (checkOut, findings, alerts) => {
  const { manager } = await addReturn(world, { checkOut })
  expect([await listed(manager), await alertKinds(world)]).toEqual([findings, alerts])
})

test("the car's own gauge raises the alert, whatever the renter typed", async () => {
  const rental = await addRental(world)
  await rental.begin()
  await rental.setCar({ fuelPercent: 8 })
  await rental.finish()
  expect(await alertKinds(world)).toEqual(['nearly_empty'])
})

test('a rental with a Help report is listed once it closes, and again for a report that comes later', async () => {
  const [rental, manager] = [await addRental(world), await addUser(world, { role: 'fleet' })]
  const report = () => world.post(`${rental.path}/help-reports`, rental.renter, { kind: 'accident' })
  await rental.begin()
  await report()
  expect(await listed(manager)).toEqual([])
  await world.post(`/admin${rental.path}/complete`, manager, { reason: 'Towed in', kmEnd: 20_000 })
  await report()
  expect(await listed(manager)).toEqual([['help_report', 'no_check_out']])

  expect((await world.post(`/admin${rental.path}/inspected`, manager)).status).toBe(204)
  expect(await listed(manager)).toEqual([])
  await report()
  expect(await listed(manager)).toEqual([['help_report']])
})

test("the next renter's marks list the return before theirs", async () => {
  const { fleet, manager, path } = await addReturn(world, { checkOut: {} })
  const next = await addRental(world, { fleet, startAt: minutesOn(300), endAt: minutesOn(400) })
  await next.begin()
  expect(await listed(manager)).toEqual([])
  await next.correct({ damages: [SCRAPE] })
  expect((await world.get(`/admin${path}/claims`, manager)).body).toMatchObject({
    findings: ['marked_later'],
    laterMarks: [SCRAPE],
    allowances: { damage: { problem: null, limit: 50_000 }, fuel: { problem: 'nothing_left' } },
  })
})
