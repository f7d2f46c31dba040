import { upload } from './support/accounts'
import { addUser, positionNear } from './support/fixtures'
import { addRental, refusedAs } from './support/rentals'
import { useWorld } from './support/world'

const world = useWorld()

const SCRATCH = { x: 0.19, y: 0.46, note: 'Scratch' }
const DENT = { x: 0.5, y: 0.95, note: 'Dent' }

describe('starting check-in', () => {
  test.each([
    [149, 200],
    [150, 200],
    [151, 409],
  ])('at %i m is answered %i', async (metres, status) => {
    const rental = await addRental(world)
    await rental.atStart()
    const response = await rental.startCheckIn(positionNear(rental.station, metres))
    expect(response).toMatchObject(
      status === 200 ? { status } : refusedAs('too_far', { distanceM: 151, message: expect.stringContaining('151 m') }),
    )
  })

  test('opens 15 minutes before the start, and not 16', async () => {
    const rental = await addRental(world)
    await rental.atStart(-16)
    expect(await rental.startCheckIn()).toMatchObject(
      refusedAs('too_early', { message: 'Check-in opens at 10:45 AM.' }),
    )
    await rental.atStart(-15)
    expect(await rental.startCheckIn()).toMatchObject({
      status: 200,
      body: { status: 'confirmed', checkInStartedAt: rental.fromStart(-15).toISOString() },
    })
    await rental.atStart(5)
    expect((await rental.startCheckIn()).body.checkInStartedAt).toBe(rental.fromStart(-15).toISOString())
  })

  test('is measured to the car when that is parked 400 m from its station', async () => {
    const rental = await addRental(world)
    await rental.atStart()
    await rental.moveCar(400)
    expect(await rental.startCheckIn()).toMatchObject(refusedAs('too_far', { distanceM: 400 }))
    rental.position = positionNear(rental.station, 380)
    await rental.checkIn()
    expect(await rental.send('unlock', { position: positionNear(rental.station) })).toMatchObject(
      refusedAs('too_far', { distanceM: 400 }),
    )
    await rental.operate('unlock')
  })

  test('a poor fix is told as such, with no distance', async () => {
    const rental = await addRental(world)
    await rental.atStart()
    const response = await rental.startCheckIn({ ...positionNear(rental.station, 900), accuracyM: 101 })
    expect(response).toMatchObject(refusedAs('poor_accuracy'))
    expect(response.body.distanceM).toBeUndefined()
    expect((await rental.startCheckIn({ ...rental.position, accuracyM: 100 })).status).toBe(200)
  })

  test("nothing can be done or read on another renter's booking", async () => {
    const rental = await addRental(world)
    await rental.begin()
    const [command] = await rental.commands()
    const stranger = await addUser(world)
    const { position, path } = rental
    const responses = await Promise.all([
      world.post(`${path}/check-in`, stranger, { position }),
      world.post(`${path}/end`, stranger, { position }),
      world.post(`${path}/corrections`, stranger, { fuelPercent: 1 }),
      world.post(`${path}/inspections`, stranger, {
        phase: 'check_out',
        photoKeys: await rental.photos(stranger),
        fuelPercent: 1,
        odometer: 1,
      }),
      world.get(`${path}/condition`, stranger),
      world.get(`/lock/commands/${command.id}`, stranger),
    ])
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404])
  })
})

describe('the inspection', () => {
  test('needs check-in to have been started, and check-out needs End rental', async () => {
    const rental = await addRental(world)
    await rental.atStart()
    expect(await rental.inspect('check_in')).toMatchObject(refusedAs('wrong_state'))
    expect(await rental.inspect('check_out')).toMatchObject(refusedAs('wrong_state'))
    await rental.begin()
    expect(await rental.inspect('check_out')).toMatchObject(
      refusedAs('wrong_state', { message: 'End the rental at the station first.' }),
    )
  })

  test('each fault is refused by name, and spends no photo', async () => {
    const rental = await addRental(world)
    await rental.atStart()
    await rental.startCheckIn()
    const photoKeys = await rental.photos()
    const [strangers] = await rental.photos(await addUser(world))
    const faults = [
      [{ photoKeys: photoKeys.slice(1) }, 'photoKeys', 'Five photos'],
      [{ photoKeys: photoKeys.with(3, photoKeys[0]) }, 'photoKeys', 'only once'],
      [{ photoKeys: photoKeys.with(2, strangers) }, 'photoKeys.2', 'not one that you uploaded'],
      [{ photoKeys, fuelPercent: 101 }, 'fuelPercent', '0 to 100'],
      [{ photoKeys, odometer: -1 }, 'odometer', 'whole number'],
      [{ photoKeys, damages: [SCRATCH, { ...DENT, y: 1.01 }] }, 'damages.1.y', 'on the outline'],
    ]
    for (const [form, field, words] of faults) {
      const { status, body } = await rental.inspect('check_in', form)
      expect([status, body.fields[field]]).toEqual([400, expect.stringContaining(words)])
    }
    expect((await rental.inspect('check_in', { photoKeys })).status).toBe(201)
  })

  test('sent three times at once, it is recorded and mailed once; with other photos it is refused', async () => {
    const rental = await addRental(world)
    await rental.atStart()
    await rental.startCheckIn()
    const photoKeys = await rental.photos()
    const responses = await Promise.all([1, 2, 3].map(() => rental.inspect('check_in', { photoKeys })))
    expect(responses.map(({ status, body }) => [status, body.id])).toEqual(Array(3).fill([201, responses[0].body.id]))
    expect((await rental.mail()).filter(({ subject }) => subject.startsWith('Condition report'))).toHaveLength(1)
    expect(await rental.inspect('check_in')).toMatchObject(refusedAs('wrong_state'))
  })

  test('the renter is mailed the report with its photos, and their note stays text', async () => {
    const rental = await addRental(world)
    await rental.atStart()
    const photoKeys = await Promise.all([1, 2, 3, 4, 5].map(() => upload(world, rental.renter)))
    await rental.checkIn({ photoKeys, fuelPercent: 75, damages: [{ ...SCRATCH, note: '<b>Deep</b> %{plate}' }] })
    const report = (await rental.mail()).find(
      ({ subject }) => subject === `Condition report for your Toyota Axio, ${rental.car.plate}`,
    )
    expect(report.text).toMatch(/75%[^]*20,000 km[^]*Left front door: <b>Deep<\/b> %\{plate\}/)
    expect(report.html).not.toContain('<b>Deep')
    expect(report.html.match(/<img[^>]+alt="(Front|Right side|Rear|Left side|Dashboard)"/g)).toHaveLength(5)
  })

  test("damage from earlier rentals is shown to the next renter, and never changes an earlier renter's report", async () => {
    const first = await addRental(world)
    const second = await addRental(world, { fleet: first.fleet, startAt: first.fromEnd(60), endAt: first.fromEnd(120) })
    const otherCar = await addRental(world)
    await first.begin({ damages: [SCRATCH] })
    await first.correct({ damages: [DENT] })
    const mirror = { x: 0.08, y: 0.37, note: 'Cracked' }
    await first.finish({ damages: [SCRATCH, mirror] })
    expect((await second.condition()).earlierDamages).toEqual([SCRATCH, DENT, mirror])
    expect((await otherCar.condition()).earlierDamages).toEqual([])
    await second.begin({ damages: [{ ...DENT, x: 0.4 }] })
    expect((await first.condition()).earlierDamages).toEqual([])
  })
})

describe('corrections', () => {
  test('are added until 15 minutes after the first unlock, and overwrite nothing', async () => {
    const rental = await addRental(world)
    await rental.begin({ damages: [SCRATCH] })
    await rental.atStart(15)
    await rental.operate('unlock')
    const correction = { fuelPercent: 55, damages: [DENT] }
    expect((await rental.correct(correction)).status).toBe(201)
    await rental.wait(1)
    expect(await rental.correct({ fuelPercent: 50 })).toMatchObject(refusedAs('too_late'))
    expect((await rental.correct(correction)).status).toBe(201)

    expect((await rental.condition()).checkIn).toMatchObject({
      fuelPercent: 80,
      damages: [SCRATCH],
      corrections: [{ ...correction, odometer: null }],
    })
    expect((await rental.mail()).find(({ subject }) => subject.startsWith('Corrected')).text).toMatch(
      /55%[^]*Scratch[^]*Rear bumper: Dent/,
    )
  })

  test.each([
    [20_000, 20_000],
    [null, 31_500],
  ])('with the car reporting %s km, a corrected odometer starts the count at %i', async (odometer, kmStart) => {
    const rental = await addRental(world)
    await rental.setCar({ odometer })
    await rental.begin({ odometer: 31_000 })
    await rental.correct({ odometer: 31_500 })
    expect((await rental.read()).kmStart).toBe(kmStart)
  })

  test('need a check-in, something to say, and an end', async () => {
    const rental = await addRental(world)
    expect(await rental.correct({ fuelPercent: 5 })).toMatchObject(refusedAs('wrong_state'))
    await rental.begin()
    expect((await rental.correct({})).status).toBe(400)
    const statuses = []
    for (let fuelPercent = 0; fuelPercent <= 20; fuelPercent += 1) {
      statuses.push((await rental.correct({ fuelPercent })).status)
    }
    expect(statuses).toEqual([...Array(20).fill(201), 400])
  })
})
