import { expect } from '@playwright/test'
import { button, field } from '../screens/account'
import { entry } from '../screens/office'
import { openApp } from '../support/phone'
import { minutesOn } from '../support/shortcuts'

export const office = async ({ page, stop, openBadly }, demo, now) => {
  const back = () => button(page, 'Back').click()
  const renter = await demo.addRenter({ firstName: 'Returned' })
  await demo.finishRental(renter, await demo.startRental(renter, { startAt: minutesOn(120, now) }))
  await demo.patch('/demo/mail', null, { down: true })
  await demo.addRenter({ status: 'rejected' })
  await demo.addRenter({ status: 'pending', firstName: 'Waiting' })
  const fleet = await demo.signIn('fleet')
  await expect
    .poll(() => demo.list('/staff/attention', fleet), { timeout: 60_000 })
    .toContainEqual(expect.objectContaining({ place: 'undelivered' }))
  await openBadly('OfficeHome', () => openApp(page, fleet))
  await stop('OfficeHome', 'fleet', button(page, 'Open'))

  await openBadly('ReviewQueue', () => entry(page, 'Review queue').click())
  await stop('ReviewQueue', 'waiting', 'Waiting Renter')
  await entry(page, 'Waiting Renter').click()
  await stop('ReviewDetail', 'documents', 'GY-123456')
  await button(page, 'Reject').click()
  await stop('ReviewDetail', 'rejecting', 'Why is this rejected?')
  await button(page, 'Cancel').click()
  await back()
  await back()
  await openBadly('Undelivered', () => entry(page, 'Undelivered mail').click())
  await stop('Undelivered', 'failed mail', 'Resend')
  await back()

  await openBadly('StaffBookings', () => entry(page, 'Bookings').click())
  await stop('StaffBookings', 'all', 'Returned Renter')
  await openBadly('BookingFile', () => page.getByRole('button', { name: /Returned Renter/ }).click())
  await stop('BookingFile', 'completed', 'Before and after')
  await button(page, 'Refund a part').click()
  await stop('BookingFile', 'refunding', 'The money goes back')
  await button(page, 'Close').click()
  await back()
  await field(page, 'Search').fill('nobody')
  await stop('StaffBookings', 'empty', 'No bookings found')
  await back()

  await entry(page, 'Ledger').click()
  await stop('Ledger', 'this month', 'Export CSV')
  await back()
  await openBadly('AdminList', () => entry(page, 'Cars').click())
  await stop('AdminList', 'cars', 'PAD 4172')
  await page.getByRole('button', { name: /PAD 4172/ }).click()
  await stop('AdminForm', 'car', 'Edit car')
  await field(page, 'Seats').fill('4')
  await back()
  await stop('AdminForm', 'discarding', 'Discard your changes?')
  await demo.patch('/demo/mail', null, { down: false })
}
