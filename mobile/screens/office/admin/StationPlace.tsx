import { GEORGETOWN, isInGuyana, type Point } from '@rental/rules'
import { useState } from 'react'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import { squareAround } from '@/utils/mercator'
import { readDegrees, readWholeNumber } from '@/utils/typedNumber'
import { Pin } from '../../booking/MapMarkers'
import MapFrame from '../fleet/MapFrame'
import type { FormValues } from './fields'

const VIEW_RADIUS_M = 2500

const typedPoint = ({ lat = '', lng = '' }: Partial<FormValues>): Point => ({
  lat: readDegrees(lat),
  lng: readDegrees(lng),
})

interface StationPlaceProps {
  values: Partial<FormValues>
  onPick: (degrees: { lat: string; lng: string }) => void
}

/** Shows where the typed degrees put the station, and fills them in from a tap. */
const StationPlace = ({ values, onPick }: StationPlaceProps) => {
  const point = typedPoint(values)
  const placed = isInGuyana(point)
  const typed = `${values.lat} ${values.lng}`
  const [view, setView] = useState(() => ({ typed, frame: squareAround(placed ? point : GEORGETOWN, VIEW_RADIUS_M) }))
  // The map follows what is typed, and stays still under a tap.
  if (placed && view.typed !== typed) {
    setView({ typed, frame: squareAround(point, VIEW_RADIUS_M) })
  }

  const pick = (picked: Point) => {
    const [lat, lng] = [picked.lat.toFixed(5), picked.lng.toFixed(5)]
    setView({ ...view, typed: `${lat} ${lng}` })
    onPick({ lat, lng })
  }

  return (
    <>
      <MapFrame
        label={t('office.form.stationMap')}
        frame={view.frame}
        markers={placed ? [{ id: 'station', point, anchor: 'bottom', view: <Pin icon="place" /> }] : []}
        circle={placed ? { centre: point, radiusM: readWholeNumber(values.returnRadiusM ?? '') || 0 } : undefined}
        onPick={pick}
      />
      <Text variant="small" color="soft">
        {t('office.form.stationMapHint')}
      </Text>
      <Notice tone="warning" message={!placed && !Number.isNaN(point.lat + point.lng) && t('office.form.abroad')} />
    </>
  )
}

export default StationPlace
