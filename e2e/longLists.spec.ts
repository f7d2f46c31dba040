import { button, exactText } from './screens/booking'
import { entry } from './screens/office'
import { fling, LONG_LISTS, test } from './support/longLists'
import { LAPTOP } from './support/phone'
import { expect, openApp } from './support/test'
import { screenMeter } from './support/screenMeter'

const FLING_PX = 25_000
const isLaterPage = ({ pathname, searchParams }) => pathname.endsWith('/cars') && searchParams.has('cursor')

test('a list of 500 opens after one round trip, and builds few of its rows', async ({ demo, newPhone }) => {
  test.slow()
  for (const { list, role, shows, open } of LONG_LISTS) {
    await test.step(list, async () => {
      const page = await newPhone()
      const { tap } = screenMeter(page)
      await openApp(page, await demo.signIn(role))
      await tap(open(page), shows, 1)

      const { px, rowsBuilt } = await page.evaluate(fling, FLING_PX)

      expect(rowsBuilt).toBeGreaterThan(0)
      expect(rowsBuilt).toBeLessThan(40)
      if (role === 'renter') {
        expect(px).toBeGreaterThanOrEqual(FLING_PX)
      } else {
        // The office shows a page at a time. The third is past what the server sends at first.
        await page.setViewportSize(LAPTOP)
        await button(page, 'Next page').click()
        await button(page, 'Next page').press('Enter')
        await expect(page.getByText('Rows 51 to 75')).toBeVisible()
        await expect(page.getByRole('row')).toHaveCount(26)
      }
      await page.close()
    })
  }
})

test('a part of a list never passes for the whole', async ({ page, demo, newPhone }) => {
  test.slow()
  const fail = (route) => route.fulfill({ status: 500, json: { code: 'failed', message: 'The server is unwell.' } })

  await test.step('a station says that the rest of its cars failed, and those that came can be booked', async () => {
    await page.route(isLaterPage, fail)
    await openApp(page, await demo.signIn('renter'))
    await entry(page, 'Nearest cars').click()
    await expect(page.getByRole('alert')).toContainText('The server is unwell.')
    await button(page, /Choose Toyota/)
      .first()
      .click()
    await expect(exactText(page, 'Total with VAT').first()).toBeVisible()
  })

  await test.step('a filter finds no match only once every car has come', async () => {
    const office = await newPhone()
    const heldPage = new Promise((resolve) => office.route(isLaterPage, resolve, { times: 1 }))
    await openApp(office, await demo.signIn('fleet'))
    await entry(office, 'Cars').click()
    await office.getByLabel('Filter').fill('no such car')
    await expect(office.getByRole('progressbar')).toBeVisible()
    await expect(office.getByText('Nothing matches. Try fewer words.')).toHaveCount(0)

    await (await heldPage).continue()
    await expect(office.getByText('Nothing matches. Try fewer words.')).toBeVisible()
  })
})
