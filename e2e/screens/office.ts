import { expect } from '@playwright/test'
import { PASSWORD } from '../support/shortcuts'
import { button, field } from './account'

export const openTab = (page, name) => page.getByRole('tab', { name }).click()

/** A row or a card, by the start of its text. */
export const entry = (page, start) => page.getByRole('button', { name: new RegExp(`^${start}`) })

/** Text on the screen in front: those beneath it stay in the page. */
export const visibleText = (page, text) => page.getByText(text).filter({ visible: true })

export const fillFields = async (page, values) => {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).fill(String(value))
  }
}

export const fillStaffForm = (page) =>
  fillFields(page, {
    'First name': 'New',
    'Last name': 'Colleague',
    Email: 'colleague@example.test',
    Phone: '600 1234',
    'Date of birth': '26/05/1990',
    'Your own password': PASSWORD,
  })

export const choose = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click()

/** From the office's first screen, with one booking in the list. */
export const openBookingFile = async (page) => {
  await entry(page, 'Bookings').click()
  await entry(page, 'Toyota').click()
  await expect(page.getByRole('heading', { name: 'Ledger' })).toBeVisible()
}

export const confirmDialog = (page, label) => button(page.getByRole('dialog'), label).click()

/** On a booking's file. */
export const runStaffAction = async (page, action, answers) => {
  await button(page, action).click()
  await fillFields(page, answers)
  await confirmDialog(page, action)
}
