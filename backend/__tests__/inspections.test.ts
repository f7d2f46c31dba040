import { upload } from './support/accounts'
import { addCar, addUser } from './support/fixtures'
import { addRental, refusedAs } from './support/rentals'
import { useWorld } from './support/world'

const world = useWorld()

const SCRATCH = { x: 0.19, y: 0.46, note: 'Scratch' }
const CRACK = { x: 0.5, y: 0.33, note: 'Crack' }

const checkedIn = async (form) => {
  const rental = await addRental(world)
  await rental.atStart()
  const first = await rental.checkIn({ damages: [SCRATCH], ...form })
  const repeat = (changes) => rental.inspect('check_in', { photoKeys: first.photoKeys, damages: [SCRATCH], ...changes })
  return { rental, first, repeat }
}

const returned = async () => {
  const rental = await addRental(world)
  await rental.begin()
  await rental.end()
  return rental
}

describe('an inspection sent again', () => {
  test.each([
    ['an added mark', { damages: [SCRATCH, CRACK] }],
    ['a removed mark', { damages: [] }],
    ['a changed note', { damages: [{ ...SCRATCH, note: 'Deep scratch' }] }],
    ['other readings', { fuelPercent: 55, odometer: 20_003 }],
  ])('with %s is recorded as it was sent', async (_change, changes) => {
    const { rental, repeat } = await checkedIn()

    expect(await repeat(changes)).toMatchObject({ status: 201, body: changes })
    expect((await rental.condition()).checkIn).toMatchObject(changes)
  })

  test('with a retaken photo keeps the other four, and the corrections made since', async () => {
    const { rental, first, repeat } = await checkedIn()
    await rental.correct({ damages: [CRACK] })
    const photoKeys = first.photoKeys.with(2, (await rental.photos())[0])
    await repeat({ photoKeys })

    expect((await rental.condition()).checkIn).toMatchObject({ photoKeys, corrections: [{ damages: [CRACK] }] })
  })

  test('cannot undo a later version by arriving after it', async () => {
    const { rental, repeat } = await checkedIn({ damages: [SCRATCH, CRACK], revision: 2 })

    expect(await repeat({ revision: 1 })).toMatchObject(refusedAs('wrong_state'))
    expect((await rental.condition()).checkIn.damages).toEqual([SCRATCH, CRACK])
  })

  test('after the time for corrections is answered if unchanged, and refused if changed', async () => {
    const { rental, first, repeat } = await checkedIn()
    await rental.operate('unlock')
    await rental.atStart(16)

    expect(await repeat()).toMatchObject({ status: 201, body: { id: first.id } })
    expect(await repeat({ damages: [SCRATCH, CRACK] })).toMatchObject(refusedAs('wrong_state'))
    expect((await rental.condition()).checkIn.damages).toEqual([SCRATCH])
  })

  test('at check-out is recorded until the last lock, and refused after it', async () => {
    const rental = await returned()
    const { photoKeys } = (await rental.inspect('check_out')).body
    await rental.inspect('check_out', { photoKeys, damages: [CRACK] })
    await rental.operate('lock')

    expect(await rental.inspect('check_out', { photoKeys })).toMatchObject(refusedAs('wrong_state'))
    expect((await rental.condition()).checkOut.damages).toEqual([CRACK])
  })
})

test('once staff have moved the booking, nothing made for the old car is filed for the new one', async () => {
  const { rental } = await checkedIn()
  const other = await addCar(world, rental.station)
  const manager = await addUser(world, { role: 'fleet' })
  await world.post(`/admin${rental.path}/move`, manager, { carId: other.id, reason: 'Flat tyre' })
  const madeForOld = { carId: rental.car.id, position: rental.position, damages: [CRACK] }

  expect(await world.post(`${rental.path}/check-in`, rental.renter, madeForOld)).toMatchObject(refusedAs('car_changed'))
  await rental.startCheckIn()
  expect(await rental.inspect('check_in', madeForOld)).toMatchObject(refusedAs('car_changed'))
  await rental.checkIn({ carId: other.id })
  expect(await rental.correct(madeForOld)).toMatchObject(refusedAs('car_changed'))
  expect(await rental.condition()).toMatchObject({ earlierDamages: [], checkIn: { damages: [], corrections: [] } })
})

describe('a correction that waited for a signal', () => {
  test.each([
    [14, 74, 201],
    [14, 75, 409],
    [16, 17, 409],
    [30, 16, 409],
  ])('made %i minutes after the unlock and arriving at %i is answered %i', async (made, arrived, status) => {
    const rental = await addRental(world)
    await rental.begin()
    await rental.atStart(arrived)

    expect((await rental.correct({ damages: [CRACK], at: rental.fromStart(made) })).status).toBe(status)
    const times = { madeAt: rental.fromStart(made).toISOString(), createdAt: rental.fromStart(arrived).toISOString() }
    expect((await rental.condition()).checkIn.corrections).toMatchObject(status === 201 ? [times] : [])
  })
})

describe('a close-up', () => {
  test('is for its renter and staff, and the next renter gets the mark without it', async () => {
    const rental = await addRental(world)
    const [atCheckIn, inCorrection] = [await upload(world, rental.renter), await upload(world, rental.renter)]
    await rental.begin({ damages: [{ ...SCRATCH, photoKey: atCheckIn }] })
    await rental.correct({ damages: [{ ...CRACK, photoKey: inCorrection }] })
    await rental.finish()
    const times = { startAt: rental.fromEnd(120).toISOString(), endAt: rental.fromEnd(240).toISOString() }
    const next = await addRental(world, { fleet: rental.fleet, ...times })
    const agent = await addUser(world, { role: 'agent' })

    expect((await rental.condition()).checkIn).toMatchObject({
      damages: [{ photoKey: atCheckIn }],
      corrections: [{ damages: [{ photoKey: inCorrection }] }],
    })
    expect((await next.condition()).earlierDamages).toEqual([SCRATCH, CRACK])
    for (const key of [atCheckIn, inCorrection]) {
      expect((await world.get(`/media/${key}`, agent)).status).toBe(200)
      expect((await world.get(`/media/${key}`, next.renter)).status).toBe(404)
    }
  })

  test("that is someone else's is refused by its mark, and nothing is recorded", async () => {
    const rental = await returned()
    const [photoKey] = await rental.photos(await addUser(world))
    const { status, body } = await rental.inspect('check_out', { damages: [SCRATCH, { ...CRACK, photoKey }] })

    expect([status, Object.keys(body.fields)]).toEqual([400, ['damages.1.photoKey']])
    expect((await rental.condition()).checkOut).toBeNull()
  })
})

test.each([
  [{ damageAsked: true }, true],
  [{ damages: [CRACK] }, true],
  [{}, false],
])('a check-out with %j records whether the renter was asked about damage: %p', async (form, damageAsked) => {
  const rental = await returned()
  await rental.inspect('check_out', form)

  expect(await rental.condition()).toMatchObject({ checkIn: { damageAsked: true }, checkOut: { damageAsked } })
})
