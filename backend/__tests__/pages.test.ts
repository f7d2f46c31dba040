import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import request from 'supertest'
import { buildApp } from '../src/app'
import { PAGE_NAMES } from '../src/config/settings'
import { publishPages } from '../src/services/pages/texts'
import { readPageTexts, writeDefaultPages } from '../src/setup/pages'
import { addApplicant, countStatuses } from './support/accounts'
import { addFleet, addUser, book, PASSWORD } from './support/fixtures'
import { minutesOn, NOW, useWorld } from './support/world'

const world = useWorld()

const versionIn = ({ text }) => text.match(/Version (\w+),/)[1]
const wordsOf = ({ text }) => text.replace(/<style>[^]*<\/style>|<[^>]+>/g, '').replace(/\s+/g, ' ')

/** A server that is started later on the same database, with other settings. */
const restartWith = async (changes) => {
  const deps = { ...world.deps, settings: { ...world.deps.settings, ...changes } }
  await publishPages(deps)
  return request(buildApp(deps))
}

test.each(PAGE_NAMES)(
  '/%s is a public page with every figure filled in, and links that all lead somewhere',
  async (page) => {
    const response = await world.get(`/${page}`)
    expect([response.status, response.type]).toEqual([200, 'text/html'])
    expect(wordsOf(response)).toContain('+592 200 0000')
    expect(response.text).not.toMatch(/\{\{|undefined|glove/)
    for (const [, link] of response.text.matchAll(/href="(?!tel:|data:)([^"]+)"/g)) {
      expect([link, (await world.get(`/${link}`)).status]).toEqual([link, 200])
    }
  },
)

test('the terms give the figures of the rules and the settings', async () => {
  const terms = wordsOf(await world.get('/terms'))
  for (const words of [
    'at least 21',
    'VAT at 14%',
    'plus 15%',
    'free until 60 minutes',
    'about 5 days',
    'DEMO-000000',
  ]) {
    expect(terms).toContain(words)
  }
  expect(wordsOf(await world.get('/privacy'))).toContain('a keyed digest of your licence number')
})

test('a changed figure makes a new version, and the old one stays readable', async () => {
  const before = await world.get('/terms')
  await world.setClock(minutesOn(48 * 60))
  const server = await restartWith({ holdDays: 9 })

  const [now, old] = [await server.get('/terms'), await server.get(`/terms?version=${versionIn(before)}`)]

  expect(wordsOf(now)).toMatch(/published on 14 Jan 2027.*about 9 days/)
  expect(wordsOf(old)).toMatch(/no longer in force.*about 5 days/)
  expect(now.text).toContain(`?version=${versionIn(before)}`)
  expect(versionIn(await server.get('/privacy'))).toBe(versionIn(await world.get('/privacy')))
  expect((await server.get('/terms?version=unknown')).status).toBe(404)
})

test('sign-up, Submit and Confirm each record the version that was accepted, and when', async () => {
  const [terms, privacy] = [versionIn(await world.get('/terms')), versionIn(await world.get('/privacy'))]
  const renter = await addApplicant(world)
  await world.post(`/reviews/${renter.id}/approve`, await addUser(world, { role: 'agent' }))
  const booking = await book(world, renter, (await addFleet(world)).order())

  const acceptedAt = NOW.toISOString()
  expect((await world.get('/me/export', renter)).body.acceptances).toEqual([
    { occasion: 'sign_up', page: 'terms', version: terms, acceptedAt },
    { occasion: 'sign_up', page: 'privacy', version: privacy, acceptedAt },
    { occasion: 'documents', page: 'privacy', version: privacy, acceptedAt },
  ])
  const later = await restartWith({ holdDays: 9 })
  const { body } = await later.get(`/bookings/${booking.id}`).auth(renter.token, { type: 'bearer' })
  expect(body).toMatchObject({ termsVersion: terms, createdAt: acceptedAt })
})

describe("the operator's own texts", () => {
  let folder
  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'rental-pages-'))
  })
  afterEach(() => rmSync(folder, { recursive: true }))

  const write = (name, content) => writeFileSync(join(folder, name), content)
  const start = (changes) => restartWith({ pageTexts: readPageTexts(folder), ...changes })

  test('replace a page, and neither they nor a setting can bring in markup', async () => {
    write(
      'terms.md',
      '## Ours\n\nFrom {{minAge}}, with {{operatorName}}. <script>alert(1)</script> [x](javascript:alert(1))',
    )
    const server = await start({ operator: { ...world.deps.settings.operator, name: '<b>*Cars* & Co</b>' } })
    const { text } = await server.get('/terms')
    expect(text).toContain('<h2>Ours</h2>\n<p>From 21, with &lt;b&gt;*Cars* &amp; Co&lt;/b&gt;. &lt;script&gt;')
    expect(text).not.toMatch(/<script|<b>|href="javascript/)
    expect(wordsOf(await server.get('/privacy'))).toContain('What we hold')
  })

  test('start as copies of the defaults, which make no new version however Windows saves them', async () => {
    writeDefaultPages(folder)
    const text = readFileSync(join(folder, 'terms.md'), 'utf8')
    rmSync(join(folder, 'terms.md'))
    write('Terms.MD', `\ufeff${text.replaceAll('\n', '\r\n')}`)
    expect(versionIn(await (await start()).get('/terms'))).toBe(versionIn(await world.get('/terms')))
  })

  test('are never overwritten by the defaults', () => {
    write('Terms.md', 'Ours')
    writeDefaultPages(folder)
    expect(readPageTexts(folder).terms).toBe('Ours')
  })

  test.each([
    ['term.md', 'Ours', 'It may hold only: terms.md'],
    ['terms.md', ' \n', 'is empty'],
    ['terms.md', Buffer.from('Caf\u00e9', 'latin1'), 'UTF-8'],
    ['terms.md', Buffer.from('Ours', 'utf16le'), 'UTF-8'],
    ['support.md', 'From {{minimumAge}}', /support\.md.*minimumAge[^]*It may name: .*minAge/],
    ['terms.md', 'From {{minAge', 'terms.md in PAGES_DIR cannot be used'],
  ])('stop the start when %s cannot be used', async (name, content, why) => {
    write(name, content)
    await expect(async () => start()).rejects.toThrow(why)
  })
})

describe('the deletion page', () => {
  const post = (email, password) => request(world.url).post('/delete-account').type('form').send({ email, password })
  const statusOf = async (who) => (await world.get('/me', who)).status

  let renter
  beforeEach(async () => {
    renter = await addUser(world)
  })

  test('deletes the account of whoever gives its email and password', async () => {
    expect(wordsOf(await post(` ${renter.email.toUpperCase()}`, PASSWORD))).toContain('Your account is deleted')
    expect(await statusOf(renter)).toBe(401)
    expect(wordsOf(await post(renter.email, PASSWORD))).toContain('deleted already')
  })

  test('says what is in the way, and keeps the typed address as text', async () => {
    await book(world, renter, (await addFleet(world)).order())
    const refused = await post(renter.email, PASSWORD)
    expect([refused.status, await statusOf(renter)]).toEqual([409, 200])
    expect(refused.text).toMatch(new RegExp(`role="alert">You have a booking[^]*value="${renter.email}"`))
    expect((await post('"><script>', 'x')).text).not.toContain('<script>')
  })

  test("shares sign-in's limit on wrong passwords", async () => {
    expect(await countStatuses(12, () => post(renter.email, 'wrong'))).toEqual({ 401: 10, 429: 2 })
    expect((await world.post('/auth/signin', null, { email: renter.email, password: PASSWORD })).status).toBe(429)
  })
})
