import type { BookingFile, LockCommand } from '@rental/contract'
import { formatInstant, formatMoney } from '@rental/rules'
import Card from '@/components/Card'
import Pill from '@/components/Pill'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import ActionLog, { byWhom } from '../shell/ActionLog'

const TONES = { sent: 'warning', pending: 'warning', acked: 'success', succeeded: 'success', failed: 'danger' } as const

type CommandRowProps = LockCommand & { sentBy: string | null; reason?: string | null }

export const CommandRow = ({ action, state, sentAt, sentBy, reason }: CommandRowProps) => (
  <Row
    title={t(`office.actions.${action}.label`)}
    detail={[byWhom(sentAt, sentBy), reason].filter(Boolean).join('\n')}
    end={<Pill label={t(`office.file.commandState.${state}`)} tone={TONES[state]} />}
  />
)

interface HistoryProps {
  file: BookingFile
}

const History = ({ file: { commands, ledger, actions } }: HistoryProps) => {
  const none = <Text color="soft">{t('office.file.notYet')}</Text>
  return (
    <>
      <Card title={t('office.file.commands')}>
        {commands.length === 0 && none}
        {commands.map((command) => (
          <CommandRow key={command.id} {...command} />
        ))}
      </Card>
      <Card title={t('office.file.ledger')}>
        {ledger.length === 0 && none}
        {ledger.map(({ id, kind, amount, state, message, createdAt }) => (
          <Row
            key={id}
            title={t(`office.file.movement.${kind}`, { amount: formatMoney(amount) })}
            detail={[formatInstant(createdAt), message].filter(Boolean).join('\n')}
            end={<Pill label={t(`office.file.movementState.${state}`)} tone={TONES[state]} />}
          />
        ))}
      </Card>
      <ActionLog actions={actions} />
    </>
  )
}

export default History
