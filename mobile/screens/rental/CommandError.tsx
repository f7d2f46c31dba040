import Notice from '@/components/Notice'
import { t } from '@/lang/i18n'
import type { CommandAttempt } from './useCarCommand'

const CommandError = ({ attempt }: { attempt: CommandAttempt | undefined }) =>
  attempt?.state === 'connectionLost' ? (
    <Notice
      tone="warning"
      icon="signal-cellular-connected-no-internet-0-bar"
      title={t('rental.command.connectionLostTitle')}
      message={t('rental.command.connectionLost')}
    />
  ) : (
    <Notice tone="danger" message={attempt?.state === 'timedOut' ? t('rental.command.timedOut') : attempt?.refusal} />
  )

export default CommandError
