import { button, confirmEmail, field, fillDetails, NEWCOMER, row, signIn, submitDocuments } from './screens/account'
import { openTab, visibleText } from './screens/office'
import { expect, openApp, PASSWORD, test } from './support/test'

const NEW_EMAIL = 'mended@example.test'

const changeEmail = async (page, email, password = PASSWORD) => {
  await field(page, 'New email').fill(email)
  await field(page, 'Password').fill(password)
  await button(page, 'Email me a code').click()
}

const loseAnswer = (page, path) =>
  page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 })

test('a newcomer takes the suggested domain, and confirms the address on Pending', async ({ page, demo }) => {
  await openApp(page)
  await button(page, 'Sign up').click()
  await fillDetails(page, { ...NEWCOMER, email: 'new.renter@gmial.com' })
  await expect(button(page, 'Did you mean new.renter@gmail.com?')).toBeInViewport({ ratio: 1 })
  await button(page, 'Did you mean new.renter@gmail.com?').click()
  await button(page, 'Create account').click()
  await submitDocuments(page)
  await expect(button(page, 'Confirm email')).toBeInViewport({ ratio: 1 })

  const code = await demo.codeSentTo('new.renter@gmail.com')
  await confirmEmail(page, code === '000000' ? '111111' : '000000')
  await expect(field(page, 'Code from the email')).toHaveAccessibleDescription(/wrong or has expired/)

  await loseAnswer(page, '/me/email/confirm')
  await confirmEmail(page, `Your code: ${code}`)
  await expect(visibleText(page, 'Your email is confirmed.')).toBeVisible()
  await expect(field(page, 'Code from the email')).toBeHidden()
})

test('a suggestion does not stop the sign-up, and the address is mended from Pending', async ({ page, demo }) => {
  await openApp(page)
  await button(page, 'Sign up').click()
  await fillDetails(page, { ...NEWCOMER, email: 'new.renter@gmial.com' })
  await expect(page.getByText(/Did you mean/)).toBeVisible()
  await button(page, 'Create account').click()
  await submitDocuments(page)

  await button(page, 'Wrong address?').click()
  await button(page, 'Did you mean new.renter@gmail.com?').click()
  await field(page, 'Password').fill('not-the-password')
  await button(page, 'Email me a code').click()
  await expect(field(page, 'Password')).toHaveAccessibleDescription('This is not your current password.')
  await changeEmail(page, 'renter@demo.test')
  await expect(field(page, 'New email')).toHaveAccessibleDescription('Another account has this email address.')

  await loseAnswer(page, '/me/email')
  await changeEmail(page, NEW_EMAIL)
  await expect(page.getByRole('heading', { name: 'Pending' })).toBeVisible()
  await confirmEmail(page, await demo.codeSentTo(NEW_EMAIL))
  await expect(visibleText(page, 'Your email is confirmed.')).toBeVisible()
  expect(await demo.mail(NEW_EMAIL)).toHaveLength(1)
})

test('a double tap sends one code, and the limit on codes leaves the field in reach', async ({ page, demo }) => {
  const renter = await demo.addRenter({ status: 'pending', emailConfirmed: false })
  await openApp(page, renter)
  await button(page, 'Send a new code').dblclick({ delay: 80 })
  await expect(visibleText(page, 'A new code is on its way.')).toBeVisible()

  // With the one from sign-up these make five, and would be refused had the double tap sent two.
  for (let sent = 2; sent < 5; sent++) {
    await demo.post('/me/email/code', renter)
  }
  await button(page, 'Send a new code').click()
  await expect(page.getByRole('alert').filter({ hasText: 'Too many codes' })).toBeInViewport({ ratio: 1 })
  await confirmEmail(page, await demo.codeSentTo(renter.email))
  await expect(visibleText(page, 'Your email is confirmed.')).toBeVisible()
})

test('Home keeps a notice until the address is confirmed', async ({ page, demo }) => {
  const renter = await demo.addRenter({ emailConfirmed: false })
  await openApp(page, renter)
  await row(page, 'Confirm your email').click()
  await confirmEmail(page, await demo.codeSentTo(renter.email))

  await expect(page.getByRole('tab', { name: 'Find a car', selected: true })).toBeVisible()
  await expect(row(page, 'Confirm your email')).toBeHidden()
  await openTab(page, 'Profile')
  await expect(row(page, 'Change email')).toContainText('is confirmed')
})

test('a confirmed address stays until the new one has its code, and the change can be dropped', async ({
  page,
  demo,
}) => {
  const renter = await demo.addRenter()
  await openApp(page, renter)
  await openTab(page, 'Profile')
  await row(page, 'Change email').click()
  await changeEmail(page, renter.email)
  await expect(field(page, 'New email')).toHaveAccessibleDescription('This is the address that you have now.')
  await changeEmail(page, 'second.thoughts@example.test')
  await button(page, 'Keep my current email').click()
  await expect(row(page, 'Change email')).toContainText('is confirmed')

  await row(page, 'Change email').click()
  await changeEmail(page, NEW_EMAIL)
  await expect(visibleText(page, `you sign in and get your mail at ${renter.email}`)).toBeVisible()
  await button(page, 'Back').click()
  await button(page, 'Confirm your email').click()
  await confirmEmail(page, await demo.codeSentTo(NEW_EMAIL))

  await button(page, 'Sign out').click()
  await signIn(page, NEW_EMAIL)
  await expect(page.getByRole('tab', { name: 'Find a car' })).toBeVisible()
})

for (const status of ['draft', 'rejected', 'suspended']) {
  test(`a ${status} user can mend their address`, async ({ page, demo }) => {
    const suspended = status === 'suspended'
    const renter = await demo.addRenter({ status: suspended ? 'approved' : status, emailConfirmed: false })
    if (suspended) {
      await demo.post(`/admin/users/${renter.id}/suspend`, await demo.signIn('fleet'), { reason: 'Unpaid damage' })
    }
    await openApp(page, renter)
    await button(page, 'Profile').click()
    await row(page, 'Change email').click()
    await changeEmail(page, NEW_EMAIL)
    await confirmEmail(page, await demo.codeSentTo(NEW_EMAIL))

    await expect(row(page, 'Change email')).toContainText('is confirmed')
    expect(await demo.get('/me', renter)).toMatchObject({ email: NEW_EMAIL, emailConfirmed: true })
  })
}

test('an account saved by the last release opens with no server, and claims nothing about its address', async ({
  page,
  demo,
}) => {
  await page.route('**/me', async (route) => {
    const { emailConfirmed, pendingEmail, ...older } = await (await route.fetch()).json()
    await route.fulfill({ json: older })
  })
  const renter = await demo.addRenter()
  await openApp(page, renter)
  await expect.poll(() => page.evaluate(() => localStorage.getItem('saved-queries'))).toContain(renter.email)
  await page.route('**/me', (route) => route.fulfill({ status: 500, json: { code: 'failed', message: 'Unwell.' } }))
  await page.reload()

  await openTab(page, 'Profile')
  await expect(row(page, 'Change email')).toBeVisible()
  await expect(page.getByText(/confirm/i)).toHaveCount(0)
})
