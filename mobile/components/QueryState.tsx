import type { ReactElement } from 'react'
import { t } from '@/lang/i18n'
import { messageOf } from '@/services/apiError'
import EmptyState from './EmptyState'
import Loading from './Loading'

interface QueryProgress {
  data: unknown
  error: unknown
  fetchStatus: 'fetching' | 'paused' | 'idle'
  refetch: () => unknown
}

interface QueryStateProps {
  /** The queries that the screen needs. The state of those without data is shown. */
  query: QueryProgress | QueryProgress[]
  /** Shown in place of the spinner. */
  outline?: ReactElement
}

/** Stands in for content that has not arrived: loading, offline, or failed with a way to retry. */
const QueryState = ({ query, outline }: QueryStateProps) => {
  const missing = [query].flat().filter(({ data }) => data === undefined)
  const failed = missing.find(({ error, fetchStatus }) => error && fetchStatus === 'idle')

  if (missing.some(({ fetchStatus }) => fetchStatus === 'paused')) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="neutral"
        title={t('common.offlineTitle')}
        message={t('common.offlineAdvice')}
      />
    )
  }
  if (failed) {
    const retry = { label: t('common.retry'), onPress: () => missing.forEach(({ refetch }) => refetch()) }
    return (
      <EmptyState
        icon="error-outline"
        tone="danger"
        title={t('common.failedTitle')}
        message={messageOf(failed.error)}
        action={retry}
      />
    )
  }
  return outline ?? <Loading />
}

export default QueryState
