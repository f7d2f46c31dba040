import { formatDate, formatInstant, licenseCovers, licenseExpired, type CalendarDate } from '@rental/rules'
import { t } from '../../lang/i18n'
import { findLastOpenEnd } from '../../queries/bookings'
import {
  hasSuspendedLicense,
  insertSuspendedLicense,
  listLicenseNumbers,
  listOtherHolders,
} from '../../queries/licenses'
import { keyedDigest } from '../../utils/secrets'
import type { Context, Transaction } from '../dependencies'

const digestOf = ({ settings }: Context, bareNumber: string) => keyedDigest(settings.secret, 'license', bareNumber)

/** Why a licence with this expiry date cannot be put in force for the user, as a sentence. Null if it can. */
export const findLicenseProblem = async (context: Context, userId: string, expiry: CalendarDate) => {
  const date = formatDate(expiry)
  if (licenseExpired(expiry, context.clock.now())) {
    return t('accounts.licenseExpired', { date })
  }
  const lastEnd = await findLastOpenEnd(context, userId)
  const covered = !lastEnd || licenseCovers(expiry, lastEnd)
  return covered ? null : t('accounts.licenseEndsBeforeBooking', { date, end: formatInstant(lastEnd) })
}

/** All that is kept of a suspended renter who deletes their account. */
export const rememberSuspendedLicenses = async (tx: Transaction, userId: string) => {
  for (const number of await listLicenseNumbers(tx, userId)) {
    await insertSuspendedLicense(tx, digestOf(tx, number))
  }
}

/** Who else has sent a licence number that this user has sent. */
export const checkLicenseHolders = async (context: Context, userId: string) => {
  const numbers = await listLicenseNumbers(context, userId)
  const others = await listOtherHolders(context, numbers, userId)
  const digests = numbers.map((number) => digestOf(context, number))
  return {
    onOtherAccount: others.length > 0,
    suspended: others.some(({ status }) => status === 'suspended') || (await hasSuspendedLicense(context, digests)),
  }
}
