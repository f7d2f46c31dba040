import fc from 'fast-check'
import { email, formatPhone, licenseForm, newPassword, phone, profileForm, rejectForm, resetPasswordForm } from '../src'

const messageFor = (schema, typed) => schema.safeParse(typed).error?.issues[0].message

describe('a phone number', () => {
  test.each([
    '600 1234',
    '6001234',
    '600-1234',
    '600.1234',
    ' 600\u00a01234 ',
    '600\u20111234',
    '592 600 1234',
    '(592) 600-1234',
    '+592-600-1234',
    '(+592) 600 1234',
    '00592 600 1234',
    '011 592 600 1234',
    '001 592 600 1234',
    '\u202d+592 600 1234\u202c',
    '＋５９２６００１２３４',
  ])('typed or pasted as %j is the same number', (typed) => {
    expect(phone.parse(typed)).toBe('+5926001234')
  })

  test.each([
    ['225 1234', '+5922251234'],
    ['+1 (212) 555-0123', '+12125550123'],
    ['+44 (0)7911 123456', '+447911123456'],
    ['0044 7911 123456', '+447911123456'],
    ['+44 7700 900123', '+447700900123'],
    ['+1 555 123 4567', '+15551234567'],
  ])('%s is stored as %s, and can be typed back as it is shown', (typed, stored) => {
    expect([phone.parse(typed), phone.parse(formatPhone(stored))]).toEqual([stored, stored])
  })

  test.each([
    '600 123',
    '600 12345',
    '60O 1234',
    '212 555 0123',
    '+1 212 555 012',
    '+44 7911',
    '001 592 600 123',
    '600 1234 or 611 2233',
    '600 1234/611 2233',
  ])('%j gets a message, not a guess', (typed) => {
    expect(messageFor(phone, typed)).toContain('country code')
  })
})

describe('an email address', () => {
  test.each([
    [' Name@Example.COM\n', 'name@example.com'],
    ["\u00a0o'neil+car@mail.co.gy", "o'neil+car@mail.co.gy"],
  ])('%j is read as %s', (typed, read) => {
    expect(email.parse(typed)).toBe(read)
  })

  test.each([
    'name',
    'name@example',
    'na me@example.com',
    'name@example..com',
    'a@example.com,b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('%j is refused', (typed) => {
    expect(messageFor(email, typed)).toContain('such as name@example.com')
  })
})

describe('a name', () => {
  const { firstName } = profileForm.shape

  test.each([
    ['  Mary   Ann ', 'Mary Ann'],
    ['Jose\u0301', 'José'],
    ['प्रिया', 'प्रिया'],
    ['محمد', 'محمد'],
    ["D'Éon-Li", "D'Éon-Li"],
    ['A\r\nB', 'A B'],
  ])('%j is kept as %s', (typed, kept) => {
    expect(firstName.parse(typed)).toBe(kept)
  })

  test('that is accepted is one line, and is not changed by being saved again', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 30 }), (typed) => {
        const { success, data } = firstName.safeParse(typed)
        return !success || (firstName.parse(data) === data && !/[\n\r\0]/.test(data))
      }),
      { seed: 1, numRuns: 500 },
    )
  })
})

test('a password keeps its spaces, and has 8 to 200 characters', () => {
  expect(newPassword.parse(' spaces ')).toBe(' spaces ')
  expect([7, 200, 201].map((length) => messageFor(newPassword, 'x'.repeat(length)))).toEqual([
    'Use at least 8 characters.',
    undefined,
    'Use at most 200 characters.',
  ])
})

test.each(['012345', ' 012 345 ', '012-345'])('a reset code typed as %j keeps its leading zero', (typed) => {
  expect(resetPasswordForm.shape.code.parse(typed)).toBe('012345')
})

test.each(['01/02/2030', '2030-02-30', '30-01-02', '0030-01-02', '2030-01-02T00:00:00Z'])(
  'a licence expiry of %s is refused, not guessed',
  (typed) => {
    expect(messageFor(licenseForm.shape.licenseExpiry, typed)).toBe('Enter a real date.')
  },
)

test('a reason keeps its lines, and cannot be blank', () => {
  expect(rejectForm.parse({ reason: ' Too dark.\nCut off. ' })).toEqual({ reason: 'Too dark.\nCut off.' })
  expect(messageFor(rejectForm, { reason: ' \n\t' })).toBe('This is required.')
})
