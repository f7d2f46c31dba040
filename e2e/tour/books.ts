import { button } from '../screens/account'
import { addRefundedRental, openCompany, openOnlyReceipt } from '../screens/invoices'
import { entry } from '../screens/office'
import { openApp } from '../support/phone'
import { minutesOn } from '../support/shortcuts'

export const invoices = async ({ page, checkScreen }, demo, now) => {
  const renter = await demo.addRenter()
  const company = { name: 'Essequibo Timber Ltd', address: '12 Main Street, Georgetown', vatNumber: '110222333' }
  await demo.put('/me/company', renter, { company })
  await addRefundedRental(demo, renter, { startAt: minutesOn(120, now) })

  await openApp(page, renter)
  await openOnlyReceipt(page)
  await checkScreen('Receipt', 'credited', 'Credit Note')
  await button(page, 'Back').click()
  await openCompany(page)
  await checkScreen('Company', 'saved', 'Remove company')
}

export const monthEnd = async ({ page, checkScreen }, demo, now) => {
  await addRefundedRental(demo, await demo.addRenter(), { startAt: minutesOn(120, now) })
  await openApp(page, await demo.signIn('fleet'))
  await entry(page, 'Month end').click()
  await checkScreen('MonthEnd', 'this month', 'The best day was')
}
