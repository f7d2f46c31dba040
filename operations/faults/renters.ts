import { addMs, DAY_MS, MINUTE_MS, NO_SHOW_MS } from '@rental/rules'
import { awaitClosing, book, cancel } from './booking'
import { chanceOf } from './chance'
import { drive } from './driving'
import { HABITS } from './paying'
import { getValidated, type Diary, type Person, type Renter, type Town } from './town'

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

// These last days, so the renter goes on to other bookings meanwhile. More at once would leave no cars for the rest.
const LENGTHY: Plan[] = ['bookFarAhead', 'driveForDays']
const MOST_LENGTHY = 24

const timesFor = ({ chance }: Renter, plan: Plan) => {
  const minutes = (least: number, most: number) => chance.between(least, most) * MINUTE_MS
  const leadMs =
    minutes(20, 40) +
    (plan === 'cancelEarly' ? minutes(90, 120) : 0) +
    (plan === 'bookFarAhead' ? (HOLD_DAYS - 1) * DAY_MS : 0)
  return [leadMs, minutes(45, 90) + (plan === 'driveForDays' ? HOLD_DAYS * DAY_MS : 0)] as const
}

/** Every renter books again and again while `goOn` says so. Resolves when each of their bookings has closed. */
export const runRenters = async (town: Town, people: Person[], seed: number, goOn: () => boolean) => {
  const { clock, findings } = town
  const dealer = chanceOf(`${seed} plans`)
  const nextPlan = dealer.deck(PLANS)
  const nextHabit = dealer.deck(HABITS)
  const lengthy = new Set<Promise<void>>()

  const act = (life: () => Promise<void>) =>
    clock
      .actor(life)
      .catch((error: Error) => findings.violate('no unexplained error', `a renter could not go on: ${error.stack}`))

  const follow = async (renter: Renter, diary: Diary, plan: Plan) => {
    if (plan === 'cancelEarly' || plan === 'cancelLate') {
      await cancel(renter, diary)
    } else if (plan === 'noShow') {
      await clock.until(addMs(diary.lastSeen.startAt, NO_SHOW_MS))
    } else {
      await drive(renter, diary, plan === 'driveAndExtend' ? nextHabit() : null)
    }
    await awaitClosing(renter, diary)
  }

  const live = async (renter: Renter) => {
    await getValidated(renter)
    await clock.until(addMs(clock.now(), renter.chance.between(-20, 60) * MINUTE_MS))
    for (let hasCard = false; goOn();) {
      const dealt = nextPlan()
      const plan = LENGTHY.includes(dealt) && lengthy.size >= MOST_LENGTHY ? 'drive' : dealt
      const habit = nextHabit()
      const diary: Diary | null = await book(
        renter,
        habit === 'saved' && !hasCard ? 'frictionless' : habit,
        ...timesFor(renter, plan),
      )
      hasCard ||= diary !== null
      if (!diary) {
        await clock.nextLeap()
      } else if (LENGTHY.includes(plan)) {
        const journey = act(() =>
          follow({ ...renter, chance: chanceOf(String(renter.chance.share())) }, diary, plan),
        ).finally(() => lengthy.delete(journey))
        lengthy.add(journey)
      } else {
        await follow(renter, diary, plan)
      }
    }
  }

  await Promise.all(
    people.map((person) => act(() => live({ ...person, town, chance: chanceOf(`${seed} ${person.email}`) }))),
  )
  await Promise.all(lengthy)
}
