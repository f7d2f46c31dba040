import { licenseEndsAt } from './eligibility'
import { DAY_MS } from './limits'
import { addMs, guyanaDate, isBefore, type CalendarDate, type Instant } from './time'

/** What a car needs to be on the road, each named by the field that holds its last day. */
export const PAPERS = ['insuranceExpiry', 'fitnessExpiry', 'revenueLicenseExpiry'] as const

export type Paper = (typeof PAPERS)[number]

/** A date that staff have not entered limits nothing. */
export type Papers = Partial<Record<Paper, CalendarDate | null>>

const WARNING_DAYS = 31

/** The papers that have a date, the first to expire first. */
export const datedPapers = (car: Papers) =>
  PAPERS.flatMap((paper) => {
    const expiry = car[paper]
    return expiry ? [{ paper, expiry }] : []
  }).sort((one, other) => one.expiry.localeCompare(other.expiry))

/** Like a driver's licence, each is valid through the whole of its last day. */
export const papersEndAt = (car: Papers) => {
  const [first] = datedPapers(car)
  return first ? licenseEndsAt(first.expiry) : null
}

/** Its twin in SQL is `papersCoverSql`. */
export const papersCover = (car: Papers, until: Instant) => !isBefore(papersEndAt(car) ?? until, until)

/** Staff are warned of a paper that expires on or before this date. */
export const papersWarningDate = (now: Instant) => guyanaDate(addMs(now, WARNING_DAYS * DAY_MS))

export const papersToRenew = (car: Papers, now: Instant) =>
  datedPapers(car).filter(({ expiry }) => expiry <= papersWarningDate(now))
