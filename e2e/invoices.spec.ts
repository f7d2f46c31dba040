import { readFile } from 'node:fs/promises'
import { readPdf } from '../backend/__tests__/support/pdf'
import { button, row } from './screens/account'
import { addRefundedRental, COMPANY_FIELDS, openCompany, openOnlyReceipt } from './screens/invoices'
import { entry, fillFields, visibleText } from './screens/office'
import { expect, openApp, test } from './support/test'

const downloadBy = async (control) => {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()])
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}

test('a renter adds a company and saves a credit note, and the month end takes it off the VAT', async ({
  page,
  demo,
  newPhone,
}) => {
  const renter = await demo.addRenter()
  await openApp(page, renter)
  await openCompany(page)
  await fillFields(page, COMPANY_FIELDS)
  await button(page, 'Save').click()
  await expect(page.getByText('Your company is saved.')).toBeVisible()
  await addRefundedRental(demo, renter)
  await button(page, 'Back').click()
  await page.reload()
  await openOnlyReceipt(page)
  await expect(visibleText(page, 'Essequibo Timber Ltd')).toBeVisible()

  await test.step('neither a refusal nor a Wi-Fi login page is saved as a PDF', async () => {
    for (const [answer, shown] of [
      [{ status: 429, json: { code: 'too_many', message: 'Wait a moment.' } }, 'Wait a moment.'],
      [{ contentType: 'text/html', body: 'Log in' }, /reach/],
    ]) {
      await page.route('**/pdf', (call) => call.fulfill(answer), { times: 1 })
      await row(page, /Credit Note 2/).click()
      await expect(page.getByRole('alert').filter({ hasText: shown })).toBeVisible()
    }
  })

  const note = await downloadBy(row(page, /Credit Note 2/))
  expect(note.name).toBe('credit-note-2.pdf')
  expect((await readPdf(note.bytes)).text).toMatch(/Essequibo Timber Ltd.*Total credited GY\$1,140/)

  const office = await newPhone()
  await openApp(office, await demo.signIn('fleet'))
  await entry(office, 'Month end').click()
  await expect(visibleText(office, 'GY$3,990')).toBeVisible()
  const csv = await downloadBy(button(office, 'VAT CSV'))
  expect([csv.name, String(csv.bytes)]).toEqual([
    'vat-2027-01.csv',
    expect.stringMatching(/^\uFEFFDate,.*,-1000,-140,-1140/s),
  ])
  await button(office, 'Previous month').click()
  await expect(visibleText(office, 'Nothing was invoiced in this month.')).toBeVisible()
})
