import { COMMAND_MS, COMMAND_STATES, LOCK_ACTIONS } from '@rental/rules'
import * as z from 'zod'
import { endpoint } from '../endpoint'
import { id, instant, oneOf, position, queryNumber } from '../fields'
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

const AT_THE_CAR_CODES = ['wrong_state', 'too_early', 'car_not_back', 'too_far', 'poor_accuracy'] as const

export const rentalsApi = {
  startCheckIn: endpoint({
    method: 'post',
    path: '/bookings/:id/check-in',
    summary: 'Start check-in at the car. Safe to repeat',
    body: z.object({ position }),
    reply: booking,
    refusals: { 409: AT_THE_CAR_CODES },
  }),
  sendCommand: endpoint({
    method: 'post',
    path: '/lock/commands',
    summary: 'Lock or unlock. While the same command is in flight, that one is answered',
    body: z.object({
      bookingId: id,
      action: oneOf(LOCK_ACTIONS),
      position,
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
    summary: 'End the rental at its station, which stops the late clock. Safe to repeat',
    body: z.object({ position }),
    reply: booking,
    refusals: { 409: ['wrong_state', 'outside_station', 'poor_accuracy'] },
  }),
}
