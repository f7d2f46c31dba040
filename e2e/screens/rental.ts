import { expect } from '@playwright/test'
import { shoot } from './account'

export const button = (page, name) => page.getByRole('button', { name, exact: true })

export const shown = (page, text) => page.getByText(text).filter({ visible: true })

export const press = (page, name) => button(page, name).click()

/** From the guide's first step, with no photo taken yet, to the step after it. */
export const takeCarPhotos = async (page) => {
  await press(page, 'Take the photos')
  for (const number of [1, 2, 3, 4, 5]) {
    await expect(page.getByText(`${number} of 5`, { exact: true })).toBeVisible()
    await shoot(page)
  }
  await press(page, 'Continue')
}

export const markDamage = async (page, part, kind) => {
  await press(page, 'Choose the part from a list')
  await press(page, part)
  await page.getByRole('radio', { name: kind }).click()
  await press(page, 'Done')
}

/** From Booking detail, at the car, to the Unlock screen. */
export const checkIn = async (page) => {
  await press(page, 'Start check-in')
  await inspectCar(page)
  await press(page, 'Confirm')
  await expect(button(page, 'Unlock')).toBeVisible()
}

/** From the Unlock screen to Drive. */
export const unlock = async (page) => {
  await press(page, 'Unlock')
  await press(page, 'Start driving')
  await expect(button(page, 'End rental')).toBeVisible()
}

export const endRental = async (page) => {
  await press(page, 'End rental')
  await press(page, 'Yes, end it')
}

/** From the guide's first step to its last, with the figures that the car gave. */
export const inspectCar = async (page) => {
  await takeCarPhotos(page)
  await expect(page.getByRole('heading', { name: 'Fuel and odometer' })).toBeVisible()
  await press(page, 'Continue')
  await press(page, 'No new damage')
}

/** From Drive, at the station, to the final charge. 'See the receipt' leads on. */
export const checkOut = async (page) => {
  await endRental(page)
  await inspectCar(page)
  await press(page, 'Confirm')
  await press(page, 'Lock')
  await expect(page.getByRole('heading', { name: 'Final charge' })).toBeVisible()
}
