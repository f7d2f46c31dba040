import { readdirSync, readFileSync } from 'node:fs'
import { inProject } from '../scripts/steps.js'
import { expect, minutesOn, test } from './support/test'
import { auditScreen } from './tour/audit'
import { booking } from './tour/booking'
import { invoices, monthEnd } from './tour/books'
import { browsing } from './tour/browsing'
import { answeringClaims, claiming } from './tour/claims'
import { fleet } from './tour/fleet'
import { joining } from './tour/joining'
import { office } from './tour/office'
import { renting } from './tour/renting'
import { tourTools } from './tour/tools'

const WEEK = 7 * 24 * 60

const navigatorRoutes = () =>
  readdirSync(inProject('mobile/navigation'))
    .flatMap((file) => [
      ...readFileSync(inProject(`mobile/navigation/${file}`), 'utf8').matchAll(/\bscreen\(\s*'(\w+)'/g),
    ])
    .map(([, route]) => route)

// The longest test. Files start in alphabetical order, so this file's name keeps it from holding up the end of a run.
test('every screen is accessible in light and dark, and fits a small phone and large text', async ({
  newPhone,
  demo,
}) => {
  test.setTimeout(20 * 60_000)
  const visitedRoutes = new Set()
  const problems = []

  // Each part has a week of its own, so that none meets the bookings of another.
  for (const [week, part] of [
    joining,
    booking,
    office,
    renting,
    claiming,
    answeringClaims,
    browsing,
    fleet,
    ,
    invoices,
    monthEnd,
  ].entries()) {
    await test.step(part.name, async () => {
      const now = minutesOn(week * WEEK)
      await demo.setClock(now)
      const page = await newPhone()
      await part(tourTools(page, visitedRoutes, problems), demo, now)
      await page.close()
    })
  }

  expect(problems).toEqual([])
  expect([...visitedRoutes].sort()).toEqual(navigatorRoutes().sort())
})

test('the audit notices each kind of fault', async ({ browser }) => {
  const page = await browser.newPage()
  await page.setContent(`
    <style>@media (prefers-color-scheme: dark) { p { color: #eee } }</style>
    <p>Pale in the dark</p>
    <div role="button" style="height: 43px">Short</div>
    <div role="button" style="height: 44px"></div>
    <div style="height: 44px; cursor: pointer">Unmarked</div>
    <span dir="auto" style="font: 24px monospace">Unbreakably_long</span>
    <div dir="auto" style="width: 330px">Wide</div>`)

  const problems = (await auditScreen(page, 'Faulty')).join('\n')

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
