import type { Booking } from '@rental/contract'
import { INSPECTION_SHOTS, type InspectionPhase, type InspectionShot } from '@rental/rules'
import { parseReadings, type TypedReadings } from '@/utils/readings'
import { slotIn } from './drafts'
import { returnsUndoneAfter, type Mark, type QueuedWork, type Work } from './work'

export const STEPS = ['photos', 'readings', 'damage', 'confirm'] as const

export type StepName = (typeof STEPS)[number]

export const WORK_OF_PHASE = { check_in: 'checkIn', check_out: 'checkOut' } as const

/** Everything in the guide but the photos, which the photo queue keeps. It is saved as JSON, so the names must stay. */
export interface InspectionDraft {
  step: StepName
  /** The shot that the camera is open on. */
  shooting: InspectionShot | null
  /** Null until the renter types or accepts them, so that the car's latest figures show. */
  readings: TypedReadings | null
  /** An unlikely odometer figure that the renter has confirmed. */
  vouchedKm: number | null
  damages: Mark[]
  /** The renter has been through the damage step. */
  damageAsked: boolean
  /** How many times Confirm was tapped. */
  revision: number
  /** The renter went back after Confirm, so the guide stays open even if what they confirmed is accepted. */
  reopened: boolean
  /** The server's reason for refusing the inspection. */
  refusal: string | null
}

export const NEW_DRAFT: InspectionDraft = {
  step: 'photos',
  shooting: null,
  readings: null,
  vouchedKm: null,
  damages: [],
  damageAsked: false,
  revision: 0,
  reopened: false,
  refusal: null,
}

/** A draft is of one car, and a check-out of one return, so that neither is ever filed for another. */
export const draftNamesOf = (
  booking: Pick<Booking, 'id' | 'carId' | 'returnsUndone'>,
  queue: readonly QueuedWork[],
) => ({
  check_in: `check_in:${booking.id}:${booking.carId}`,
  correction: `correction:${booking.id}:${booking.carId}`,
  check_out: `check_out:${booking.id}:${booking.carId}:${returnsUndoneAfter(queue, booking)}`,
})

export const closeUpSlots = (marks: Mark[]) => marks.flatMap(({ photoSlot }) => photoSlot ?? [])

/** Undefined if the draft's readings are not valid. */
export const toInspectionWork = (
  booking: Pick<Booking, 'id' | 'carId'>,
  phase: InspectionPhase,
  draftName: string,
  draft: InspectionDraft,
): Work<'checkIn' | 'checkOut'> | undefined => {
  const readings = draft.readings ? parseReadings(draft.readings).readings : undefined
  return (
    readings && {
      kind: WORK_OF_PHASE[phase],
      bookingId: booking.id,
      carId: booking.carId,
      draftName,
      slots: [...INSPECTION_SHOTS.map((shot) => slotIn(draftName, shot)), ...closeUpSlots(draft.damages)],
      ...readings,
      odometerConfirmed: readings.odometer === draft.vouchedKm,
      marks: draft.damages,
      damageAsked: draft.damageAsked,
      revision: draft.revision,
    }
  )
}
