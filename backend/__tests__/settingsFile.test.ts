import fc from 'fast-check'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { inBackend } from '../src/config/paths'
import { loadSettingsFile, parseSettings } from '../src/config/settingsFile'

const folder = mkdtempSync(join(tmpdir(), 'settings-'))
const file = join(folder, 'rental.env')
afterAll(() => rmSync(folder, { recursive: true }))

const load = (content, settings = {}) => {
  writeFileSync(file, content)
  return { warnings: loadSettingsFile(file, settings), settings }
}

test.each([
  ['a line of spaces', 'HOST=here\n   \nPORT=80\n'],
  ['a line of tabs, and an indented comment', 'HOST=here\n\t\n  # PORT=1\nPORT=80'],
  ["Windows' line ends and byte order mark", '\uFEFFHOST=here\r\n\r\nPORT=80\r\n'],
  ['carriage returns alone', 'HOST=here\rPORT=80'],
  ['spaces around everything', '  HOST = here  \nPORT\t=\t80'],
  ['pasted invisible characters', '\u200BHOST=\u00A0here\u200E\n\u00A0\nPORT=80'],
  ['export and small letters', 'export HOST=here\nport=80'],
  ['quotes of every kind', "HOST=“here”\nPORT='80' # it's \"open\""],
  ['comments after values', 'HOST=here # this machine\nPORT="80"# the usual one\nSECRET= # to do'],
  ['a filled line above the blank one of the example', 'HOST=here\nPORT=\nHOST=\nPORT=80'],
])('a file with %s is read as meant', (_what, content) => {
  expect(load(content)).toEqual({ settings: { HOST: 'here', PORT: '80' }, warnings: [] })
})

test.each(['pa#ss', '#pass', 'pass#', 'pa$$word', 'a=b==', 'pa"ss', "it's", 'pa\\nss', 'two words', 'пароль'])(
  'the password %s is read whole, with quotes or without',
  (password) => {
    for (const typed of [password, `'${password}'`]) {
      expect(load(`SMTP_PASSWORD=${typed}\nPORT=80`).settings).toEqual({ SMTP_PASSWORD: password, PORT: '80' })
    }
  },
)

test('any password of visible characters is read whole in single quotes, and never costs the next setting', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'a1#$\'"`\\=n'), minLength: 1 }), (password) => {
      expect(parseSettings(`SMTP_PASSWORD='${password}'\nPORT=80`).settings).toEqual({
        SMTP_PASSWORD: password,
        PORT: '80',
      })
      expect(parseSettings(`SMTP_PASSWORD=${password}\nPORT='80'`).settings.PORT).toBe('80')
    }),
    { seed: 592, numRuns: 1000 },
  )
})

test('a quoted value may have several lines', () => {
  for (const lineBreak of ['\n', '\r\n', '\\n']) {
    expect(load(`OPERATOR_ADDRESS="Lot # 12${lineBreak}Georgetown"\nPORT=80`).settings).toEqual({
      OPERATOR_ADDRESS: 'Lot # 12\nGeorgetown',
      PORT: '80',
    })
  }
})

test('every line that could be misread is named at once, without its value', () => {
  const lines = [
    'OPERATOR_ADDRESS=Lot # 12 hunter2',
    'SMTP_PASSWORD=hunter2 #x',
    'SECRET="hunter2',
    'HOST="here"',
    'PORT: hunter2',
  ]
  expect(() => load(lines.join('\n'))).toThrow(
    /line 1: OPERATOR_ADDRESS has a #.*quotes\n.*line 2: SMTP_PASSWORD has a #.*\n.*line 3: SECRET opens a quote.*\n.*line 5 is neither/,
  )
  expect(parseSettings(lines.join('\n')).problems.join()).not.toContain('hunter2')
})

test('a mistyped name and a setting given twice are warned of', () => {
  expect(load('POWERTRANZ_3D=off\nPORT=80\nPORT=81')).toMatchObject({
    settings: { PORT: '81' },
    warnings: [
      expect.stringMatching(/line 1: POWERTRANZ_3D is not a setting/),
      expect.stringMatching(/line 3: PORT is set again/),
    ],
  })
})

test('the environment wins, unless it is blank', () => {
  expect(load('HOST=file\nPORT=80', { HOST: 'given', PORT: ' ' }).settings).toEqual({ HOST: 'given', PORT: '80' })
})

test('a file that is missing, or is not UTF-8, is refused with the cause', () => {
  expect(() => loadSettingsFile(join(folder, 'none'), {})).toThrow('no such file')
  expect(() => load(Buffer.from('\uFEFFPORT=80', 'utf16le'))).toThrow('Save it as UTF-8')
  expect(() => load(Buffer.from('OPERATOR_NAME=Café Cars', 'latin1'))).toThrow('Save it as UTF-8')
})

test('the example is read without a warning', () => {
  expect(load(readFileSync(inBackend('.env.example')))).toEqual({
    settings: { KEY_HINT: 'The key is in the glove box.' },
    warnings: [],
  })
})
