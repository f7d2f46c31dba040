import { SECOND_MS } from '@rental/rules/limits'
import { useLayoutEffect, useSyncExternalStore } from 'react'
import { StyleSheet, View, type GestureResponderEvent } from 'react-native'
import { createStore } from '@/utils/store'

const SHIELD_MS = 500
/** A screen that arrives within this time of a tap may be that tap's answer. */
const ANSWER_MS = 10 * SECOND_MS
/** How far a finger strays between two taps. */
const REACH = 30

interface Tap {
  x: number
  y: number
  at: number
}

const shielded = createStore<Tap | null>(null)
let lastTap: Tap | null = null
let timer: ReturnType<typeof setTimeout> | undefined

const raise = () => {
  clearTimeout(timer)
  timer = setTimeout(() => shielded.set(null), SHIELD_MS)
  shielded.set(lastTap)
}

/** A press from a keyboard or a screen reader has no place on the screen, and gets no shield. */
export const shieldTap = (event?: GestureResponderEvent) => {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {}
  lastTap = x && y ? { x, y, at: Date.now() } : null
  if (lastTap) {
    raise()
  }
}

/** For a screen that comes after a slow answer, just as an impatient finger comes down again. */
export const useShieldOnArrival = () =>
  useLayoutEffect(() => {
    if (lastTap && Date.now() - lastTap.at < ANSWER_MS) {
      raise()
    }
  }, [])

/**
 * Covers the spot that was just tapped for a moment, so that a second tap reaches nothing, whatever the first one put
 * there. The rest of the screen stays live. It goes last in the app, and in each modal.
 */
const TapShield = () => {
  const tap = useSyncExternalStore(shielded.subscribe, shielded.get)
  return (
    tap && (
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
        <View
          testID="tap-shield"
          collapsable={false}
          onStartShouldSetResponder={() => true}
          onResponderRelease={raise}
          style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]}
        />
      </View>
    )
  )
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, userSelect: 'none' },
})

export default TapShield
