import type { ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { reportCrash } from '@/device/crashReports'
import { t } from '@/lang/i18n'
import EmptyState from './EmptyState'
import Screen from './Screen'

const Crashed = ({ resetErrorBoundary }: FallbackProps) => (
  <Screen>
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={t('common.crashedTitle')}
      message={t('common.crashedAdvice')}
      action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
    />
  </Screen>
)

interface CrashBoundaryProps {
  children: ReactNode
}

const CrashBoundary = ({ children }: CrashBoundaryProps) => (
  <ErrorBoundary FallbackComponent={Crashed} onError={reportCrash}>
    {children}
  </ErrorBoundary>
)

export default CrashBoundary
