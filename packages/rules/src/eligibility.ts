import { DAY_MS, LICENSE_REMINDER_DAYS, MAX_LEAD_MS, MAX_RENTAL_MS, MIN_AGE, MIN_LEAD_MS, MINUTE_MS } from './limits'
import {
  addMs,
  guyanaDate,
  guyanaInstant,
  inGuyana,
  isBefore,
  millis,
  msBetween,
  type CalendarDate,
  type Instant,
  type Period,
} from './time'

export const USER_ROLES = ['renter', 'agent', 'fleet'] as const
export const USER_STATUSES = ['draft', 'pending', 'approved', 'rejected', 'suspended'] as const

export type UserRole = (typeof USER_ROLES)[number]
export type UserStatus = (typeof USER_STATUSES)[number]

export const isStaff = (user: { role: UserRole }) => user.role !== 'renter'

/** Someone born on 29 February comes of age on 1 March in a common year. */
export const isOldEnough = (birthDate: CalendarDate, now: Instant) =>
  birthDate <= inGuyana(now).subtract(MIN_AGE, 'years').format('YYYY-MM-DD')

/** A licence is valid through the whole of its expiry day. */
export const licenseEndsAt = (expiry: CalendarDate) => addMs(guyanaInstant(expiry), DAY_MS)

export const licenseCovers = (expiry: CalendarDate | null, until: Instant) =>
  expiry !== null && !isBefore(licenseEndsAt(expiry), until)

export const licenseExpired = (expiry: CalendarDate, now: Instant) => !isBefore(now, licenseEndsAt(expiry))

/** A licence that expires on or before this date is due for renewal. */
export const licenseReminderDate = (now: Instant) => guyanaDate(addMs(now, LICENSE_REMINDER_DAYS * DAY_MS))

export const licenseExpiresSoon = (expiry: CalendarDate, now: Instant) =>
  expiry <= licenseReminderDate(now) && !licenseExpired(expiry, now)

/** Once an agent has compared it with the ID, it is fixed. */
export const mayChangeBirthDate = ({ status }: { status: UserStatus }) =>
  status !== 'approved' && status !== 'suspended'

interface Renter {
  status: UserStatus
  licenseExpiry: CalendarDate | null
  balanceDue: number
}

export const renterProblem = (renter: Renter, endAt: Instant) => {
  if (renter.status !== 'approved') {
    return 'not_approved'
  }
  if (renter.balanceDue > 0) {
    return 'balance_due'
  }
  return licenseCovers(renter.licenseExpiry, endAt) ? null : 'license_expires'
}

export const lengthProblem = ({ startAt, endAt }: Period) => {
  const length = msBetween(startAt, endAt)
  if (length <= 0) {
    return { field: 'endAt', code: 'end_before_start' } as const
  }
  return length > MAX_RENTAL_MS ? ({ field: 'endAt', code: 'too_long' } as const) : null
}

export const periodProblem = (period: Period, now: Instant) => {
  const lead = msBetween(now, period.startAt)
  if (lead < MIN_LEAD_MS) {
    return { field: 'startAt', code: 'too_soon' } as const
  }
  return lead > MAX_LEAD_MS ? ({ field: 'startAt', code: 'too_far_ahead' } as const) : lengthProblem(period)
}

const START_STEP_MS = 5 * MINUTE_MS

/** The first start worth offering: on a five-minute mark, with at least two minutes in which to pay. */
export const soonestStart = (now: Instant) =>
  new Date(Math.ceil((millis(now) + MIN_LEAD_MS + 2 * MINUTE_MS) / START_STEP_MS) * START_STEP_MS)
