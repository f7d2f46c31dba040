import type { Point } from '@rental/rules'
import type { ReactElement } from 'react'

/** Which point of a marker's view sits on its place, as a share of the view's height. */
export const ANCHOR_Y = { top: 0, centre: 0.5, bottom: 1 }

export interface MapMarker {
  id: string
  point: Point
  anchor: keyof typeof ANCHOR_Y
  view: ReactElement
  /** Left out, the marker is decoration. */
  label?: string
  onPress?: () => void
}

export interface MapCanvasProps {
  label: string
  /** The map fits these points each time it is given a new array. */
  frame: Point[]
  /** Later ones are drawn on top. */
  markers: MapMarker[]
  line?: [Point, Point]
  circle?: { centre: Point; radiusM: number }
  /** A still map ignores gestures, so that the page around it can scroll. */
  still?: boolean
  onScale?: (scale: number) => void
  /** A tap on the map itself. */
  onPick?: (point: Point) => void
  onUserMove?: () => void
}
