import { withoutInvisibles } from '@rental/contract'
import { and, sql } from 'drizzle-orm'
import { users } from '../models/users'

const MOST_INDEXED_WORDS = 2

// A migration makes this column, its trigram index and the function `search_form`.
const searchText = sql`${users}.search_text`

const isPhoneNumber = (text: string) => /^[\d\s()+.\p{Pd}]+$/u.test(text) && /\d/.test(text)

/** A stored number has none of the prefixes with which a whole one is dialled. */
const phoneDigits = (text: string) => text.replace(/\D/g, '').replace(/^(011|00?)(?=\d{9})/, '')

const wordsOf = (typed: string) => {
  // NFKC would make a space of the accent that some keyboards give for an apostrophe.
  const text = typed.replaceAll('´', "'").normalize('NFKC')
  const visible = withoutInvisibles(text)
  return isPhoneNumber(visible) ? [phoneDigits(visible)] : text.split(/[\s,\p{Pd}\p{Default_Ignorable_Code_Point}]+/u)
}

const contains = (word: string) => sql`search_form(${`%${word.replace(/[\\%_]/g, '\\$&')}%`})`

/** Given a word with no three letters or digits in a row, the index would be read from end to end. */
const hasTrigram = (word: string) => /[\p{L}\p{N}]{3}/u.test(word)

/** Whether every typed word is in a user's name, validated name, email or phone. It reads no index. */
export const userHasWords = (typed: string) =>
  sql`${searchText} like all(array[${sql.join(wordsOf(typed).map(contains), sql`, `)}])`

/** The same, in a form that finds the users through the index. */
export const usersWithWords = (typed: string) => {
  const indexed = wordsOf(typed).filter(hasTrigram).slice(0, MOST_INDEXED_WORDS)
  return and(...indexed.map((word) => sql`${searchText} like ${contains(word)}`), userHasWords(typed))
}
