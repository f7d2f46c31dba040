import { I18n } from 'i18n-js'

interface Plural {
  one: string
  other: string
}

/** Every dotted path to a sentence, so that a missing key is a type error. */
export type TextKey<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | Plural ? Key : `${Key}.${TextKey<Texts[Key]>}`
}[keyof Texts & string]

export type TextValues = Record<string, string | number>

const PLACEHOLDER = /%\{(\w+)\}/g

export const createTranslator = <Texts extends object>(english: Texts) => {
  const i18n = new I18n({ en: english })
  // The library fills placeholders one after another, so it would expand a "%{name}" that a user typed.
  i18n.interpolate = (_i18n, sentence, values) =>
    sentence.replace(PLACEHOLDER, (placeholder, name: string) => String(values[name] ?? placeholder))

  return (key: TextKey<Texts>, values?: TextValues): string => i18n.t(key, values)
}
