import { button } from '../screens/account'
import { answerBank, chooseCar, openStation, pay, pickOptions } from '../screens/booking'
import { entry, openTab } from '../screens/office'
import { openApp } from '../support/phone'

export const booking = async ({ page, checkScreen, offline, openThroughFailures }, demo) => {
  const renter = await demo.addRenter({ firstName: 'Longest-Possible', lastName: 'Double-Barrelled Renter' })
  await openThroughFailures('Home', () => openApp(page, renter))
  await checkScreen('Home', 'map', 'Nearest cars')
  await button(page, 'List').click()
  await checkScreen('Home', 'list', 'cars free')
  await button(page, 'Map').click()
  await openThroughFailures('MyRentals', () => openTab(page, 'My rentals'))
  await checkScreen('MyRentals', 'empty', 'No rentals yet')
  await openTab(page, 'Find a car')

  await openThroughFailures('Station', () => openStation(page, 'Cheddi Jagan'), { audited: true })
  await button(page, 'Back').click()
  await entry(page, 'Stabroek Market').click()
  await checkScreen('Station', 'cars', 'Choose Toyota Axio')
  await chooseCar(page, { quick: 'Weekend' })
  await pickOptions(page, { extras: ['Baby seat'] })
  await checkScreen('Configure', 'chosen', 'Total with VAT')
  await button(page, 'Continue').click()
  await checkScreen('Pay', 'empty', 'Pay with')
  await offline(() => checkScreen('Pay', 'offline', 'This needs a connection.'))
  await pay(page, '4000 0000 0000 0002')
  await checkScreen('Pay', 'declined', 'Not booked')
  await pay(page, '4000 0000 0000 3220')
  await checkScreen('Pay', 'bank', 'Confirm with your bank')
  await answerBank(page, 'Pass')

  await checkScreen('BookingDetail', 'paid', 'Your booking is confirmed.')
  await button(page, 'Cancel booking').click()
  await checkScreen('BookingDetail', 'cancelling', 'Cancel this booking?')
  await button(page, 'Keep booking').click()
  await entry(page, 'Change booking').click()
  await checkScreen('Station', 'changing', 'Keep Toyota Axio')
  await button(page, 'Keep Toyota Axio').click()
  await pickOptions(page, { extras: ['50 km pack'] })
  await button(page, 'Continue').click()
  await checkScreen('Pay', 'change', 'What changes')
  for (let screens = 3; screens > 0; screens -= 1) {
    await button(page, 'Back').click()
  }
  await button(page, 'Back').click()
  await checkScreen('Home', 'booked', 'Starts in')

  await openTab(page, 'Profile')
  await checkScreen('Profile', 'renter', 'Your details')
  await button(page, 'Delete account').click()
  await checkScreen('Profile', 'deleting', 'Delete your account?')
  await button(page, 'Cancel').click()
  await button(page, 'Renew your licence').click()
  await checkScreen('RenewLicense', 'empty', 'Add your new licence')
  await button(page, 'Back').click()
  await page.getByRole('button', { name: /3220/ }).click()
  await checkScreen('SavedCard', 'saved', 'Replace it')

  const [{ id }] = await demo.list('/bookings', renter)
  await demo.post(`/admin/bookings/${id}/cancel`, await demo.signIn('fleet'), { reason: 'The tour moves on.' })
}
