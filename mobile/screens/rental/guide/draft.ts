import type { Damage } from '@rental/contract'
import { INSPECTION_SHOTS, type InspectionPhase, type InspectionShot } from '@rental/rules'
import { dropDraft } from '@/services/drafts'
import { photoQueue } from '@/services/photoQueue'
import type { TypedReadings } from '@/utils/readings'

export const STEPS = {
  check_in: ['photos', 'readings', 'damage', 'confirm'],
  check_out: ['photos', 'readings', 'confirm'],
} as const

export type StepName = (typeof STEPS)[InspectionPhase][number]

/** Everything in the guide but the photos, which the photo queue keeps. It is saved as JSON, so the names must stay. */
export interface InspectionDraft {
  step: StepName
  /** The shot that the camera is open on. */
  shooting: InspectionShot | null
  /** Null until the renter types or accepts them, so that the car's latest figures show. */
  readings: TypedReadings | null
  /** An unlikely odometer figure that the renter has confirmed. */
  vouchedKm: number | null
  damages: Damage[]
  /** Confirm was tapped. The inspection is sent as soon as its photos are up. */
  confirmed: boolean
  /** The server's reason for refusing the inspection. */
  refusal: string | null
}

export const NEW_DRAFT: InspectionDraft = {
  step: 'photos',
  shooting: null,
  readings: null,
  vouchedKm: null,
  damages: [],
  confirmed: false,
  refusal: null,
}

export const draftName = (bookingId: string, phase: InspectionPhase) => `${phase}:${bookingId}`

export const slotName = (bookingId: string, phase: InspectionPhase, shot: InspectionShot) =>
  `${draftName(bookingId, phase)}:${shot}`

export const discardInspection = (bookingId: string, phase: InspectionPhase) =>
  Promise.all([
    dropDraft(draftName(bookingId, phase)),
    photoQueue.remove(INSPECTION_SHOTS.map((shot) => slotName(bookingId, phase, shot))),
  ])
