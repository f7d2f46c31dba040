import { formatNumber } from '@rental/rules'
import * as z from 'zod'
import { t } from './lang/i18n'

// Control characters other than line breaks and tabs, and halves of surrogate pairs. PostgreSQL refuses some.
const UNPRINTABLE = /[^\P{Cc}\n\r\t]|\p{Cs}/u

/**
 * Copying from a contact card, a chat or an email often brings invisible characters along. Names keep theirs, as some
 * scripts are spelled with joiners, and so do passwords.
 */
export const withoutInvisibles = (pasted: string) => pasted.replace(/\p{Default_Ignorable_Code_Point}/gu, '')

/** Trimmed, and may be empty. */
export const paragraph = (max: number) =>
  z
    .string(t('required'))
    .trim()
    .max(max, t('tooLong', { max }))
    .refine((value) => !UNPRINTABLE.test(value), t('notText'))

const isVisible = (text: string) => withoutInvisibles(text).trim() !== ''

/** One line that is not blank, with its spacing tidied. */
export const line = (max: number) =>
  paragraph(max)
    .overwrite((value) => value.replace(/\s+/g, ' ').normalize())
    .refine(isVisible, t('required'))

/** A line that identifies something, such as a licence number or a plate, so nothing in it may be invisible. */
export const identifier = (max: number) => z.string(t('required')).overwrite(withoutInvisibles).pipe(line(max))

export const reason = paragraph(500).refine(isVisible, t('required'))

export const id = z.string(t('required')).regex(/^[\w-]{1,64}$/, t('id'))

export const wholeNumber = (min: number, max: number) => {
  const message = t('wholeNumber', { min: formatNumber(min), max: formatNumber(max) })
  return z.int(message).min(min, message).max(max, message)
}

const numberBetween = (min: number, max: number) => {
  const message = t('number', { min, max })
  return z.number(message).min(min, message).max(max, message)
}

/** A number in a query string. */
export const queryNumber = (min: number, max: number) =>
  z.coerce.number<number>(t('wholeNumber', { min, max })).pipe(wholeNumber(min, max))

export const oneOf = <const Choices extends readonly string[]>(choices: Choices) =>
  z.enum(choices, t('oneOf', { choices: choices.join(', ') }))

/** A price that staff set, in whole GYD. */
export const price = wholeNumber(0, 10_000_000)

/** A computed sum, in whole GYD. */
export const amount = z.int()

export const latitude = numberBetween(-90, 90)
export const longitude = numberBetween(-180, 180)

export const point = z.object({ lat: latitude, lng: longitude })

export const position = z.object({ ...point.shape, accuracyM: numberBetween(0, 10_000_000) }, t('required'))

const inThisEra = (iso: string) => iso >= '1900' && iso < '2200'

export const calendarDate = z
  .string(t('required'))
  .overwrite(withoutInvisibles)
  .trim()
  .check(z.iso.date(t('date')))
  .refine(inThisEra, t('date'))

const isoText = z.union(
  [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
  t('instant'),
)

export const instant = z
  .codec(
    // An offset's "+" arrives as a space from a query string that was not escaped.
    z
      .string(t('instant'))
      .overwrite((value) => value.trim().replace(/ (?=\d\d:\d\d$)/, '+'))
      .pipe(isoText)
      .refine(inThisEra, t('instant')),
    z.date(),
    { decode: (iso) => new Date(iso), encode: (date) => date.toISOString() },
  )
  .meta({ format: 'date-time' })

export const MAX_PAGE = 200

export const pageQuery = z.object({
  cursor: z.string().max(400).optional(),
  limit: queryNumber(1, MAX_PAGE).default(50),
})

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() })

export const allDifferent = (values: unknown[]) => new Set(values).size === values.length

export const refusal = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  distanceM: z.number().optional(),
  /** With `second_step_setup`: what an authenticator app needs, as a key to type and as a link to open. */
  authenticator: z.object({ key: z.string(), link: z.string() }).optional(),
})

export type RefusalBody = z.input<typeof refusal>
