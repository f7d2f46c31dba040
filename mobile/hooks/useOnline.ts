import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { t } from '@/lang/i18n'

export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())

/** The `disabledReason` of a button that needs the server. */
export const useOfflineReason = () => (useOnline() ? undefined : t('common.needsConnection'))
