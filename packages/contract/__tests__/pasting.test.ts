import {
  calendarDate,
  cardForm,
  carForm,
  email,
  emailCodeForm,
  licenseForm,
  newPassword,
  phone,
  profileForm,
  reason,
} from '../src'

// A variation selector, a zero-width space, direction marks, a soft hyphen, a word joiner and a byte order mark.
const INVISIBLES = ['\ufe0d', '\u200b', '\u200e', '\u202a', '\u2066', '\u00ad', '\u2060', '\ufeff']

test.each([
  ['phone number', phone, '600 1234'],
  ['email address', email, 'ann@example.test'],
  ['code', emailCodeForm.shape.code, '123456'],
  ['date', calendarDate, '1990-05-26'],
  ['licence number', licenseForm.shape.licenseNumber, 'DL 4471'],
  ['plate', carForm.shape.plate, 'pab 1234'],
  ["tracker's id", carForm.shape.deviceId, '350000000000001'],
  ['card number', cardForm.shape.number, '4242 4242 4242 4242'],
  ["card's expiry", cardForm.shape.expiry, '12/35'],
  ['security code', cardForm.shape.cvv, '123'],
])('a pasted %s reads the same with an invisible character anywhere in it', (_what, schema, clean) => {
  for (const invisible of INVISIBLES) {
    for (let at = 0; at <= clean.length; at += 1) {
      expect(schema.parse(clean.slice(0, at) + invisible + clean.slice(at))).toBe(schema.parse(clean))
    }
  }
})

test('a name keeps the joiners that spell it, and a password keeps everything', () => {
  const persian = 'علی\u200cرضا'
  expect([profileForm.shape.firstName.parse(persian), newPassword.parse('pass\u200bword')]).toEqual([
    persian,
    'pass\u200bword',
  ])
})

test('a name or a reason of invisible characters alone is blank', () => {
  for (const schema of [profileForm.shape.firstName, reason]) {
    expect(schema.safeParse('\u200b \u2060').error.issues).toMatchObject([{ message: 'This is required.' }])
  }
})
