import { COMMAND_MS, MINUTE_MS, SECOND_MS } from './limits'
import { isBefore, msBetween, type Instant } from './time'

export const LOCK_ACTIONS = ['lock', 'unlock'] as const
export const COMMAND_STATES = ['sent', 'acked', 'failed'] as const
export const COMMAND_SENDERS = ['renter', 'staff', 'server'] as const

export type LockAction = (typeof LOCK_ACTIONS)[number]

interface Command {
  action: LockAction
  state: (typeof COMMAND_STATES)[number]
  sentAt: Instant
  /** False when the command is known not to have left for the car. */
  mayArrive: boolean
}

/** A clock that was set back must not leave a command in flight until it catches up. In SQL: `hasTimedOutSql`. */
export const hasTimedOut = (sentAt: Instant, now: Instant) => Math.abs(msBetween(sentAt, now)) >= COMMAND_MS

// A reply is stamped by another machine, which may keep whole seconds only.
const CLOCK_SKEW_MS = 2 * SECOND_MS
// By then a stalled link has been dropped, with whatever was waiting in it.
const STALL_MS = 15 * MINUTE_MS

interface Reply {
  /** The actions whose success the car words this way. */
  fits: readonly string[]
  at: Instant
}

/** Whether a command was sent before a reply was given. */
export const couldAnswer = (sentAt: Instant, repliedAt: Instant, now: Instant) => {
  const clockWasSetBack = isBefore(now, sentAt)
  return msBetween(repliedAt, sentAt) <= CLOCK_SKEW_MS || clockWasSetBack
}

const mayBeAnswerTo = ({ state, mayArrive, action, sentAt }: Command, reply: Reply, now: Instant) => {
  const unanswered = state !== 'acked' && mayArrive
  const recentEnough = reply.fits.length === 1 || msBetween(sentAt, reply.at) < STALL_MS
  return unanswered && reply.fits.includes(action) && couldAnswer(sentAt, reply.at, now) && recentEnough
}

/**
 * A reply does not name its command. Among unanswered commands for one action it does not matter which was answered,
 * so the newest is taken. Among commands for both, a car works in order, so the oldest decides the action.
 */
export const findAnsweredCommand = <Sent extends Command>(newestFirst: Sent[], reply: Reply, now: Instant) => {
  const candidates = newestFirst.filter((command) => mayBeAnswerTo(command, reply, now))
  return candidates.find(({ action }) => action === candidates.at(-1)?.action)
}

interface Opening {
  /** The newest command for the car. */
  lastAsked: LockAction | undefined
  /** A booking of the car is active. */
  rented: boolean
  /** The unlock was still in flight, so its sender is waiting for it. */
  awaited: boolean
}

/** Whether a car that has just opened must be locked again. */
export const mustLockAgain = ({ lastAsked, rented, awaited }: Opening) => !awaited && (lastAsked === 'lock' || !rented)
