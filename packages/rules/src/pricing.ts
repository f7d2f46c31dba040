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

/** Everything that a price depends on but the times. A booking keeps the terms that it was sold with. */
export interface Terms {
  rates: Rates
  plan: { name: string; pricePerDay: number; deductible: number; deposit: number }
  extras: ChosenExtra[]
}

export interface Quote extends Totals {
  hours: number
  days: number
  base: number
  protection: number
  extras: { extraId: string; qty: number; lineTotal: number }[]
  deposit: number
  kmAllowed: number
}

export const startedHours = (from: Instant, to: Instant) => Math.max(0, Math.ceil(msBetween(from, to) / HOUR_MS))

const blockPrice = (rates: Rates, hours: number) => Math.min(hours * rates.hourlyRate, rates.dailyRate)

export const basePrice = (rates: Rates, hours: number) =>
  Math.floor(hours / 24) * blockPrice(rates, 24) + blockPrice(rates, hours % 24)

export const priceRental = ({ rates, plan, extras }: Terms, { startAt, endAt }: Period): Quote => {
  const hours = startedHours(startAt, endAt)
  const days = Math.max(1, Math.ceil(hours / 24))
  const base = basePrice(rates, hours)
  const protection = plan.pricePerDay * days
  const lines = extras.map(({ extraId, qty, unitPrice, perDay }) => ({
    extraId,
    qty,
    lineTotal: unitPrice * qty * (perDay ? days : 1),
  }))

  return {
    hours,
    days,
    base,
    protection,
    extras: lines,
    ...taxed(base + protection + sum(lines.map((line) => line.lineTotal))),
    deposit: plan.deposit,
    kmAllowed: rates.kmPerDayIncluded * days + sum(extras.map((extra) => extra.qty * (extra.kmPerUnit ?? 0))),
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
