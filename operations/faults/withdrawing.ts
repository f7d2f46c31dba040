import { checkInOpensAt, isOpen, SECOND_MS } from '@rental/rules'
import { cancel, refreshBooking } from './booking'
import { whileInMaintenance, whileTowed } from './cars'
import { takeAnotherCar } from './changing'
import { tryTheCar } from './driving'
import { carOf, type BookingRecord, type Renter } from './simulation'

/** What a renter does whose car is withdrawn, with the weight of each case. */
export const REACTIONS = { cancels: 1, staysHome: 1, triesTheCar: 1, takesAnother: 1 }

const BLOCK_FOLLOWS_MS = 15 * SECOND_MS

type Reaction = keyof typeof REACTIONS

const react = async (renter: Renter, record: BookingRecord, reaction: Reaction) => {
  await renter.simulation.clock.until(checkInOpensAt(record.lastSeen.startAt))
  if (reaction === 'takesAnother' && (await takeAnotherCar(renter, record))) {
    return
  }
  if (reaction === 'cancels') {
    await cancel(renter, record)
  } else if (reaction === 'triesTheCar') {
    await tryTheCar(renter, record)
  }
  while ((await refreshBooking(renter, record)).status === 'confirmed') {
    await renter.simulation.clock.nextJump()
  }
}

/** Takes a booking's car off the road until the booking has closed or moved to another. */
export const withdrawCar = async (renter: Renter, record: BookingRecord, reaction: Reaction) => {
  const { simulation, random } = renter
  const car = carOf(simulation, record.lastSeen)
  if (car.spokenFor) {
    return
  }
  // A car cannot be towed from under another renter.
  const hasOthers = simulation.records.some(
    ({ id, lastSeen }) => id !== record.id && lastSeen.carId === car.id && isOpen(lastSeen.status),
  )
  // The block that follows a last lock may be on its way already, and no server could know of the tow.
  const { now, realMs } = simulation.clock
  const justLocked = car.tracker.moves.some(({ at }) => realMs(now()) - realMs(at) < BLOCK_FOLLOWS_MS)
  const whileWithdrawn = !hasOthers && !justLocked && random.oneIn(2) ? whileTowed : whileInMaintenance
  car.spokenFor = true
  await whileWithdrawn(simulation, car, () => react(renter, record, reaction))
  car.spokenFor = false
}
