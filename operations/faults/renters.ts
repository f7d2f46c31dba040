import { addMs, DAY_MS, MINUTE_MS, NO_SHOW_MS, RUNNING_LATE_MS } from '@rental/rules'
import { awaitClosing, book, cancel } from './booking'
import { change, runLate } from './changing'
import { createClaiming } from './claiming'
import { drive, TRACKER_CASES } from './driving'
import { PAYMENT_CASES, usesSavedCard } from './paying'
import { seededRandom } from './random'
import { getValidated, type BookingRecord, type Person, type Renter, type Simulation } from './simulation'
import { REACTIONS, withdrawCar } from './withdrawing'

/** The shortest that the server allows, so that deposits are deferred and renewed within a few days. */
export const HOLD_DAYS = 3

const PLANS = {
  drive: 17,
  changeEarly: 4,
  changeLate: 2,
  runLate: 2,
  carWithdrawn: 4,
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
    (plan === 'cancelEarly' || plan === 'changeEarly' ? minutes(90, 120) : 0) +
    (plan === 'bookFarAhead' ? (HOLD_DAYS - 1) * DAY_MS : 0)
  const lengthMs =
    minutes(45, 90) + (plan === 'runLate' ? RUNNING_LATE_MS : 0) + (plan === 'driveForDays' ? HOLD_DAYS * DAY_MS : 0)
  return [leadMs, lengthMs] as const
}

/** Returns a round: every renter keeps booking while `shouldContinue` is true, and sees each booking to its close. */
export const createRounds = (simulation: Simulation, people: Person[], seed: number) => {
  const { clock, findings } = simulation
  const planRandom = seededRandom(`${seed} plans`)
  const nextPlan = planRandom.deck(PLANS)
  const nextPaymentCase = planRandom.deck(PAYMENT_CASES)
  const nextTrackerCase = planRandom.deck(TRACKER_CASES)
  const nextReaction = planRandom.deck(REACTIONS)
  const longBookings = new Set<Promise<void>>()
  const renters = people.map((person) => ({ ...person, simulation, random: seededRandom(`${seed} ${person.email}`) }))
  const validated = new Set<Renter>()
  const withCard = new Set<Renter>()

  const runActor = (steps: () => Promise<void>) =>
    clock
      .actor(steps)
      .catch((error: Error) => findings.violate('no unexplained error', `a renter could not go on: ${error.stack}`))

  const unansweredClaims: Promise<void>[] = []
  const perhapsClaim = createClaiming(seededRandom(`${seed} claims`), (steps) => unansweredClaims.push(runActor(steps)))

  const followPlan = async (renter: Renter, record: BookingRecord, plan: Plan) => {
    if (plan === 'changeEarly' || plan === 'changeLate') {
      await change(renter, record, nextPaymentCase())
    } else if (plan === 'runLate') {
      await runLate(renter, record)
    } else if (plan === 'carWithdrawn') {
      await withdrawCar(renter, record, nextReaction())
    }

    if (plan === 'cancelEarly' || plan === 'cancelLate') {
      await cancel(renter, record)
    } else if (plan === 'noShow') {
      await clock.until(addMs(record.lastSeen.startAt, NO_SHOW_MS))
    } else {
      await drive(renter, record, nextTrackerCase(), plan === 'driveAndExtend' ? nextPaymentCase() : null)
    }
    await awaitClosing(renter, record)
  }

  const runRenter = async (renter: Renter, shouldContinue: () => boolean) => {
    if (!validated.has(renter)) {
      await getValidated(renter)
      validated.add(renter)
    }
    await clock.until(addMs(clock.now(), renter.random.between(-20, 60) * MINUTE_MS))
    while (shouldContinue()) {
      const drawn = nextPlan()
      const plan = LONG_PLANS.includes(drawn) && longBookings.size >= MAX_LONG_BOOKINGS ? 'drive' : drawn
      const paymentCase = nextPaymentCase()
      const record = await book(
        renter,
        usesSavedCard(paymentCase) && !withCard.has(renter) ? 'frictionless' : paymentCase,
        ...timesFor(renter, plan),
      )
      if (!record) {
        await clock.nextJump()
        continue
      }
      withCard.add(renter)
      if (LONG_PLANS.includes(plan)) {
        const ownRandom = seededRandom(String(renter.random.fraction()))
        const running = runActor(() => followPlan({ ...renter, random: ownRandom }, record, plan)).finally(() =>
          longBookings.delete(running),
        )
        longBookings.add(running)
      } else {
        await followPlan(renter, record, plan)
        await perhapsClaim(renter, record)
      }
    }
  }

  return async (shouldContinue: () => boolean) => {
    await Promise.all(renters.map((renter) => runActor(() => runRenter(renter, shouldContinue))))
    await Promise.all([...longBookings, ...unansweredClaims])
  }
}
