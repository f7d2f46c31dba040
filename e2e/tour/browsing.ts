import { signIn } from '../screens/account'
import { button, chooseCar, openStation } from '../screens/booking'
import { makeChoice, openMap, savedChoice } from '../screens/browsing'
import { openApp } from '../support/phone'
import { minutesOn } from '../support/shortcuts'

export const browsing = async ({ page, checkScreen }, demo, now) => {
  const renter = await demo.addRenter({ status: 'pending', licenseExpiry: minutesOn(10 * 24 * 60, now).slice(0, 10) })
  await openApp(page)
  await checkScreen('Welcome', 'support', 'Need help?')
  await openMap(page)
  await checkScreen('Home', 'visitor', 'Nearest cars')
  await makeChoice(page, { quick: '1 day' })
  await checkScreen('Configure', 'visitor', 'Next, sign up or sign in.')
  await button(page, 'Continue').click()
  await checkScreen('SignUp', 'with a choice', button(page, 'Sign in'))

  await signIn(page, renter.email)
  await checkScreen('Pending', 'with a choice', 'Your choice is saved')
  await openMap(page)
  await savedChoice(page).click()
  await button(page, 'Continue').click()
  await checkScreen('Configure', 'awaiting approval', 'The car is not held until you pay.')

  const later = minutesOn(60, now)
  await demo.setClock(later)
  const other = await demo.addRenter()
  const { id } = await demo.book(other, { startAt: minutesOn(120, later) })
  await demo.post(`/reviews/${renter.id}/approve`, await demo.signIn('agent'), {})
  await page.reload()
  await checkScreen('Home', 'saved choice', 'from the soonest start')
  await savedChoice(page).click()
  await checkScreen('Configure', 'taken', 'is now taken')
  await demo.post(`/bookings/${id}/cancel`, other, {})

  await demo.sendDocuments(renter, '2035-01-01')
  await page.reload()
  await openStation(page)
  await chooseCar(page, { end: `${minutesOn(12 * 24 * 60, now).slice(0, 10)}T12:00` })
  await checkScreen('Configure', 'renewal in review', 'Your renewed licence is in review.')
}
