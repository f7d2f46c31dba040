import { button, shoot } from '../screens/account'
import { chooseCar, openStation } from '../screens/booking'
import { entry, openTab } from '../screens/office'
import { press, takeCarPhotos } from '../screens/rental'
import { openBooking } from '../support/atTheCar'
import { openApp, standAt } from '../support/phone'
import { CARD, minutesOn } from '../support/shortcuts'
import { gettingHelp, leavingSomething } from './help'

const DAY = 24 * 60

const checkingIn = async ({ page, checkScreen }) => {
  await press(page, 'Start check-in')
  await checkScreen('CheckIn', 'photos', 'Walk around the car')
  await press(page, 'Take the photos')
  await checkScreen('CheckIn', 'camera', '1 of 5')
  for (let taken = 0; taken < 5; taken++) {
    await shoot(page)
  }
  await press(page, 'Continue')
  await checkScreen('CheckIn', 'readings', 'Fuel and odometer')
  await press(page, 'Continue')
  await press(page, 'Choose the part from a list')
  await checkScreen('CheckIn', 'parts', 'Which part?')
  await press(page, 'Left rear door')
  await page.getByRole('radio', { name: 'Scratch' }).click()
  await checkScreen('CheckIn', 'mark', button(page, 'Done'))
  await press(page, 'Done')
  await checkScreen('CheckIn', 'damage', 'Any damage?')
  await press(page, 'Continue')
  await checkScreen('CheckIn', 'confirm', 'Does this look right?')
  await press(page, 'Confirm')
}

const driving = async ({ page, checkScreen, offline }) => {
  await checkScreen('Drive', 'on time', 'Time left')
  await offline(() => checkScreen('Drive', 'offline', 'only with a connection'))
  await entry(page, 'Extend').click()
  await checkScreen('Extend', 'priced', 'To pay now')
  await press(page, 'Back')
  await entry(page, 'Condition report').click()
  await checkScreen('ConditionReport', 'check-in', 'At check-in')
  await press(page, 'Enlarge: Front')
  await checkScreen('ConditionReport', 'photo', button(page, 'Rotate'))
  await press(page, 'Close')
  await press(page, 'Add a correction')
  await checkScreen('CorrectReport', 'unchanged', 'You can add to the report')
  await press(page, 'Back')
  await press(page, 'Back')
}

export const renting = async (tools, demo, now) => {
  const { page, checkScreen, offline, openThroughFailures } = tools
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
  await checkScreen('BookingDetail', 'deposit refused', '300 m away')
  await press(page, 'Approve deposit')
  await checkScreen('ApproveDeposit', 'saved card', 'Hold it on')
  await press(page, 'Hold GY$50,000')
  await page.getByText('Held on your card, not charged').waitFor()

  const setStatus = async (status) => demo.patch(`/admin/cars/${booking.carId}`, await demo.signIn('fleet'), { status })
  await setStatus('maintenance')
  await openApp(page, renter)
  await checkScreen('Home', 'car withdrawn', 'was withdrawn')
  await press(page, 'Take another car')
  await checkScreen('AnotherCar', 'free cars', 'At the same station')
  await setStatus('available')

  await demo.setClock(booking.startAt)
  await standAt(page, booking.station)
  await openBooking(page, renter)
  await checkScreen('BookingDetail', 'at the car', 'You are at the car')
  await checkingIn(tools)

  await checkScreen('Unlock', 'ready', 'Check-in is complete')
  await offline(() => checkScreen('Unlock', 'offline', 'only with a connection'))
  await demo.setCar(booking.carId, { responding: false })
  await press(page, 'Unlock')
  await checkScreen('Unlock', 'waiting', 'Opening the car')
  await demo.setClock(minutesOn(1, booking.startAt))
  await checkScreen('Unlock', 'silent', 'Car did not respond')
  await demo.setCar(booking.carId, { responding: true })
  await press(page, 'Retry')
  await checkScreen('Unlock', 'open', 'The car is unlocked')
  await press(page, 'Start driving')
  await driving(tools)
  await gettingHelp(tools)

  await demo.setClock(minutesOn(61, booking.endAt))
  await page.reload()
  await checkScreen('Drive', 'late', 'The late fee so far')
  await press(page, 'End rental')
  await checkScreen('Drive', 'ending', 'End the rental?')
  await press(page, 'Yes, end it')
  await press(page, 'Keep driving instead')
  await checkScreen('CheckOut', 'taking back', 'Take End rental back?')
  await press(page, 'Cancel')
  await takeCarPhotos(page)
  await checkScreen('CheckOut', 'readings', 'Fuel and odometer')
  await press(page, 'Continue')
  await press(page, 'No new damage')
  await checkScreen('CheckOut', 'confirm', 'Extra to pay')
  await press(page, 'Confirm')
  await checkScreen('CheckOut', 'lock', 'Leave the key, then lock')
  await press(page, 'Lock')
  await checkScreen('CheckOut', 'returned', button(page, 'Pay balance'))
  await openThroughFailures('Receipt', () => press(page, 'See the receipt'))
  await checkScreen('Receipt', 'invoice', 'Tax Invoice')
  await leavingSomething(tools)

  await openApp(page, renter)
  await openTab(page, 'My rentals')
  await checkScreen('MyRentals', 'past', 'Completed')
  await press(page, 'Pay balance')
  await checkScreen('PayBalance', 'due', 'Balance due')
  await press(page, 'Back')
  await openTab(page, 'Find a car')
  await checkScreen('Home', 'balance due', 'You still owe')
  await openStation(page)
  await chooseCar(page)
  await checkScreen('Configure', 'balance due', 'Total with VAT')
}
