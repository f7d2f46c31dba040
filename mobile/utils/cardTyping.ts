import validCard from 'card-validator'

const LONGEST_NUMBER = 19
const USUAL_GAPS = [4, 8, 12]

const digitsOf = (typed: string) => typed.replace(/\D/g, '')

/** Null until the first digits leave one brand only. */
export const brandOf = (typed: string) => validCard.number(digitsOf(typed)).card

/** Grouped as the card prints it. */
export const spacedNumber = (typed: string) => {
  const digits = digitsOf(typed).slice(0, LONGEST_NUMBER)
  const gaps = brandOf(digits)?.gaps ?? USUAL_GAPS
  return [...digits].map((digit, index) => (gaps.includes(index) ? ` ${digit}` : digit)).join('')
}

/** Adds the slash that a number pad lacks. A pasted "3/2029" is left for the form's own tidying. */
export const slashedExpiry = (typed: string) =>
  typed.replace(
    /^(1[0-2]|0\d|1(?=[3-9])|[2-9])(\d+)$/,
    (_all, month: string, year: string) => `${month.padStart(2, '0')}/${year}`,
  )
