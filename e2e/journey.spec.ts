import { approve, NEWCOMER, signIn, signUp, submitDocuments } from './screens/account'
import { confirmButton, pay, reachPay } from './screens/booking'
import { button, checkIn, checkOut, press, unlock } from './screens/rental'
import { expect, openApp, standAt, test } from './support/test'

const ledgerOf = async (demo, booking) => {
  const { ledger } = await demo.get(`/admin/bookings/${booking.id}`, await demo.signIn('fleet'))
  return ledger.map(({ kind, amount, state }) => `${kind} ${amount} ${state}`)
}

test('a newcomer signs up, is approved, books, pays, checks in, unlocks and returns the car', async ({
  page,
  demo,
  newPhone,
}) => {
  test.slow()

  await test.step('sign up with three photos', async () => {
    await openApp(page)
    await signUp(page)
    await submitDocuments(page)
    await expect(page.getByText(/5:00\sPM/)).toBeVisible()
    await expect.poll(() => demo.mail(NEWCOMER.email)).toMatchObject([{ subject: 'Confirm your email address' }])
  })

  await test.step('an agent approves, and the email says so', async () => {
    const office = await newPhone()
    await openApp(office)
    await signIn(office, 'agent@demo.test')
    await approve(office)

    await expect.poll(() => demo.mail(NEWCOMER.email)).toHaveLength(2)
    const [, mail] = await demo.mail(NEWCOMER.email)
    expect(mail.subject).toBe('Your account is validated: you can book a car')
    for (const words of ['Hello New,', 'your account is approved', 'To confirm this address']) {
      expect(mail.text).toContain(words)
      expect(mail.html).toContain(words)
    }
    // No code was typed, so the address is told nothing of the licence.
    expect(mail.text + mail.html).not.toContain('2034')
    await page.reload()
  })

  const booking = await test.step('book two days with a baby seat and a km pack', async () => {
    await reachPay(page, { start: '2027-01-12T11:00', end: '2027-01-14T11:00', extras: ['Baby seat', '50 km pack'] })
    await expect(confirmButton(page)).toContainText('GY$33,630')
    await pay(page)
    await expect(button(page, 'Start check-in')).toBeDisabled()

    const [booked] = await demo.list('/admin/bookings', await demo.signIn('fleet'))
    expect(booked).toMatchObject({
      status: 'confirmed',
      renterName: 'New Renter',
      quotedTotal: 33_630,
      startAt: '2027-01-12T15:00:00.000Z',
    })
    expect(await ledgerOf(demo, booked)).toEqual(['charge 33630 succeeded', 'hold 50000 succeeded'])
    expect(await demo.payments()).toMatchObject([
      { kind: 'charge', amount: 33_630 },
      { kind: 'hold', amount: 50_000 },
    ])
    return booked
  })

  await test.step('check in at the car, and unlock it', async () => {
    await demo.setClock(booking.startAt)
    await standAt(page, booking.station, 20)
    await page.reload()
    await page.getByRole('tab', { name: 'My rentals' }).click()
    await page
      .getByRole('button', { name: /Toyota Axio/ })
      .last()
      .click()
    await checkIn(page)
    expect(await demo.car(booking.carId)).toMatchObject({ locked: true })

    await unlock(page)
    expect(await demo.car(booking.carId)).toMatchObject({ locked: false })
  })

  await test.step('return it 30 km over the allowance', async () => {
    await demo.setCar(booking.carId, { odometer: (await demo.car(booking.carId)).odometer + 480 })
    await demo.setClock(booking.endAt)
    await checkOut(page)
    expect(await demo.car(booking.carId)).toMatchObject({ locked: true })

    await press(page, 'See the receipt')
    await expect(page.getByText('Tax Invoice').last()).toBeVisible()
    await expect(page.getByText('GY$35,682').last()).toBeVisible()
    await expect
      .poll(() => ledgerOf(demo, booking))
      .toEqual(['charge 33630 succeeded', 'hold 50000 succeeded', 'capture 2052 succeeded'])
  })
})
