import { mileage, returnCharge } from '@rental/rules'
import { moved } from './support/money'
import { addRental, alertKinds, openAlerts, refusedAs } from './support/rentals'
import { useWorld } from './support/world'

const world = useWorld()

const onTheRoad = async (car = {}, form = {}) => {
  const rental = await addRental(world)
  await rental.setCar(car)
  await rental.begin(form)
  return rental
}

/** What check-out shows for a typed figure, from the booking as the app has it. */
const preview = async (rental, typed) => {
  const booking = await rental.read()
  const { kmDriven, final } = mileage(booking, booking.carState, world.clock.now(), typed)
  return { total: returnCharge(booking, booking.actualEndAt, kmDriven).total, final }
}

describe("the car's own odometer", () => {
  test('is billed as previewed whatever is typed, and the renter and staff are told of both figures', async () => {
    const rental = await onTheRoad()
    await rental.setCar({ odometer: 23_450 })
    await rental.end()
    expect(await preview(rental, 20_100)).toEqual({ total: 205_200, final: true })
    expect(await rental.finish({ odometer: 20_100 })).toMatchObject({ kmEnd: 23_450, finalTotal: 33_630 + 205_200 })
    expect(await rental.pushes()).toContain("The car's own odometer counts")
    expect(await rental.mail()).toContainEqual(
      expect.objectContaining({ text: expect.stringMatching(/3,450\skm.*100\skm/s) }),
    )
    expect(await openAlerts(world)).toMatchObject([
      {
        kind: 'odometer_disputed',
        message: expect.stringContaining('Typed: 20,000 km to 20,100 km. From the car: 20,000 km to 23,450 km.'),
      },
    ])
  })

  test('troubles nobody with a difference that changes no bill', async () => {
    const rental = await onTheRoad()
    await rental.setCar({ odometer: 20_340 })
    expect((await rental.finish({ odometer: 20_190 })).finalTotal).toBe(33_630)
    expect(await alertKinds(world)).toEqual([])
  })

  test.each([0, 600])('is not billed once the tracker has left it out for %i minutes', async (minutes) => {
    const rental = await onTheRoad()
    await rental.setCar({ odometer: null })
    await rental.atStart(minutes)
    expect(await rental.finish({ odometer: 21_000 })).toMatchObject({ kmEnd: 21_000, finalTotal: 71_250 })
  })

  test('is not billed from a car that fell silent on the way, whose preview has the extra km', async () => {
    const rental = await onTheRoad()
    await rental.setCar({ odometer: 20_100 })
    await rental.setCar({ responding: false, odometer: 20_600 })
    await rental.atEnd()
    await rental.end()
    expect(await preview(rental, 20_600)).toEqual({ total: 10_260, final: false })
    await rental.setCar({ responding: true })
    expect((await rental.finish({ odometer: 20_600 })).finalTotal).toBe(33_630 + 10_260)
  })

  test('is not needed: a car that gives none is billed as typed', async () => {
    const rental = await onTheRoad({ odometer: null }, { odometer: 50_000 })
    expect(await rental.finish({ odometer: 50_460 })).toMatchObject({ kmStart: 50_000, finalTotal: 33_630 + 684 })
  })

  test.each([
    ['goes on giving it', false],
    ['gives none until the ignition is on', true],
  ])('beats a typed start 700 km too high, from a sleeping tracker that %s', async (_name, odometerLost) => {
    const rental = await onTheRoad({ sleeping: true, odometerLost }, { odometer: 20_700 })
    await rental.atStart(20)
    await rental.setCar({ ignition: true, odometerLost: false })
    await rental.atEnd()
    await rental.setCar({ odometer: 21_000 })
    expect(await rental.finish({ odometer: 21_000 })).toMatchObject({ kmStart: 20_000, finalTotal: 71_250 })
  })
})

describe('a doubtful odometer', () => {
  const askedAgain = (words) => ({ status: 400, body: { fields: { odometer: expect.stringContaining(words) } } })

  test.each([
    [19_999, 'below the 20,000 km'],
    [204_800, '184,800 km since'],
  ])('%i is asked again, then waits for staff with nothing charged', async (odometer, words) => {
    const rental = await onTheRoad({ odometer: null })
    await rental.atEnd()
    await rental.end()
    const photoKeys = await rental.photos()
    expect(await rental.inspect('check_out', { photoKeys, odometer })).toMatchObject(askedAgain(words))
    expect(await rental.finish({ photoKeys, odometer, odometerConfirmed: true })).toMatchObject({
      status: 'active',
      odometerInDoubt: true,
      kmEnd: odometer,
      finalTotal: null,
    })

    await rental.atEnd(600)
    expect(await rental.send('unlock')).toMatchObject(refusedAs('wrong_state', { message: 'This rental has ended.' }))
    expect((await rental.read()).actualEndAt).toBe(rental.booking.endAt)
    expect([await alertKinds(world), await moved(world)]).toEqual([
      ['odometer_in_doubt'],
      ['charge 33630', 'hold 50000'],
    ])
  })

  test("on a car that reports its own, a figure below check-in's is asked again, but staff are not needed", async () => {
    const rental = await onTheRoad()
    await rental.end()
    expect(await rental.inspect('check_out', { odometer: 2000 })).toMatchObject(askedAgain('below'))
    expect(await rental.finish({ odometer: 2000, odometerConfirmed: true })).toMatchObject({
      status: 'completed',
      kmEnd: 20_000,
    })
  })

  test("a slip at check-in is not billed against the car's figure at check-out", async () => {
    const rental = await addRental(world)
    await rental.setCar({ odometer: null })
    await rental.begin({ odometer: 2000 })
    await rental.setCar({ odometer: 20_050 })
    expect(await rental.finish({ odometer: 20_050 })).toMatchObject({ status: 'active', odometerInDoubt: true })
  })

  test('is one below what the car had already reported', async () => {
    const rental = await onTheRoad()
    await rental.setCar({ odometer: 20_900 })
    await rental.setCar({ odometer: null })
    await rental.atEnd()
    expect(await rental.finish({ odometer: 20_100 })).toMatchObject({ odometerInDoubt: true, finalTotal: null })
    expect((await openAlerts(world))[0].message).toContain('20,100 km. From the car: 20,000 km to 20,900 km.')
  })

  test('frees the car for its next renter, and stays with staff', async () => {
    const rental = await onTheRoad({ odometer: null })
    await rental.finish({ odometer: 204_800, odometerConfirmed: true })
    expect(await rental.pushes()).toContain('We are checking the odometer')
    const times = { startAt: rental.fromStart(120), endAt: rental.fromStart(240) }
    const next = await addRental(world, { fleet: rental.fleet, ...times })
    await next.begin()
    await next.moveCar(900)
    await next.atStart(30)
    expect((await next.read()).status).toBe('active')
    expect(await rental.read()).toMatchObject({
      status: 'active',
      odometerInDoubt: true,
      actualEndAt: rental.booking.startAt,
      depositState: 'held',
      carState: null,
    })
    expect(await alertKinds(world)).toEqual(['odometer_in_doubt'])
  })
})
