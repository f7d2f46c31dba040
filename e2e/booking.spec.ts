import {
  button,
  chooseCar,
  configure,
  confirmButton,
  difference,
  exactText,
  openStation,
  pay,
  pickOptions,
  pickTimes,
  reachPay,
  typeCard,
} from './screens/booking'
import { CARD, expect, minutesOn, openApp, test } from './support/test'

const TWO_DAYS = { start: '2027-01-12T11:00', end: '2027-01-14T11:00' }
const BOTH_EXTRAS = ['Baby seat', '50 km pack']

test('a returning renter books in four taps, and pays the figure shown', async ({ page, demo }) => {
  const renter = await demo.signIn('renter')
  await demo.put('/me/card', renter, { card: CARD })
  await openApp(page, renter)

  const taps = [
    button(page, 'Stabroek Market, 5 cars free'),
    button(page, 'Choose Toyota Axio'),
    button(page, 'Continue'),
    button(page, 'Confirm and pay GY$2,850'),
  ]
  for (const control of taps) {
    await control.tap()
  }

  await expect(exactText(page, 'Confirmed')).toBeVisible()
  await expect(exactText(page, 'PAD 4172')).toBeVisible()
  expect(await demo.payments()).toMatchObject([
    { kind: 'charge', amount: 2850 },
    { kind: 'hold', amount: 75_000 },
  ])

  await button(page, 'Back').click()
  await button(page, 'Starts in 20 min').tap()
  await expect(exactText(page, 'PAD 4172')).toBeVisible()
})

test('acceptance check 6: two days, a 1,000 plan, a baby seat and a km pack follow the formula, with 14% VAT', async ({
  page,
  demo,
}) => {
  await openApp(page, await demo.signIn('renter'))
  await openStation(page)
  await chooseCar(page, TWO_DAYS)
  await page.getByRole('radio', { name: 'Standard' }).waitFor()
  // The price is worked out on the phone, so no tap needs the server.
  await page.context().setOffline(true)
  await pickOptions(page, { plan: 'Standard', extras: BOTH_EXTRAS })

  const lines = {
    'Car, 2 days': '24,000',
    'Standard protection': '2,000',
    'Baby seat × 1': '1,000',
    '50 km pack × 1': '2,500',
    Subtotal: '29,500',
    'VAT 14%': '4,130',
    Total: '33,630',
  }
  for (const [label, amount] of Object.entries(lines)) {
    await expect(exactText(page, `${label}GY$${amount}`)).toBeVisible()
  }
  await expect(exactText(page, /450 km included/)).toBeVisible()

  await page.context().setOffline(false)
  await button(page, 'Continue').click()
  await pay(page)
  await expect(exactText(page, 'PaidGY$33,630')).toBeVisible()
  expect(await demo.payments()).toContainEqual(expect.objectContaining({ kind: 'charge', amount: 33_630 }))
})

test('acceptance check 7: the second renter to confirm one car and slot gets "car no longer available"', async ({
  page,
  demo,
  newPhone,
}) => {
  const [second, secondPage] = [await demo.addRenter(), await newPhone()]
  await openApp(page, await demo.signIn('renter'))
  await openApp(secondPage, second)
  await reachPay(page, TWO_DAYS)
  await reachPay(secondPage, { ...TWO_DAYS, plan: 'Full', extras: ['Baby seat'] })

  await pay(page)
  await expect(exactText(page, 'Confirmed')).toBeVisible()
  await pay(secondPage)

  await expect(secondPage.getByRole('alert')).toContainText(/car no longer available/i)
  expect(await demo.list('/bookings', second)).toEqual([])
  expect(await demo.payments()).toHaveLength(2)

  await button(secondPage, 'Choose another car').click()
  await button(secondPage, 'Start Thu 14 Jan, 11:00 AM').click()
  await expect(button(secondPage, 'Choose Toyota Axio')).toBeEnabled()

  // The plan, the extras and the typed card go along to the next car.
  await chooseCar(secondPage, { model: 'Honda Fit' })
  await expect(secondPage.getByRole('radio', { name: 'Full' })).toBeChecked()
  await button(secondPage, 'Continue').click()
  await expect(secondPage.getByLabel('Card number')).toHaveValue(CARD.number)
  expect(JSON.stringify(await secondPage.context().storageState({ indexedDB: true }))).not.toMatch(/4242 ?4242|cvv/)
  await button(secondPage, 'Confirm and pay GY$27,360').click()
  await expect(exactText(secondPage, 'Confirmed')).toBeVisible()
})

test('acceptance check 8: a declined card shows the error, keeps the form and books nothing', async ({
  page,
  demo,
}) => {
  const renter = await demo.signIn('renter')
  await openApp(page, renter)
  await reachPay(page)
  const answer = page.waitForResponse((response) => response.status() === 402)
  await pay(page, '4000000000000002')

  await expect(page.getByRole('alert')).toContainText((await (await answer).json()).message)
  await expect(page.getByLabel('Card number')).toHaveValue('4000 0000 0000 0002')
  await expect(page.getByLabel('Security code')).toHaveValue(CARD.cvv)
  expect(await demo.list('/bookings', renter)).toEqual([])

  await pay(page)
  await expect(exactText(page, 'Confirmed')).toBeVisible()
})

test('prices on cars, plans and extras include VAT, and Pay lists every later charge', async ({ page, demo }) => {
  const expectAll = async (texts) => {
    for (const text of texts) {
      await expect(exactText(page, text).first()).toBeVisible()
    }
  }
  await openApp(page, await demo.signIn('renter'))
  await openStation(page)
  await expectAll(['GY$2,280 an hour', 'GY$13,680 a day', 'GY$2,850', 'Prices include VAT.'])

  await chooseCar(page, TWO_DAYS)
  await expectAll(['GY$1,140 a day', 'GY$570 a day each', 'GY$2,850 each'])

  await configure(page)
  await expectAll([
    'Deposit: GY$50,000',
    /when you confirm, not charged/,
    'Free until Tue 12 Jan, 10:00 AM, then GY$2,280.',
    /^GY\$2,280 if you have not checked in/,
    /^GY\$2,622 for each started hour. Returning early is not refunded/,
    /GY\$69 for each km past 400 km/,
    /deductible of GY\$50,000/,
  ])
})

test('Pay gives one date for a deferred deposit, and says if the card expires before it or the end', async ({
  page,
  demo,
}) => {
  const renter = await demo.signIn('renter')
  await demo.put('/me/card', renter, { card: { ...CARD, expiry: '01/27' } })
  await openApp(page, renter)
  await reachPay(page, { start: '2027-02-27T10:00', end: '2027-03-02T10:00' })
  await expect(exactText(page, /Held on your card on Fri 26 Feb, 10:00\sAM/)).toBeVisible()
  await expect(exactText(page, /A deposit of GY\$50,000 is held on Fri 26 Feb, 10:00\sAM/)).toBeVisible()
  await expect(exactText(page, /is also held/)).toHaveCount(0)
  await expect(exactText(page, /expires in 01\/27, before the deposit is held on Fri 26 Feb/)).toBeInViewport()

  await button(page, 'Use another card').click()
  await page.getByLabel('Expiry').fill('0227')
  await expect(exactText(page, /expires in 02\/27, before the rental ends/)).toBeInViewport()
  await page.getByLabel('Expiry').fill('0327')
  await expect(exactText(page, /This card expires/)).toHaveCount(0)
})

test('a soonest start that goes stale while the card is typed moves forward with consent', async ({ page, demo }) => {
  const renter = await demo.signIn('renter')
  await openApp(page, renter)
  await reachPay(page)
  await typeCard(page)
  // The app learns of the new time only from the server's answers, so this Confirm may well be sent.
  await page.route('**/bookings', async (route) => {
    await demo.setClock(minutesOn(10))
    await route.continue()
  })
  await confirmButton(page).click()

  await expect(exactText(page, /Your 9:20\sAM start is now too soon/)).toBeVisible()
  expect(await demo.payments()).toEqual([])
  await button(page, 'Move start to 9:30 AM').click()
  await button(page, 'Confirm and pay GY$3,420').click()

  await expect(exactText(page, 'Confirmed')).toBeVisible()
  expect(await demo.list('/bookings', renter)).toMatchObject([
    { startAt: minutesOn(30), endAt: minutesOn(90), quotedTotal: 3420 },
  ])
})

test('a rate, a deductible or a station that staff change with Pay open is shown, and nothing is taken', async ({
  page,
  demo,
}) => {
  const [renter, fleet] = [await demo.signIn('renter'), await demo.signIn('fleet')]
  const { carId, protectionPlanId } = await demo.order(renter)
  const linden = (await demo.list('/stations')).find(({ name }) => name === 'Linden')
  await openApp(page, renter)
  await reachPay(page, { ...TWO_DAYS, extras: BOTH_EXTRAS })
  await typeCard(page)

  for (const [path, edit, shown] of [
    [`cars/${carId}`, { dailyRate: 13_000 }, ['Total', 'GY$33,630', 'GY$35,910']],
    [`protection-plans/${protectionPlanId}`, { deductible: 200_000 }, ['Deposit hold', 'GY$50,000', 'GY$200,000']],
    [`cars/${carId}`, { stationId: linden.id }, ['Station', 'Stabroek Market', 'Linden']],
  ]) {
    await demo.patch(`/admin/${path}`, fleet, edit)
    await confirmButton(page).click()
    await expect(difference(page, ...shown)).toBeInViewport()
    await expect(page.getByRole('alert')).toContainText('Nothing was charged')
    expect(await demo.payments()).toEqual([])
  }
  await expect(exactText(page, 'Car, 2 daysGY$26,000')).toBeVisible()

  await button(page, 'Confirm and pay GY$35,910').click()
  await expect(exactText(page, 'Confirmed')).toBeVisible()
  expect(await demo.payments()).toMatchObject([
    { kind: 'charge', amount: 35_910 },
    { kind: 'hold', amount: 200_000 },
  ])
})

test('an end that was picked stays when the start moves, and each length explains its price', async ({
  page,
  demo,
}) => {
  const end = page.getByLabel('End', { exact: true })
  await openApp(page, await demo.signIn('renter'))
  await openStation(page)
  await pickTimes(page, { quick: '1 day', start: '2027-01-13T08:00' })
  await expect(end).toHaveValue('2027-01-14T08:00')

  await pickTimes(page, { end: '2027-01-16T11:00' })
  await pickTimes(page, { start: '2027-01-15T10:00' })
  await expect(end).toHaveValue('2027-01-16T11:00')
  await pickTimes(page, { start: '2027-01-18T10:00' })
  await expect(end).toHaveValue('2027-01-19T11:00')

  await chooseCar(page)
  await expect(exactText(page, 'Car, 1 day 1 hourGY$14,000')).toBeVisible()
  await button(page, 'Back').click()
  await chooseCar(page, { end: '2027-01-19T11:30' })
  await expect(exactText(page, 'Car, 1 day 1 hour 30 min, charged as 1 day 2 hoursGY$16,000')).toBeVisible()
})

test('a start in 14 minutes, a third baby seat and a mistyped card are each refused by name', async ({
  page,
  demo,
}) => {
  await openApp(page, await demo.signIn('renter'))
  await openStation(page)
  await page.getByLabel('Start', { exact: true }).fill('2027-01-12T09:14')
  await expect(page.getByRole('alert')).toHaveText('Start at least 15 minutes from now.')
  await expect(button(page, /^Choose/)).toHaveCount(0)

  await chooseCar(page, { quick: 'Weekend' })
  await pickOptions(page, { extras: ['Baby seat', 'Baby seat'] })
  await expect(button(page, 'More: Baby seat')).toBeDisabled()
  await button(page, 'Continue').click()

  await typeCard(page, '4242 4242 4242 4241')
  await page.getByLabel('Expiry').fill('1226')
  await confirmButton(page).click()
  await expect(page.getByRole('alert')).toHaveText(['Check the card number.', 'This card has expired.'])
})

test('a plan withdrawn while the renter pays takes no money, and leads back to the other plans', async ({
  page,
  demo,
}) => {
  const renter = await demo.signIn('renter')
  await openApp(page, renter)
  // The plan is left as Configure offered it, with no tap.
  await reachPay(page, { plan: null })
  const basic = (await demo.list('/protection-plans')).find(({ name }) => name === 'Basic')
  await demo.patch(`/admin/protection-plans/${basic.id}`, await demo.signIn('fleet'), { active: false })
  await pay(page)

  await expect(page.getByRole('alert')).toContainText(/plan/)
  expect(await demo.payments()).toEqual([])
  await button(page, 'Back').click()
  await expect(page.getByRole('radio')).toHaveCount(2)
  await expect(exactText(page, /no longer offered. Standard is selected instead/)).toBeInViewport()
})

test('a car sent to maintenance while the renter pays is refused by name', async ({ page, demo }) => {
  const renter = await demo.signIn('renter')
  await openApp(page, renter)
  await reachPay(page)
  await demo.patch(`/admin/cars/${(await demo.order(renter)).carId}`, await demo.signIn('fleet'), {
    status: 'maintenance',
  })
  await pay(page)

  await expect(page.getByRole('alert')).toContainText(/maintenance|no longer available/)
  await button(page, 'Choose another car').click()
  await expect(button(page, 'Choose Honda Fit')).toBeEnabled()
  await expect(button(page, 'Choose Toyota Axio')).toHaveCount(0)
})

test('a licence that ends during the rental stops the booking before the card is asked for', async ({ page, demo }) => {
  await openApp(page, await demo.addRenter({ licenseExpiry: '2027-01-13' }))
  await openStation(page)
  await chooseCar(page, TWO_DAYS)

  await expect(exactText(page, /licence runs out on 13 Jan 2027/)).toBeVisible()
  await expect(button(page, 'Continue')).toBeDisabled()
})

test('a renewal that is in review is not asked for again, and its approval lets the booking go on', async ({
  page,
  demo,
}) => {
  const renter = await demo.addRenter({ licenseExpiry: '2027-01-13' })
  await demo.sendDocuments(renter, '2032-01-13')
  await openApp(page, renter)
  await openStation(page)
  await chooseCar(page, TWO_DAYS)

  await expect(exactText(page, /in review\. Expect our answer by Tue 12 Jan, 5:00\sPM/)).toBeVisible()
  await expect(button(page, 'Add a renewed licence')).toHaveCount(0)
  await expect(button(page, 'Continue')).toBeDisabled()

  await demo.post(`/reviews/${renter.id}/approve`, await demo.signIn('agent'), {})
  await expect(button(page, 'Continue')).toBeEnabled()
})
