import {
  BRIEF_OUTAGE_MS,
  deadlineMove,
  dueBackAt,
  formatInstant,
  formatMoney,
  formatTime,
  isBefore,
  isLate,
  lateRateWithVat,
  msBetween,
  noShowAt,
  oneHourFee,
  runningLate,
  SECOND_MS,
} from '@rental/rules'
import { t } from '../lang/i18n'
import type { BookingRow } from '../models/bookings'
import type { ReminderKind } from '../models/reminders'
import { insertReminder, listRemindersDue } from '../queries/reminders'
import type { Transaction } from '../services/dependencies'
import { pushToRenter, rentalPush } from '../services/emails/outbox'
import { alertStaff } from '../services/office/alerts'
import { alertOverdue, returnSubject } from '../services/rentals/returns'
import { sweep, type Job } from './job'

type Send = (tx: Transaction, booking: BookingRow, car: { model: string; plate: string }) => Promise<void>

const remind: typeof pushToRenter = (tx, booking, push) => pushToRenter(tx, booking, { ...push, reminder: true })

const checkInDeadline = (booking: BookingRow) => noShowAt({ ...booking, excused: false }) ?? booking.endAt

const sendCheckInOpen: Send = (tx, booking, car) => {
  const time = formatTime(checkInDeadline(booking))
  return remind(tx, booking, rentalPush('checkInOpen', { ...car, time }))
}

const sendEnding: Send = (tx, booking) =>
  remind(tx, booking, rentalPush('ending', { time: formatTime(dueBackAt(booking)) }))

const sendNotArrived: Send = (tx, booking) => {
  const time = formatTime(checkInDeadline(booking))
  const body = t('bookings.notArrived.body', { time, fee: formatMoney(oneHourFee(booking.terms.rates).total) })
  const push = { title: t('bookings.notArrived.title'), body }
  const withOffer = { ...push, body: `${body} ${t('bookings.notArrived.offer')}`, action: 'running_late' } as const
  return remind(tx, booking, runningLate(booking, tx.clock.now()) ? withOffer : push)
}

const sendLate: Send = async (tx, booking, car) => {
  const values = {
    ...car,
    time: formatTime(dueBackAt(booking)),
    fee: formatMoney(lateRateWithVat(booking.terms.rates)),
  }
  const push = rentalPush('late', values)
  await remind(tx, booking, booking.waived ? { ...push, body: t('bookings.lateButFree', values) } : push)
  await alertOverdue(tx, booking, car)
}

const sendUnfinishedReturn: Send = async (tx, booking, car) => {
  await remind(tx, booking, rentalPush('unfinished', car))
  const message = t(`rentals.alerts.unfinished.${booking.checkedOutAt ? 'notLocked' : 'noInspection'}`, car)
  await alertStaff(tx, { kind: 'unfinished_return', subject: returnSubject(booking), message, bookingId: booking.id })
}

/** Once the outage is over, as only then is the new deadline known. A process that was killed never says so. */
const hasMoreTime = (booking: BookingRow, now: Date) =>
  isBefore(now, deadlineMove(booking)?.to ?? now) &&
  !booking.outages.some(({ ongoing, endAt }) => ongoing && msBetween(endAt, now) < BRIEF_OUTAGE_MS)

const sendDeadlineMoved: Send = async (tx, booking) => {
  const move = deadlineMove(booking)
  if (move) {
    const body = t(`outages.${move.code}`, { time: formatInstant(move.to) })
    await pushToRenter(tx, booking, { title: t('outages.moreTime'), body })
  }
}

/** The reminder is recorded in the transaction that queues it, so several processes send it once between them. */
const reminderJob = (kind: ReminderKind, send: Send, applies = (_booking: BookingRow, _now: Date) => true): Job => ({
  name: `remind: ${kind}`,
  everyMs: SECOND_MS,
  async run(deps) {
    const now = deps.clock.now()
    const due = (await listRemindersDue(deps, kind, now)).filter(({ booking }) => applies(booking, now))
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
  reminderJob('not_arrived', sendNotArrived),
  reminderJob('ending', sendEnding),
  reminderJob('late', sendLate, isLate),
  reminderJob('deadline_moved', sendDeadlineMoved, hasMoreTime),
  reminderJob('unfinished_return', sendUnfinishedReturn),
]
