import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import { subscribeToLocation, getLocation } from '@/services/location'

const subscribeToNothing = () => () => {}

/** Where the phone is, live while the screen is in front. The first use asks for permission. */
export const useLocation = (enabled = true) => {
  const focused = useIsFocused()
  return useSyncExternalStore(enabled && focused ? subscribeToLocation : subscribeToNothing, getLocation)
}
