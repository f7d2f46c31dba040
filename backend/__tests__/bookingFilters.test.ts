import { addCar, addFleet, addStation, addUser, book, positionNear } from './support/fixtures'
import { addRental } from './support/rentals'
import { useWorld } from './support/world'

const world = useWorld()

const DAY = 24 * 60

let manager
beforeEach(async () => {
  manager = await addUser(world, { role: 'fleet' })
})

const search = (query) => world.get(`/admin/bookings?${new URLSearchParams(query)}`, manager)
const found = async (query) => (await search(query)).body.items.map(({ id }) => id)
const whoHad = ({ car }, at) => found({ q: car.plate, from: at.toISOString(), to: at.toISOString() })

test('who had a car goes by when it was really opened and brought back', async () => {
  const late = await addRental(world)
  const early = await addRental(world)
  await late.atStart(-10)
  await late.checkIn()
  await late.operate('unlock')
  await early.begin()
  await early.atEnd(-120)
  await early.finish()
  await late.atEnd(90)
  await late.finish()

  for (const at of [late.fromStart(-5), late.fromEnd(-60), late.fromEnd(80)]) {
    expect(await whoHad(late, at)).toEqual([late.booking.id])
  }
  for (const at of [late.fromStart(-12), late.fromEnd(91)]) {
    expect(await whoHad(late, at)).toEqual([])
  }
  expect(await whoHad(early, early.fromEnd(-60))).toEqual([])
  expect(await found({ from: early.fromEnd(-121).toISOString() })).toHaveLength(2)
})

test('a car that is kept for longer than any rental is found, while it is out and afterwards', async () => {
  const rental = await addRental(world)
  await rental.begin()
  await rental.atStart(40 * DAY)
  expect(await whoHad(rental, rental.fromStart(39 * DAY))).toEqual([rental.booking.id])
  expect(await whoHad(rental, rental.fromStart(41 * DAY))).toEqual([])

  await rental.finish()
  expect(await whoHad(rental, rental.fromStart(39 * DAY))).toEqual([rental.booking.id])
})

test('an invoice number finds its booking, and a period that runs backwards is refused', async () => {
  await addRental(world)
  const rental = await addRental(world)
  await rental.begin()
  await rental.finish()
  const { number } = (await world.get(`${rental.path}/receipt`, rental.renter)).body

  expect(await found({ invoice: number })).toEqual([rental.booking.id])
  expect(await found({ invoice: 999 })).toEqual([])
  const backwards = await search({ from: rental.booking.endAt, to: rental.booking.startAt })
  expect(backwards.body.fields).toHaveProperty('to')
})

test('a move is offered the free cars alone, nearest first, each with its station and distance', async () => {
  const fleet = await addFleet(world)
  const booking = await book(world, await addUser(world), fleet.order())
  const { lat } = positionNear(fleet.station, 120_000)
  const far = await addCar(world, await addStation(world, { name: 'Far away', lat }))
  const smaller = await addCar(world, fleet.station, { seats: 2 })
  await addCar(world, fleet.station, { inMaintenance: true })
  await book(world, await addUser(world), fleet.order({ carId: (await addCar(world, fleet.station)).id }))

  expect((await world.get(`/admin/bookings/${booking.id}/free-cars`, manager)).body.items).toMatchObject([
    { plate: smaller.plate, station: { name: 'Stabroek Market' }, distanceM: 0 },
    { plate: far.plate, station: { name: 'Far away' }, distanceM: 120_000 },
  ])
})
