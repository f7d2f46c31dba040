import { useEffect } from 'react'
import Animated, { Easing, interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { ENTRANCE_MS, entranceCurve, ENTRANCES, type EntranceProps } from '@/config/motion'
import { useReducedMotion } from './motion'

/** A view that moves into its place once, unless the phone is set to reduce motion. */
const Entrance = ({ motion, style, ...rest }: EntranceProps) => {
  const { scaleX, scaleY, translateY, transformOrigin, overshoot } = ENTRANCES[motion]
  const progress = useSharedValue(useReducedMotion() ? 1 : 0)

  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTRANCE_MS, easing: Easing.bezier(...entranceCurve(overshoot)) }))
  }, [progress, overshoot])

  const moving = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [translateY, 0]) },
      { scaleX: interpolate(progress.get(), [0, 1], [scaleX, 1]) },
      { scaleY: interpolate(progress.get(), [0, 1], [scaleY, 1]) },
    ],
  }))

  return <Animated.View style={[style, { transformOrigin }, moving]} {...rest} />
}

export default Entrance
