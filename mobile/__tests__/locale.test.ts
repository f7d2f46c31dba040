import { expoModule } from './support/phone/registry'

const onPhoneFrom = (languageTag, digitGroupingSeparator) => {
  jest.resetModules()
  expoModule('ExpoLocalization', { getLocales: () => [{ languageTag, digitGroupingSeparator }] })
  return { ...require('@/lang/i18n'), ...require('@/utils/typedNumber') }
}

test.each(['en-GY', 'pt-BR', 'zh-Hans-CN', 'ar-EG-u-nu-latn'])(
  'a phone set to %s gets English, with its plurals',
  (tag) => {
    const { t } = onPhoneFrom(tag, ',')

    expect([t('common.retry'), t('booking.home.cars', { count: 1 }), t('booking.home.cars', { count: 2 })]).toEqual([
      'Retry',
      expect.stringMatching(/^1 car\b/),
      expect.stringMatching(/^2 cars/),
    ])
  },
)

test.each([
  ['pt-BR', '.', '1.048.210 km', 1_048_210],
  ['pt-BR', '.', '48,210', 48_210],
  ['pt-BR', '.', '48.21', NaN],
  ['de-CH', '’', '48’210', 48_210],
  ['en-GY', ',', '48.210', NaN],
])('on a phone set to %s, which groups digits by "%s", %s is %d', (tag, separator, typed, number) => {
  expect(onPhoneFrom(tag, separator).readWholeNumber(typed)).toBe(number)
})
