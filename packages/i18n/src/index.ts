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

// The library fills placeholders one after another, so it would expand a "%{name}" that a user typed.
const fill = (sentence: string, values: TextValues) =>
  sentence.replace(PLACEHOLDER, (placeholder, name: string) => String(values[name] ?? placeholder))

/** A locale with no texts of its own gets the English ones. `Later` are texts that `addTexts` will bring. */
export const createTranslator = <Texts extends object, Later extends object = object>(
  english: Texts,
  locale = 'en',
) => {
  const i18n = new I18n({ en: english }, { locale, enableFallback: true })
  i18n.interpolate = (_i18n, sentence, values) => fill(sentence, values)

  // Looking a sentence up takes far longer than filling it in, and only a count changes which one is found.
  const sentences = new Map<string, string>()
  const sentenceOf = (key: string) => {
    const sentence = sentences.get(key) ?? i18n.t<string>(key)
    sentences.set(key, sentence)
    return sentence
  }

  const translate = (key: TextKey<Texts & Later>, values?: TextValues): string => {
    if (!values) {
      return sentenceOf(key)
    }
    return 'count' in values ? i18n.t(key, values) : fill(sentenceOf(key), values)
  }

  return Object.assign(translate, { addTexts: (more: Later) => i18n.store({ en: more }) })
}
