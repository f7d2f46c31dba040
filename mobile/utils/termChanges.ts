import type { Booking } from '@rental/contract'
import {
  distanceM,
  formatDistance,
  formatInstant,
  formatMoney,
  formatNumber,
  priceRental,
  rateWithVat,
} from '@rental/rules'
import { t } from '@/lang/i18n'

/** All that is sold. A booking is one, and so is an order that has been priced. */
export type Sale = Pick<Booking, 'terms' | 'station' | 'startAt' | 'endAt'> & { car: Omit<Booking['car'], 'plate'> }

export interface Difference {
  label: string
  before: string
  after: string
}

type Facts = (sale: Sale) => (readonly [label: string, value: string])[]

const compare = (facts: Facts, one: Sale, other: Sale): Difference[] => {
  const [before, after] = [new Map(facts(one)), new Map(facts(other))]
  const none = t('booking.terms.none')
  return [...new Set([...before.keys(), ...after.keys()])]
    .map((label) => ({ label, before: before.get(label) ?? none, after: after.get(label) ?? none }))
    .filter((fact) => fact.before !== fact.after)
}

const rate = (net: number) => formatMoney(rateWithVat(net))

const mainFacts: Facts = (sale) => [
  [t('booking.trip.pickUp'), formatInstant(sale.startAt)],
  [t('booking.trip.dropOff'), formatInstant(sale.endAt)],
  [t('booking.terms.car'), sale.car.model],
  [t('booking.terms.station'), sale.station.name],
  [t('booking.configure.protection'), sale.terms.plan.name],
  [t('booking.terms.deductible'), formatMoney(sale.terms.plan.deductible)],
  [t('booking.terms.deposit'), formatMoney(sale.terms.plan.deposit)],
  ...sale.terms.extras.map(({ label, qty }) => [label, formatNumber(qty)] as const),
  [t('booking.extend.km'), t('common.km', { km: formatNumber(priceRental(sale.terms, sale).kmAllowed) })],
]

const claimFacts = ({ claimPrices }: Sale['terms']): ReturnType<Facts> =>
  claimPrices
    ? [
        [t('renter.claims.later.fuelPrice'), formatMoney(claimPrices.fuelPerPercent)],
        [t('renter.claims.kinds.cleaning'), formatMoney(claimPrices.cleaning)],
      ]
    : []

const smallPrint: Facts = ({ car, station, terms, ...times }) => [
  [t('booking.terms.address'), station.address],
  [t('booking.terms.seats'), formatNumber(car.seats)],
  [t('booking.terms.transmission'), t(`common.transmission.${car.transmission}`)],
  [t('booking.terms.fuel'), t(`common.fuel.${car.fuel}`)],
  [t('booking.terms.hourlyRate'), rate(terms.rates.hourlyRate)],
  [t('booking.terms.dailyRate'), rate(terms.rates.dailyRate)],
  [t('booking.terms.extraKmRate'), rate(terms.rates.extraKmRate)],
  [t('booking.terms.planRate'), rate(terms.plan.pricePerDay)],
  ...terms.extras.map(({ label, unitPrice, perDay }) => {
    const price = t(perDay ? 'booking.configure.eachPerDay' : 'booking.configure.each', { amount: rate(unitPrice) })
    return [t('booking.terms.extraPrice', { label }), price] as const
  }),
  ...claimFacts(terms),
  [t('common.total'), formatMoney(priceRental(terms, times).total)],
]

/** What a renter's own change does to their booking. */
export const bookingChanges = (booking: Sale, changed: Sale) => compare(mainFacts, booking, changed)

/** Every term in which what is on sale now differs from what was shown. */
export const termChanges = (shown: Sale, onSale: Sale): Difference[] => {
  const metres = distanceM(shown.station, onSale.station)
  const moved = {
    label: t('booking.terms.place'),
    before: t('booking.terms.asOnMap'),
    after: t('booking.terms.movedBy', { distance: formatDistance(metres) }),
  }
  return [...compare(mainFacts, shown, onSale), ...(metres > 0 ? [moved] : []), ...compare(smallPrint, shown, onSale)]
}
