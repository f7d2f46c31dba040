import { DAY_MS, HOUR_MS } from './limits'
import { sum } from './money'
import { addMs, guyanaDate, guyanaInstant, inGuyana, millis, msBetween, type Instant, type Period } from './time'

/** From the first instant of `YYYY-MM` in Guyana, up to the first of the next month. */
export const monthPeriod = (month: string) => {
  const startAt = guyanaInstant(`${month}-01`)
  return { startAt, endAt: inGuyana(startAt).add(1, 'month').toDate() }
}

export const datesIn = ({ startAt, endAt }: Period) =>
  Array.from({ length: msBetween(startAt, endAt) / DAY_MS }, (_none, day) => guyanaDate(addMs(startAt, day * DAY_MS)))

/** What one car did from one station. */
export interface Activity {
  carId: string
  stationId: string
  rentals: number
  outMs: number
  revenue: number
  claims: number
}

const toTenths = (value: number) => Math.round(value * 10) / 10

/** Use is a share of the month so far, for `carCount` cars. */
export const totalActivity = (rows: Activity[], carCount: number, month: Period, now: Instant) => {
  const total = (field: 'rentals' | 'outMs' | 'revenue' | 'claims') => sum(rows.map((row) => row[field]))
  const availableMs = carCount * (Math.min(millis(month.endAt), millis(now)) - millis(month.startAt))
  return {
    rentals: total('rentals'),
    hours: toTenths(total('outMs') / HOUR_MS),
    usePercent: availableMs > 0 ? toTenths((100 * total('outMs')) / availableMs) : 0,
    revenue: total('revenue'),
    claims: total('claims'),
  }
}
