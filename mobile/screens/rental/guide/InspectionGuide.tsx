import type { Booking } from '@rental/contract'
import type { InspectionPhase } from '@rental/rules'
import type { ReactNode } from 'react'
import Loading from '@/components/Loading'
import ConfirmStep from './ConfirmStep'
import DamageStep from './DamageStep'
import PhotosStep from './PhotosStep'
import ReadingsStep from './ReadingsStep'
import type { StepProps } from './StepFrame'
import { useGuide } from './useGuide'

const STEP_SCREENS = { photos: PhotosStep, readings: ReadingsStep, damage: DamageStep, confirm: ConfirmStep }

interface InspectionGuideProps extends Omit<StepProps, 'guide'> {
  booking: Booking
  phase: InspectionPhase
  /** Shown once the server has the inspection, and the renter is not changing it. */
  whenDone?: ReactNode
}

/** Every change is saved as it is made, so the guide opens again wherever it was left. */
const InspectionGuide = ({ booking, phase, whenDone, ...forSteps }: InspectionGuideProps) => {
  const guide = useGuide(booking, phase)
  if (!guide) {
    return <Loading />
  }
  if (guide.finished) {
    return whenDone
  }
  const Step = STEP_SCREENS[guide.draft.step]
  return <Step guide={guide} {...forSteps} />
}

export default InspectionGuide
