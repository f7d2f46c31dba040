import type { office } from '@/lang/en/office'
import { readDegrees, readWholeNumber } from '@/utils/typedNumber'

/** A form's inputs, all as text. */
export type Typed = Record<string, string>

export interface Field {
  name: keyof typeof office.fields
  /** A `price` is before VAT, and shown to renters with it. */
  kind: 'text' | 'whole' | 'price' | 'degrees' | 'date' | 'yesNo' | 'choice' | 'station' | 'photo'
  options?: { value: string; label: string }[]
  hint?: string
  /** For a new record. */
  initial?: string
  /** Left empty, it is sent as null. */
  optional?: boolean
  shownWhen?: (typed: Partial<Typed>) => boolean
}

const READERS: Partial<Record<Field['kind'], (text: string) => unknown>> = {
  whole: readWholeNumber,
  price: readWholeNumber,
  degrees: readDegrees,
  yesNo: (text) => text === 'true',
}

export const shownFields = (fields: Field[], typed: Partial<Typed>) =>
  fields.filter(({ shownWhen }) => shownWhen?.(typed) ?? true)

export const typedFrom = (fields: Field[], record?: Partial<Record<Field['name'], unknown>>): Typed =>
  Object.fromEntries(fields.map(({ name, initial }) => [name, String((record ? record[name] : initial) ?? '')]))

export const bodyFrom = (fields: Field[], typed: Typed): Record<string, unknown> =>
  Object.fromEntries(
    fields.map(({ name, kind, optional, shownWhen }) => {
      const text = typed[name] ?? ''
      if (shownWhen?.(typed) === false || (optional && !text.trim())) {
        return [name, null]
      }
      return [name, READERS[kind]?.(text) ?? (text || undefined)]
    }),
  )

/** Only what was changed is sent, so that an edit does not undo what a colleague saved meanwhile. */
export const changesBetween = (before: Record<string, unknown>, after: Record<string, unknown>) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => value !== before[name]))
