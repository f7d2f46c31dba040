import type { LiveCar } from '@rental/contract'
import {
  distanceM,
  formatDistance,
  formatNumber,
  lastPosition,
  MINUTE_MS,
  msBetween,
  outsideStationM,
  type ReturnArea,
} from '@rental/rules'
import { t } from '@/lang/i18n'
import { formatDuration } from '@/utils/duration'

export const describePlace = (car: LiveCar, station: ReturnArea | undefined) => {
  const position = lastPosition(car)
  if (!position || !station) {
    return t('office.fleet.noPosition')
  }
  return outsideStationM(station, [position]) === null
    ? t('office.fleet.atStation')
    : t('office.fleet.fromStation', { distance: formatDistance(distanceM(position, station)) })
}

export const describeAge = (at: string | null, now: Date) => {
  if (!at) {
    return ''
  }
  const age = msBetween(at, now)
  return age < MINUTE_MS ? t('office.fleet.justNow') : t('office.fleet.ago', { age: formatDuration(age) })
}

export const describeFuel = ({ fuelPercent: percent }: LiveCar) =>
  percent === null ? '' : t('rental.percent', { percent })

export const describeOdometer = ({ odometer }: LiveCar) =>
  odometer === null ? '' : t('common.km', { km: formatNumber(odometer) })
