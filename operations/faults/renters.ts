import { addMs, DAY_MS, MINUTE_MS, NO_SHOW_MS } from '@rental/rules'
import { awaitClosing, book, cancel } from './booking'
import { drive } from './driving'
import { PAYMENT_CASES } from './paying'
import { seededRandom } from './random'
import { getValidated, type BookingRecord, type Person, type Renter, type Simulation } from './simulation'

/** The shortest that the server allows, so that deposits are deferred and renewed within a few days. */
export const HOLD_DAYS = 3

const PLANS = {
  drive: 24,
  driveAndExtend: 7,
  cancelEarly: 3,
  cancelLate: 3,
  noShow: 2,
  bookFarAhead: 1,
  driveForDays: 1,
}

type Plan = keyof typeof PLANS

// These take days, so the renter makes other bookings meanwhile. More at once would leave no cars for the rest.
const LONG_PLANS: Plan[] = ['bookFarAhead', 'driveForDays']
const MAX_LONG_BOOKINGS = 24

const timesFor = ({ random }: Renter, plan: Plan) => {
  const minutes = (least: number, most: number) => random.between(least, most) * MINUTE_MS
  const leadMs =
    minutes(20, 40) +
    (plan === 'cancelEarly' ? minutes(90, 120) : 0) +
    (plan === 'bookFarAhead' ? (HOLD_DAYS - 1) * DAY_MS : 0)
  return [leadMs, minutes(45, 90) + (plan === 'driveForDays' ? HOLD_DAYS * DAY_MS : 0)] as const
}

/** Every renter keeps booking while `shouldContinue` is true. Resolves when each of their bookings has closed. */
export const runRenters = async (
  simulation: Simulation,
  people: Person[],
  seed: number,
  shouldContinue: () => boolean,
) => {
  const { clock, findings } = simulation
  const planRandom = seededRandom(`${seed} plans`)
  const nextPlan = planRandom.deck(PLANS)
  const nextPaymentCase = planRandom.deck(PAYMENT_CASES)
  const longBookings = new Set<Promise<void>>()

  const runActor = (steps: () => Promise<void>) =>
    clock
      .actor(steps)
      .catch((error: Error) => findings.violate('no unexplained error', `a renter could not go on: ${error.stack}`))

  const followPlan = async (renter: Renter, record: BookingRecord, plan: Plan) => {
    if (plan === 'cancelEarly' || plan === 'cancelLate') {
      await cancel(renter, record)
    } else if (plan === 'noShow') {
      await clock.until(addMs(record.lastSeen.startAt, NO_SHOW_MS))
    } else {
      await drive(renter, record, plan === 'driveAndExtend' ? nextPaymentCase() : null)
    }
    await awaitClosing(renter, record)
  }

  const runRenter = async (renter: Renter) => {
    await getValidated(renter)
    await clock.until(addMs(clock.now(), renter.random.between(-20, 60) * MINUTE_MS))
    for (let hasCard = false; shouldContinue();) {
      const drawn = nextPlan()
      const plan = LONG_PLANS.includes(drawn) && longBookings.size >= MAX_LONG_BOOKINGS ? 'drive' : drawn
      const paymentCase = nextPaymentCase()
      const record: BookingRecord | null = await book(
        renter,
        paymentCase === 'saved' && !hasCard ? 'frictionless' : paymentCase,
        ...timesFor(renter, plan),
      )
      hasCard ||= record !== null
      if (!record) {
        await clock.nextJump()
      } else if (LONG_PLANS.includes(plan)) {
        const ownRandom = seededRandom(String(renter.random.fraction()))
        const running = runActor(() => followPlan({ ...renter, random: ownRandom }, record, plan)).finally(() =>
          longBookings.delete(running),
        )
        longBookings.add(running)
      } else {
        await followPlan(renter, record, plan)
      }
    }
  }

  await Promise.all(
    people.map((person) =>
      runActor(() => runRenter({ ...person, simulation, random: seededRandom(`${seed} ${person.email}`) })),
    ),
  )
  await Promise.all(longBookings)
}
