import { select } from 'd3-selection'
import { zoom, zoomIdentity, type D3ZoomEvent } from 'd3-zoom'
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import { fitView, project, scaleAtZoom, type Size } from '@/utils/mercator'
import type { MapCanvasProps } from './canvasProps'

const NORTH_WEST = project({ lat: 11.5, lng: -65.5 })
const SOUTH_EAST = project({ lat: -3.5, lng: -52.5 })

const makeGestures = () =>
  zoom<HTMLDivElement, unknown>()
    .scaleExtent([scaleAtZoom(6), scaleAtZoom(19)])
    .translateExtent([
      [NORTH_WEST.x, NORTH_WEST.y],
      [SOUTH_EAST.x, SOUTH_EAST.y],
    ])
    .clickDistance(8)
    .duration(0)

/** Drag, wheel and pinch for the web map. `view` takes the unit world of `project` to pixels. */
export const usePanZoom = ({ frame, still, onScale, onUserMove }: MapCanvasProps) => {
  const surface = useRef<HTMLDivElement>(null)
  const [gestures] = useState(makeGestures)
  const [size, setSize] = useState<Size>()
  const [view, setView] = useState(zoomIdentity)
  const movedFrom = useRef<typeof frame>(null)

  const noteUserMove = () => {
    movedFrom.current = frame
    onUserMove?.()
  }

  const moved = useEffectEvent(({ transform, sourceEvent }: D3ZoomEvent<HTMLDivElement, unknown>) => {
    setView(transform)
    onScale?.(transform.k)
    if (sourceEvent) {
      noteUserMove()
    }
  })

  useLayoutEffect(() => {
    gestures.on('zoom', (event) => moved(event))
  }, [gestures])

  useEffect(() => {
    if (surface.current && !still) {
      const target = select(surface.current).call(gestures)
      return () => void target.on('.zoom', null)
    }
  }, [gestures, still])

  useLayoutEffect(() => {
    if (surface.current && size && movedFrom.current !== frame) {
      const { centre, scale } = fitView(frame, size)
      const { x, y } = project(centre)
      select(surface.current).call(
        gestures.transform,
        zoomIdentity
          .translate(size.width / 2, size.height / 2)
          .scale(scale)
          .translate(-x, -y),
      )
    }
  }, [gestures, frame, size])

  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is under another has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout)
    }
  }

  const zoomBy = (factor: number) => {
    if (surface.current) {
      select(surface.current).call(gestures.scaleBy, factor)
      noteUserMove()
    }
  }

  return { surface, size, view, measure, zoomBy }
}
