import { button, field, fillDetails, NEWCOMER, signIn, signUp } from './screens/account'
import { expect, openApp, PASSWORD, test } from './support/test'

const onDocuments = (page) => page.getByRole('heading', { name: 'Documents' })

test('each error shows beside its field on leaving it, and Enter goes to the next', async ({ page }) => {
  await openApp(page)
  await button(page, 'Sign up').click()
  await field(page, 'First name').focus()
  for (const [label, typed, error] of [
    ['First name', ' ', 'This is required.'],
    ['Last name', '', 'This is required.'],
    ['Date of birth', '05/26/1990', 'Put the day before the month, as in 26/05/1990.'],
    ['Phone', '123', /Enter a phone number/],
    ['Email', 'new.renter@', /Enter an email address/],
  ]) {
    await expect(field(page, label)).toBeFocused()
    await page.keyboard.type(typed)
    await page.keyboard.press('Enter')
    await expect(field(page, label)).toHaveAccessibleDescription(error)
  }

  await page.keyboard.type('short')
  await button(page, 'Show password').click()
  await expect(field(page, 'Password')).toHaveAccessibleDescription('Use at least 8 characters.')
  await expect(field(page, 'Password')).toHaveJSProperty('type', 'text')
})

test('the 21st birthday counts in Guyana, though it is tomorrow already on a phone in Tokyo', async ({
  page,
  demo,
}) => {
  await demo.setClock('2027-01-12T23:30:00-04:00')
  await openApp(page)
  await signUp(page, { birthDate: '13/01/2006' })
  await expect(field(page, 'Date of birth')).toHaveAccessibleDescription('You must be at least 21 to rent.')

  await field(page, 'Date of birth').clear()
  await field(page, 'Date of birth').pressSequentially('12012006')
  await expect(field(page, 'Date of birth')).toHaveAccessibleDescription('12 Jan 2006')
  await button(page, 'Create account').click()
  await expect(onDocuments(page)).toBeVisible()
})

test('what was typed outlives the app, but for the password', async ({ page }) => {
  await openApp(page)
  await button(page, 'Sign up').click()
  await fillDetails(page, NEWCOMER)
  await page.reload()
  await button(page, 'Sign up').click()

  await expect(field(page, 'Last name')).toHaveValue(NEWCOMER.lastName)
  await expect(field(page, 'Date of birth')).toHaveValue(NEWCOMER.birthDate)
  await expect(field(page, 'Email')).toHaveValue(NEWCOMER.email)
  await expect(field(page, 'Password')).toHaveValue('')
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(PASSWORD)
})

test('a taken email leads to Sign in, a wrong password shows its message, and an emailed code resets it', async ({
  page,
  demo,
}) => {
  const { email } = await demo.addRenter({ status: 'draft' })
  await openApp(page)
  await signUp(page, { email: ` ${email.toUpperCase()} `, password: 'another-password' })
  await expect(field(page, 'Email')).toHaveAccessibleDescription(/already exists/)

  await expect(button(page, 'Sign in with this email')).toBeInViewport({ ratio: 1 })
  await button(page, 'Sign in with this email').click()
  await field(page, 'Password').fill('a-wrong-guess')
  await button(page, 'Sign in').click()
  await expect(page.getByText('The email or the password is wrong.')).toBeVisible()

  await button(page, 'Forgot your password?').click()
  await button(page, 'Email me a code').click()
  await expect.poll(() => demo.mail(email)).toHaveLength(2)
  const code = await demo.codeSentTo(email)

  // The phone closed the app while the mail was being read.
  await page.reload()
  await button(page, 'Sign in').click()
  await button(page, 'Forgot your password?').click()
  await field(page, 'Code from the email').fill(code === '000000' ? '111111' : '000000')
  await field(page, 'New password').fill('a-new-password')
  await button(page, 'Set password').click()
  await expect(field(page, 'Code from the email')).toHaveAccessibleDescription(/wrong or has expired/)

  await field(page, 'Code from the email').fill(`${code.slice(0, 3)} ${code.slice(3)}`)
  await button(page, 'Set password').click()
  await expect(onDocuments(page)).toBeVisible()
})

test('sign-in does not wait for push registration', async ({ page, demo }) => {
  const { email } = await demo.addRenter({ status: 'pending' })
  await page.route('**/me/push-tokens', () => {})
  const registering = page.waitForRequest('**/me/push-tokens')
  await openApp(page)
  await signIn(page, email)

  await registering
  await expect(page.getByText('Expect our answer')).toBeVisible()
})

for (const status of ['draft', 'pending', 'rejected']) {
  test(`a ${status} user can sign out, and delete the account`, async ({ page, demo }) => {
    const renter = await demo.addRenter({ status })
    await openApp(page, renter)
    await button(page, 'Profile').click()
    await button(page, 'Sign out').click()

    await signIn(page, renter.email)
    await button(page, 'Profile').click()
    await button(page, 'Delete account').click()
    await button(page, 'Delete for good').click()
    await expect(button(page, 'Sign up')).toBeVisible()
    await expect(demo.post('/auth/signin', null, { email: renter.email, password: PASSWORD })).rejects.toThrow('401')
  })
}

test('a birth date is read in any clear spelling, and one that could be read two ways says why not', async ({
  page,
}) => {
  await openApp(page)
  await button(page, 'Sign up').click()
  const birthDate = field(page, 'Date of birth')

  for (const [typed, said] of [
    ['1990-05-26', '26 May 1990'],
    ['2001-05-26', '26 May 2001'],
    ['26th May 1990', '26 May 1990'],
    ['26/05/90', /all four digits of the year/],
  ]) {
    await birthDate.clear()
    await birthDate.pressSequentially(typed)
    await birthDate.blur()
    await expect(birthDate).toHaveValue(typed)
    await expect(birthDate).toHaveAccessibleDescription(said)
  }
})

test('pasted fields are accepted with their invisible characters', async ({ page, demo }) => {
  await openApp(page)
  await signUp(page, {
    birthDate: '\u200E1990-05-26\uFE0D',
    phone: '\u202A+592 600\uFE0D 1234\u202C',
    email: `\u200B${NEWCOMER.email}`,
  })
  await expect(onDocuments(page)).toBeVisible()

  const { user } = await demo.post('/auth/signin', null, { email: NEWCOMER.email, password: PASSWORD })
  expect(user).toMatchObject({ birthDate: '1990-05-26', phone: '+5926001234' })
})

test('an error at either end of the form is scrolled into view', async ({ page }) => {
  await openApp(page)
  await signUp(page, { password: 'short' })
  await expect(page.getByText('Use at least 8 characters.')).toBeInViewport({ ratio: 1 })

  await page.setViewportSize({ width: 390, height: 500 })
  await fillDetails(page, { firstName: ' ', password: PASSWORD })
  await button(page, 'Create account').click()
  await expect(page.getByText('This is required.')).toBeInViewport({ ratio: 1 })

  await fillDetails(page, { firstName: 'New', password: 'short' })
  await field(page, 'First name').hover()
  await button(page, 'Create account').click()
  await expect(page.getByText('Use at least 8 characters.')).toBeInViewport({ ratio: 1 })
})

test('the terms stand above Create account and above Submit, and the support number on the way in', async ({
  page,
}) => {
  const link = (name) => page.getByRole('link', { name }).filter({ visible: true })
  await openApp(page)
  await button(page, 'Sign in').click()
  await expect(link(/\+592/)).toBeVisible()
  await button(page, 'Forgot your password?').click()
  await expect(link(/\+592/)).toBeVisible()

  await openApp(page)
  await button(page, 'Sign up').click()
  await expect(link(/\+592/)).toBeVisible()
  await expect(link(/terms/i)).toBeInViewport()
  await fillDetails(page, NEWCOMER)
  await button(page, 'Create account').click()
  await expect(onDocuments(page)).toBeVisible()
  await expect(link(/privacy/i)).toBeInViewport()
})
