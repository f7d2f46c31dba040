import { useSyncExternalStore } from 'react'
import { savedChoice } from '@/services/savedChoice'

export const useSavedChoice = () => useSyncExternalStore(savedChoice.subscribe, savedChoice.get)
