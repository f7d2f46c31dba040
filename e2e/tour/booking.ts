import { button } from '../screens/account'
import { answerBank, chooseCar, openStation, pay, pickOptions } from '../screens/booking'
import { entry, openTab } from '../screens/office'
import { openApp } from '../support/phone'

export const booking = async ({ page, stop, offline, openBadly }, demo) => {
  const renter = await demo.addRenter({ firstName: 'Longest-Possible', lastName: 'Double-Barrelled Renter' })
  await openBadly('Home', () => openApp(page, renter))
  await stop('Home', 'map', 'Nearest cars')
  await button(page, 'List').click()
  await stop('Home', 'list', 'cars free')
  await button(page, 'Map').click()
  await openBadly('MyRentals', () => openTab(page, 'My rentals'))
  await stop('MyRentals', 'empty', 'No rentals yet')
  await openTab(page, 'Find a car')

  await openBadly('Station', () => openStation(page, 'Cheddi Jagan'), { inspected: true })
  await button(page, 'Back').click()
  await entry(page, 'Stabroek Market').click()
  await stop('Station', 'cars', 'Choose Toyota Axio')
  await chooseCar(page, { quick: 'Weekend' })
  await pickOptions(page, { extras: ['Baby seat'] })
  await stop('Configure', 'chosen', 'Total with VAT')
  await button(page, 'Continue').click()
  await stop('Pay', 'empty', 'Pay with')
  await offline(() => stop('Pay', 'offline', 'This needs a connection.'))
  await pay(page, '4000 0000 0000 0002')
  await stop('Pay', 'declined', 'Not booked')
  await pay(page, '4000 0000 0000 3220')
  await stop('Pay', 'bank', 'Confirm with your bank')
  await answerBank(page, 'Pass')

  await stop('BookingDetail', 'paid', 'Your booking is confirmed.')
  await button(page, 'Cancel booking').click()
  await stop('BookingDetail', 'cancelling', 'Cancel this booking?')
  await button(page, 'Keep booking').click()
  await button(page, 'Back').click()
  await stop('Home', 'booked', 'Starts in')

  await openTab(page, 'Profile')
  await stop('Profile', 'renter', 'Your details')
  await button(page, 'Delete account').click()
  await stop('Profile', 'deleting', 'Delete your account?')
  await button(page, 'Cancel').click()
  await button(page, 'Renew your licence').click()
  await stop('RenewLicense', 'empty', 'Add your new licence')
  await button(page, 'Back').click()
  await page.getByRole('button', { name: /3220/ }).click()
  await stop('SavedCard', 'saved', 'Replace it')

  const [{ id }] = await demo.list('/bookings', renter)
  await demo.post(`/admin/bookings/${id}/cancel`, await demo.signIn('fleet'), { reason: 'The tour moves on.' })
}
