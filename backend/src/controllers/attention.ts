import type { api, AttentionItem } from '@rental/contract'
import { formatInstant, formatMoney, inGuyana, type Instant } from '@rental/rules'
import { t } from '../lang/i18n'
import { dismissAlertById } from '../queries/alerts'
import { getAttention, type Attention } from '../queries/attention'
import { describeRenewals } from '../services/cars/papers'
import { failureNotice } from '../services/monitoring/notices'
import type { Controller } from './controller'

type Item = Omit<AttentionItem, 'since'> & { since: Instant | null }

const DECEMBER = 11

/** An item about a state of affairs, which goes by itself when that is mended. */
const stateItem = (kind: string, place: Item['place'], message: string, more: Partial<Item> = {}): Item => ({
  id: kind,
  kind,
  message,
  place,
  bookingId: null,
  since: null,
  dismissible: false,
  ...more,
})

type BookingKind = 'renter_waiting' | 'car_overdue' | 'car_withdrawn' | 'car_away' | 'balance_due'

const bookingItems = (attention: Attention, kind: BookingKind) =>
  attention[kind].map(({ id, plate, startAt, endAt, balanceDue }) => {
    const time = formatInstant(kind === 'car_overdue' ? endAt : startAt)
    const message = t(`office.attention.${kind}`, { plate, time, amount: formatMoney(balanceDue) })
    return stateItem(kind, 'booking', message, { id: `${kind}-${id}`, bookingId: id })
  })

/** Only mail has a screen. With the place `booking` and no booking, no version of the app offers to open one. */
const serviceItems = ({ failingServices }: Attention) =>
  failingServices.map((failure) => {
    const { service, since } = failure
    const { title, body } = failureNotice({ ...failure, since: new Date(since) }).push
    const place = service === 'mail' ? 'undelivered' : 'booking'
    return stateItem('service_failing', place, `${title}. ${body}`, { id: `service_failing-${service}`, since })
  })

const openCarItems = ({ openCars }: Attention) =>
  openCars.map(({ id, plate }) =>
    stateItem('car_open', 'cars', t('office.attention.car_open', { plate }), { id: `car_open-${id}`, carId: id }),
  )

const paperItems = ({ carsToRenew }: Attention, now: Date) =>
  carsToRenew.map(({ id, bookingsPast: count, ...car }) => {
    const advice = count > 0 ? t('fleet.papers.bookingsPast', { count }) : t('fleet.papers.offSale')
    return stateItem('papers', 'cars', `${describeRenewals(car, now)} ${advice}`, { id: `papers-${id}`, carId: id })
  })

const alertItems = ({ alerts }: Attention) =>
  alerts.map(({ name, email, ...alert }): Item => {
    const item = { ...alert, dismissible: true }
    if (name && email) {
      return {
        ...item,
        place: 'account',
        message: t('office.attention.ofAccount', { event: alert.message, name, email }),
      }
    }
    return { ...item, place: alert.bookingId ? 'booking' : 'cars' }
  })

const silentCarItems = ({ silentCars: { plates: named, count } }: Attention) => {
  const plates = named.join(', ') + (count > named.length ? ', …' : '')
  return count > 0 ? [stateItem('cars_silent', 'cars', t('office.attention.cars_silent', { count, plates }))] : []
}

const overdueReviewItems = ({ overdueReviews: count }: Attention) =>
  count > 0 ? [stateItem('reviews_overdue', 'reviews', t('office.attention.reviews_overdue', { count }))] : []

/** From December, next year's are wanted too. */
const missingHolidayItems = ({ holidayDates }: Attention, now: Date) => {
  const today = inGuyana(now)
  const years = today.month() === DECEMBER ? [today.year(), today.year() + 1] : [today.year()]
  return years
    .filter((year) => !holidayDates.some((date) => date.startsWith(`${year}-`)))
    .map((year) =>
      stateItem('no_holidays', 'holidays', t('office.attention.no_holidays', { year }), { id: `no_holidays-${year}` }),
    )
}

const undeliveredItems = ({ undelivered: { since, count } }: Attention) =>
  count > 0 ? [stateItem('undelivered', 'undelivered', t('office.attention.undelivered', { count }), { since })] : []

export const list: Controller<typeof api.attention> = async (deps) => {
  const now = deps.clock.now()
  const attention = await getAttention(deps, now)
  const mostUrgentFirst = [
    ...serviceItems(attention),
    ...bookingItems(attention, 'renter_waiting'),
    ...openCarItems(attention),
    ...alertItems(attention),
    ...bookingItems(attention, 'car_overdue'),
    ...bookingItems(attention, 'car_withdrawn'),
    ...bookingItems(attention, 'car_away'),
    ...silentCarItems(attention),
    ...paperItems(attention, now),
    ...overdueReviewItems(attention),
    ...missingHolidayItems(attention, now),
    ...undeliveredItems(attention),
    ...bookingItems(attention, 'balance_due'),
  ]
  return { items: mostUrgentFirst, next: null }
}

export const dismiss: Controller<typeof api.dismissAlert> = (deps, _caller, { params }) =>
  deps.transaction((tx) => dismissAlertById(tx, params.id, tx.clock.now()))
