import type { CarFile } from '@rental/contract'
import { lastPosition } from '@rental/rules'
import { useMemo } from 'react'
import type { MapMarker } from '@/device/map/canvasProps'
import { t } from '@/lang/i18n'
import { squareAround } from '@/utils/mercator'
import { Pin } from '../../booking/MapMarkers'
import MapFrame from './MapFrame'

/** The car, and a line to its station. */
const CarMap = ({ car: { plate, station, lastLat, lastLng } }: { car: CarFile }) => {
  const point = useMemo(() => lastPosition({ lastLat, lastLng }), [lastLat, lastLng])
  const frame = useMemo(() => [...squareAround(station, 2 * station.returnRadiusM), point ?? station], [station, point])
  const markers: MapMarker[] = [{ id: 'station', point: station, anchor: 'bottom', view: <Pin icon="place" muted /> }]
  if (point) {
    markers.push({ id: plate, point, anchor: 'bottom', view: <Pin icon="directions-car" text={plate} /> })
  }
  return (
    <MapFrame
      still
      label={t('office.car.map', { plate })}
      frame={frame}
      markers={markers}
      line={point ? [station, point] : undefined}
      circle={{ centre: station, radiusM: station.returnRadiusM }}
    />
  )
}

export default CarMap
