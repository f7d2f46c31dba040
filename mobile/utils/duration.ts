import { HOUR_MS, MINUTE_MS, msBetween, startedHours, type Period } from '@rental/rules'
import { t } from '@/lang/i18n'

const unitsOf = (ms: number) => {
  const minutes = Math.max(1, Math.ceil(ms / MINUTE_MS))
  const parts = [
    ['days', Math.floor(minutes / 1440)],
    ['hours', Math.floor(minutes / 60) % 24],
    ['minutes', minutes % 60],
  ] as const
  return parts.filter(([, count]) => count > 0).map(([unit, count]) => t(`booking.units.${unit}`, { count }))
}

/** The two largest units, rounded up to the minute: "2 days 3 hours", "1 hour 5 min". */
export const formatDuration = (ms: number) => unitsOf(ms).slice(0, 2).join(' ')

/** A rental's length to the minute, as a minute can change its price. */
export const formatLength = ({ startAt, endAt }: Period) => unitsOf(msBetween(startAt, endAt)).join(' ')

/** The started hours that a rental is priced for, or null if they are its very length. */
export const formatChargedLength = ({ startAt, endAt }: Period) =>
  msBetween(startAt, endAt) % HOUR_MS === 0 ? null : formatDuration(startedHours(startAt, endAt) * HOUR_MS)
