import Notice from '@/components/Notice'
import { t } from '@/lang/i18n'
import type { Attempt } from './useCarCommand'

const CommandTrouble = ({ attempt }: { attempt: Attempt | undefined }) =>
  attempt?.state === 'unheard' ? (
    <Notice
      tone="warning"
      icon="signal-cellular-connected-no-internet-0-bar"
      title={t('rental.command.unheardTitle')}
      message={t('rental.command.unheard')}
    />
  ) : (
    <Notice tone="danger" message={attempt?.state === 'silent' ? t('rental.command.silent') : attempt?.refusal} />
  )

export default CommandTrouble
