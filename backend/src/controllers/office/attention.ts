import type { api, OnServer } from '@rental/contract'
import { addMs, CAR_SILENT_MS, CHECK_IN_OPENS_MS, DAY_MS, formatInstant, formatMoney, inGuyana, isBefore, reviewTarget } from '@rental/rules'
import { count, desc, eq, isNotNull, isNull, min, sql, type SQL } from 'drizzle-orm'
import { prepared } from '../../gateways/database'
import { t } from '../../lang/i18n'
import { alerts } from '../../models/alerts'
import { bookings } from '../../models/bookings'
import { cars } from '../../models/catalog'
import { submissions } from '../../models/documents'
import { outbox } from '../../models/outbox'
import { users } from '../../models/users'
import { holidayDates } from '../../services/accountViews'
import { carInService } from '../../services/availability'
import type { Context } from '../../services/dependencies'
import { inReviewQueue } from '../../services/submissions'
import { found } from '../../utils/refusal'
import type { Controller } from '../controller'

type Item = OnServer<typeof api.attention, 'reply'>['items'][number]
type Finder = (context: Context, now: Date) => Promise<Item[]>

const { placeholder } = sql

const MOST_OF_A_KIND = 50
const PLATES_NAMED = 5
const DECEMBER = 11

const summary = (kind: string, place: Item['place'], message: string, since: Date | null = null): Item =>
  ({ id: kind, kind, message, place, bookingId: null, since, dismissible: false })

const bookingsThatAre = (kind: 'renter_waiting' | 'car_overdue' | 'car_withdrawn' | 'balance_due', condition: SQL): Finder => {
  const { id, startAt, endAt, balanceDue } = bookings
  const find = prepared(`attention_${kind}`, (db) => db
    .select({ id, startAt, endAt, balanceDue, plate: cars.plate })
    .from(bookings)
    .innerJoin(cars, eq(cars.id, bookings.carId))
    .where(condition)
    // A bare column here would tempt the planner to walk every booking in order of start.
    .orderBy(sql`${startAt} + interval '0'`)
    .limit(MOST_OF_A_KIND))

  return async (context, now) => (await find(context, { now, soon: addMs(now, CHECK_IN_OPENS_MS) })).map((booking) => {
    const values = { plate: booking.plate, start: formatInstant(booking.startAt), end: formatInstant(booking.endAt), amount: formatMoney(booking.balanceDue) }
    return { ...summary(kind, 'booking', t(`office.attention.${kind}`, values)), id: `${kind}-${booking.id}`, bookingId: booking.id }
  })
}

const openAlerts = prepared('open_alerts', (db) => db.select().from(alerts).where(isNull(alerts.dismissedAt)).orderBy(desc(alerts.seq)).limit(MOST_OF_A_KIND))

const events: Finder = async (context) => (await openAlerts(context)).map(({ id, kind, message, bookingId, createdAt }) =>
  ({ id, kind, message, place: bookingId ? 'booking' : 'cars', bookingId, since: createdAt, dismissible: true }))

// No review target is more than a day off, so only the last day's submissions need working out.
const waitingReviews = prepared('waiting_reviews', (db) => db
  .select({
    older: sql`count(*) filter (where ${submissions.submittedAt} < ${placeholder('dayAgo')})`.mapWith(Number),
    recent: sql<string[] | null>`json_agg(${submissions.submittedAt}) filter (where ${submissions.submittedAt} >= ${placeholder('dayAgo')})`,
  })
  .from(submissions)
  .innerJoin(users, eq(users.id, submissions.userId))
  .where(inReviewQueue))

const overdueReviews = async (context: Context, now: Date, holidays: ReadonlySet<string>) => {
  const { older, recent } = found(await waitingReviews(context, { dayAgo: addMs(now, -DAY_MS) }))
  const overdue = older + (recent ?? []).filter((submittedAt) => isBefore(reviewTarget(submittedAt, holidays), now)).length
  return overdue > 0 ? [summary('reviews_overdue', 'reviews', t('office.attention.reviews_overdue', { count: overdue }))] : []
}

const silentPlates = prepared('silent_plates', (db) => db.select({ plate: cars.plate }).from(cars)
  .where(sql`${carInService} and (${cars.reportedAt} is null or ${cars.reportedAt} <= ${placeholder('since')})`)
  .orderBy(cars.seq))

const silentCars: Finder = async (context, now) => {
  const silent = await silentPlates(context, { since: addMs(now, -CAR_SILENT_MS) })
  const plates = silent.slice(0, PLATES_NAMED).map((car) => car.plate).join(', ') + (silent.length > PLATES_NAMED ? ', …' : '')
  return silent.length > 0 ? [summary('cars_silent', 'cars', t('office.attention.cars_silent', { count: silent.length, plates }))] : []
}

const openPlates = prepared('open_plates', (db) => db.select({ id: cars.id, plate: cars.plate }).from(cars)
  .where(sql`not ${cars.locked} and not ${cars.archived} and ${cars}.id not in (select driven.car_id from ${bookings} driven where driven.status = 'active')`)
  .limit(MOST_OF_A_KIND))

const carsLeftOpen: Finder = async (context) => (await openPlates(context)).map(({ id, plate }) =>
  ({ ...summary('car_open', 'cars', t('office.attention.car_open', { plate })), id: `car_open-${id}` }))

const failedMessages = prepared('failed_messages', (db) => db.select({ failed: count(), since: min(outbox.createdAt) }).from(outbox).where(isNotNull(outbox.lastError)))

const undelivered: Finder = async (context) => {
  const { failed, since } = found(await failedMessages(context))
  return failed > 0 ? [summary('undelivered', 'undelivered', t('office.attention.undelivered', { count: failed }), since)] : []
}

/** From December, next year's are wanted too. */
const missingHolidays = (now: Date, holidays: ReadonlySet<string>) => {
  const today = inGuyana(now)
  const entered = new Set([...holidays].map((date) => Number(date.slice(0, 4))))
  return [today.year(), ...today.month() === DECEMBER ? [today.year() + 1] : []]
    .filter((year) => !entered.has(year))
    .map((year) => ({ ...summary('no_holidays', 'holidays', t('office.attention.no_holidays', { year })), id: `no_holidays-${year}` }))
}

const calendar: Finder = async (context, now) => {
  const holidays = await holidayDates(context)
  return [...await overdueReviews(context, now, holidays), ...missingHolidays(now, holidays)]
}

const MOST_URGENT_FIRST: Finder[] = [
  bookingsThatAre('renter_waiting', sql`${bookings.status} = 'confirmed' and ${bookings.excused} and ${bookings.startAt} <= ${placeholder('soon')}`),
  carsLeftOpen,
  events,
  bookingsThatAre('car_overdue', sql`${bookings.status} = 'active' and ${bookings.actualEndAt} is null and ${bookings.endAt} < ${placeholder('now')}`),
  bookingsThatAre('car_withdrawn', sql`${bookings.status} = 'confirmed' and (not (${carInService}) or ${cars.stationId} <> ${bookings.stationId})`),
  silentCars,
  calendar,
  undelivered,
  bookingsThatAre('balance_due', sql`${bookings.balanceDue} > 0`),
]

export const listAttention: Controller<typeof api.attention> = async (deps) => {
  const now = deps.clock.now()
  return { items: (await Promise.all(MOST_URGENT_FIRST.map((find) => find(deps, now)))).flat(), next: null }
}

export const dismissAlert: Controller<typeof api.dismissAlert> = async ({ db, clock }, _caller, { params }) => {
  found(await db.update(alerts).set({ dismissedAt: clock.now() }).where(eq(alerts.id, params.id)).returning({ id: alerts.id }))
}
