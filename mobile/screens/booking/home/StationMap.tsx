import type { StationPin } from '@rental/contract'
import { sum, type Point } from '@rental/rules'
import { useState } from 'react'
import { View } from 'react-native'
import IconButton from '@/components/IconButton'
import { sizes, themed } from '@/config/theme'
import type { MapMarker } from '@/device/map/canvasProps'
import MapCanvas from '@/device/map/MapCanvas'
import { useLocation } from '@/hooks/useLocation'
import { t } from '@/lang/i18n'
import { CLOSEST_FIT, midpoint, scaleAtZoom } from '@/utils/mercator'
import { groupPins, openingFrame } from '@/utils/stationPins'
import { nameMarker, Pin, positionMarkers } from '../MapMarkers'

const TOWN_SCALE = scaleAtZoom(12)

interface StationMapProps {
  stations: StationPin[]
  onOpen: (stationId: string) => void
  /** Called for a tap on a cluster whose stations are too close for any zoom to separate. */
  onCannotSplit: () => void
}

const StationMap = ({ stations, onOpen, onCannotSplit }: StationMapProps) => {
  const styles = useStyles()
  const { position } = useLocation()
  const [scale, setScale] = useState(TOWN_SCALE)
  const [view, setView] = useState(() => ({ frame: openingFrame(stations, position), positioned: position !== null }))

  const show = (frame: Point[]) => setView({ frame, positioned: true })

  // The map opens without a position. The first fix recentres it, unless the renter has already moved it.
  if (position && !view.positioned) {
    show(openingFrame(stations, position))
  }

  const zoomToCluster = (cluster: StationPin[]) =>
    groupPins(cluster, CLOSEST_FIT).length > 1 ? show(cluster) : onCannotSplit()

  const middle = midpoint(view.frame)
  const pins = groupPins(stations, scale, position).map(({ point, places, nameSide }) => {
    const only = places.length === 1 ? places[0] : undefined
    const count = sum(places.map(({ availableCars }) => availableCars))
    const cars = t('booking.home.cars', { count })
    const id = places.map((place) => place.id).join()
    const pin: MapMarker = {
      id,
      point,
      anchor: 'bottom',
      view: <Pin icon={only ? 'directions-car' : 'zoom-in'} text={count} muted={count === 0} />,
      label: only
        ? t('booking.home.pin', { name: only.name, cars })
        : t('booking.home.cluster', { count: places.length, cars }),
      onPress: () => (only ? onOpen(only.id) : zoomToCluster(places)),
    }
    const name = only?.name ?? t('booking.home.stations', { count: places.length })
    const inward = point.lng < middle.lng ? 'right' : 'left'
    return { pin, names: nameSide ? [nameMarker(pin, name, { side: nameSide, inward })] : [] }
  })

  return (
    <View style={styles.fill}>
      <MapCanvas
        label={t('booking.home.mapLabel')}
        frame={view.frame}
        markers={[...pins.flatMap(({ names }) => names), ...positionMarkers(position), ...pins.map(({ pin }) => pin)]}
        onScale={setScale}
        onUserMove={() => show(view.frame)}
      />
      <View style={styles.tools}>
        <IconButton
          icon="zoom-out-map"
          label={t('booking.home.showAll')}
          color="text"
          onPress={() => show([...stations])}
          style={styles.tool}
        />
        {position && (
          <IconButton
            icon="my-location"
            label={t('booking.home.showMe')}
            color="position"
            onPress={() => show(openingFrame(stations, position))}
            style={styles.tool}
          />
        )}
      </View>
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  fill: { flex: 1 },
  tools: { position: 'absolute', right: 10, bottom: 25, gap: 10 },
  tool: { borderRadius: sizes.controlRadius, backgroundColor: colors.card, boxShadow: `0 1px 4px ${colors.shadow}` },
}))

export default StationMap
