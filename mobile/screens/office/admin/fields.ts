import type { office } from '@/lang/en/office'
import { readDegrees, readWholeNumber } from '@/utils/typedNumber'

/** A form's inputs, all as text. */
export type FormValues = Record<string, string>

export interface Field {
  name: keyof typeof office.fields
  /** A `price` is before VAT, and shown to renters with it. */
  kind: 'text' | 'paragraph' | 'whole' | 'price' | 'degrees' | 'date' | 'yesNo' | 'choice' | 'station' | 'photo'
  options?: { value: string; label: string }[]
  hint?: string
  /** For a new record. */
  initial?: string
  /** Left empty, it is sent as null. */
  optional?: boolean
  /** Its share of the width of the wide table. Left out, it is not a column. */
  listed?: number
  /** On a wide window, the form's second column begins with it. */
  startsColumn?: boolean
  shownWhen?: (values: Partial<FormValues>) => boolean
}

const PARSERS: Partial<Record<Field['kind'], (text: string) => unknown>> = {
  whole: readWholeNumber,
  price: readWholeNumber,
  degrees: readDegrees,
  yesNo: (text) => text === 'true',
}

export const shownFields = (fields: Field[], values: Partial<FormValues>) =>
  fields.filter(({ shownWhen }) => shownWhen?.(values) ?? true)

export const toFormValues = (fields: Field[], record?: Partial<Record<Field['name'], unknown>>): FormValues =>
  Object.fromEntries(fields.map(({ name, initial }) => [name, String((record ? record[name] : initial) ?? '')]))

export const toRequestBody = (fields: Field[], values: FormValues): Record<string, unknown> =>
  Object.fromEntries(
    fields.map(({ name, kind, optional, shownWhen }) => {
      const text = values[name] ?? ''
      const hidden = shownWhen?.(values) === false
      const leftEmpty = optional && !text.trim()
      if (hidden || leftEmpty) {
        return [name, null]
      }
      return [name, PARSERS[kind]?.(text) ?? (text || undefined)]
    }),
  )
