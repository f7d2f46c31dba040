import {
  approve,
  button,
  enterLicense,
  field,
  NEWCOMER,
  openReview,
  row,
  shoot,
  signIn,
  signUp,
  submitDocuments,
  takeDocuments,
  uploadsFinished,
} from './screens/account'
import { expect, minutesOn, openApp, test } from './support/test'

const atHome = (page) => page.getByRole('tab', { name: 'Find a car', selected: true })

const openQueue = async (page, demo, role = 'agent') => {
  await openApp(page, await demo.signIn(role))
  await page.getByRole('button', { name: /Review queue/ }).click()
}

const rejectButton = (page) => button(page.getByRole('dialog'), 'Reject')

const comeToForeground = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))

test('Acceptance 1: a new user signs up, submits 3 photos with licence data, and is pending with a "by" time', async ({
  page,
  demo,
}) => {
  await openApp(page)
  await signUp(page)
  await submitDocuments(page)

  await expect(page.getByRole('heading', { name: 'Pending' })).toBeVisible()
  await expect(page.getByText('by Tue 12 Jan, 5:00 PM')).toBeVisible()
  const agent = await demo.signIn('agent')
  const { id } = (await demo.list('/reviews', agent)).find(({ email }) => email === NEWCOMER.email)
  expect(await demo.get(`/reviews/${id}`, agent)).toMatchObject({
    status: 'pending',
    birthDate: '1990-05-26',
    phone: '+5926001234',
    documents: [
      { kind: 'id_card' },
      { kind: 'license', licenseNumber: 'GY-765432', licenseExpiry: '2034-12-31' },
      { kind: 'selfie' },
    ],
  })
})

test('Acceptance 2: with only 2 photos, Submit stays disabled', async ({ page, demo }) => {
  await openApp(page, await demo.addRenter({ status: 'draft' }))
  await takeDocuments(page, 2)
  await enterLicense(page)
  await expect(page.getByText('Uploaded', { exact: true })).toHaveCount(2)

  await expect(button(page, 'Submit')).toBeDisabled()
  await expect(page.getByText('1 photo still to take.')).toBeVisible()

  await button(page, 'Take photo: Selfie').click()
  await shoot(page)
  await expect(button(page, 'Submit')).toBeEnabled()
  await field(page, 'Licence number').fill(' ')
  await expect(button(page, 'Submit')).toBeDisabled()
})

test('Acceptance 3: submitted on a Saturday, Pending shows a target 24 hours later', async ({ page, demo }) => {
  await demo.setClock('2027-01-09T10:00:00-04:00')
  await openApp(page, await demo.addRenter({ status: 'draft' }))
  await submitDocuments(page)

  await expect(page.getByText('by Sun 10 Jan, 10:00 AM')).toBeVisible()
})

test('Acceptance 4: an approved user gets an email and a push, and lands on Home at the next open', async ({
  page,
  demo,
  newPhone,
}) => {
  const renter = await demo.addRenter({ status: 'pending', firstName: 'Waiting' })
  const registered = page.waitForResponse('**/me/push-tokens')
  await openApp(page, renter)
  const { token } = (await registered).request().postDataJSON()
  await page.goto('about:blank')

  const office = await newPhone()
  await openApp(office, await demo.signIn('agent'))
  await approve(office, 'Waiting Renter')

  await expect
    .poll(() => demo.mail(renter.email))
    .toContainEqual(
      expect.objectContaining({
        subject: expect.stringContaining('validated'),
        text: expect.stringContaining('Waiting'),
      }),
    )
  await expect.poll(() => demo.pushes(token)).toMatchObject([{ body: expect.stringContaining('approved') }])
  await openApp(page)
  await expect(atHome(page)).toBeVisible()
})

test('Acceptance 5: Reject is refused without a reason, and with one the user sees it on Rejected', async ({
  page,
  demo,
  newPhone,
}) => {
  const renter = await demo.addRenter({ status: 'pending', firstName: 'Waiting' })
  const reason = 'The <b>licence</b> is cut off at 50% & %{name} cannot be read.'
  const office = await newPhone()
  await openApp(office, await demo.signIn('agent'))
  await openReview(office, 'Waiting Renter')
  await button(office, 'Reject').click()

  await field(office, 'Reason').fill('   ')
  await rejectButton(office).click()
  await expect(office.getByText('This is required.')).toBeVisible()
  expect((await demo.get('/me', renter)).status).toBe('pending')

  await field(office, 'Reason').fill(reason)
  await rejectButton(office).click()
  await expect(office.getByText('Waiting Renter is rejected.')).toBeVisible()

  await openApp(page)
  await signIn(page, renter.email)
  await expect(page.getByText(reason)).toBeVisible()
  await expect(button(page, 'Resubmit')).toBeVisible()
})

for (const [submitted, shown] of [
  ['2027-01-12T18:00:00-04:00', 'by Wed 13 Jan, 5:00 PM'],
  ['2027-02-23T09:00:00-04:00', 'by Wed 24 Feb, 9:00 AM'],
]) {
  test(`submitted at ${submitted}, a phone in Tokyo with a wrong clock shows "${shown}"`, async ({
    demo,
    newPhone,
  }) => {
    await demo.setClock(submitted)
    const page = await newPhone({ timezoneId: 'Asia/Tokyo' })
    await page.clock.setSystemTime('2031-06-01T00:00:00Z')
    await openApp(page, await demo.addRenter({ status: 'pending' }))

    await expect(page.getByText(shown)).toBeVisible()
    await expect(page.getByText(/longer than we promised/)).toBeHidden()
  })
}

test('Pending owns up to a missed target, and refreshes when the app comes to the foreground', async ({
  page,
  demo,
}) => {
  const renter = await demo.addRenter({ status: 'pending' })
  await demo.setClock(minutesOn(9 * 60))
  await page.clock.install()
  await openApp(page, renter)
  await expect(page.getByText(/longer than we promised/)).toBeVisible()
  // With timers paused, only coming to the foreground can cause the refresh.
  await page.clock.pauseAt(Date.now() + 5000)
  await demo.post(`/reviews/${renter.id}/approve`, await demo.signIn('agent'), {})

  const answered = page.waitForResponse(
    async (response) => response.url().endsWith('/me') && (await response.json()).status === 'approved',
  )
  await comeToForeground(page)
  await answered
  await page.clock.resume()
  await expect(atHome(page)).toBeVisible()
})

test('Pending moves on by itself, and Resubmit starts from empty slots', async ({ page, demo }) => {
  const renter = await demo.addRenter({ status: 'draft' })
  await openApp(page, renter)
  await submitDocuments(page)
  await demo.post(`/reviews/${renter.id}/reject`, await demo.signIn('agent'), { reason: 'Too dark.' })

  await button(page, 'Resubmit').click()
  await expect(page.getByRole('button', { name: /^Take photo: / })).toHaveCount(3)
  await expect(button(page, 'Submit')).toBeDisabled()
  await submitDocuments(page)
  expect((await demo.get('/me', renter)).status).toBe('pending')
})

test('a renewed licence is reviewed while the account stays approved', async ({ page, demo }) => {
  const renter = await demo.addRenter({ licenseExpiry: '2027-02-01' })
  await openApp(page, renter)
  await page.getByRole('tab', { name: 'Profile' }).click()
  await button(page, 'Renew your licence').click()
  await takeDocuments(page)
  await enterLicense(page, 'GY-123456', '1/2/2032')
  await uploadsFinished(page)
  await button(page, 'Submit').click()
  await expect(page.getByText('by Tue 12 Jan, 5:00 PM', { exact: true })).toBeVisible()
  expect(await demo.get('/me', renter)).toMatchObject({ status: 'approved', licenseExpiry: '2027-02-01' })

  await demo.post(`/reviews/${renter.id}/approve`, await demo.signIn('agent'), {})
  await expect(page.getByText('1 Feb 2032', { exact: true })).toBeVisible()
})

test('a licence three days from expiry has a reminder, an expired date is refused, and a renewal is "in review"', async ({
  page,
  demo,
}) => {
  await openApp(page, await demo.addRenter({ licenseExpiry: '2027-01-15' }))
  await page.getByRole('tab', { name: 'Profile' }).click()
  await expect(page.getByRole('status').filter({ hasText: 'Your licence expires on 15 Jan 2027' })).toBeVisible()
  await page.getByRole('tab', { name: 'Find a car' }).click()
  await row(page, 'Your licence expires on 15 Jan 2027').click()
  await takeDocuments(page)
  await uploadsFinished(page)

  await enterLicense(page, 'GY-123456', '14/01/2027')
  await expect(page.getByRole('status').filter({ hasText: 'earlier than your current' })).toBeInViewport({ ratio: 1 })
  await enterLicense(page, 'GY-123456', '01/02/2022')
  await expect(page.getByText(/This licence has expired/)).toBeInViewport({ ratio: 1 })
  await button(page, 'Submit').click()
  await expect(field(page, 'Licence expiry date')).toBeFocused()

  await enterLicense(page, 'GY-123456', '2032-02-01')
  await button(page, 'Submit').click()
  await expect(page.getByText('Expect our answer')).toBeVisible()
  await button(page, 'Back').click()
  await expect(row(page, 'Your renewed licence is in review')).toBeVisible()
  await page.getByRole('tab', { name: 'Profile' }).click()
  await expect(page.getByRole('status').filter({ hasText: 'Your renewed licence is in review' })).toBeVisible()
  await expect(button(page, 'Renew your licence')).toBeHidden()
})

test('Rejected leads to the field that its reason is about, and Pending to all the details', async ({ page, demo }) => {
  const renter = await demo.addRenter({ status: 'rejected', reason: 'Your date of birth differs from your ID.' })
  await openApp(page, renter)
  await expect(row(page, 'Check your name')).toBeHidden()
  await row(page, 'Check your date of birth').click()
  await expect(field(page, 'Date of birth')).toBeFocused()
  await field(page, 'Date of birth').fill('26/05/2010')
  await button(page, 'Save').click()
  await expect(field(page, 'Date of birth')).toHaveAccessibleDescription('You must be at least 21 to rent.')
  await field(page, 'Date of birth').fill('1991-05-26')
  await button(page, 'Save').click()
  await expect(row(page, 'Check your date of birth')).toContainText('26 May 1991')

  await button(page, 'Resubmit').click()
  await submitDocuments(page)
  await row(page, 'Edit your details').click()
  await field(page, 'Last name').fill('Persaud')
  await button(page, 'Save').click()
  await expect(row(page, 'Edit your details')).toContainText('Test Persaud')
  expect(await demo.get('/me', renter)).toMatchObject({ status: 'pending', birthDate: '1991-05-26' })
})

test('a tap on a push opens its booking', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  const booking = await demo.book(renter)
  await openApp(page, renter)
  await expect(atHome(page)).toBeVisible()

  await page.evaluate(
    (bookingId) => dispatchEvent(new CustomEvent('demo-push', { detail: { tapped: true, bookingId } })),
    booking.id,
  )
  await expect(page.getByRole('button', { name: /Start check-in/ })).toBeVisible()
})

test.describe('the review', () => {
  test('lists the oldest first against its target, flags risks, zooms, and opens the next after a decision', async ({
    page,
    demo,
  }) => {
    const first = await demo.addRenter({ status: 'pending', firstName: 'First', licenseExpiry: '2027-01-12' })
    await demo.setClock(minutesOn(15 * 60))
    await demo.addRenter({ status: 'pending', firstName: 'Second' })
    await openQueue(page, demo)
    await expect(page.getByRole('button', { name: /(First|Second) Renter/ })).toHaveText([
      /First Renter.*Overdue by 7 hours/,
      /Second Renter.*1[67] hours.* left/,
    ])

    await page.getByRole('button', { name: /First Renter/ }).click()
    await expect(page.getByText('This licence has expired.')).toBeVisible()
    await expect(page.getByText('An expired licence cannot be approved.')).toBeVisible()
    await expect(button(page, 'Approve')).toBeDisabled()
    await expect(page.getByText('This licence number is on another account.')).toBeVisible()
    const [selfie, idCard] = await Promise.all(
      ['Selfie', 'ID card'].map((label) => button(page, `Enlarge: ${label}`).boundingBox()),
    )
    expect(idCard.y).toBe(selfie.y)

    await button(page, 'Enlarge: ID card').click()
    await button(page, 'Zoom in').click()
    await expect
      .poll(async () => (await page.getByRole('dialog').getByRole('img', { name: 'ID card' }).boundingBox()).width)
      .toBe(2 * page.viewportSize().width)
    await button(page, 'Close').click()

    await button(page, 'Reject').click()
    await page.getByRole('checkbox', { name: 'Licence expired' }).click()
    await field(page, 'Reason').fill(`${await field(page, 'Reason').inputValue()} Thank you.`)
    await rejectButton(page).click()
    await expect(page.getByRole('heading', { name: 'Second Renter' })).toBeVisible()
    expect((await demo.get('/me', first)).rejectReason).toBe(
      'Your driver’s licence has expired. Send a photo of a valid one. Thank you.',
    )

    await button(page, 'Approve').click()
    await expect(page.getByText('Nobody is waiting')).toBeVisible()
  })

  test("sets a renewal's date beside the one in force, and says whether the email is confirmed", async ({
    page,
    demo,
  }) => {
    const suspended = await demo.addRenter()
    await demo.post(`/admin/users/${suspended.id}/suspend`, await demo.signIn('fleet'), { reason: 'Unpaid damage' })
    const renter = await demo.addRenter({ firstName: 'Renewing', emailConfirmed: false })
    await demo.sendDocuments(renter, '2032-02-01')
    await openApp(page, await demo.signIn('agent'))
    await openReview(page, 'Renewing Renter')

    await expect(page.getByText(/ends before the one now in force/)).toBeVisible()
    await expect(page.getByText(/an account that was suspended/)).toBeVisible()
    await expect(page.locator('body')).toContainText(
      /New licence expires1 Feb 2032Now in force until1 Jan 2035.*Email statusNot confirmed yet/,
    )
  })

  test('approves nobody whose photos are not on show, even on a double tap', async ({ page, demo }) => {
    await demo.addRenter({ status: 'pending', firstName: 'First' })
    const second = await demo.addRenter({ status: 'pending', firstName: 'Second' })
    const { documents } = await demo.get(`/reviews/${second.id}`, await demo.signIn('agent'))
    await page.route(`**/media/${documents[0].imageKey}*`, (route) => route.abort())
    await openQueue(page, demo)
    await page.getByRole('button', { name: /First Renter/ }).click()
    await expect(button(page, 'Approve')).toBeEnabled()

    await button(page, 'Approve').dblclick()
    await expect(page.getByRole('heading', { name: 'Second Renter' })).toBeVisible()
    await expect(page.getByRole('img', { name: 'The photo did not load' })).toBeVisible()
    await expect(button(page, 'Approve')).toBeDisabled()
    expect((await demo.get('/me', second)).status).toBe('pending')
  })

  test("gets photos beside the file, the next person's ahead of time, and each only once", async ({ page, demo }) => {
    const first = await demo.addRenter({ status: 'pending', firstName: 'First' })
    await demo.addRenter({ status: 'pending', firstName: 'Second' })
    const photos = []
    page.on('requestfinished', (request) => request.url().includes('/media/') && photos.push(request.url()))
    await openQueue(page, demo)
    const heldFile = new Promise((resolve) => page.route(`**/reviews/${first.id}`, resolve, { times: 1 }))

    await page.getByRole('button', { name: /First Renter/ }).click()
    await expect.poll(() => photos.length).toBe(3)
    await (await heldFile).continue()
    await expect.poll(() => photos.length).toBe(6)
    await button(page, 'Back').click()
    await page.getByRole('button', { name: /First Renter/ }).click()
    await button(page, 'Approve').click()
    await expect(page.getByRole('heading', { name: 'Second Renter' })).toBeVisible()
    await expect(button(page, 'Approve')).toBeEnabled()

    expect(photos).toHaveLength(6)
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/data:image|First|Second/)
  })

  test('tells the second of two agents, and shows who decided', async ({ page, demo }) => {
    const renter = await demo.addRenter({ status: 'pending', firstName: 'Waiting' })
    await openApp(page, await demo.signIn('fleet'))
    await openReview(page, 'Waiting Renter')
    await expect(button(page, 'Approve')).toBeEnabled()
    await demo.post(`/reviews/${renter.id}/reject`, await demo.signIn('agent'), { reason: 'Too dark.' })

    await button(page, 'Approve').click()
    await expect(page.getByRole('alert')).toContainText('Another agent may have decided')
    await expect(page.getByText('Rejected by Demo Agent')).toBeVisible()
    await button(page, 'Next in the queue').click()
    await expect(page.getByText('Nobody is waiting')).toBeVisible()
  })

  test('shows mail that could not be delivered, and resends it', async ({ page, demo }) => {
    const renter = await demo.addRenter({ status: 'pending' })
    const agent = await demo.signIn('agent')
    await demo.patch('/demo/mail', null, { down: true })
    await demo.post(`/reviews/${renter.id}/approve`, agent, {})
    await openApp(page, agent)
    await page.getByRole('button', { name: /Undelivered mail/ }).click()
    await expect(page.getByText(`Email to ${renter.email}`)).toBeVisible()

    const resent = page.waitForResponse('**/resend')
    await button(page, 'Resend').click()
    expect((await resent).ok()).toBe(true)
    await demo.patch('/demo/mail', null, { down: false })
    await expect(page.getByText('Everything was delivered')).toBeVisible({ timeout: 60_000 })
    expect(await demo.mail(renter.email)).toHaveLength(2)
  })
})

test('a file that was resubmitted, or whose applicant is gone, never shows its old photos', async ({ page, demo }) => {
  const renter = await demo.addRenter({ status: 'pending' })
  const reopen = async () => {
    await button(page, 'Back').click()
    await page.getByRole('button', { name: /Test Renter/ }).click()
  }
  await openQueue(page, demo)
  await page.getByRole('button', { name: /Test Renter/ }).click()
  await expect(button(page, 'Approve')).toBeEnabled()
  await demo.post(`/reviews/${renter.id}/reject`, await demo.signIn('fleet'), { reason: 'Blurred' })
  await demo.sendDocuments(renter, '2036-02-02')

  const heldFile = new Promise((resolve) => page.route(`**/reviews/${renter.id}`, resolve, { times: 1 }))
  await reopen()
  await expect(page.getByTestId('ReviewDetail').getByLabel('Loading')).toBeVisible()
  await expect(button(page, 'Approve')).toHaveCount(0)
  await (await heldFile).continue()
  await expect(page.getByText('2 Feb 2036')).toBeVisible()
  await expect(button(page, 'Approve')).toBeEnabled()

  await page.route(/\/reviews(\?|$)/, () => {})
  await demo.delete('/me', renter)
  await reopen()
  await expect(page.getByText('This account is gone')).toBeVisible()
  await expect(button(page, 'Approve')).toHaveCount(0)
  await button(page, 'Next in the queue').click()
  await expect(page.getByText('Nobody is waiting')).toBeVisible()
})
