import { FLOWS } from './bench/flows'
import { expect, test } from './support/test'
import { screenMeter } from './support/screenMeter'

for (const [name, flow] of Object.entries(FLOWS)) {
  test(`${name}: a screen needs one round trip at most, and none when it was seen before`, async ({ page, demo }) => {
    test.slow()
    const measurements = await flow(page, demo, { first: 1, later: 0 })
    expect(measurements.map(({ later }) => later.roundTrips)).toEqual(
      measurements.map(({ afresh }) => (afresh ? 1 : 0)),
    )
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
  expect(await screenMeter(page).tap(page.getByRole('button'), /Ready/)).toMatchObject({ roundTrips: 2 })
})
