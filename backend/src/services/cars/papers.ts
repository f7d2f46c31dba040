import { formatDate, licenseExpired, papersToRenew, type Papers } from '@rental/rules'
import { t } from '../../lang/i18n'

/** A sentence for each of the car's papers that has expired, or will within a month. */
export const describeRenewals = (car: Papers & { plate: string }, now: Date) =>
  papersToRenew(car, now)
    .map(({ paper, expiry }) => {
      const values = { plate: car.plate, paper: t(`fleet.papers.${paper}`), date: formatDate(expiry) }
      return t(licenseExpired(expiry, now) ? 'fleet.papers.expired' : 'fleet.papers.expires', values)
    })
    .join(' ')
