import { expect } from '@playwright/test'
import { inspect } from './inspect'

const LONGER_THAN_A_CAR = { timeout: 45_000 }
const REFUSAL = { status: 400, json: { code: 'invalid', message: 'The server turned this down.' } }

const isData = (request) =>
  request.method() === 'GET' && request.resourceType() === 'xhr' && !/\/(health|me|media)\b/.test(request.url())

/** What each leg of the tour is handed. It notes the routes seen in `visited`, and what is wrong with them in `problems`. */
export const visitorFor = (page, visited, problems) => {
  const screenOf = (route) => page.getByTestId(route).filter({ visible: true })

  /** Waits for `sign`, a text or a locator, on the screen of `route`, and inspects it. */
  const stop = async (route, state, sign) => {
    await expect(screenOf(route)).toBeVisible()
    await expect(
      (typeof sign === 'string' ? page.getByText(sign) : sign).filter({ visible: true }).first(),
    ).toBeVisible(LONGER_THAN_A_CAR)
    visited.add(route)
    problems.push(...(await inspect(page, `${route} ${state}`)))
  }

  const offline = async (work) => {
    await page.context().setOffline(true)
    await work()
    await page.context().setOffline(false)
    await expect(page.getByText('You are offline')).toHaveCount(0)
  }

  /** Opens a screen whose data is slow, then refused, then out of reach, and then arrives. Those states are shared, so only some screens are `inspected` in them. */
  const openBadly = async (route, open, { inspected = false } = {}) => {
    const see = (state, sign) => (inspected ? stop(route, state, sign) : expect(sign.first()).toBeVisible())
    let refuse
    const refused = new Promise((resolve) => (refuse = resolve))
    const holdUp = (call) => (isData(call.request()) ? refused.then(() => call.fulfill(REFUSAL)) : call.fallback())

    await page.route('**', holdUp)
    await open()
    await see('loading', screenOf(route).getByRole('progressbar', { name: 'Loading' }))
    refuse()
    await see('failed', screenOf(route).getByText('This did not load'))
    await offline(async () => {
      await page.unroute('**', holdUp)
      await expect(screenOf(route).getByText('You are offline')).toBeVisible()
      await screenOf(route).getByRole('button', { name: 'Retry' }).first().click()
      await see('offline', screenOf(route).getByText('No connection'))
    })
  }

  return { page, stop, offline, openBadly }
}
