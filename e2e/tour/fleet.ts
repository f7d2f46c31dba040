import { button, field } from '../screens/account'
import { chooseSheet, findCar, PLATE } from '../screens/fleet'
import { entry } from '../screens/office'
import { openApp } from '../support/phone'
import { minutesOn } from '../support/shortcuts'

export const fleet = async ({ page, checkScreen, openThroughFailures }, demo, now) => {
  const back = () => button(page, 'Back').click()
  const hoursOn = (hours) => minutesOn(hours * 60, now)
  const manager = await demo.signIn('fleet')
  const renter = await demo.addRenter({ firstName: 'Driving' })
  const booking = await demo.book(renter, { startAt: hoursOn(2) })
  await demo.checkIn(renter, booking, { damages: [{ x: 0.3, y: 0.1, note: 'Scratch' }] })
  await demo.command(renter, booking, 'unlock')
  const path = `/admin/cars/${(await findCar(demo, manager)).id}`
  await demo.post(`${path}/blocks`, manager, { startAt: hoursOn(52), endAt: hoursOn(80), reason: 'Service' })
  await demo.patch(path, manager, { insuranceExpiry: hoursOn(5 * 24).slice(0, 10) })
  await openApp(page, manager)

  await openThroughFailures('Calendar', () => entry(page, 'Calendar').click())
  await field(page, 'Search').fill('Stabroek')
  await checkScreen('Calendar', 'a week', PLATE)
  await page.getByRole('button', { name: /: Blocked, Rented$/ }).click()
  await checkScreen('Calendar', 'a day', button(page, 'Add a block'))
  await button(page, 'Add a block').click()
  await checkScreen('Calendar', 'blocking', 'Nobody can book the car')
  await button(page, 'Close').click()
  await back()

  await openThroughFailures('Fleet', () => entry(page, 'Fleet').click())
  await field(page, 'Search').fill('Axio')
  await checkScreen('Fleet', 'cars', PLATE)
  await entry(page, `${PLATE} ·`).click()
  await checkScreen('Car', 'rented', 'Scratch')
  await back()
  await button(page, 'Spreadsheet').click()
  await chooseSheet(page, `Plate,Daily rate,Fitness\n${PLATE},0,01/02/2040`)
  await checkScreen('FleetSheet', 'problems', 'cars.csv cannot be imported')
  await chooseSheet(page, `Plate,Daily rate,Fitness,Notes\n${PLATE},13500,1 Feb 2040`)
  await checkScreen('FleetSheet', 'preview', 'What will change')
  await back()
  await back()

  await entry(page, 'Stations').click()
  await entry(page, 'Stabroek Market').click()
  await checkScreen('AdminForm', 'station', 'Tap the map')
  await demo.patch(path, manager, { insuranceExpiry: null })
  await demo.finishRental(renter, booking)
}
