import type { BookingFile } from '@rental/contract'
import Card from '@/components/Card'
import Row from '@/components/Row'
import { t } from '@/lang/i18n'
import { formatWhen } from './formatWhen'

export const byWhom = (at: string, name: string | null) =>
  name ? t('office.file.byWhom', { time: formatWhen(at), name }) : formatWhen(at)

/** What staff did by hand, and why. */
const ActionLog = ({ actions }: Pick<BookingFile, 'actions'>) =>
  actions.length > 0 && (
    <Card title={t('office.file.history')}>
      {actions.map(({ action, reason, by, createdAt }, index) => (
        <Row key={index} title={t(`office.actions.${action}.label`)} detail={`${byWhom(createdAt, by)}\n${reason}`} />
      ))}
    </Card>
  )

export default ActionLog
