import type { ViewProps } from 'react-native'

/** Where each entrance starts. None fades, so that whatever enters can be read from its first frame. */
export const ENTRANCES = {
  /** A step's bar. */
  fill: { scaleX: 0, scaleY: 1, translateY: 0, transformOrigin: 'left', overshoot: 1 },
  /** A badge for something that has just happened. */
  pop: { scaleX: 0.5, scaleY: 0.5, translateY: 0, transformOrigin: 'center', overshoot: 1.6 },
  /** Good news at the top of a screen. */
  drop: { scaleX: 0.95, scaleY: 0.95, translateY: -30, transformOrigin: 'top', overshoot: 1.3 },
}

export const ENTRANCE_MS = 450

export const entranceCurve = (overshoot: number) => [0.3, overshoot, 0.6, 1] as const

export interface EntranceProps extends ViewProps {
  motion: keyof typeof ENTRANCES
}
