import { expect } from '@playwright/test'
import { auditScreen } from './audit'

const PAST_COMMAND_TIMEOUT = { timeout: 45_000 }
const REFUSAL = { status: 400, json: { code: 'invalid', message: 'The server turned this down.' } }

const isScreenData = (request) =>
  request.method() === 'GET' && request.resourceType() === 'xhr' && !/\/(health|me|media)\b/.test(request.url())

/** The helpers for one part of the tour. They add to `problems`. */
export const tourTools = (page, problems) => {
  const screenOf = (route) => page.getByTestId(route).filter({ visible: true })

  /** Waits for `landmark`, a text or a locator, on the screen of `route`, and audits it: staff's on a laptop too. */
  const checkScreen = async (route, state, landmark) => {
    await expect(screenOf(route)).toBeVisible()
    const locator = typeof landmark === 'string' ? page.getByText(landmark) : landmark
    await expect(locator.filter({ visible: true }).first()).toBeVisible(PAST_COMMAND_TIMEOUT)
    const onLaptop = (await page.getByTestId('Office').count()) > 0
    problems.push(...(await auditScreen(page, `${route} ${state}`, { onLaptop })))
  }

  const offline = async (work) => {
    await page.context().setOffline(true)
    await work()
    await page.context().setOffline(false)
    await expect(page.getByText('You are offline')).toHaveCount(0)
  }

  /**
   * Opens a screen through its loading, failed and offline states. All screens share those states' components, so only
   * some are `audited` in them.
   */
  const openThroughFailures = async (route, open, { audited = false } = {}) => {
    const expectState = (state, landmark) =>
      audited ? checkScreen(route, state, landmark) : expect(landmark.first()).toBeVisible()
    let refuse
    const refused = new Promise((resolve) => (refuse = resolve))
    const delayThenRefuse = (call) =>
      isScreenData(call.request()) ? refused.then(() => call.fulfill(REFUSAL)) : call.fallback()

    await page.route('**', delayThenRefuse)
    await open()
    await expectState('loading', screenOf(route).getByRole('progressbar', { name: 'Loading' }))
    refuse()
    await expectState('failed', screenOf(route).getByText('This did not load'))
    await offline(async () => {
      await page.unroute('**', delayThenRefuse)
      await expect(screenOf(route).getByText('You are offline')).toBeVisible()
      await screenOf(route).getByRole('button', { name: 'Retry' }).first().click()
      await expectState('offline', screenOf(route).getByText('No connection'))
    })
  }

  return { page, checkScreen, offline, openThroughFailures }
}
