import { COMMAND_MS, COMMAND_STATES, INSPECTION_PHASES, INSPECTION_SHOTS, LOCK_ACTIONS } from '@rental/rules'
import * as z from 'zod'
import { endpoint } from '../endpoint'
import { allDifferent, id, instant, oneOf, paragraph, position, queryNumber, wholeNumber } from '../fields'
import { t } from '../lang/i18n'
import { booking } from './bookings'

export { carPartNames } from '../lang/carParts'

const onOutline = z.number(t('offOutline')).min(0, t('offOutline')).max(1, t('offOutline'))

/** On the car seen from above: `x` from its left side to its right, `y` from its front to its rear. */
export const damage = z.object({ x: onOutline, y: onOutline, note: paragraph(300) })

const damages = z.array(damage).max(50)

export const odometer = wholeNumber(0, 9_999_999)

export const readingsForm = z.object({ fuelPercent: wholeNumber(0, 100), odometer })

const correction = z.object({
  fuelPercent: z.int().nullable(),
  odometer: z.int().nullable(),
  damages,
  createdAt: instant,
})

export const inspection = z.object({
  id,
  bookingId: id,
  phase: z.enum(INSPECTION_PHASES),
  photoKeys: z.array(id),
  ...readingsForm.shape,
  damages,
  createdAt: instant,
  corrections: z.array(correction),
})

export const conditionReport = z.object({
  /** Marked in earlier rentals of the car. */
  earlierDamages: z.array(damage),
  checkIn: inspection.nullable(),
  checkOut: inspection.nullable(),
})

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

export type Damage = z.input<typeof damage>
export type Inspection = z.input<typeof inspection>
export type ConditionReport = z.input<typeof conditionReport>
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
  conditionReport: endpoint({
    method: 'get',
    path: '/bookings/:id/condition',
    summary: 'Earlier damage, and the inspections of this booking',
    reply: conditionReport,
  }),
  inspect: endpoint({
    method: 'post',
    path: '/bookings/:id/inspections',
    summary: 'Record an inspection. Sent again with the same photos, it answers the first',
    body: readingsForm.extend({
      phase: oneOf(INSPECTION_PHASES),
      photoKeys: z
        .array(id, t('photoCount'))
        .length(INSPECTION_SHOTS.length, t('photoCount'))
        .refine(allDifferent, t('photoRepeated')),
      damages: damages.default([]),
      /** The renter was asked again about an odometer figure that looks wrong, and stands by it. */
      odometerConfirmed: z.boolean().default(false),
    }),
    status: 201,
    reply: inspection,
    refusals: { 409: ['wrong_state'] },
  }),
  correctInspection: endpoint({
    method: 'post',
    path: '/bookings/:id/corrections',
    summary: 'Add to the check-in record, until 15 minutes after the first unlock',
    body: readingsForm.partial().extend({ damages: damages.default([]) }),
    status: 201,
    reply: inspection,
    refusals: { 409: ['wrong_state', 'too_late'] },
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
