import { useIsFocused } from '@react-navigation/native'
import { useState, useSyncExternalStore } from 'react'
import { AppState, Platform } from 'react-native'

const watchAppState = (onChange: () => void) => {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

/**
 * Changes each time that Android's map comes back into view. While it is covered or the app is paused, as under the
 * location prompt, the map sets its children aside and loses track of those that come and go.
 */
export const useMapKey = () => {
  const paused = useSyncExternalStore(watchAppState, () => AppState.currentState === 'background')
  const inView = useIsFocused() && !paused
  const [last, setLast] = useState({ inView, returns: 0 })
  if (last.inView !== inView) {
    setLast({ inView, returns: last.returns + Number(inView) })
  }
  return Platform.OS === 'android' ? last.returns : 0
}
