import type { Booking } from '@rental/contract'
import { INSPECTION_SHOTS, type InspectionPhase } from '@rental/rules'
import { useDraft } from '@/hooks/useDraft'
import { usePhotos } from '@/hooks/usePhotos'
import { draftName, NEW_DRAFT, slotName, STEPS, type InspectionDraft, type StepName } from './draft'
import { toTypedReadings } from '@/utils/readings'

/** The state that the inspection's steps share. Undefined while the saved draft loads. */
export const useGuide = (booking: Booking, phase: InspectionPhase) => {
  const [draft, save] = useDraft(draftName(booking.id, phase), NEW_DRAFT)
  const photos = usePhotos()
  if (!draft) {
    return undefined
  }

  const steps: readonly StepName[] = STEPS[phase]
  const change = (changes: Partial<InspectionDraft>) => save({ ...draft, ...changes })
  const goTo = (step: StepName, changes?: Partial<InspectionDraft>) =>
    change({ step, confirmed: false, refusal: null, ...changes })

  return {
    booking,
    phase,
    draft,
    steps,
    typedReadings: draft.readings ?? toTypedReadings(booking.carState),
    shots: INSPECTION_SHOTS.map((shot) => {
      const slot = slotName(booking.id, phase, shot)
      return { shot, slot, photo: photos[slot] }
    }),
    change,
    goTo,
    next: (changes?: Partial<InspectionDraft>) => goTo(steps[steps.indexOf(draft.step) + 1] ?? 'confirm', changes),
  }
}

export type Guide = NonNullable<ReturnType<typeof useGuide>>
