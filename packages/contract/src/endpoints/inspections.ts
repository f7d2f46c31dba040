import { INSPECTION_PHASES, INSPECTION_SHOTS } from '@rental/rules'
import * as z from 'zod'
import { endpoint } from '../endpoint'
import { allDifferent, id, instant, oneOf, paragraph, wholeNumber } from '../fields'
import { t } from '../lang/i18n'

export { carPartNames } from '../lang/carParts'

const onOutline = z.number(t('offOutline')).min(0, t('offOutline')).max(1, t('offOutline'))

/** On the car seen from above: `x` from its left side to its right, `y` from its front to its rear. */
export const damage = z.object({
  x: onOutline,
  y: onOutline,
  note: paragraph(300),
  /** A close-up. Later renters get the mark without it. */
  photoKey: id.optional(),
})

const damages = z.array(damage).max(50)

export const odometer = wholeNumber(0, 9_999_999)

export const readingsForm = z.object({ fuelPercent: wholeNumber(0, 100), odometer })

const correction = z.object({
  fuelPercent: z.int().nullable(),
  odometer: z.int().nullable(),
  damages,
  /** When the renter made it, if it arrived after the time for corrections had passed. */
  madeAt: instant.optional(),
  createdAt: instant,
})

const madeAtCar = {
  /** The car that the renter was looking at. If the booking has moved to another, the answer is `car_changed`. */
  carId: id.optional(),
  /** When the renter confirmed it, if it had to wait for a signal. */
  at: instant.optional(),
  damages: damages.default([]),
}

export const inspection = z.object({
  id,
  bookingId: id,
  phase: z.enum(INSPECTION_PHASES),
  photoKeys: z.array(id),
  ...readingsForm.shape,
  damages,
  /** False if the renter was not asked, and then an empty `damages` says nothing about the car. */
  damageAsked: z.boolean(),
  createdAt: instant,
  corrections: z.array(correction),
})

export const conditionReport = z.object({
  /** Marked in earlier rentals of the car. */
  earlierDamages: z.array(damage),
  checkIn: inspection.nullable(),
  checkOut: inspection.nullable(),
})

export type Damage = z.input<typeof damage>
export type Inspection = z.input<typeof inspection>
export type ConditionReport = z.input<typeof conditionReport>

/** An inspection's marks, and those of its corrections. */
export const allDamage = (marked: Pick<Inspection, 'damages' | 'corrections'>): Damage[] =>
  [marked, ...marked.corrections].flatMap((entry) => entry.damages)

export const inspectionsApi = {
  conditionReport: endpoint({
    method: 'get',
    path: '/bookings/:id/condition',
    summary: 'Earlier damage, and the inspections of this booking',
    reply: conditionReport,
  }),
  inspect: endpoint({
    method: 'post',
    path: '/bookings/:id/inspections',
    summary: 'Record an inspection. Sent again unchanged it answers the first, and with changes it replaces it',
    body: readingsForm.extend({
      phase: oneOf(INSPECTION_PHASES),
      photoKeys: z
        .array(id, t('photoCount'))
        .length(INSPECTION_SHOTS.length, t('photoCount'))
        .refine(allDifferent, t('photoRepeated')),
      ...madeAtCar,
      /** At check-out: the renter was asked about new damage. */
      damageAsked: z.boolean().default(false),
      /** Rises each time that the renter confirms, so that a delayed request cannot replace a later one. */
      revision: wholeNumber(0, 1_000_000).optional(),
      /** The renter was asked again about an odometer figure that looks wrong, and stands by it. */
      odometerConfirmed: z.boolean().default(false),
    }),
    status: 201,
    reply: inspection,
    refusals: { 409: ['wrong_state', 'car_changed'] },
  }),
  correctInspection: endpoint({
    method: 'post',
    path: '/bookings/:id/corrections',
    summary: 'Add to the check-in record, until 15 minutes after the first unlock',
    body: readingsForm.partial().extend(madeAtCar),
    status: 201,
    reply: inspection,
    refusals: { 409: ['wrong_state', 'too_late', 'car_changed'] },
  }),
}
