import { formatMoney } from '@rental/rules'
import { t } from '@/lang/i18n'

export const directionOf = (due: number) => {
  if (due === 0) {
    return 'same'
  }
  return due > 0 ? 'pay' : 'refund'
}

/** "GY$2,280 more", "GY$2,280 back" or "Same price". */
export const describeDue = (due: number) =>
  t(`booking.change.due.${directionOf(due)}`, { amount: formatMoney(Math.abs(due)) })
