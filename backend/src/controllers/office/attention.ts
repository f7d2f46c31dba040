import type { api, OnServer } from '@rental/contract'
import {
  addMs,
  CAR_SILENT_MS,
  CHECK_IN_OPENS_MS,
  DAY_MS,
  formatInstant,
  formatMoney,
  inGuyana,
  isBefore,
  reviewTarget,
} from '@rental/rules'
import { desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm'
import { prepared, type Db } from '../../gateways/database'
import { longRead } from '../../gateways/longRead'
import { t } from '../../lang/i18n'
import { alerts } from '../../models/alerts'
import { bookings } from '../../models/bookings'
import { cars, holidays } from '../../models/catalog'
import { submissions } from '../../models/documents'
import { rowsOf } from '../../models/json'
import { outbox } from '../../models/outbox'
import { users } from '../../models/users'
import { carInService } from '../../services/availability'
import { inReviewQueue } from '../../services/submissions'
import { found } from '../../utils/refusal'
import type { Controller } from '../controller'

type Item = OnServer<typeof api.attention, 'reply'>['items'][number]

const { placeholder } = sql

const MOST_OF_A_KIND = 50
const PLATES_NAMED = 5
const DECEMBER = 11

const bookingsWhere = (db: Db, condition: SQL) =>
  rowsOf(
    db
      .select({
        id: bookings.id,
        startAt: bookings.startAt,
        endAt: bookings.endAt,
        balanceDue: bookings.balanceDue,
        plate: cars.plate,
      })
      .from(bookings)
      .innerJoin(cars, eq(cars.id, bookings.carId))
      .where(condition)
      // A bare column here would tempt the planner to walk every booking in order of start.
      .orderBy(sql`${bookings.startAt} + interval '0'`)
      .limit(MOST_OF_A_KIND),
  )

const readFindings = prepared('attention', (db) =>
  longRead(db)
    .select({
      renter_waiting: bookingsWhere(
        db,
        sql`${bookings.status} = 'confirmed' and ${bookings.excused} and ${bookings.startAt} <= ${placeholder('soon')}`,
      ),
      car_overdue: bookingsWhere(
        db,
        sql`${bookings.status} = 'active' and ${bookings.actualEndAt} is null and ${bookings.endAt} < ${placeholder('now')}`,
      ),
      car_withdrawn: bookingsWhere(
        db,
        sql`${bookings.status} = 'confirmed' and (not (${carInService}) or ${cars.stationId} <> ${bookings.stationId})`,
      ),
      balance_due: bookingsWhere(db, sql`${bookings.balanceDue} > 0`),
      events: rowsOf(
        db
          .select({
            id: alerts.id,
            kind: alerts.kind,
            message: alerts.message,
            bookingId: alerts.bookingId,
            since: alerts.createdAt,
          })
          .from(alerts)
          .where(isNull(alerts.dismissedAt))
          .orderBy(desc(alerts.seq))
          .limit(MOST_OF_A_KIND),
      ),
      openCars: rowsOf(
        db
          .select({ id: cars.id, plate: cars.plate })
          .from(cars)
          .where(
            sql`not ${cars.locked} and not ${cars.archived} and ${cars.id} not in (select driven.car_id from ${bookings} driven where driven.status = 'active')`,
          )
          .limit(MOST_OF_A_KIND),
      ),
      silentCars: rowsOf(
        db
          .select({ plate: cars.plate, total: sql<number>`count(*) over ()` })
          .from(cars)
          .where(
            sql`${carInService} and (${cars.reportedAt} is null or ${cars.reportedAt} <= ${placeholder('silentSince')})`,
          )
          .orderBy(cars.seq)
          .limit(PLATES_NAMED),
      ),
      // No review target is more than a day off, so only the last day's submissions need working out.
      reviews: rowsOf(
        db
          .select({
            older: sql<number>`count(*) filter (where ${submissions.submittedAt} < ${placeholder('dayAgo')})`,
            recent: sql<
              string[] | null
            >`json_agg(${submissions.submittedAt}) filter (where ${submissions.submittedAt} >= ${placeholder('dayAgo')})`,
          })
          .from(submissions)
          .innerJoin(users, eq(users.id, submissions.userId))
          .where(inReviewQueue),
      ),
      holidayDates: sql<string[]>`to_json(array(select ${holidays}.date from ${holidays}))`,
      oldestUndelivered: rowsOf(
        db
          .select({ since: outbox.createdAt, total: sql<number>`count(*) over ()` })
          .from(outbox)
          .where(isNotNull(outbox.lastError))
          .orderBy(outbox.createdAt)
          .limit(1),
      ),
    })
    .from(sql`(select) once`),
)

type Findings = Awaited<ReturnType<typeof readFindings>>[number]

const line = (
  kind: string,
  place: Item['place'],
  message: string,
  { id = kind, bookingId = null, since = null }: Partial<Item> = {},
): Item => ({ id, kind, message, place, bookingId, since, dismissible: false })

const bookingLines = (findings: Findings, kind: 'renter_waiting' | 'car_overdue' | 'car_withdrawn' | 'balance_due') =>
  findings[kind].map(({ id, plate, startAt, endAt, balanceDue }) => {
    const values = {
      plate,
      time: formatInstant(kind === 'car_overdue' ? endAt : startAt),
      amount: formatMoney(balanceDue),
    }
    return line(kind, 'booking', t(`office.attention.${kind}`, values), { id: `${kind}-${id}`, bookingId: id })
  })

const silentCars = ({ silentCars: named }: Findings) => {
  const total = named[0]?.total ?? 0
  const plates = named.map((car) => car.plate).join(', ') + (total > named.length ? ', …' : '')
  return total > 0 ? [line('cars_silent', 'cars', t('office.attention.cars_silent', { count: total, plates }))] : []
}

const overdueReviews = ({ reviews, holidayDates }: Findings, now: Date) => {
  const { older, recent } = found(reviews)
  const daysOff = new Set(holidayDates)
  const overdue =
    older + (recent ?? []).filter((submittedAt) => isBefore(reviewTarget(submittedAt, daysOff), now)).length
  return overdue > 0
    ? [line('reviews_overdue', 'reviews', t('office.attention.reviews_overdue', { count: overdue }))]
    : []
}

/** From December, next year's are wanted too. */
const missingHolidays = ({ holidayDates }: Findings, now: Date) => {
  const today = inGuyana(now)
  return [today.year(), ...(today.month() === DECEMBER ? [today.year() + 1] : [])]
    .filter((year) => !holidayDates.some((date) => date.startsWith(`${year}-`)))
    .map((year) =>
      line('no_holidays', 'holidays', t('office.attention.no_holidays', { year }), { id: `no_holidays-${year}` }),
    )
}

const mostUrgentFirst = (findings: Findings, now: Date): Item[] => [
  ...bookingLines(findings, 'renter_waiting'),
  ...findings.openCars.map(({ id, plate }) =>
    line('car_open', 'cars', t('office.attention.car_open', { plate }), { id: `car_open-${id}` }),
  ),
  ...findings.events.map((event): Item => ({
    place: event.bookingId ? 'booking' : 'cars',
    dismissible: true,
    ...event,
  })),
  ...bookingLines(findings, 'car_overdue'),
  ...bookingLines(findings, 'car_withdrawn'),
  ...silentCars(findings),
  ...overdueReviews(findings, now),
  ...missingHolidays(findings, now),
  ...findings.oldestUndelivered.map(({ since, total }) =>
    line('undelivered', 'undelivered', t('office.attention.undelivered', { count: total }), { since }),
  ),
  ...bookingLines(findings, 'balance_due'),
]

export const listAttention: Controller<typeof api.attention> = async (deps) => {
  const now = deps.clock.now()
  const findings = found(
    await readFindings(deps, {
      now,
      soon: addMs(now, CHECK_IN_OPENS_MS),
      dayAgo: addMs(now, -DAY_MS),
      silentSince: addMs(now, -CAR_SILENT_MS),
    }),
  )
  return { items: mostUrgentFirst(findings, now), next: null }
}

export const dismissAlert: Controller<typeof api.dismissAlert> = async ({ db, clock }, _caller, { params }) => {
  found(
    await db
      .update(alerts)
      .set({ dismissedAt: clock.now() })
      .where(eq(alerts.id, params.id))
      .returning({ id: alerts.id }),
  )
}
