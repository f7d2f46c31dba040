import { sum } from '@rental/rules'
import fc from 'fast-check'
import { bookings, slots } from '../src/models/bookings'
import { unsettled } from '../src/models/ledger'
import { receipts } from '../src/models/receipts'
import { powerTranz } from '../src/payment/powerTranz'
import { addCar, addUser } from './support/fixtures'
import { driveOff, handBack, keyed, letPass, openAlerts, standing, useShop } from './support/money'
import { MERCHANT, startPowerTranzFake } from './support/powerTranzFake'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()
const shop = useShop(world)

let fake

beforeEach(async () => {
  const draws = fc.sample(fc.noBias(fc.nat(999)), { seed: 592, numRuns: 5000 })
  fake = await startPowerTranzFake({ random: () => draws.pop() / 1000 })
  world.deps.processor = powerTranz({ url: fake.url, ...MERCHANT, threeDSecure: false })
})

afterEach(() => fake.stop())

const ENDINGS = [
  (booking, renter) => world.post(`/bookings/${booking.id}/cancel`, renter),
  (booking) => driveOff(world, booking).then(() => handBack(world, booking, { at: booking.endAt, km: 10 })),
  (booking) => driveOff(world, booking).then(() => handBack(world, booking, { at: booking.endAt, km: 2000 })),
  async (booking, renter) => {
    await driveOff(world, booking)
    await world.post(
      `/bookings/${booking.id}/extend`,
      renter,
      { endAt: minutesOn(120 + 49 * 60), expectedTotal: 37_620 },
      keyed(),
    )
    await handBack(world, booking, { at: booking.endAt, km: 700 })
  },
]

test("with a fifth of calls, answers and look-ups lost, PowerTranz's own records agree with ours to the dollar", async () => {
  Object.assign(fake.switches, { loseCalls: 0.2, loseAnswers: 0.2, loseLookUps: 0.2 })
  world.jobs.start()
  const fleet = await Promise.all(Array.from({ length: 30 }, () => addCar(world, shop.station)))
  await Promise.all(
    [...fleet, ...fleet].map(async (car, index) => {
      const renter = await addUser(world)
      const { status, body } = await shop.confirm({ carId: car.id }, keyed(), renter)
      await (status === 201 && ENDINGS[index % ENDINGS.length](body, renter))
    }),
  )
  await letPass(world, 61)
  Object.assign(fake.switches, { loseCalls: 0, loseAnswers: 0, loseLookUps: 0 })
  // Past the start, so that a booking whose renter stopped waiting closes as a no-show.
  await letPass(world, 4 * 3600)
  await world.jobs.stop()

  const rows = await world.db.select().from(bookings)
  expect(rows.length).toBeGreaterThan(10)
  expect(standing(world, fake)).toEqual({ paid: sum(rows.map((row) => row.finalTotal - row.balanceDue)), held: 0 })
  expect([await world.db.$count(unsettled), await world.db.$count(slots), await world.db.$count(receipts)]).toEqual([
    0,
    0,
    rows.length,
  ])
  expect(await openAlerts(world)).toEqual([])
})
