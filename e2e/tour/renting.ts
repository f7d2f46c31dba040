import { button, shoot } from '../screens/account'
import { chooseCar, openStation } from '../screens/booking'
import { entry, openTab } from '../screens/office'
import { press, takeCarPhotos } from '../screens/rental'
import { openBooking } from '../support/atTheCar'
import { openApp, standAt } from '../support/phone'
import { CARD, minutesOn } from '../support/shortcuts'

const DAY = 24 * 60

const checkingIn = async ({ page, stop }) => {
  await press(page, 'Start check-in')
  await stop('CheckIn', 'photos', 'Walk around the car')
  await press(page, 'Take the photos')
  await stop('CheckIn', 'camera', '1 of 5')
  for (let taken = 0; taken < 5; taken++) {
    await shoot(page)
  }
  await press(page, 'Continue')
  await stop('CheckIn', 'readings', 'Fuel and odometer')
  await press(page, 'Continue')
  await press(page, 'Choose the part from a list')
  await stop('CheckIn', 'parts', 'Which part?')
  await press(page, 'Left rear door')
  await page.getByRole('radio', { name: 'Scratch' }).click()
  await stop('CheckIn', 'mark', button(page, 'Done'))
  await press(page, 'Done')
  await stop('CheckIn', 'damage', 'Any damage?')
  await press(page, 'Continue')
  await stop('CheckIn', 'confirm', 'Does this look right?')
  await press(page, 'Confirm')
}

const driving = async ({ page, stop, offline, openBadly }) => {
  await stop('Drive', 'on time', 'Time left')
  await offline(() => stop('Drive', 'offline', 'only with a connection'))
  await openBadly('Extend', () => entry(page, 'Extend').click())
  await stop('Extend', 'priced', 'To pay now')
  await press(page, 'Back')
  await entry(page, 'Condition report').click()
  await stop('ConditionReport', 'check-in', 'At check-in')
  await press(page, 'Enlarge: Front')
  await stop('ConditionReport', 'photo', button(page, 'Rotate'))
  await press(page, 'Close')
  await press(page, 'Add a correction')
  await stop('CorrectReport', 'unchanged', 'You can add to the report')
  await press(page, 'Back')
  await press(page, 'Back')
}

export const renting = async (visitor, demo, now) => {
  const { page, stop, offline, openBadly } = visitor
  const renter = await demo.addRenter()
  // Far enough ahead for the deposit to be held later, on a card that will not cover the late fee.
  const booking = await demo.book(renter, {
    startAt: minutesOn(10 * DAY, now),
    withExtras: true,
    card: { ...CARD, number: '4000 0000 0000 9995' },
  })
  await demo.patch('/demo/processor', null, { decline: ['hold'] })
  await demo.setClock(minutesOn(-23 * 60, booking.startAt))
  await demo.patch('/demo/processor', null, { decline: [] })
  await standAt(page, booking.station, 300)
  await openBooking(page, renter)
  await stop('BookingDetail', 'deposit refused', '300 m away')
  await press(page, 'Approve deposit')
  await stop('ApproveDeposit', 'saved card', 'Hold it on')
  await press(page, 'Hold GY$50,000')
  await page.getByText('Held on your card, not charged').waitFor()

  await demo.setClock(booking.startAt)
  await standAt(page, booking.station)
  await openBooking(page, renter)
  await stop('BookingDetail', 'at the car', 'You are at the car')
  await checkingIn(visitor)

  await stop('Unlock', 'ready', 'Check-in is complete')
  await offline(() => stop('Unlock', 'offline', 'only with a connection'))
  await demo.setCar(booking.carId, { responding: false })
  await press(page, 'Unlock')
  await stop('Unlock', 'waiting', 'Opening the car')
  await demo.setClock(minutesOn(1, booking.startAt))
  await stop('Unlock', 'silent', 'Car did not respond')
  await demo.setCar(booking.carId, { responding: true })
  await press(page, 'Retry')
  await stop('Unlock', 'open', 'The car is unlocked')
  await press(page, 'Start driving')
  await driving(visitor)

  await demo.setClock(minutesOn(61, booking.endAt))
  await page.reload()
  await stop('Drive', 'late', 'The late fee so far')
  await press(page, 'End rental')
  await takeCarPhotos(page)
  await stop('CheckOut', 'readings', 'Fuel and odometer')
  await press(page, 'Continue')
  await stop('CheckOut', 'confirm', 'Extra to pay')
  await press(page, 'Confirm')
  await stop('CheckOut', 'lock', 'Leave the key, then lock')
  await press(page, 'Lock')
  await stop('CheckOut', 'returned', button(page, 'Pay balance'))
  await openBadly('Receipt', () => press(page, 'See the receipt'))
  await stop('Receipt', 'invoice', 'Tax Invoice')

  await openApp(page, renter)
  await openTab(page, 'My rentals')
  await stop('MyRentals', 'past', 'Completed')
  await press(page, 'Pay balance')
  await stop('PayBalance', 'due', 'Balance due')
  await press(page, 'Back')
  await openTab(page, 'Find a car')
  await stop('Home', 'balance due', 'You still owe')
  await openStation(page)
  await chooseCar(page)
  await stop('Configure', 'balance due', 'Total with VAT')
}
