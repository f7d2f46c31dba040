import { expect } from '@playwright/test'
import { button, row, shoot } from '../screens/account'
import { answerBank, typeCard } from '../screens/booking'
import { openClaim, returnWithFindings } from '../screens/claims'
import { confirmDialog, entry, fillFields } from '../screens/office'
import { minutesOn, openApp } from '../support/test'

const returnedBy = async (demo, now, firstName) => {
  const renter = await demo.addRenter({ firstName })
  const times = { startAt: minutesOn(120, now), endAt: minutesOn(600, now) }
  return { renter, booking: await returnWithFindings({ demo, renter }, times) }
}

export const claiming = async ({ page, checkScreen }, demo, now) => {
  const { renter, booking } = await returnedBy(demo, now, 'Scraping')
  const { id } = await openClaim(demo, booking)
  await demo.post(`/claims/${id}/dispute`, renter, { reason: 'It was muddy when I got it.' })
  await openApp(page, await demo.signIn('fleet'))
  await entry(page, 'Returns to inspect').click()
  await checkScreen('Returns', 'listed', 'New marks · Less fuel')
  await row(page, 'Scraping Renter').click()
  await checkScreen('InspectReturn', 'disputed', 'Up to GY$3,420')

  await entry(page, 'Damage.*Up to').click()
  await fillFields(page, { 'Amount that the renter pays': 'GY$20,000', Reason: 'The left door is scraped.' })
  await button(page, 'Add a photo').click()
  await shoot(page)
  await checkScreen('NewClaim', 'damage', 'Uploaded')
  await button(page, 'Send to the renter').click()
  await expect(page.getByText('Claimed GY$20,000')).toBeVisible()

  await button(page, 'Lower').first().click()
  await fillFields(page, { 'New amount': '2,280', Reason: 'Some of the mud was there before.' })
  await checkScreen('InspectReturn', 'lowering', 'This ends the dispute')
  await confirmDialog(page, 'Lower the claim')
  await expect(page.getByText('Lowered to GY$2,280')).toBeVisible()
  await button(page, 'Mark as inspected').click()
  await expect(page.getByTestId('InspectReturn')).toHaveCount(0)
  await button(page, 'Back').click()
  await entry(page, 'Claims').click()
  await checkScreen('Claims', 'unpaid', 'GY$20,000')
  expect(await demo.list(`/bookings/${booking.id}/claims`, renter)).toMatchObject([
    { amount: 2280, state: 'paid' },
    { amount: 20_000, state: 'open', photoKeys: [expect.any(String)] },
  ])
}

export const answeringClaims = async ({ page, checkScreen }, demo, now) => {
  const { renter, booking } = await returnedBy(demo, now, 'Answering')
  const photoKeys = await demo.uploadPhotos(await demo.signIn('fleet'), 2)
  await openClaim(demo, booking, {
    kind: 'damage',
    amount: 18_000,
    reason: 'The left door is scraped to the metal.',
    photoKeys,
  })
  await openApp(page, renter)
  await checkScreen('Home', 'claim', 'Pay or dispute this claim')
  await button(page, 'See the claim').click()
  await checkScreen('Claim', 'open', 'Front, after')
  await button(page, 'Dispute the claim').click()
  await fillFields(page, { 'What is wrong with it?': 'It was there before.' })
  await confirmDialog(page, 'Send dispute')
  await expect(page.getByText('Nothing is charged meanwhile')).toBeVisible()

  await button(page, 'Pay the claim').click()
  await checkScreen('PayClaim', 'damage', 'you approve this amount')
  await button(page, 'Use another card').click()
  await typeCard(page, '4000 0000 0000 3220')
  await button(page, 'Pay GY$18,000').click()
  await answerBank(page, 'Pass')
  await expect(page.getByTestId('Claim').getByText('It is settled')).toBeVisible()
  expect((await demo.payments()).at(-1)).toEqual({ kind: 'charge', amount: 18_000 })
}
