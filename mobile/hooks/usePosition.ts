import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import { followWhereabouts, readWhereabouts } from '@/services/whereabouts'

const followNothing = () => () => {}

/** Where the phone is, live while the screen is in front. The first use asks for permission. */
export const usePosition = (wanted = true) => {
  const focused = useIsFocused()
  return useSyncExternalStore(wanted && focused ? followWhereabouts : followNothing, readWhereabouts)
}
