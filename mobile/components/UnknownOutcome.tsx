import { createContext } from 'react'
import { t } from '@/lang/i18n'
import Notice from './Notice'

/** The writes whose answer is overdue, for a dialog that covers the screen's own notices. */
export const OverdueWrites = createContext<{ key: string; name: string }[]>([])

/** The one way to say that an outcome is not known yet. */
const UnknownOutcome = ({ name }: { name: string }) => (
  <Notice
    tone="warning"
    icon="sync"
    title={t('common.write.unknown', { name })}
    message={t('common.write.unknownAdvice')}
  />
)

export default UnknownOutcome
