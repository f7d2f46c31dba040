import fc from 'fast-check'
import { createRedactor } from '../src'

const CONTACT = { email: 'jo+car@example.test', phone: '+5926117788' }

const redact = (name, text, extent = 'any word') => createRedactor({ ...CONTACT, names: [name] }, '#', extent)(text)

test.each([
  ['José D’Aguiar', "JOSE d'aguiar rang", '# rang'],
  ['Jose DAguiar', 'José’s fault', '#’s fault'],
  ['José D’Aguiar', 'Mr Daguiar, at the café', 'Mr #, at the café'],
  ['Ann-Marie J. Lee', 'Marie took a j. turn, ann marie j. lee said', '# took a j. turn, # said'],
  ['Ann Lee', 'Annual fleet check', 'Annual fleet check'],
  ['Иван Петров', 'звонил ПЕТРОВ', 'звонил #'],
  ['伟 王', '王先生打电话', '#先生打电话'],
  ['민수 김', '민수가 전화함', '#가 전화함'],
  ['A.* (b)', 'Any text (b)', 'Any text #'],
  ['Ann Lee', 'JO+CAR@example.test, +592 611-7788, (592) 6117788, 611 7788.', '#, #, #, #.'],
  ['Ann Lee', 'Invoice 61177880 and 16117788', 'Invoice 61177880 and 16117788'],
])('%s is taken out of "%s"', (name, text, redacted) => {
  expect(redact(name, text)).toBe(redacted)
})

test('with whole names only, a first name alone stays', () => {
  expect(redact('Ann Lee', 'Ann met ann  lee', 'whole names')).toBe('Ann met #')
})

test('any name goes, and text without the person is left exactly as it was', () => {
  const word = fc
    .string({ unit: fc.constantFrom(...'abéñßøЖж.*(\\'), minLength: 1, maxLength: 8 })
    .map((rest) => `Zq${rest}`)
  const otherText = fc.string({ unit: 'grapheme' }).filter((text) => !/[zq@\d]/i.test(text.normalize('NFKD')))
  fc.assert(
    fc.property(word, word, otherText, (first, last, text) => {
      expect(redact(`${first} ${last}`, text)).toBe(text)
      expect(redact(`${first} ${last}`, `From ${first} ${last}, today`)).toBe('From #, today')
    }),
    { seed: 592 },
  )
})
