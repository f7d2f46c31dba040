import { excuseLasts, formatInstant, isBefore, noShowAt, type standingWithCar } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { CarRow } from '../../models/cars'
import { updateBooking } from '../../queries/bookings'
import type { Transaction } from '../dependencies'
import { pushToRenter, queueEmail } from '../emails/outbox'
import { alertStaff, withdrawAlert } from '../office/alerts'
import { bookingAtCar, type Rental } from '../rentals/rental'

// Whatever makes a car fit or unfit, the renter hears of it here: what is so is compared with what they were told.

type Stored = Pick<BookingRow, 'startAt' | 'excused' | 'toldProblem'>
type Standing = Omit<ReturnType<typeof standingWithCar>, 'excused'>

/** What must be stored for a confirmed booking to be up to date with its car. Null if it is. */
export const carNews = (stored: Stored, { carProblem, carBack }: Standing, now: Date) => {
  // A late renter who is checking out is no longer overdue, but the car cannot be called back yet.
  const stillOut = stored.toldProblem === 'not_back' && !carBack
  const toldProblem = carProblem ?? (stillOut ? stored.toldProblem : null)
  const excused = stored.excused || (carProblem !== null && excuseLasts(carProblem, stored.startAt, now))
  return toldProblem === stored.toldProblem && excused === stored.excused ? null : { toldProblem, excused }
}

const waitingAlert = ({ id }: BookingRow) => ({ kind: 'next_renter_at_risk', subject: id })

export const withdrawWaitingAlert = async (tx: Transaction, booking: BookingRow) => {
  if (booking.toldProblem === 'not_back') {
    await withdrawAlert(tx, waitingAlert(booking))
  }
}

const headlineOf = (before: BookingRow, { toldProblem, startAt }: BookingRow, now: Date) => {
  if (!toldProblem) {
    return before.toldProblem === 'withdrawn' ? 'restored' : 'back'
  }
  return toldProblem === 'not_back' && isBefore(now, startAt) ? 'overdue' : toldProblem
}

const adviceFor = (booking: BookingRow) => {
  if (booking.toldProblem) {
    return t('bookings.carNews.choices')
  }
  const deadline = noShowAt(booking)
  return deadline
    ? t('bookings.carNews.deadline', { deadline: formatInstant(deadline) })
    : t('bookings.carNews.stillExcused')
}

const announce = async (tx: Transaction, before: BookingRow, booking: BookingRow, { model, plate }: CarRow) => {
  const headline = headlineOf(before, booking, tx.clock.now())
  const values = { model, plate, time: formatInstant(booking.startAt) }
  const title = t(`bookings.carNews.${headline}.title`)
  const subject = t(`bookings.carNews.${headline}.subject`, values)
  const paragraphs = [t(`bookings.carNews.${headline}.body`, values), adviceFor(booking)]
  const tone = booking.toldProblem ? 'warning' : 'good'
  await pushToRenter(tx, booking, { title, body: paragraphs.join(' ') })
  await queueEmail(tx, booking.userId, { subject, heading: title, tone, paragraphs })
  if (headline === 'overdue' || headline === 'not_back') {
    const message = t(`bookings.waitingAlert.${headline}`, values)
    await alertStaff(tx, { ...waitingAlert(booking), message, bookingId: booking.id })
  } else {
    await withdrawWaitingAlert(tx, before)
  }
}

/** Tells the renter of a confirmed booking that its car cannot serve it, or can again. Answers the booking. */
export const tellCarNews = async (tx: Transaction, rental: Rental) => {
  const { booking: before, car } = rental
  const now = tx.clock.now()
  const news = carNews(before, bookingAtCar(rental, now), now)
  if (!news) {
    return before
  }
  const booking = await updateBooking(tx, before, news)
  // One who was told that their car is late hears again when the start comes without it.
  const isNews = news.toldProblem !== before.toldProblem || news.toldProblem === 'not_back'
  if (isNews && isBefore(now, booking.endAt)) {
    await announce(tx, before, booking, car)
  }
  return booking
}
