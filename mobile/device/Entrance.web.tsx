import { useCallback } from 'react'
import { View } from 'react-native'
import { ENTRANCE_MS, entranceCurve, ENTRANCES, type EntranceProps } from '@/config/motion'
import { useReducedMotion } from './motion'

/** The same entrances through the browser's own animations, which cost no download. */
const Entrance = ({ motion, ...rest }: EntranceProps) => {
  const enter = useCallback(
    (view: unknown) => {
      const { scaleX, scaleY, translateY, transformOrigin, overshoot } = ENTRANCES[motion]
      if (view instanceof HTMLElement) {
        view.animate(
          [
            { transformOrigin, transform: `translateY(${translateY}px) scale(${scaleX}, ${scaleY})` },
            { transformOrigin, transform: 'none' },
          ],
          { duration: ENTRANCE_MS, easing: `cubic-bezier(${entranceCurve(overshoot).join()})` },
        )
      }
    },
    [motion],
  )
  return <View ref={useReducedMotion() ? undefined : enter} {...rest} />
}

export default Entrance
