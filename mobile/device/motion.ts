import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

/** The phone's "reduce motion" setting. */
export const useReducedMotion = () => {
  const [reduced, setReduced] = useState(false)

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced)
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced)
    return () => listener.remove()
  }, [])

  return reduced
}
