import { readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'
import { readEnvironment, serverEnvironment, SETTING_NAMES } from '../src/config/environment'
import { inBackend } from '../src/config/paths'
import { COMPLETE_SETTINGS } from './support/settings'

const read = (changes) => readEnvironment(serverEnvironment, { ...COMPLETE_SETTINGS, ...changes })

const complaintsAbout = (environment) => {
  try {
    readEnvironment(serverEnvironment, environment)
    return []
  } catch (error) {
    return error.message
      .split('\n')
      .slice(1)
      .map((line) => line.trim().split(' ')[0])
  }
}

const example = readFileSync(inBackend('.env.example'), 'utf8')

test('one start lists every setting that the example leaves blank', () => {
  const blank = Object.entries(parseEnv(example))
    .filter(([, value]) => !value)
    .map(([name]) => name)
  expect(blank.length).toBeGreaterThan(15)
  expect(complaintsAbout(parseEnv(example)).sort()).toEqual(blank.sort())
})

test('the example and the manual name every setting', () => {
  const manual = readFileSync(inBackend('../docs/settings.md'), 'utf8')
  expect(
    SETTING_NAMES.filter((name) => !new RegExp(`^#?${name}=`, 'm').test(example) || !manual.includes(`\`${name}\``)),
  ).toEqual([])
})

test.each([
  ['SECRET', 'short'],
  ['PHOTO_KEY', 'g'.repeat(64)],
  ['OLD_PHOTO_KEY', 'ab'.repeat(31)],
  ['DATABASE_URL', 'postgres://rental:pa#ss@localhost/rental'],
  ['DATABASE_URL', 'postgres://rental:pa/ss@localhost/rental'],
  ['DATABASE_URL', 'mysql://localhost/rental'],
  ['POWERTRANZ_URL', 'http://gateway.example.com'],
  ['POWERTRANZ_URL', 'http://localhost.example.com'],
  ['PUBLIC_URL', 'rental.example.com'],
  ['PORT', 'eighty'],
  ['REQUESTS_PER_MINUTE', '60'],
  ['SUPPORT_PHONE', '12'],
  ['MAIL_FROM', 'Rental <hello@example.com>'],
  ['UNLOCK_REPLY', '('],
  ['LOCK_COMMAND', COMPLETE_SETTINGS.UNLOCK_COMMAND],
  ['SMTP_SECURITY', 'ssl'],
])('%s=%s is refused by name', (name, value) => {
  expect(complaintsAbout({ ...COMPLETE_SETTINGS, [name]: value })).toEqual([name])
})

test('settings that go together are asked for together', () => {
  expect(complaintsAbout({ ...COMPLETE_SETTINGS, SMTP_USER: 'rental' })).toEqual(['SMTP_PASSWORD'])
  expect(complaintsAbout({ ...COMPLETE_SETTINGS, S3_ENDPOINT: 'https://s3.example.com', S3_BUCKET: 'photos' })).toEqual(
    ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY', 'PHOTO_DIR'],
  )
})

test("the starter block needs all its settings, and texts other than the doors'", () => {
  expect(complaintsAbout({ ...COMPLETE_SETTINGS, STARTER_BLOCK_COMMAND: COMPLETE_SETTINGS.UNLOCK_COMMAND })).toEqual([
    'STARTER_BLOCK_REPLY',
    'STARTER_UNBLOCK_COMMAND',
    'STARTER_UNBLOCK_REPLY',
    'STARTER_BLOCK_COMMAND',
  ])
})

test('a refusal never quotes a value', () => {
  expect(() => read({ SECRET: 'hunter2', DATABASE_URL: 'hunter2' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  )
})

test('values are read as people type them, and the defaults are the careful ones', () => {
  expect(
    read({ PUBLIC_URL: ' https://rental.example.com/ ', SUPPORT_PHONE: '600-1234', POWERTRANZ_3DS: 'ON', PORT: '' }),
  ).toMatchObject({
    PUBLIC_URL: 'https://rental.example.com',
    SUPPORT_PHONE: '+5926001234',
    POWERTRANZ_3DS: 'on',
    PORT: 4000,
    HOST: '127.0.0.1',
    METRICS_HOST: '127.0.0.1',
    SMTP_SECURITY: 'starttls',
    WEB_ORIGINS: [],
  })
})

test('the claims that bear VAT are a list, or none', () => {
  const kinds = (CLAIMS_WITH_VAT) => read({ CLAIMS_WITH_VAT }).CLAIMS_WITH_VAT
  expect(['', 'Damage, fine', 'none'].map(kinds)).toEqual([['fuel', 'cleaning'], ['damage', 'fine'], []])
  expect(() => kinds('fuel,tolls')).toThrow('CLAIMS_WITH_VAT must be one of')
})
