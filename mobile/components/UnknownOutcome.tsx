import { createContext } from 'react'
import { t } from '@/lang/i18n'
import Notice from './Notice'

interface Overdue {
  writes: { key: string; name: string; waitsItsTurn?: boolean }[]
  /** Their dialog was closed before the answer. */
  onLeave?: () => void
}

/** The writes whose answer is overdue, for the forms and dialogs that wait for them. */
export const OverdueWrites = createContext<Overdue>({ writes: [] })

/** The one way to say that an outcome is not known yet. */
const UnknownOutcome = ({ name, waitsItsTurn }: { name: string; waitsItsTurn?: boolean }) => (
  <Notice
    tone="warning"
    icon="sync"
    title={t(waitsItsTurn ? 'unsent.turnedAway.title' : 'common.write.unknown', { name })}
    message={t(waitsItsTurn ? 'unsent.turnedAway.advice' : 'common.write.unknownAdvice')}
  />
)

export default UnknownOutcome
