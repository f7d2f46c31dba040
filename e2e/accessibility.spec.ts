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

const PARTS = [joining, booking, renting, office, fleet, browsing, claiming, answeringClaims, invoices, monthEnd]

/** The routes that a folder's files give to one function. */
const routesIn = (folder, call) => {
  const code = readdirSync(inProject(folder)).map((file) => readFileSync(inProject(`${folder}/${file}`), 'utf8'))
  return [...new Set(code.join('').match(new RegExp(`(?<=\\b${call}\\(\\s*')\\w+`, 'g')))].sort()
}

// The longest tests. Files start in alphabetical order, so these do not hold up the end of a run.
for (const part of PARTS) {
  test(`${part.name}: each screen is accessible in light and dark, and fits a small phone and large text`, async ({
    page,
    demo,
  }) => {
    test.setTimeout(10 * 60_000)
    const problems = []
    await part(tourTools(page, problems), demo, minutesOn(0))
    expect(problems).toEqual([])
  })
}

test('the tour checks every screen that the navigator has', () => {
  const routes = routesIn('mobile/navigation', 'screen')
  expect(routes).toContain('Pay')
  expect(routesIn('e2e/tour', 'checkScreen')).toEqual(routes)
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
