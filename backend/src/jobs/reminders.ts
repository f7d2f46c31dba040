import { addMs, formatInstant, formatMoney, formatTime, lateRateWithVat, NO_SHOW_MS, SECOND_MS } from '@rental/rules'
import { t } from '../lang/i18n'
import type { BookingRow } from '../models/bookings'
import type { ReminderKind } from '../models/reminders'
import { insertReminder, listRemindersDue } from '../queries/reminders'
import type { Transaction } from '../services/dependencies'
import { pushToRenter, queueEmail, rentalPush } from '../services/emails/outbox'
import { alertStaff } from '../services/office/alerts'
import { returnSubject } from '../services/rentals/returns'
import { sweep, type Job } from './job'

type Send = (tx: Transaction, booking: BookingRow, car: { model: string; plate: string }) => Promise<void>

const sendCheckInOpen: Send = (tx, booking, car) => {
  const time = formatTime(addMs(booking.startAt, NO_SHOW_MS))
  return pushToRenter(tx, booking, rentalPush('checkInOpen', { ...car, time }))
}

const sendEnding: Send = (tx, booking) =>
  pushToRenter(tx, booking, rentalPush('ending', { time: formatTime(booking.endAt) }))

const sendLate: Send = (tx, booking) => {
  const fee = formatMoney(lateRateWithVat(booking.terms.rates))
  return pushToRenter(tx, booking, rentalPush('late', { time: formatTime(booking.endAt), fee }))
}

const sendCarOverdue: Send = async (tx, booking, car) => {
  const values = { ...car, time: formatInstant(booking.startAt) }
  await pushToRenter(tx, booking, rentalPush('carOverdue', values))
  await queueEmail(tx, booking.userId, {
    subject: t('rentals.overdueEmail.subject', values),
    heading: t('rentals.push.carOverdue.title'),
    paragraphs: [t('rentals.overdueEmail.news', values), t('rentals.overdueEmail.choices')],
  })
  const message = t('rentals.alerts.nextRenter', values)
  await alertStaff(tx, { kind: 'next_renter_at_risk', subject: booking.id, message, bookingId: booking.id })
}

const sendUnfinishedReturn: Send = async (tx, booking, car) => {
  await pushToRenter(tx, booking, rentalPush('unfinished', car))
  const message = t(`rentals.alerts.unfinished.${booking.checkedOutAt ? 'notLocked' : 'noInspection'}`, car)
  await alertStaff(tx, { kind: 'unfinished_return', subject: returnSubject(booking), message, bookingId: booking.id })
}

/** The reminder is recorded in the transaction that queues it, so several processes send it once between them. */
const reminderJob = (kind: ReminderKind, send: Send): Job => ({
  name: `remind: ${kind}`,
  everyMs: SECOND_MS,
  async run(deps) {
    const due = await listRemindersDue(deps, kind, deps.clock.now())
    return sweep(deps, due, ({ booking, car }) =>
      deps.transaction(async (tx) => {
        if (await insertReminder(tx, kind, booking)) {
          await send(tx, booking, car)
        }
      }),
    )
  },
})

export const reminderJobs = [
  reminderJob('check_in_open', sendCheckInOpen),
  reminderJob('ending', sendEnding),
  reminderJob('late', sendLate),
  reminderJob('car_overdue', sendCarOverdue),
  reminderJob('unfinished_return', sendUnfinishedReturn),
]
