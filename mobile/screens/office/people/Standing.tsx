import type { Person } from '@rental/contract'
import Pill from '@/components/Pill'
import StatusPill from '@/components/StatusPill'
import { t } from '@/lang/i18n'

/** A renter's status, or a working member of staff's role. */
const Standing = ({ person: { role, status } }: { person: Person }) =>
  role === 'renter' || status === 'suspended' ? (
    <StatusPill status={status} />
  ) : (
    <Pill tone="info" label={t(`office.people.roles.${role}`)} />
  )

export default Standing
