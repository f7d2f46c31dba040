import { expect } from '@playwright/test'
import { button, field } from './account'
import { entry } from './office'

export const PLATE = 'PAD 4172'

export const findCar = async (demo, manager, plate = PLATE) =>
  (await demo.list('/admin/cars?limit=200', manager)).find((car) => car.plate === plate)

/** From the office's first screen, Fleet or Calendar with one car in it. */
export const openWithCar = async (page, screen) => {
  await entry(page, screen).click()
  await field(page, 'Search').fill(PLATE)
}

export const openCar = async (page) => {
  await openWithCar(page, 'Fleet')
  await entry(page, `${PLATE} ·`).click()
  await expect(page.getByRole('heading', { name: 'Papers' })).toBeVisible()
}

export const chooseFile = async (page, label, name, content) => {
  const chooser = page.waitForEvent('filechooser')
  await button(page, label).click()
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) })
}

export const chooseSheet = (page, text) => chooseFile(page, 'Choose a file', 'cars.csv', text)
