import type { LiveCar } from '@rental/contract'
import { GEORGETOWN, lastPosition, type Point } from '@rental/rules'
import { useState } from 'react'
import { useWide } from '@/components/useWide'
import type { MapMarker } from '@/device/map/canvasProps'
import { t } from '@/lang/i18n'
import { midpoint, scaleAtZoom, squareAround } from '@/utils/mercator'
import { groupPins } from '@/utils/stationPins'
import { nameMarker, Pin } from '../../booking/MapMarkers'
import MapFrame from './MapFrame'

const LEAST_VIEW_RADIUS_M = 100
// Cars that still share a pin at this scale stand in one car park.
const STREET_SCALE = scaleAtZoom(15)

const frameAround = (points: Point[]) => [
  ...points,
  ...squareAround(points.length > 0 ? midpoint(points) : GEORGETOWN, LEAST_VIEW_RADIUS_M),
]

interface FleetMapProps {
  cars: LiveCar[]
  /** What the cars were chosen by. A change fits the map to them again, and a new report does not. */
  filter: string
  onOpen: (car: LiveCar) => void
  /** For a tap on cars that stand too close together for any zoom to part. */
  onPickCars: (ids: string[]) => void
}

const FleetMap = ({ cars, filter, onOpen, onPickCars }: FleetMapProps) => {
  const wide = useWide()
  const placed = cars.flatMap((car) => {
    const position = lastPosition(car)
    return position ? [{ ...position, car }] : []
  })
  const [scale, setScale] = useState(scaleAtZoom(9))
  const [view, setView] = useState(() => ({ filter, frame: frameAround(placed) }))
  if (view.filter !== filter) {
    setView({ filter, frame: placed.length > 0 ? frameAround(placed) : view.frame })
  }

  const split = (cluster: typeof placed) =>
    groupPins(cluster, STREET_SCALE).length > 1
      ? setView({ filter, frame: frameAround(cluster) })
      : onPickCars(cluster.map(({ car }) => car.id))

  const pins = groupPins(placed, scale).map(({ point, places, nameSide }) => {
    const only = places.length === 1 ? places[0]?.car : undefined
    const pin: MapMarker = {
      id: `${places[0]?.car.id} ${places.length}`,
      point,
      anchor: 'bottom',
      view: <Pin icon="directions-car" text={only ? undefined : places.length} />,
      label: only?.plate ?? t('office.fleet.cluster', { count: places.length }),
      onPress: () => (only ? onOpen(only) : split(places)),
    }
    return { pin, names: only && nameSide ? [nameMarker(pin, only.plate, { side: nameSide, inward: 'right' })] : [] }
  })

  return (
    <MapFrame
      height={wide ? 360 : 300}
      label={t('office.fleet.map')}
      frame={view.frame}
      markers={[...pins.flatMap(({ names }) => names), ...pins.map(({ pin }) => pin)]}
      onScale={setScale}
    />
  )
}

export default FleetMap
