import { formatDate, formatInstant, MINUTE_MS } from '@rental/rules'
import { useMe } from '@/context/SessionContext'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { licenseState } from './licenseState'

/** The licence's state in words, the same wherever it is shown. Null while there is nothing to say. */
export const useLicenseNews = () => {
  const me = useMe()
  const state = licenseState(me, useNow(MINUTE_MS))
  if (!state || !me.licenseExpiry) {
    return null
  }
  const values = { date: formatDate(me.licenseExpiry), time: me.reviewBy ? formatInstant(me.reviewBy) : '' }
  return {
    inReview: state === 'inReview',
    title: t(`renter.license.${state}.title`, values),
    advice: t(`renter.license.${state}.advice`, values),
  }
}
