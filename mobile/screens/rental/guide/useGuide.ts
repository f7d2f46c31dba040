import type { Booking, RefusalBody } from '@rental/contract'
import { INSPECTION_SHOTS, type InspectionPhase } from '@rental/rules'
import { useEffect } from 'react'
import { useDraft } from '@/hooks/useDraft'
import { usePhotos } from '@/hooks/usePhotos'
import { useQueuedWork } from '@/hooks/useUnsent'
import { slotIn } from '@/services/drafts'
import {
  draftNamesOf,
  NEW_DRAFT,
  STEPS,
  toInspectionWork,
  WORK_OF_PHASE,
  type InspectionDraft,
  type StepName,
} from '@/services/inspectionDraft'
import { photoQueue } from '@/services/photoQueue'
import { isForAnotherCar, unsentFor, type QueuedWork } from '@/services/work'
import { workQueue } from '@/services/workQueue'
import { toTypedReadings } from '@/utils/readings'
import { freshReadings } from './carFigures'

type InspectionWork = QueuedWork<'checkIn' | 'checkOut'>

/** The step that can put a refusal right, and the photos that must be taken again. */
const remedyFor = ({ draftName, marks }: InspectionWork, { fields = {} }: RefusalBody) => {
  const shots = INSPECTION_SHOTS.filter((_shot, index) => fields.photoKeys ?? fields[`photoKeys.${index}`])
  const closeUps = marks.flatMap(({ photoSlot }, index) => (fields[`damages.${index}.photoKey`] && photoSlot) || [])
  const atFault = {
    photos: shots.length > 0,
    readings: Boolean(fields.odometer ?? fields.fuelPercent),
    damage: closeUps.length > 0,
    confirm: true,
  }
  return {
    step: STEPS.find((step) => atFault[step]) ?? 'confirm',
    unusable: [...shots.map((shot) => slotIn(draftName, shot)), ...closeUps],
  }
}

/** The state that the inspection's steps share. Undefined while the saved draft loads. */
export const useGuide = (booking: Booking, phase: InspectionPhase) => {
  const queue = useQueuedWork()
  const name = draftNamesOf(booking, queue)[phase]
  const work: InspectionWork | undefined = unsentFor(queue, booking)[WORK_OF_PHASE[phase]]
  const [draft, save] = useDraft(name, NEW_DRAFT)
  const photos = usePhotos()

  // Refused work becomes a draft again, which shows the reason until the renter goes on.
  useEffect(() => {
    if (draft && work?.refusal && !isForAnotherCar(work)) {
      const { step, unusable } = remedyFor(work, work.refusal)
      save({ ...draft, ...(work.draftName === name && { step, reopened: true }), refusal: work.refusal.message })
      void photoQueue.remove(unusable)
      void workQueue.remove(({ id }) => id === work.id)
    }
  }, [draft, name, save, work])

  if (!draft) {
    return undefined
  }

  const waiting = work?.refusal === null && work.draftName === name
  const recorded = Boolean(phase === 'check_in' ? booking.checkedInAt : booking.checkedOutAt)
  const isThisWork = ({ id }: QueuedWork) => id === work?.id
  const withdraw = () => workQueue.remove(isThisWork)
  const change = (changes: Partial<InspectionDraft>) => save({ ...draft, ...changes })
  const goTo = (step: StepName, changes?: Partial<InspectionDraft>) =>
    change({ step, refusal: null, reopened: draft.revision > 0, ...changes })

  return {
    booking,
    phase,
    name,
    draft,
    /** What was confirmed is in the queue. */
    waiting,
    /** The server has an inspection, though perhaps not the renter's latest. */
    recorded,
    finished: recorded && !draft.reopened && (!work || (waiting && work.revision === 1)),
    typedReadings: draft.readings ?? toTypedReadings(freshReadings(booking)),
    shots: INSPECTION_SHOTS.map((shot) => {
      const slot = slotIn(name, shot)
      return { shot, slot, photo: photos[slot] }
    }),
    change,
    /** Looking back leaves what was confirmed in the queue. Changing any of it takes it out, until the next Confirm. */
    withdraw,
    edit: (changes: Partial<InspectionDraft>) => {
      void withdraw()
      change({ ...changes, refusal: null })
    },
    goTo,
    next: (changes?: Partial<InspectionDraft>) => goTo(STEPS[STEPS.indexOf(draft.step) + 1] ?? 'confirm', changes),
    confirm: () => {
      const confirmed = { ...draft, revision: draft.revision + 1, reopened: false, refusal: null }
      const next = toInspectionWork(booking, phase, name, confirmed)
      if (!next) {
        return goTo('readings')
      }
      void workQueue.add(next, (other) => 'draftName' in other && other.draftName === name)
      save(confirmed)
    },
  }
}

export type Guide = NonNullable<ReturnType<typeof useGuide>>
