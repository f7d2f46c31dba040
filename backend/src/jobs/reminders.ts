import {
  addMs,
  CHECK_IN_OPENS_MS,
  formatInstant,
  formatMoney,
  formatTime,
  lateRateWithVat,
  MINUTE_MS,
  NO_SHOW_MS,
  OVERDUE_BLOCK_MS,
  SECOND_MS,
  UNFINISHED_RETURN_MS,
} from '@rental/rules'
import { and, eq, gt, gte, isNull, lt, lte, notExists, sql, type SQL } from 'drizzle-orm'
import { t } from '../lang/i18n'
import { bookings, type BookingRow } from '../models/bookings'
import { cars } from '../models/catalog'
import { reminders } from '../models/rentals'
import { alertStaff } from '../services/alerts'
import type { Transaction } from '../services/dependencies'
import { queueMail, queuePush } from '../services/outbox'
import { returnSubject } from '../services/returns'
import { sweep, type Job } from './job'

const ENDING_SOON_MS = 30 * MINUTE_MS

interface Reminder {
  kind: (typeof reminders.$inferInsert)['kind']
  about: 'startAt' | 'endAt' | 'actualEndAt'
  due(now: Date): SQL | undefined
  send(tx: Transaction, booking: BookingRow, car: { model: string; plate: string }): Promise<unknown>
}

const push = (
  tx: Transaction,
  booking: BookingRow,
  note: 'checkInOpen' | 'ending' | 'late' | 'carOverdue' | 'unfinished',
  values: Record<string, string>,
) =>
  queuePush(tx, booking.userId, {
    title: t(`rentals.push.${note}.title`),
    body: t(`rentals.push.${note}.body`, values),
    bookingId: booking.id,
  })

const confirmed = eq(bookings.status, 'confirmed')
const onTheRoad = and(eq(bookings.status, 'active'), isNull(bookings.actualEndAt))

const rentalOfTheCar = (condition: SQL) => sql`exists (
  select from ${bookings} other where other.car_id = ${bookings.carId} and other.status = 'active' and ${condition}
)`

const REMINDERS: Reminder[] = [
  {
    kind: 'check_in_open',
    about: 'startAt',
    due: (now) =>
      and(
        confirmed,
        lte(bookings.startAt, addMs(now, CHECK_IN_OPENS_MS)),
        gte(bookings.startAt, now),
        isNull(bookings.checkInStartedAt),
        sql`not ${rentalOfTheCar(sql`true`)}`,
      ),
    send: (tx, booking, car) =>
      push(tx, booking, 'checkInOpen', { ...car, time: formatTime(addMs(booking.startAt, NO_SHOW_MS)) }),
  },
  {
    kind: 'ending',
    about: 'endAt',
    due: (now) => and(onTheRoad, lte(bookings.endAt, addMs(now, ENDING_SOON_MS)), gt(bookings.endAt, now)),
    send: (tx, booking) => push(tx, booking, 'ending', { time: formatTime(booking.endAt) }),
  },
  {
    kind: 'late',
    about: 'endAt',
    due: (now) => and(onTheRoad, lt(bookings.endAt, now)),
    send: (tx, booking) =>
      push(tx, booking, 'late', {
        time: formatTime(booking.endAt),
        fee: formatMoney(lateRateWithVat(booking.terms.rates)),
      }),
  },
  {
    kind: 'car_overdue',
    about: 'startAt',
    due: (now) =>
      and(
        confirmed,
        lt(bookings.startAt, addMs(now, OVERDUE_BLOCK_MS)),
        rentalOfTheCar(sql`other.actual_end_at is null and other.end_at < ${now.toISOString()}`),
      ),
    async send(tx, booking, car) {
      const values = { ...car, time: formatInstant(booking.startAt) }
      await push(tx, booking, 'carOverdue', values)
      await queueMail(tx, booking.userId, {
        subject: t('rentals.overdueLetter.subject', values),
        heading: t('rentals.push.carOverdue.title'),
        paragraphs: [t('rentals.overdueLetter.news', values), t('rentals.overdueLetter.choices')],
      })
      await alertStaff(tx, {
        kind: 'next_renter_at_risk',
        subject: booking.id,
        message: t('rentals.alerts.nextRenter', values),
        bookingId: booking.id,
      })
    },
  },
  {
    kind: 'unfinished_return',
    about: 'actualEndAt',
    due: (now) =>
      and(
        eq(bookings.status, 'active'),
        eq(bookings.odometerInDoubt, false),
        lte(bookings.actualEndAt, addMs(now, -UNFINISHED_RETURN_MS)),
      ),
    async send(tx, booking, car) {
      await push(tx, booking, 'unfinished', car)
      const message = t(`rentals.alerts.unfinished.${booking.checkedOutAt ? 'notLocked' : 'noInspection'}`, car)
      await alertStaff(tx, {
        kind: 'unfinished_return',
        subject: returnSubject(booking),
        message,
        bookingId: booking.id,
      })
    },
  },
]

/** The row in `reminders` is written with the message, so several processes send it once between them. */
const toJob = ({ kind, about, due, send }: Reminder): Job => ({
  name: `remind: ${kind}`,
  everyMs: SECOND_MS,
  async run(deps) {
    const sent = deps.db
      .select({ kind: reminders.kind })
      .from(reminders)
      .where(and(eq(reminders.bookingId, bookings.id), eq(reminders.kind, kind), eq(reminders.about, bookings[about])))
    const rows = await deps.db
      .select({ id: bookings.id, booking: bookings, car: { model: cars.model, plate: cars.plate } })
      .from(bookings)
      .innerJoin(cars, eq(cars.id, bookings.carId))
      .where(and(due(deps.clock.now()), notExists(sent)))

    return sweep(deps, rows, ({ booking, car }) =>
      deps.transaction(async (tx) => {
        const first = await tx.db
          .insert(reminders)
          .values({ bookingId: booking.id, kind, about: booking[about] ?? booking.endAt })
          .onConflictDoNothing()
          .returning()
        if (first.length > 0) {
          await send(tx, booking, car)
        }
      }),
    )
  },
})

export const reminderJobs = REMINDERS.map(toJob)
