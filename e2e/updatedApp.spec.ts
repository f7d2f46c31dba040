import { readFileSync } from 'node:fs'
import { inProject } from '../scripts/steps.js'
import { button } from './screens/account'
import { openTab, visibleText } from './screens/office'
import { releasedCache } from './support/releasedCache'
import { expect, openApp, test } from './support/test'

test('an app that is updated mid-rental opens what the first release saved, with no signal', async ({ page }) => {
  const released = JSON.parse(readFileSync(inProject('backend/__tests__/released/0.1.0.json'), 'utf8'))
  await page.goto('/health')
  await page.evaluate((saved) => Object.assign(localStorage, saved), {
    'saved-queries': releasedCache(released, 'one'),
    'clock-offset': Date.parse(released.now) - Date.now(),
  })
  await page.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) && !route.request().url().includes('/_expo/')
      ? route.abort()
      : route.fallback(),
  )
  await openApp(page, { id: 'one', token: 'from the first release' })
  await expect(visibleText(page, 'You are offline. Showing what was saved.')).toBeVisible()
  await openTab(page, 'My rentals')

  const cards = page.getByTestId('MyRentals').getByRole('button', { name: /Toyota Axio/ })
  for (const index of [0, 1]) {
    await cards.nth(index).click()
    await expect(button(page, 'Back')).toBeVisible()
    await expect(page.locator('body')).not.toContainText(/stopped working|NaN|undefined|Invalid date/)
    await button(page, 'Back').click()
  }
})
