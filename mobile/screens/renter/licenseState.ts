import type { Me } from '@rental/contract'
import { licenseExpired, licenseExpiresSoon } from '@rental/rules'

/** What an approved renter should be told of their licence, if anything. */
export const licenseState = (
  { status, licenseExpiry, reviewBy }: Pick<Me, 'status' | 'licenseExpiry' | 'reviewBy'>,
  now: Date,
) => {
  if (status !== 'approved' || !licenseExpiry) {
    return null
  }
  if (reviewBy) {
    return 'inReview'
  }
  if (licenseExpired(licenseExpiry, now)) {
    return 'expired'
  }
  return licenseExpiresSoon(licenseExpiry, now) ? 'expiresSoon' : null
}
