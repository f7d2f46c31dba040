import { isAtStation, isJustNow, type ReturnArea, type TrackedCar } from './carReports'
import { COMMAND_MS, MINUTE_MS } from './limits'
import { msBetween, type Instant } from './time'

export const STARTER_ACTIONS = ['block', 'unblock'] as const
/** `blocking` and `unblocking` last until the car answers, so only a `free` starter is known to turn. */
export const STARTER_STATES = ['free', 'blocking', 'blocked', 'unblocking'] as const

export type StarterAction = (typeof STARTER_ACTIONS)[number]
export type StarterState = (typeof STARTER_STATES)[number]

export const isStarterAction = (action: string): action is StarterAction => action === 'block' || action === 'unblock'

export const STARTER_AWAITS = { block: 'blocking', unblock: 'unblocking' } as const

const SEND_AGAIN_MS = { block: 5 * MINUTE_MS, unblock: COMMAND_MS }

interface CarWithStarter extends TrackedCar {
  ignitionAt: Instant | null
  starter: StarterState
  starterSentAt: Instant | null
}

interface CarUse {
  rented: boolean
  /** A renter has checked in, or a command is in flight. A block sent now could land after their unlock. */
  aboutToOpen: boolean
}

const isSwitchedOff = (car: CarWithStarter, now: Instant) =>
  car.ignition === false && isJustNow(car.ignitionAt, now) && !car.motion && !car.speedKmh

const wantedAction = (car: CarWithStarter, station: ReturnArea, use: CarUse, now: Instant) => {
  if (use.rented || car.staffUse) {
    return car.starter === 'free' ? null : 'unblock'
  }
  const safe = !use.aboutToOpen && isAtStation(car, station) && isSwitchedOff(car, now)
  return safe && car.starter !== 'blocked' ? 'block' : null
}

/** What to send to a car's starter now, if anything. */
export const starterAction = (
  car: CarWithStarter,
  station: ReturnArea,
  use: CarUse,
  now: Instant,
): StarterAction | null => {
  const action = wantedAction(car, station, use, now)
  if (!action || car.starter !== STARTER_AWAITS[action] || !car.starterSentAt) {
    return action
  }
  return Math.abs(msBetween(car.starterSentAt, now)) < SEND_AGAIN_MS[action] ? null : action
}

/** `fits` are the actions whose success the car words this way. While the opposite is awaited, that may yet follow. */
export const starterAfterReply = (state: StarterState, fits: readonly string[]): StarterState => {
  if (state === 'unblocking') {
    return fits.includes('unblock') ? 'free' : state
  }
  if (fits.includes('block')) {
    return 'blocked'
  }
  // Replies can reach us out of order, so word of a lift that is not awaited may be older than the block.
  return state === 'free' ? state : 'blocking'
}
