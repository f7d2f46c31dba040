import { readdirSync, readFileSync } from 'node:fs'
import { inProject } from '../scripts/steps.js'
import { expect, minutesOn, test } from './support/test'
import { booking } from './tour/booking'
import { inspect } from './tour/inspect'
import { joining } from './tour/joining'
import { office } from './tour/office'
import { renting } from './tour/renting'
import { visitorFor } from './tour/visitor'

const WEEK = 7 * 24 * 60

const navigatorRoutes = () =>
  readdirSync(inProject('mobile/navigation'))
    .flatMap((file) => [...readFileSync(inProject(`mobile/navigation/${file}`), 'utf8').matchAll(/\bscreen\('(\w+)'/g)])
    .map(([, route]) => route)

test('every screen is accessible in light and dark, and fits a small phone and large text', async ({
  newPhone,
  demo,
}) => {
  test.setTimeout(20 * 60_000)
  const visited = new Set()
  const problems = []

  // Each leg has a week of its own, so that none meets the bookings of another.
  for (const [week, leg] of [joining, booking, office, renting].entries()) {
    await test.step(leg.name, async () => {
      const now = minutesOn(week * WEEK)
      await demo.setClock(now)
      const page = await newPhone()
      await leg(visitorFor(page, visited, problems), demo, now)
      await page.close()
    })
  }

  expect(problems).toEqual([])
  expect([...visited].sort()).toEqual(navigatorRoutes().sort())
})

test('the inspection notices each kind of fault', async ({ browser }) => {
  const page = await browser.newPage()
  await page.setContent(`
    <style>@media (prefers-color-scheme: dark) { p { color: #eee } }</style>
    <p>Pale in the dark</p>
    <div role="button" style="height: 43px">Short</div>
    <div role="button" style="height: 44px"></div>
    <div style="height: 44px; cursor: pointer">Unmarked</div>
    <span dir="auto" style="font: 24px monospace">Unbreakably_long</span>
    <div dir="auto" style="width: 330px">Wide</div>`)

  const problems = (await inspect(page, 'Faulty')).join('\n')

  for (const problem of [
    'dark: color-contrast',
    'light: aria-command-name',
    '"Short" is',
    'has no label',
    '"Unmarked" has no role',
    '320 px: "Wide" overflows',
    '200% text: "Unbreakably_long" overflows',
  ]) {
    expect(problems).toContain(problem)
  }
  await page.close()
})
