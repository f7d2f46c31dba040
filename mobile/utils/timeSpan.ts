import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rental/rules'
import { t } from '@/lang/i18n'

/** The two largest units, such as "7 h 20 min" or "2 d 3 h". */
export const formatSpan = (ms: number) => {
  const parts = [['days', ms / DAY_MS], ['hours', ms % DAY_MS / HOUR_MS], ['minutes', ms % HOUR_MS / MINUTE_MS]] as const
  return parts.slice(ms < DAY_MS ? 1 : 0).slice(0, 2)
    .filter(([, amount]) => amount >= 1)
    .map(([unit, amount]) => t(`account.review.span.${unit}`, { amount: Math.floor(amount) }))
    .join(' ')
}
