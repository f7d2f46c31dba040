import type { FleetState } from '@rental/rules'
import Pill from '@/components/Pill'
import type { Tone } from '@/config/theme'
import { t } from '@/lang/i18n'

const TONES: Record<FleetState, Tone> = {
  overdue: 'danger',
  rented: 'live',
  missing: 'danger',
  maintenance: 'warning',
  blocked: 'warning',
  with_staff: 'warning',
  no_papers: 'danger',
  station_closed: 'neutral',
  awaiting_renter: 'info',
  free: 'success',
}

const StatePill = ({ state }: { state: FleetState }) => (
  <Pill label={t(`office.fleet.states.${state}`)} tone={TONES[state]} />
)

export default StatePill
