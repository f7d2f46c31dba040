import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While there is an `onBack`, Android's Back button calls it in place of leaving the screen. */
export const useAndroidBack = (onBack: (() => void) | undefined) => {
  const handles = useIsFocused() && onBack !== undefined && Platform.OS === 'android'
  const goBack = useEffectEvent(() => {
    onBack?.()
    return true
  })

  useEffect(() => {
    if (handles) {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => goBack())
      return () => listener.remove()
    }
  }, [handles])
}
