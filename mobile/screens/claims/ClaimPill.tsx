import type { ClaimState } from '@rental/rules'
import Pill from '@/components/Pill'
import type { Tone } from '@/config/theme'
import { t } from '@/lang/i18n'

const TONES: Record<ClaimState, Tone> = {
  open: 'warning',
  disputed: 'info',
  charging: 'info',
  due: 'danger',
  paid: 'success',
  withdrawn: 'neutral',
}

const ClaimPill = ({ state }: { state: ClaimState }) => (
  <Pill label={t(`renter.claims.states.${state}`)} tone={TONES[state]} />
)

export default ClaimPill
