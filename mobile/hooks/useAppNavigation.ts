import { useNavigation } from '@react-navigation/native'
import type { Navigation } from '@/config/routes'

export const useAppNavigation = () => useNavigation() as unknown as Navigation
