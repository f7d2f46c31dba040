import { COMMAND_MS, COMMAND_STATES, LOCK_ACTIONS } from '@rental/rules'
import * as z from 'zod'
import { endpoint } from '../endpoint'
import { id, instant, oneOf, position, queryNumber, wholeNumber } from '../fields'
import { booking } from './bookings'

export const lockCommand = z.object({
  id,
  bookingId: id.nullable(),
  carId: id,
  action: z.enum(LOCK_ACTIONS),
  state: z.enum(COMMAND_STATES),
  sentAt: instant,
})

/** `outcome` is the car's reply, or why the command did not reach it. */
export const auditedCommand = lockCommand.extend({
  sentBy: z.string().nullable(),
  position: position.nullable(),
  answeredAt: instant.nullable(),
  outcome: z.string().nullable(),
})

export type LockCommand = z.input<typeof lockCommand>

const AT_THE_CAR_CODES = [
  'wrong_state',
  'too_early',
  'car_not_back',
  'car_withdrawn',
  'car_changed',
  'too_far',
  'poor_accuracy',
] as const

const atTheCar = z.object({
  position,
  /** The car that the renter meant. If the booking has moved to another, this is refused with `car_changed`. */
  carId: id.optional(),
})

/** These may be tapped with no signal and sent later. `at` and `position` are those of the tap. */
const tap = atTheCar.extend({ at: instant.optional() })

/** The booking's `returnsUndone` when End rental was tapped, which tells one End rental from the next. */
const returnsUndone = wholeNumber(0, 1_000_000).optional()

export const rentalsApi = {
  startCheckIn: endpoint({
    method: 'post',
    path: '/bookings/:id/check-in',
    summary: 'Start check-in at the car. It counts only if it arrives before the no-show deadline. Safe to repeat',
    body: tap,
    reply: booking,
    refusals: { 409: AT_THE_CAR_CODES },
  }),
  sendCommand: endpoint({
    method: 'post',
    path: '/lock/commands',
    summary: 'Lock or unlock. While the same command is in flight, that one is answered',
    body: atTheCar.extend({
      bookingId: id,
      action: oneOf(LOCK_ACTIONS),
      /** A request that arrives after this, held up on a weak signal, is refused with `request_expired`. */
      validUntil: instant.optional(),
    }),
    status: 202,
    reply: lockCommand,
    refusals: {
      409: [...AT_THE_CAR_CODES, 'check_in_incomplete', 'deposit_needed', 'command_in_flight', 'request_expired'],
    },
  }),
  command: endpoint({
    method: 'get',
    path: '/lock/commands/:id',
    summary: 'A command. With `waitMs`, waits that long while it is `sent`',
    query: z.object({ waitMs: queryNumber(0, 3 * COMMAND_MS).default(0) }),
    reply: lockCommand,
  }),
  endRental: endpoint({
    method: 'post',
    path: '/bookings/:id/end',
    summary:
      "End the rental at its station. The late clock stops at `at` if the car's reports bear it out, or else now",
    body: tap.extend({ returnsUndone }),
    reply: booking,
    refusals: { 409: ['wrong_state', 'outside_station', 'poor_accuracy', 'car_changed', 'end_taken_back'] },
  }),
  resumeRental: endpoint({
    method: 'post',
    path: '/bookings/:id/resume',
    summary: 'Take End rental back, until the check-out is confirmed. The late clock runs as if it had never stopped',
    body: z.object({ returnsUndone }),
    reply: booking,
    refusals: { 409: ['wrong_state'] },
  }),
}
