interface Person {
  /** Every full name that they have gone by. */
  names: string[]
  email: string
  /** In E.164. */
  phone: string
}

// These scripts put no spaces between words, so a name in them has no edge to look for.
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u

const APOSTROPHES = "'’ʼ`"
const LOCAL_DIGITS = 7
const NOT_IN_WORD = ['(?<![\\p{L}\\p{N}\\p{M}])', '(?![\\p{L}\\p{N}\\p{M}])']

const escape = (text: string) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')

const characterPattern = (character: string) =>
  APOSTROPHES.includes(character) ? `[${APOSTROPHES}]?` : `${escape(character)}\\p{M}*`

/** Matches the word with or without its accents and apostrophes. */
const wordPattern = (word: string) => [...word.normalize('NFD').replace(/\p{M}/gu, '')].map(characterPattern).join('')

const wordsOf = (name: string) => name.split(/[\s-]+/).filter((word) => /\p{L}/u.test(word))

const namePattern = (words: string[]) => {
  const pattern = words.map(wordPattern).join('[\\s-]*')
  return UNSPACED.test(words.join('')) ? pattern : NOT_IN_WORD.join(pattern)
}

/** Its last seven digits, with as much of its prefix as is written, however they are spaced. */
const phonePattern = (phone: string) => {
  const digits = [...phone.replace(/\D/g, '')].map((digit) => `${digit}[\\s().-]*`)
  const prefix = digits.slice(0, -LOCAL_DIGITS).map((digit) => `(?:${digit})?`)
  const lastDigit = phone.slice(-1)
  return `(?<!\\d)[+(]*${[...prefix, ...digits.slice(-LOCAL_DIGITS, -1), lastDigit].join('')}(?!\\d)`
}

/**
 * Gives a function that puts `mark` wherever a text names the person, in any case and with or without accents.
 * With `any word`, a first name or a surname alone counts too.
 */
export const createRedactor = (person: Person, mark: string, extent: 'any word' | 'whole names') => {
  const names = person.names.map(wordsOf).filter((words) => words.length > 0)
  const isInitial = (word: string) => [...word.replace('.', '')].length === 1 && !UNSPACED.test(word)
  const singleWords = extent === 'any word' ? names.flat().filter((word) => !isInitial(word)) : []
  const patterns = [
    escape(person.email),
    phonePattern(person.phone),
    ...names.map(namePattern),
    ...singleWords.map((word) => namePattern([word])),
  ]
  const anyOfThem = new RegExp(patterns.join('|'), 'giu')
  return (text: string) => {
    const decomposed = text.normalize('NFD')
    const redacted = decomposed.replace(anyOfThem, () => mark)
    return redacted === decomposed ? text : redacted.normalize()
  }
}
