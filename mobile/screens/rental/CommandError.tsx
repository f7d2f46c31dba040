import Notice from '@/components/Notice'
import { t } from '@/lang/i18n'
import type { CommandAttempt } from './useCarCommand'

const NO_SIGNAL = { tone: 'warning', icon: 'signal-cellular-connected-no-internet-0-bar' } as const

const CommandError = ({ attempt }: { attempt: CommandAttempt | undefined }) => {
  const state = attempt?.state
  return state === 'connectionLost' || state === 'notSent' ? (
    <Notice {...NO_SIGNAL} title={t(`rental.command.${state}Title`)} message={t(`rental.command.${state}`)} />
  ) : (
    <Notice tone="danger" message={state === 'timedOut' ? t('rental.command.timedOut') : attempt?.refusal} />
  )
}

export default CommandError
