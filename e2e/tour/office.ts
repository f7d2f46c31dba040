import { expect } from '@playwright/test'
import { button, field } from '../screens/account'
import { entry } from '../screens/office'
import { openApp } from '../support/phone'
import { minutesOn } from '../support/shortcuts'

export const office = async ({ page, checkScreen, openThroughFailures }, demo, now) => {
  const back = () => button(page, 'Back').click()
  const renter = await demo.addRenter({ firstName: 'Returned' })
  await demo.finishRental(renter, await demo.startRental(renter, { startAt: minutesOn(120, now) }))
  await demo.addRenter({ status: 'pending', firstName: 'Waiting' })
  await demo.sendDocuments(renter, '2032-02-01')
  await demo.patch('/demo/mail', null, { down: true })
  await demo.addRenter({ status: 'rejected', emailConfirmed: false })
  const fleet = await demo.signIn('fleet')
  await expect
    .poll(() => demo.list('/staff/attention', fleet), { timeout: 60_000 })
    .toContainEqual(expect.objectContaining({ place: 'undelivered' }))
  await openThroughFailures('OfficeHome', () => openApp(page, fleet))
  await checkScreen('OfficeHome', 'fleet', button(page, 'Open'))

  await openThroughFailures('ReviewQueue', () => entry(page, 'Review queue').click())
  await checkScreen('ReviewQueue', 'waiting', 'Waiting Renter')
  await entry(page, 'Waiting Renter').click()
  await checkScreen('ReviewDetail', 'documents', 'GY-123456')
  await button(page, 'Reject').click()
  await checkScreen('ReviewDetail', 'rejecting', 'Why is this rejected?')
  await button(page, 'Cancel').click()
  await back()
  await entry(page, 'Returned Renter').click()
  await checkScreen('ReviewDetail', 'renewal', 'Now in force until')
  await back()
  await back()
  await openThroughFailures('Undelivered', () => entry(page, 'Undelivered mail').click())
  await checkScreen('Undelivered', 'failed mail', 'Resend')
  await back()

  await openThroughFailures('StaffBookings', () => entry(page, 'Bookings').click())
  await checkScreen('StaffBookings', 'all', 'Returned Renter')
  await openThroughFailures('BookingFile', () => page.getByRole('button', { name: /Returned Renter/ }).click())
  await checkScreen('BookingFile', 'completed', 'Before and after')
  await button(page, 'Refund a part').click()
  await checkScreen('BookingFile', 'refunding', 'The money goes back')
  await button(page, 'Close').click()
  await back()
  await field(page, 'Search').fill('nobody')
  await checkScreen('StaffBookings', 'empty', 'No bookings found')
  await back()

  await entry(page, 'Ledger').click()
  await checkScreen('Ledger', 'this month', 'Export CSV')
  await back()
  await openThroughFailures('AdminList', () => entry(page, 'Cars').click())
  await checkScreen('AdminList', 'cars', 'PAD 4172')
  await page.getByRole('button', { name: /PAD 4172/ }).click()
  await checkScreen('AdminForm', 'car', 'Edit car')
  await field(page, 'Seats').fill('4')
  await back()
  await checkScreen('AdminForm', 'discarding', 'Discard your changes?')
  await demo.patch('/demo/mail', null, { down: false })
}
