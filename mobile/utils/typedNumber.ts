import { withoutInvisibles } from '@rental/contract'
import { digitGroupingSeparator } from '@/config/locale'

const WHOLE_NUMBER = /^(?:G?Y?\$|GYD)?\s*(\d+|\d{1,3}(?:[,\s]\d{3})+)(?:\.00?)?\s*(?:GYD|km|m|%)?$/i
const DEGREES = /^(?:\+|([-−–]))?\s*(\d+(?:[.,]\d+)?)\s*°?\s*([NSEW])?$/i

const withCommas = (typed: string) =>
  typed.replace(/(\d)(\D)(?=\d{3}(?!\d))/g, (all, digit: string, mark: string) =>
    mark === digitGroupingSeparator ? `${digit},` : all,
  )

/**
 * Reads `12000`, `12,000`, `12 000` and `GY$12,000.00`. Anything ambiguous is NaN, such as `12.000` unless the phone
 * itself groups digits that way, as one from Brazil or Suriname does.
 */
export const readWholeNumber = (typed: string) => {
  const digits = WHOLE_NUMBER.exec(withCommas(withoutInvisibles(typed).trim()))?.[1]
  return Number(digits?.replace(/\D/g, ''))
}

/** Takes degrees as maps write them: `-58.16`, `−58,16` or `58.16° W`. */
export const readDegrees = (typed: string) => {
  const [, minus, degrees, side = ''] = DEGREES.exec(withoutInvisibles(typed).trim()) ?? []
  const sign = minus || /[SW]/i.test(side) ? -1 : 1
  return sign * Number(degrees?.replace(',', '.'))
}
