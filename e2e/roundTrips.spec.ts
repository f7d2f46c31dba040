import { TOURS } from './bench/tours'
import { expect, test } from './support/test'
import { visitorOf } from './support/visits'

for (const [name, tour] of Object.entries(TOURS)) {
  test(`${name}: a screen needs one round trip at most, and none when it was seen before`, async ({ page, demo }) => {
    test.slow()
    const visits = await tour(page, demo, { first: 1, later: 0 })
    expect(visits.map(({ later }) => later.roundTrips)).toEqual(visits.map(() => 0))
  })
}

test('the count sees a screen that needs two round trips', async ({ page }) => {
  await page.goto('/health')
  await page.setContent('<button>Open</button>')
  await page.evaluate(() => {
    const read = (then) => {
      const request = Object.assign(new XMLHttpRequest(), { onloadend: then })
      request.open('GET', '/health')
      request.send()
    }
    document.querySelector('button').onclick = () => read(() => read(() => document.body.append('Ready')))
  })
  expect(await visitorOf(page).tap(page.getByRole('button'), /Ready/)).toMatchObject({ roundTrips: 2 })
})
