import { button, field, shoot } from './screens/account'
import { choose, confirmDialog, entry, fillFields, visibleText } from './screens/office'
import { expect, openApp, test } from './support/test'

const openList = async (page, demo, name) => {
  const fleet = await demo.signIn('fleet')
  await openApp(page, fleet)
  // This answer moves the lists when it arrives, and a tap at that moment would miss.
  await expect(page.getByText('Nothing needs attention.')).toBeVisible()
  await entry(page, name).click()
  return async (path, match) => (await demo.list(`/admin/${path}?limit=200`, fleet)).find(match)
}

const save = async (page) => {
  await button(page, 'Save').click()
  await expect(button(page, 'Save')).toBeHidden()
}

test('an agent gets the reviews and no Admin', async ({ page, demo }) => {
  await openApp(page, await demo.signIn('agent'))

  await expect(entry(page, 'Review queue')).toBeVisible()
  await expect(entry(page, '(Stations|Cars|Bookings|Ledger)')).toHaveCount(0)
})

test('a station is added, edited and deleted, and the list follows', async ({ page, demo }) => {
  const find = await openList(page, demo, 'Stations')
  const station = () => find('stations', ({ name }) => name === 'Bartica')

  await button(page, 'Add station').click()
  await fillFields(page, { Name: ' Bartica ', Latitude: '96', Longitude: '58.6219° W' })
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText(['This is required.', 'Enter a number from -90 to 90.'])
  await fillFields(page, { Address: 'First Avenue', Latitude: '6,4079' })
  await save(page)
  expect(await station()).toMatchObject({ lat: 6.4079, lng: -58.6219, returnRadiusM: 100, active: true })

  await entry(page, 'Bartica').click()
  await choose(page, 'Offered to renters', 'No')
  await demo.patch(`/admin/stations/${(await station()).id}`, await demo.signIn('fleet'), { address: 'Second Avenue' })
  await save(page)
  await expect(entry(page, 'Bartica')).toHaveText(/Second Avenue.*Hidden/)

  await entry(page, 'Bartica').click()
  await button(page, 'Delete').click()
  await confirmDialog(page, 'Delete')
  await expect(button(page, 'Add station')).toBeVisible()
  await expect(entry(page, 'Bartica')).toHaveCount(0)
  expect(await station()).toBeUndefined()
})

test('a car is added with a photo, and a plate in use is refused beside its field', async ({ page, demo }) => {
  const find = await openList(page, demo, 'Cars')

  await button(page, 'Add car').click()
  await entry(page, 'Take photo').click()
  await shoot(page)
  await choose(page, 'Station', 'Stabroek Market')
  await fillFields(page, {
    Model: 'Test Wagon',
    Plate: 'pad 4172',
    'Hourly rate': '2,500',
    'Daily rate': 'GY$15 000',
    'Km included a day': 200,
    'Price of an extra km': 60,
    'Tracker id': 'tracker-new',
  })
  await expect(visibleText(page, 'Renters see GY$17,100 with VAT')).toBeVisible()
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText('Another car has this plate.')
  await field(page, 'Plate').fill('pzz 1')
  await save(page)

  const car = await find('cars', ({ plate }) => plate === 'PZZ 1')
  expect(car).toMatchObject({
    model: 'Test Wagon',
    stationId: 'stabroek',
    hourlyRate: 2500,
    dailyRate: 15_000,
    status: 'available',
  })
  expect((await fetch(`${demo.url}/media/${car.photoKey}`)).headers.get('content-type')).toBe('image/jpeg')
})

test('maintenance or a move shows the bookings that it affects, and leaving asks first', async ({ page, demo }) => {
  await demo.book(await demo.addRenter({ firstName: 'Affected' }))
  const find = await openList(page, demo, 'Cars')
  await field(page, 'Filter').fill('pad4172')
  await entry(page, 'PAD 4172').click()
  const affected = visibleText(page, 'Affected Renter')

  await choose(page, 'Station', 'Linden')
  await expect(affected).toBeVisible()
  await choose(page, 'Station', 'Stabroek Market')
  await expect(affected).toBeHidden()
  await choose(page, 'Service', 'Maintenance')
  await expect(affected).toBeVisible()

  await button(page, 'Back').click()
  await confirmDialog(page, 'Keep editing')
  await save(page)
  expect((await find('cars', ({ plate }) => plate === 'PAD 4172')).status).toBe('maintenance')
})

test('a plan, an extra and a holiday go through the same form', async ({ page, demo }) => {
  const find = await openList(page, demo, 'Protection plans')
  await button(page, 'Add plan').click()
  await fillFields(page, { Name: 'Gold', 'Price a day': 3000, Deductible: '20,000' })
  await save(page)
  await entry(page, 'Gold').click()
  await fillFields(page, { Deductible: 10_000 })
  await save(page)
  expect(await find('protection-plans', ({ name }) => name === 'Gold')).toMatchObject({
    deductible: 10_000,
    deposit: 10_000,
  })

  await button(page, 'Back').click()
  await entry(page, 'Extras').click()
  await button(page, 'Add extra').click()
  await choose(page, 'Kind', 'Km pack')
  await fillFields(page, { Name: 'Long way', 'Km in one pack': '200 km', 'Price of one': 8000 })
  await save(page)
  expect(await find('extras', ({ label }) => label === 'Long way')).toMatchObject({
    kind: 'km_pack',
    kmPerUnit: 200,
    perDay: false,
  })

  await button(page, 'Back').click()
  await entry(page, 'Holidays').click()
  await button(page, 'Add holiday').click()
  await field(page, 'Name').fill('Election Day')
  await field(page, 'Date').pressSequentially('03092027')
  await expect(visibleText(page, '3 Sep 2027')).toBeVisible()
  await save(page)
  expect((await find('holidays', ({ name }) => name === 'Election Day')).date).toBe('2027-09-03')
})

test('stations are on the phone after a new start, and cars, which tell where renters are, are not', async ({
  page,
  demo,
}) => {
  const saved = () => page.evaluate(() => localStorage.getItem('saved-queries'))
  await openApp(page, await demo.signIn('fleet'))
  await entry(page, 'Cars').click()
  await entry(page, 'PAD 4172').waitFor()
  await button(page, 'Back').click()
  await entry(page, 'Stations').click()
  await expect.poll(saved).toContain('Stabroek Market')
  expect(await saved()).not.toContain('PAD 4172')

  await page.route('**/admin/stations*', () => {})
  await page.reload()
  await entry(page, 'Stations').click()
  await expect(entry(page, 'Stabroek Market')).toBeVisible()
})
