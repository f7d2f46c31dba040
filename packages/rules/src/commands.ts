import { COMMAND_MS, MINUTE_MS, SECOND_MS } from './limits'
import { isBefore, msBetween, type Instant } from './time'

type Action = 'lock' | 'unlock'

interface Command {
  action: Action
  state: 'sent' | 'acked' | 'failed'
  sentAt: Instant
  /** False when the command is known not to have left for the car. */
  mayArrive: boolean
}

/** A clock that was set back must not leave a command in flight until it catches up. */
export const hasTimedOut = (sentAt: Instant, now: Instant) => Math.abs(msBetween(sentAt, now)) >= COMMAND_MS

// A reply is stamped by another machine, which may keep whole seconds only.
const CLOCK_SKEW_MS = 2 * SECOND_MS
// By then a stalled link has been dropped, with whatever was waiting in it.
const STALL_MS = 15 * MINUTE_MS

/**
 * A reply names no command; its wording says at most which actions it `fits`. Among unanswered commands for one action
 * it does not matter which was answered, so the newest is taken. Among commands for both, a car works in order, so
 * the oldest decides the action.
 */
export const commandAnswered = <Sent extends Command>(
  newestFirst: Sent[],
  reply: { fits: Action[]; at: Instant },
  now: Instant,
) => {
  const unanswered = newestFirst.filter(
    ({ state, mayArrive, action, sentAt }) =>
      state !== 'acked' &&
      mayArrive &&
      reply.fits.includes(action) &&
      (msBetween(reply.at, sentAt) <= CLOCK_SKEW_MS || isBefore(now, sentAt)) &&
      (reply.fits.length === 1 || msBetween(sentAt, reply.at) < STALL_MS),
  )
  return unanswered.find(({ action }) => action === unanswered.at(-1)?.action)
}

interface Opening {
  /** The newest command for the car. */
  lastAsked: Action | undefined
  /** A booking of the car is active. */
  rented: boolean
  /** The unlock was still in flight, so its sender is waiting for it. */
  awaited: boolean
}

/** Whether a car that has just opened must be locked again. */
export const openedUnwanted = ({ lastAsked, rented, awaited }: Opening) => !awaited && (lastAsked === 'lock' || !rented)
