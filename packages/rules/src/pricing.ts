import { HOUR_MS } from './limits'
import { sum, taxed, type Totals } from './money'
import { msBetween, type Instant, type Period } from './time'

export interface Rates {
  hourlyRate: number
  dailyRate: number
  kmPerDayIncluded: number
  extraKmRate: number
}

export interface ChosenExtra {
  extraId: string
  label: string
  qty: number
  unitPrice: number
  perDay: boolean
  kmPerUnit: number | null
}

/** As the renter pays them, any VAT included. */
export interface ClaimPrices {
  /** For each percent of a full tank. */
  fuelPerPercent: number
  cleaning: number
}

/** Everything that a price depends on but the times. A booking keeps the terms that it was sold with. */
export interface Terms {
  rates: Rates
  plan: { name: string; pricePerDay: number; deductible: number; deposit: number }
  extras: ChosenExtra[]
  /** After a renter takes a replacement car, hours beyond those paid for are at that car's rates. Earliest first. */
  laterRates?: { afterHours: number; rates: Rates }[]
  /** What had been paid, before VAT, at a change that came too late for a refund. The price never falls below it. */
  minSubtotal?: number
  /** A booking that was sold without them can be claimed for damage only. */
  claimPrices?: ClaimPrices
}

export interface Quote extends Totals {
  hours: number
  days: number
  base: number
  protection: number
  extras: { extraId: string; qty: number; lineTotal: number }[]
  /** The line that brings the subtotal up to `minSubtotal`. Left out when there is none. */
  notRefunded?: number
  deposit: number
  kmAllowed: number
}

export const startedHours = (from: Instant, to: Instant) => Math.max(0, Math.ceil(msBetween(from, to) / HOUR_MS))

const blockPrice = (rates: Rates, hours: number) => Math.min(hours * rates.hourlyRate, rates.dailyRate)

export const basePrice = (rates: Rates, hours: number) =>
  Math.floor(hours / 24) * blockPrice(rates, 24) + blockPrice(rates, hours % 24)

const daysOf = (hours: number) => Math.ceil(hours / 24)

/** Adds up something that grows with the hours, each stretch of them at its own rates. */
const overStretches = (
  { rates, laterRates = [] }: Terms,
  hours: number,
  upTo: (rates: Rates, hours: number) => number,
) => {
  const stretches = [{ afterHours: 0, rates }, ...laterRates].filter(({ afterHours }) => afterHours < hours)
  return sum(
    stretches.map(
      (stretch, index) =>
        upTo(stretch.rates, stretches[index + 1]?.afterHours ?? hours) - upTo(stretch.rates, stretch.afterHours),
    ),
  )
}

export const priceRental = (terms: Terms, { startAt, endAt }: Period): Quote => {
  const { plan, extras, minSubtotal = 0 } = terms
  const hours = startedHours(startAt, endAt)
  const days = Math.max(1, daysOf(hours))
  const base = overStretches(terms, hours, basePrice)
  const protection = plan.pricePerDay * days
  const lines = extras.map(({ extraId, qty, unitPrice, perDay }) => ({
    extraId,
    qty,
    lineTotal: unitPrice * qty * (perDay ? days : 1),
  }))
  const net = base + protection + sum(lines.map((line) => line.lineTotal))
  const kmIncluded = overStretches(terms, Math.max(1, hours), (rates, upTo) => rates.kmPerDayIncluded * daysOf(upTo))

  return {
    hours,
    days,
    base,
    protection,
    extras: lines,
    ...(net < minSubtotal && { notRefunded: minSubtotal - net }),
    ...taxed(Math.max(net, minSubtotal)),
    deposit: plan.deposit,
    kmAllowed: kmIncluded + sum(extras.map((extra) => extra.qty * (extra.kmPerUnit ?? 0))),
  }
}

/** Freezes catalogue records into terms. Extras with no quantity are left out. */
export const termsOf = (
  { hourlyRate, dailyRate, kmPerDayIncluded, extraKmRate }: Rates,
  { name, pricePerDay, deductible, deposit }: Terms['plan'],
  extras: (Omit<ChosenExtra, 'extraId'> & { id: string })[],
): Terms => ({
  rates: { hourlyRate, dailyRate, kmPerDayIncluded, extraKmRate },
  plan: { name, pricePerDay, deductible, deposit },
  extras: extras
    .filter((extra) => extra.qty > 0)
    .map(({ id, label, qty, unitPrice, perDay, kmPerUnit }) => ({
      extraId: id,
      label,
      qty,
      unitPrice,
      perDay,
      kmPerUnit,
    })),
})
