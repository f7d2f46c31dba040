import { MINUTE_MS } from '@rental/rules'
import { t } from '@/lang/i18n'

/** The two largest units, rounded up to the minute: "2 days 3 hours", "1 hour 5 min". */
export const formatDuration = (ms: number) => {
  const minutes = Math.max(1, Math.ceil(ms / MINUTE_MS))
  const parts = [
    ['days', Math.floor(minutes / 1440)],
    ['hours', Math.floor(minutes / 60) % 24],
    ['minutes', minutes % 60],
  ] as const
  return parts
    .filter(([, count]) => count > 0)
    .slice(0, 2)
    .map(([unit, count]) => t(`booking.units.${unit}`, { count }))
    .join(' ')
}
