import { readFile } from 'node:fs/promises'
import sharp from 'sharp'
import { button, field } from './screens/account'
import { chooseFile, chooseSheet, findCar, openCar, openWithCar, PLATE } from './screens/fleet'
import { choose, confirmDialog, entry, fillFields, visibleText } from './screens/office'
import { LAPTOP } from './support/phone'
import { expect, openApp, test } from './support/test'

const openOffice = async (page, demo, prepare = null) => {
  const manager = await demo.signIn('fleet')
  const car = await findCar(demo, manager)
  await prepare?.(manager, car)
  await page.setViewportSize(LAPTOP)
  await openApp(page, manager)
  return { manager, car }
}

/** Reaches a control with Tab alone, and presses Enter on it. */
const byKeyboard = async (page, control) => {
  await control.waitFor()
  for (let presses = 0; !(await control.evaluate((element) => element === document.activeElement)); presses += 1) {
    expect(presses).toBeLessThan(100)
    await page.keyboard.press('Tab')
  }
  await page.keyboard.press('Enter')
}

test('the alert of an unlocked car leads to that car, which is locked from the keyboard', async ({ page, demo }) => {
  const { car } = await openOffice(page, demo, async (manager, { id }) => {
    const command = await demo.post(`/admin/cars/${id}/command`, manager, { action: 'unlock', reason: 'Wash' })
    await demo.get(`/lock/commands/${command.id}?waitMs=20000`, manager)
  })
  await expect(page.getByText(`${PLATE} is unlocked`)).toBeVisible()
  await byKeyboard(page, button(page, 'Open').first())
  await byKeyboard(page, button(page, 'Lock'))
  await fillFields(page, { Reason: 'Left open' })
  await page.keyboard.press('Enter')

  await expect(page.getByText('The car says that it is locked.')).toBeVisible()
  expect((await demo.car(car.id)).locked).toBe(true)
})

test('a block is refused over a booking, added and removed in the calendar, from the keyboard', async ({
  page,
  demo,
}) => {
  await openOffice(page, demo, async () => demo.book(await demo.signIn('renter')))
  await openWithCar(page, 'Calendar')
  await byKeyboard(page, button(page, `${PLATE}, Thu 14 Jan: Booked`))
  await byKeyboard(page, button(page, 'Add a block'))
  await fillFields(page, { Reason: 'Service' })
  await page.keyboard.press('Enter')
  await expect(page.getByText('The car is booked from Tue 12 Jan, 11:00 AM')).toBeVisible()

  await page.getByLabel('From', { exact: true }).fill('2027-01-15T08:00')
  await byKeyboard(page, button(page, 'Block'))
  await byKeyboard(page, button(page, `${PLATE}, Fri 15 Jan: Blocked`))
  await expect(page.getByText('Fri 15 Jan, 8:00 AM to Fri 15 Jan, 12:00 PM')).toBeVisible()
  await byKeyboard(page, entry(page, 'Remove the block'))
  await expect(page.getByRole('dialog')).toContainText('Free all day')
})

test('the export comes back with a price raised, after a preview', async ({ page, demo }) => {
  const { manager } = await openOffice(page, demo)
  const dailyRate = async () => (await findCar(demo, manager)).dailyRate
  await entry(page, 'Fleet').click()
  await byKeyboard(page, button(page, 'Spreadsheet'))
  const download = page.waitForEvent('download')
  await byKeyboard(page, button(page, 'Export the cars'))
  const text = await readFile(await (await download).path(), 'utf8')

  await chooseSheet(page, text.replace(new RegExp(`(${PLATE}.*),12000,`), '$1,"GY$$13,500",'))
  await expect(page.getByText('New cars: 0. Changed: 1.')).toBeVisible()
  await expect(page.getByText('Daily rate: 12000 → 13500')).toBeVisible()
  expect(await dailyRate()).toBe(12_000)
  await byKeyboard(page, button(page, 'Import'))
  await expect(page.getByText('cars.csv is imported')).toBeVisible()
  expect(await dailyRate()).toBe(13_500)
})

test('a car gets a photo from a file, and its open bookings are listed before it is deleted', async ({
  page,
  demo,
}) => {
  const { manager, car } = await openOffice(page, demo, async () => demo.book(await demo.signIn('renter')))
  const photo = sharp({ create: { width: 600, height: 400, channels: 3, background: 'teal' } }).png()
  await openCar(page)
  await button(page, 'Edit car').click()
  const uploaded = page.waitForResponse('**/media')
  await chooseFile(page, 'Choose a photo file', 'axio.png', await photo.toBuffer())
  const { imageKey } = await (await uploaded).json()
  await fillFields(page, { 'Daily rate': 0, 'Last day of fitness': '01/02/2027' })
  await expect(page.getByText('Enter a rate above 0.')).toBeVisible()
  await fillFields(page, { 'Daily rate': car.dailyRate })
  await button(page, 'Save').click()
  await expect(visibleText(page, 'Renew soon')).toBeVisible()
  expect((await findCar(demo, manager)).photoKey).toBe(imageKey)

  await button(page, 'Edit car').click()
  await button(page, 'Delete').click()
  await expect(page.getByRole('dialog')).toContainText(/Open bookings of this car.*Tue 12 Jan/s)
  await confirmDialog(page, 'Delete')
  await expect(page.getByText('This car is deleted')).toBeVisible()
})

test('a station is placed on the map, and its open bookings are listed before it is switched off', async ({
  page,
  demo,
}) => {
  await openOffice(page, demo, async () => demo.book(await demo.signIn('renter')))
  await entry(page, 'Stations').click()
  await byKeyboard(page, entry(page, 'Stabroek Market'))
  const longitude = async () => Number(await field(page, 'Longitude').inputValue())
  const before = await longitude()
  await page.getByRole('group', { name: 'Map for placing the station' }).click({ position: { x: 400, y: 130 } })
  await expect.poll(longitude).toBeGreaterThan(before)
  expect(await longitude()).toBeCloseTo(before, 0)

  await field(page, 'Longitude').fill('58.16')
  await choose(page, 'Offered to renters', 'No')
  await expect(page.getByText('A longitude in Guyana starts with a minus')).toBeVisible()
  await expect(page.getByText('Open bookings at this station')).toBeVisible()
  await expect(page.getByRole('button', { name: new RegExp(PLATE) })).toBeVisible()
})
