import { checkInOpensAt, millis, SECOND_MS, type Instant } from '@rental/rules'
import type { JumpingClock } from '../clock'
import type { Findings } from '../findings'
import type { BookingRecord } from '../simulation'
import type { DoorEvent } from '../testSupport'
import type { StoredData } from './storedData'

// The server tries again a minute after a lock that was lost, for instance with the process that was sending it.
const RELOCK_WITHIN_MS = 90 * SECOND_MS

export interface CarHistory {
  id: string
  /** The commands that reached Traccar, and what the doors did. */
  received: DoorEvent[]
  moves: DoorEvent[]
  records: BookingRecord[]
}

interface Span {
  from: number
  to: number
}

const span = (from: Instant, to: Instant | null | undefined): Span => ({
  from: millis(from),
  to: to ? millis(to) : Infinity,
})
const overlap = (one: Span, other: Span) => Math.max(one.from, other.from) < Math.min(one.to, other.to)
const covers = ({ from, to }: Span, at: Instant) => from <= millis(at) && millis(at) <= to

const pairsOf = <Item>(items: Item[]) =>
  items.flatMap((one, index) => items.slice(index + 1).map((other) => [one, other] as const))

/** Two renters were never sold the same time at once, and never had the car at once. */
export const checkOverlaps = ({ violate }: Findings, stored: StoredData, car: CarHistory) => {
  const sales = car.records.flatMap(({ id, sold }) =>
    sold.map(({ startAt, endAt, toldAt }) => ({
      id,
      period: span(startAt, endAt),
      stood: span(toldAt, stored.bookings.get(id)?.closedAt),
    })),
  )
  for (const [one, other] of pairsOf(sales)) {
    if (overlap(one.period, other.period) && overlap(one.stood, other.stood)) {
      violate('no overlap', `${one.id} and ${other.id} were sold the same time`)
    }
  }
  const drives = car.records.flatMap(({ id }) => {
    const booking = stored.bookings.get(id)
    return booking?.unlockedAt ? [{ id, ...span(booking.unlockedAt, booking.closedAt) }] : []
  })
  for (const [one, other] of pairsOf(drives).filter((pair) => overlap(...pair))) {
    violate('no overlap', `${one.id} and ${other.id} had the car at once`)
  }
}

export const checkDoors = (
  { violate, count }: Findings,
  stored: StoredData,
  car: CarHistory,
  realMs: JumpingClock['realMs'],
) => {
  const rentals = car.records
    .filter(({ unlockTaps }) => unlockTaps > 0)
    .map(({ id, unlockTaps, lastSeen }) => ({
      tapsLeft: unlockTaps,
      ...span(checkInOpensAt(lastSeen.startAt), stored.bookings.get(id)?.closedAt),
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
