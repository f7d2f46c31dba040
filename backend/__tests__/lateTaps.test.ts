import { addCar, addUser } from './support/fixtures'
import { addRental, alertKinds, refusedAs } from './support/rentals'
import { useWorld } from './support/world'

const world = useWorld()

const post = (rental, step, body) =>
  world.post(`${rental.path}/${step}`, rental.renter, { position: rental.position, ...body })

describe('a check-in that was started with no signal', () => {
  test('counts from the tap if it arrives before the no-show deadline, and holds that off', async () => {
    const rental = await addRental(world)
    await rental.atStart(29)
    const at = rental.fromStart(2).toISOString()
    expect(await post(rental, 'check-in', { at })).toMatchObject({ status: 200, body: { checkInStartedAt: at } })
    await rental.atStart(89)
    expect((await rental.read()).status).toBe('confirmed')
  })

  test('does not count if it arrives at the deadline', async () => {
    const rental = await addRental(world)
    await rental.atStart(30)
    expect(await post(rental, 'check-in', { at: rental.fromStart(2) })).toMatchObject(refusedAs('wrong_state'))
    expect(await rental.read()).toMatchObject({ status: 'no_show', finalTotal: 2280 })
  })

  test('cannot be dated before check-in opened, after its arrival, or with nonsense', async () => {
    const rental = await addRental(world)
    await rental.atStart()
    expect(await post(rental, 'check-in', { at: rental.fromStart(-16) })).toMatchObject(refusedAs('too_early'))
    expect((await post(rental, 'check-in', { at: 'just now' })).body.fields).toHaveProperty('at')
    const { body } = await post(rental, 'check-in', { at: rental.fromStart(20) })
    expect(body.checkInStartedAt).toBe(rental.booking.startAt)
  })
})

test('what was tapped at one car does nothing at the car to which staff have moved the booking', async () => {
  const rental = await addRental(world)
  const other = await addCar(world, rental.station)
  const manager = await addUser(world, { role: 'fleet' })
  await rental.atStart()
  await world.post(`/admin${rental.path}/move`, manager, { carId: other.id, reason: 'A flat tyre.' })

  const oldCar = { carId: rental.car.id }
  expect(await post(rental, 'check-in', oldCar)).toMatchObject(refusedAs('car_changed'))
  expect(await rental.read()).toMatchObject({ carId: other.id, checkInStartedAt: null })
  await rental.checkIn()
  expect(await rental.send('unlock', oldCar)).toMatchObject(refusedAs('car_changed'))
  expect((await world.get(`/demo/cars/${other.id}`)).body.locked).toBe(true)
})

test('a withdrawn car takes no check-in and does not open, until it is put back', async () => {
  const rental = await addRental(world)
  const manager = await addUser(world, { role: 'fleet' })
  const setStatus = (status) => world.patch(`/admin/cars/${rental.car.id}`, manager, { status })
  await rental.atStart(-10)
  await rental.checkIn()
  await setStatus('maintenance')

  expect(await rental.startCheckIn()).toMatchObject(refusedAs('car_withdrawn'))
  expect(await rental.send('unlock')).toMatchObject(refusedAs('car_withdrawn'))
  expect((await rental.simulated()).locked).toBe(true)
  await setStatus('available')
  await rental.operate('unlock')
})

describe('End rental that was tapped a minute before the end, and arrives two minutes after', () => {
  const driveAway = async (rental) => {
    await rental.moveCar(5000)
    await rental.wait(60)
    await rental.moveCar(5100)
  }
  const endLate = async (rental, at = rental.fromEnd(-1)) => {
    await rental.atEnd(2)
    const { body } = await post(rental, 'end', { at })
    return [body.actualEndAt, (await rental.finish()).finalTotal]
  }
  const withLateFee = (rental) => [rental.fromEnd(2).toISOString(), 33_630 + 2622]
  const backAt = async (minute) => {
    const rental = await addRental(world)
    await rental.begin()
    await driveAway(rental)
    await rental.atEnd(minute)
    await rental.moveCar(0)
    return rental
  }

  test('costs nothing if the car has reported from the station since before the tap', async () => {
    const rental = await backAt(-5)
    expect(await endLate(rental)).toEqual([rental.fromEnd(-1).toISOString(), 33_630])
  })

  test('stops the clock at the report of a car that says a moment after the tap that it has parked', async () => {
    const rental = await backAt(-0.5)
    expect(await endLate(rental)).toEqual([rental.fromEnd(-0.5).toISOString(), 33_630])
  })

  test('is late if the car came back only after the tap', async () => {
    const rental = await backAt(1)
    expect(await endLate(rental)).toEqual(withLateFee(rental))
  })

  test('is late if the car went out again between the tap and its arrival', async () => {
    const rental = await backAt(-30)
    await rental.atEnd(-10)
    await driveAway(rental)
    await rental.atEnd(1)
    await rental.moveCar(0)
    expect(await endLate(rental, rental.fromEnd(-20))).toEqual(withLateFee(rental))
  })

  test('stops the clock on arrival if the car is silent', async () => {
    const rental = await backAt(-30)
    await rental.setCar({ responding: false })
    await rental.atEnd(2)
    const { body } = await post(rental, 'end', { at: rental.fromEnd(-1) })
    expect(body.actualEndAt).toBe(rental.fromEnd(2).toISOString())
  })

  test.each([
    ['before the first unlock', (rental) => rental.fromStart(-1)],
    ['in the future', (rental) => rental.fromEnd(600)],
  ])('stops the clock on arrival if it is dated %s', async (_when, dated) => {
    const rental = await addRental(world)
    await rental.begin()
    expect(await endLate(rental, dated(rental))).toEqual(withLateFee(rental))
  })
})

describe('taking End rental back', () => {
  const driving = async () => {
    const rental = await addRental(world)
    await rental.begin()
    return rental
  }

  test('runs the late clock as if it had never stopped', async () => {
    const rental = await driving()
    await rental.atEnd(-5)
    await rental.end()
    expect((await post(rental, 'resume')).body).toMatchObject({ status: 'active', actualEndAt: null })
    expect(await rental.inspect('check_out')).toMatchObject(refusedAs('wrong_state'))
    await rental.atEnd(1)
    expect((await rental.finish()).finalTotal).toBe(33_630 + 2622)
  })

  test('is not undone by a delayed repeat of the End, and its own repeat leaves the next End alone', async () => {
    const rental = await driving()
    const first = { returnsUndone: 0 }
    await post(rental, 'end', first)
    await post(rental, 'resume', first)
    expect(await post(rental, 'end', first)).toMatchObject(refusedAs('end_taken_back'))

    await post(rental, 'end', { returnsUndone: 1 })
    const stillEnded = { actualEndAt: rental.booking.startAt, returnsUndone: 1 }
    expect(await post(rental, 'resume', first)).toMatchObject({ status: 200, body: stillEnded })
  })

  test('holds when it overtakes the End that it takes back', async () => {
    const rental = await driving()
    await post(rental, 'resume', { returnsUndone: 0 })
    expect(await post(rental, 'end', { returnsUndone: 0 })).toMatchObject(refusedAs('end_taken_back'))
    expect((await rental.read()).actualEndAt).toBeNull()
  })

  test('withdraws the alert about an unfinished return', async () => {
    const rental = await driving()
    await rental.end()
    await rental.wait(31 * 60)
    expect(await alertKinds(world)).toEqual(['unfinished_return'])
    await post(rental, 'resume')
    expect(await alertKinds(world)).toEqual([])
  })

  test('is refused before the rental, once the check-out is confirmed, and to anyone else', async () => {
    const rental = await addRental(world)
    expect(await post(rental, 'resume')).toMatchObject(refusedAs('wrong_state'))
    await rental.begin()
    await rental.end()
    expect((await world.post(`${rental.path}/resume`, await addUser(world), {})).status).toBe(404)
    await rental.inspect('check_out')
    expect(await post(rental, 'resume')).toMatchObject(
      refusedAs('wrong_state', { message: expect.stringContaining('Lock the car to finish') }),
    )
    expect((await rental.read()).actualEndAt).toBe(rental.booking.startAt)
  })
})
