import { createTranslator } from '../src'

const t = createTranslator({
  mail: { rejected: 'Dear %{name}: %{reason}' },
  cars: { one: '%{count} car', other: '%{count} cars' },
})

test('fills a nested sentence', () => {
  expect(t('mail.rejected', { name: 'A', reason: 'blurred' })).toBe('Dear A: blurred')
})

test('fills a sentence afresh each time', () => {
  expect(['A', 'B'].map((name) => t('mail.rejected', { name, reason: 'blurred' }))).toEqual([
    'Dear A: blurred',
    'Dear B: blurred',
  ])
})

test('what a user typed stays text', () => {
  expect(t('mail.rejected', { name: '%{reason} $& $1', reason: 'blurred' })).toBe('Dear %{reason} $& $1: blurred')
})

test('picks the plural', () => {
  expect([t('cars', { count: 1 }), t('cars', { count: 2 })]).toEqual(['1 car', '2 cars'])
})
