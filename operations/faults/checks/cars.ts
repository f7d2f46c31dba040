import { checkInOpensAt, millis, SECOND_MS } from '@rental/rules'
import type { JumpingClock } from '../clock'
import type { Findings } from '../findings'
import { covers, drivesOf, overlap, salesOf, span, surrounds, type CarHistory } from './carHistory'
import type { StoredData } from './storedData'

// The server tries again a minute after a lock that was lost, for instance with the process that was sending it.
const RELOCK_WITHIN_MS = 90 * SECOND_MS

const pairsOf = <Item>(items: Item[]) =>
  items.flatMap((one, index) => items.slice(index + 1).map((other) => [one, other] as const))

/** Two renters were never sold the same time at once, and never had the car at once. */
export const checkOverlaps = ({ violate }: Findings, stored: StoredData, car: CarHistory) => {
  const sales = salesOf(stored, car).map(({ id, startAt, endAt, toldAt, givenUp, freedAt }) => ({
    id,
    period: span(startAt, endAt),
    stood: span(toldAt, givenUp?.askedAt ?? freedAt),
  }))
  for (const [one, other] of pairsOf(sales)) {
    if (overlap(one.period, other.period) && overlap(one.stood, other.stood)) {
      violate('no overlap', `${one.id} and ${other.id} were sold the same time`)
    }
  }
  for (const [one, other] of pairsOf(drivesOf(stored, car)).filter((pair) => overlap(...pair))) {
    violate('no overlap', `${one.id} and ${other.id} had the car at once`)
  }
}

export const checkDoors = (
  { violate, count }: Findings,
  stored: StoredData,
  car: CarHistory,
  realMs: JumpingClock['realMs'],
) => {
  const rentals = salesOf(stored, car)
    .filter(({ unlockTaps }) => unlockTaps > 0)
    .map(({ unlockTaps, startAt, givenUp, freedAt }) => ({
      tapsLeft: unlockTaps,
      ...span(checkInOpensAt(startAt), givenUp?.toldAt ?? freedAt),
    }))
    .sort((one, other) => one.to - other.to)

  for (const { at } of car.received.filter(({ action }) => action === 'unlock')) {
    const rental = rentals.find((each) => each.tapsLeft > 0 && covers(each, at))
    if (rental) {
      rental.tapsLeft -= 1
    } else {
      violate(
        'no unlock outside a rental',
        `car ${car.id} was sent an unlock at ${at.toISOString()} that no renter with an open booking asked for`,
      )
    }
  }

  // An unlock that was sent in time may reach the car late, or its answer may be lost. Then a lock must follow.
  car.moves.forEach(({ action, at }, index) => {
    const next = car.moves[index + 1]
    if (action === 'lock') {
      return
    }
    if (!next) {
      violate('no car left open', `car ${car.id} opened at ${at.toISOString()} and never locked`)
      return
    }
    const rentedUntil = rentals.filter((rental) => covers(rental, at)).map(({ to }) => Math.min(to, millis(next.at)))
    const unattendedFrom = new Date(Math.max(millis(at), ...rentedUntil))
    if (unattendedFrom < next.at) {
      const firstLock = car.received.find(
        (command) => command.action === 'lock' && command.at >= unattendedFrom && command.at <= next.at,
      )
      count('cars that opened outside a rental and were locked again', Number(next.action === 'lock'))
      if (realMs((firstLock ?? next).at) - realMs(unattendedFrom) > RELOCK_WITHIN_MS) {
        violate(
          'no car left open',
          `car ${car.id} stood open from ${unattendedFrom.toISOString()} with no lock sent to it`,
        )
      }
    }
  })
}

/** No block was sent to a car that was moving or rented, and no starter stood blocked during a rental. */
export const checkStarter = ({ violate, count }: Findings, stored: StoredData, car: CarHistory) => {
  const blame = (what: string, at: Date) =>
    violate('no block on a moving or rented car', `car ${car.id} ${what} (${at.toISOString()})`)
  const drives = drivesOf(stored, car)
  for (const { at } of car.received.filter(({ action }) => action === 'block')) {
    if (drives.some((drive) => surrounds(drive, at))) {
      blame('was sent a block while rented', at)
    } else if (car.moving.some(({ from, to }) => surrounds(span(from, to), at))) {
      blame('was sent a block while moving', at)
    }
  }
  car.starterMoves.forEach(({ action, at }, index) => {
    const lasted = span(at, car.starterMoves[index + 1]?.at)
    if (action === 'block' && drives.some((drive) => overlap(drive, lasted))) {
      blame('stood blocked during a rental', at)
    }
  })
  const blocks = car.starterMoves.filter(({ action }) => action === 'block')
  count('starters blocked', blocks.length)
  count(
    'rentals of a car that had been blocked',
    drives.filter(({ from }) => blocks.some(({ at }) => millis(at) < from)).length,
  )
}
