import { positionNear } from './support/fixtures'
import { CARDS, keyed, moved } from './support/money'
import { addRental, alertKinds, openAlerts, refusedAs } from './support/rentals'
import { useWorld } from './support/world'

const world = useWorld()

const onTheRoad = async (changes = {}) => {
  const rental = await addRental(world, changes)
  await rental.begin()
  return rental
}

describe('the final charge', () => {
  test('48 hours, 480 km and 61 minutes late come to 40,926 on the booking, the receipt and at the processor', async () => {
    const rental = await onTheRoad()
    await rental.atEnd(61)
    await rental.setCar({ odometer: 20_480 })
    expect(await rental.finish({ odometer: 20_480 })).toMatchObject({
      status: 'completed',
      kmEnd: 20_480,
      finalTotal: 40_926,
      balanceDue: 0,
      depositState: 'released',
    })
    expect((await world.get(`${rental.path}/receipt`, rental.renter)).body.total).toBe(40_926)
    expect((await moved(world)).toSorted()).toEqual(['charge 33630', 'charge 7296', 'hold 50000', 'release 50000'])
    expect((await rental.simulated()).locked).toBe(true)
  })

  test('declined, it still completes the rental', async () => {
    const rental = await onTheRoad({ card: CARDS.bookingOnly })
    await rental.atEnd(1)
    expect(await rental.finish()).toMatchObject({ status: 'completed', balanceDue: 2622 })
  })
})

describe('End rental', () => {
  test('is refused with the greater distance while the car or the phone is outside the station', async () => {
    const rental = await onTheRoad()
    await rental.moveCar(340)
    expect(await rental.end()).toMatchObject(
      refusedAs('outside_station', { distanceM: 340, message: expect.stringContaining('340 m') }),
    )
    expect(await rental.end(positionNear(rental.station, 500))).toMatchObject(
      refusedAs('outside_station', { distanceM: 500 }),
    )
    await rental.moveCar(100)
    expect(await rental.end(positionNear(rental.station, 101))).toMatchObject(
      refusedAs('outside_station', { distanceM: 101 }),
    )
    expect(await rental.end({ ...rental.position, accuracyM: 150 })).toMatchObject(refusedAs('poor_accuracy'))
    expect((await rental.end(positionNear(rental.station, 100))).status).toBe(200)
    expect(await alertKinds(world)).toEqual([])
  })

  test('needs an active rental', async () => {
    expect(await (await addRental(world)).end()).toMatchObject(refusedAs('wrong_state'))
  })

  test('on time, it stops the late clock though the photos take 20 minutes and it is sent again', async () => {
    const rental = await onTheRoad()
    await rental.atEnd()
    await rental.end()
    await rental.atEnd(20)
    expect(await rental.finish()).toMatchObject({
      status: 'completed',
      actualEndAt: rental.booking.endAt,
      finalTotal: 33_630,
    })
    expect(await rental.pushes()).not.toContain('Your rental is overdue')
  })

  test('is void, with its inspection, when the car is driven off, and the clock runs again', async () => {
    const rental = await onTheRoad()
    await rental.atEnd(-5)
    await rental.end()
    const { photoKeys } = (await rental.inspect('check_out')).body
    await rental.moveCar(101)
    await rental.moveCar(102)
    expect(await rental.read()).toMatchObject({ status: 'active', actualEndAt: null, checkedOutAt: null, kmEnd: null })
    expect((await rental.condition()).checkOut).toBeNull()
    expect(await rental.pushes()).toContain('Your rental is running again')
    await rental.operate('lock')
    expect((await rental.read()).status).toBe('active')

    await rental.atEnd(30)
    await rental.moveCar(0)
    await rental.end()
    expect((await rental.inspect('check_out', { photoKeys })).status).toBe(400)
    expect((await rental.finish()).finalTotal).toBe(33_630 + 2622)
  })

  test('a car silent for 10 minutes is judged by the phone alone, and staff are told', async () => {
    const rental = await onTheRoad()
    await rental.moveCar(3000)
    await rental.setCar({ responding: false })
    await rental.wait(599)
    expect(await rental.end()).toMatchObject(refusedAs('outside_station', { distanceM: 3000 }))
    await rental.wait(1)
    expect(await rental.end(positionNear(rental.station, 200))).toMatchObject(
      refusedAs('outside_station', { distanceM: 200 }),
    )
    expect((await rental.end()).status).toBe(200)
    expect(await openAlerts(world)).toMatchObject([
      { kind: 'silent_return', message: expect.stringContaining('3.0 km') },
    ])
    expect((await rental.read()).carState.position.lat).toBe(rental.station.lat)
    await rental.setCar({ responding: true })
    await rental.wait(60)
    expect((await rental.read()).actualEndAt).toBeNull()
  })

  test('a sleeping tracker is not silent, so its car cannot be returned from 5 km away', async () => {
    const rental = await onTheRoad()
    await rental.moveCar(5000)
    await rental.setCar({ sleeping: true })
    await rental.atEnd()
    expect(await rental.end()).toMatchObject(refusedAs('outside_station', { distanceM: 5000 }))
  })

  test('on time, it stands through 0,0 and through stray fixes that are not two in a row', async () => {
    const rental = await onTheRoad()
    await rental.atEnd()
    await rental.end()
    for (const minutes of [5, 10]) {
      await rental.moveCar(5000)
      await rental.setCar({ lat: 0, lng: 0 })
      await rental.atEnd(minutes)
      await rental.moveCar(0)
    }
    expect(await rental.finish()).toMatchObject({ actualEndAt: rental.booking.endAt, finalTotal: 33_630 })
  })
})

describe('completion', () => {
  test('needs a lock after the inspection; one before it does not count', async () => {
    const rental = await onTheRoad()
    await rental.end()
    await rental.operate('lock')
    await rental.inspect('check_out')
    await rental.operate('unlock')
    await rental.wait(60)
    expect((await rental.read()).status).toBe('active')
    await rental.operate('lock')
    expect((await rental.read()).status).toBe('completed')
  })

  test('staff and the renter are told of a return unfinished after 30 minutes, and it costs the renter nothing', async () => {
    const rental = await onTheRoad()
    await rental.atEnd()
    await rental.end()
    await rental.atEnd(29)
    expect(await alertKinds(world)).toEqual([])
    await rental.atEnd(30)
    expect([await alertKinds(world), await rental.pushes()]).toEqual([
      ['unfinished_return'],
      expect.arrayContaining(['Finish your check-out']),
    ])
    await rental.atEnd(200)
    expect((await rental.finish()).finalTotal).toBe(33_630)
    expect(await alertKinds(world)).toEqual([])
  })
})

test('the renter is reminded 30 minutes before the end, again after extending, and when late', async () => {
  const rental = await onTheRoad()
  const reminded = async () => (await rental.pushes()).filter((title) => /ends soon|overdue/.test(title))
  await rental.atEnd(-31)
  expect(await reminded()).toEqual([])
  await rental.atEnd(-30)
  await rental.atEnd(-20)
  expect(await reminded()).toEqual(['Your rental ends soon'])

  const endAt = rental.fromEnd(120)
  const { total } = (await world.post(`${rental.path}/extension-quote`, rental.renter, { endAt })).body
  expect(
    (await world.post(`${rental.path}/extend`, rental.renter, { endAt, expectedTotal: total }, keyed())).status,
  ).toBe(200)
  for (const minutes of [10, 90, 121, 180]) {
    await rental.atEnd(minutes)
  }
  expect(await reminded()).toEqual(['Your rental ends soon', 'Your rental ends soon', 'Your rental is overdue'])
})
