import { VAT_PERCENT } from './limits'

/** Rounds half up in integers: as binary fractions, 1,750 × 1.15 falls just short of 2,012.5. */
export const percentOf = (amount: number, percent: number) => Math.floor((amount * percent + 50) / 100)

export const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0)

export interface Totals {
  subtotal: number
  tax: number
  total: number
}

export const taxed = (subtotal: number): Totals => {
  const tax = percentOf(subtotal, VAT_PERCENT)
  return { subtotal, tax, total: subtotal + tax }
}

/** For an amount that includes VAT. */
export const splitVat = (total: number): Totals => {
  const subtotal = Math.round((total * 100) / (100 + VAT_PERCENT))
  return { subtotal, tax: total - subtotal, total }
}

/**
 * The price of one km, hour or day as a renter is shown it. Rounded up, so that no number of them bills for more than
 * it suggests.
 */
export const rateWithVat = (net: number) => Math.ceil((net * (100 + VAT_PERCENT)) / 100)

const thousands = new Intl.NumberFormat('en-US')

export const formatNumber = (value: number) => thousands.format(value)

export const formatMoney = (amount: number) => `${amount < 0 ? '-' : ''}GY$${formatNumber(Math.abs(amount))}`
