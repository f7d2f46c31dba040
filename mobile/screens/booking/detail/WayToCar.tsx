import type { Booking } from '@rental/contract'
import { distanceM, formatDistance, isAccurate, MINUTE_MS, REACH_M } from '@rental/rules'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Row from '@/components/Row'
import Text from '@/components/Text'
import MapCanvas from '@/device/map/MapCanvas'
import { useLocation } from '@/hooks/useLocation'
import { t } from '@/lang/i18n'
import { isLocationRefused, locationRemedy, type LocationState } from '@/services/location'
import { formatDuration } from '@/utils/duration'
import { squareAround } from '@/utils/mercator'
import { Pin, positionMarkers } from '../MapMarkers'

const BESIDE_M = 15
const LONGEST_WALK_M = 3000
const LONGEST_LINE_M = 300_000
const WALKED_M_A_MINUTE = 75

const describeDistance = (metres: number, toCar: boolean) => {
  if (metres <= BESIDE_M) {
    return t(toCar ? 'booking.detail.beside' : 'booking.detail.atStation')
  }
  const details = {
    distance: formatDistance(metres),
    duration: formatDuration((metres / WALKED_M_A_MINUTE) * MINUTE_MS),
  }
  return t(metres <= LONGEST_WALK_M ? 'booking.detail.walk' : 'booking.detail.straightLine', details)
}

const whyNoDistance = ({ access, position }: LocationState) => {
  if (isLocationRefused(access)) {
    return t('booking.detail.noLocation')
  }
  if (access === 'mocked') {
    return t('rental.blocker.mocked')
  }
  return t(position ? 'booking.detail.rough' : 'booking.detail.finding')
}

interface WayToCarProps {
  booking: Booking
  /** The screen's main action needs the location too, and so offers Settings itself. */
  settingsOffered: boolean
}

const WayToCar = ({ booking, settingsOffered }: WayToCarProps) => {
  const { station, carState, carBack } = booking
  const { position, access } = useLocation()
  const { lat, lng } = carState?.position ?? station
  const car = useMemo(() => ({ lat, lng }), [lat, lng])
  const metres = position && isAccurate(position) ? distanceM(position, car) : null
  const from = metres !== null && metres <= LONGEST_LINE_M ? position : null
  const frame = useMemo(() => [...squareAround(car, REACH_M), ...(from ? [from] : [])], [from, car])
  const offerSettings = isLocationRefused(access) && !settingsOffered

  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <MapCanvas
          still
          label={t('booking.detail.mapLabel')}
          frame={frame}
          line={from ? [from, car] : undefined}
          circle={{ centre: car, radiusM: REACH_M }}
          markers={[
            ...positionMarkers(from),
            {
              id: 'car',
              point: car,
              anchor: 'bottom',
              label: carState ? t('booking.detail.carHere') : station.name,
              view: <Pin icon={carState ? 'directions-car' : 'local-parking'} />,
            },
          ]}
        />
      </View>
      <View style={styles.details}>
        <Row icon="place" title={station.name} detail={station.address} />
        {station.bayNote ? (
          <Row icon="local-parking" title={t('booking.detail.bays')} detail={station.bayNote} />
        ) : null}
        <Row
          icon={metres === null ? 'location-searching' : 'directions-walk'}
          title={metres === null ? whyNoDistance({ access, position }) : describeDistance(metres, carState !== null)}
          detail={booking.checkedInAt ? null : t('booking.detail.circle', { distance: formatDistance(REACH_M) })}
        />
        {!carBack && (
          <Text variant="small" color="soft">
            {t('booking.detail.carOut')}
          </Text>
        )}
        {offerSettings && <Button small variant="secondary" {...locationRemedy(access)} />}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 220 },
  details: { gap: 10, padding: 15 },
})

export default WayToCar
