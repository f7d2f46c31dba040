import type { BookingStatus, UserStatus } from '@rental/rules'
import type { Tone } from '@/config/theme'
import { t } from '@/lang/i18n'
import Pill from './Pill'

interface StatusPillProps {
  status: BookingStatus | UserStatus
}

const TONES: Partial<Record<StatusPillProps['status'], Tone>> = {
  pending: 'warning',
  confirmed: 'info',
  active: 'live',
  completed: 'success',
  approved: 'success',
  cancelled: 'danger',
  rejected: 'danger',
}

const StatusPill = ({ status }: StatusPillProps) => (
  <Pill label={t(`common.status.${status}`)} tone={TONES[status] ?? 'neutral'} />
)

export default StatusPill
