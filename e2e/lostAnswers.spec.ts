import {
  askForResetCode,
  button,
  field,
  fillDetails,
  NEWCOMER,
  openReview,
  setPassword,
  signUp,
} from './screens/account'
import { confirmDialog, entry, fillFields, openTab, visibleText } from './screens/office'
import { expect, openApp, PASSWORD, test } from './support/test'

/** Loses the answers to writes at `path`, or the requests themselves, until the function that it answers is called. */
const lose = async (page, what, path) => {
  let losing = true
  await page.route(`**${path}`, async (route) => {
    if (!losing || route.request().method() === 'GET') {
      return route.fallback()
    }
    if (what === 'answers') {
      await route.fetch()
    }
    await route.abort()
  })
  return () => (losing = false)
}

const noAnswerYet = (scope, name) => expect(visibleText(scope, `No answer yet: ${name}`)).toBeVisible()

const accountOf = async (demo) =>
  (await demo.post('/auth/signin', null, { email: NEWCOMER.email, password: PASSWORD })).user

test('a birth date that is corrected while Create account has no answer is saved', async ({ page, demo }) => {
  const reconnect = await lose(page, 'answers', '/auth/signup')
  await openApp(page)
  await signUp(page)
  await noAnswerYet(page, 'Create your account')
  await expect(field(page, 'Password')).not.toBeEditable()

  await fillDetails(page, { birthDate: '25/06/1991' })
  await button(page, 'Create account').click()
  reconnect()

  await expect(button(page, 'Take photo: ID card')).toBeVisible()
  await expect.poll(() => accountOf(demo)).toMatchObject({ birthDate: '1991-06-25' })
  expect(await demo.mail(NEWCOMER.email)).toHaveLength(1)
})

test('so is one that is corrected after the app was closed', async ({ page, demo }) => {
  const reconnect = await lose(page, 'answers', '/auth/signup')
  await openApp(page)
  await signUp(page)
  await noAnswerYet(page, 'Create your account')
  await page.reload()
  reconnect()

  await signUp(page, { birthDate: '25/06/1991' })

  await expect(button(page, 'Take photo: ID card')).toBeVisible()
  await expect.poll(() => accountOf(demo)).toMatchObject({ birthDate: '1991-06-25' })
})

test('a code that set the password is not called wrong after a lost answer and a restart', async ({ page, demo }) => {
  const { email } = await demo.addRenter()
  const reconnect = await lose(page, 'answers', '/auth/reset-password')
  await openApp(page)
  await askForResetCode(page, email)
  await expect.poll(async () => (await demo.mail(email)).at(-1).subject).toMatch(/password/i)
  const [code] = (await demo.mail(email)).at(-1).text.match(/\d{6}/)
  await setPassword(page, code, 'a-new-password')
  await noAnswerYet(page, 'Set your new password')
  await page.reload()
  reconnect()

  await button(page, 'Sign in').click()
  await button(page, 'Forgot your password?').click()
  await setPassword(page, code, 'a-new-password')

  await expect(page.getByRole('tab', { name: 'Find a car' })).toBeVisible()
})

test('Approve with a lost answer is a success and nothing else, and a double tap decides one file', async ({
  page,
  demo,
}) => {
  const first = await demo.addRenter({ status: 'pending', firstName: 'First' })
  const second = await demo.addRenter({ status: 'pending', firstName: 'Second' })
  const third = await demo.addRenter({ status: 'pending', firstName: 'Third' })
  const reconnect = await lose(page, 'answers', '/approve')
  await openApp(page, await demo.signIn('agent'))
  await openReview(page, /First Renter/)
  await button(page, 'Approve').click()
  await noAnswerYet(page, 'Approve First Renter')
  reconnect()

  await expect(page.getByText('First Renter is approved.')).toBeVisible()
  await expect(page.getByRole('heading', { name: 'Second Renter' })).toBeVisible()
  await expect(page.getByRole('alert')).toHaveText([/This licence number is on another account/])

  await button(page, 'Approve').dblclick({ delay: 80 })
  await expect(page.getByRole('heading', { name: 'Third Renter' })).toBeVisible()
  await button(page, 'Reject').dblclick({ delay: 80 })
  await expect(field(page, 'Reason')).toBeVisible()
  const accounts = await Promise.all([first, second, third].map((who) => demo.get('/me', who)))
  expect(accounts.map(({ status }) => status)).toEqual(['approved', 'approved', 'pending'])
})

test('Add station adds one, and its outcome is told after leaving the form or closing the app', async ({
  page,
  demo,
}) => {
  const fleet = await demo.signIn('fleet')
  const added = async () => (await demo.list('/admin/stations', fleet)).filter(({ address }) => address === 'The wharf')
  const addStation = async (Name) => {
    await button(page, 'Add station').dblclick({ delay: 80 })
    await expect(field(page, 'Name')).toBeVisible()
    // Save is now where the second tap fell.
    await expect(page.getByRole('alert')).toHaveCount(0)
    await fillFields(page, { Name, Address: 'The wharf', Latitude: '6.4', Longitude: '-58.6' })
    await field(page, 'How to find the bays').fill('Behind the market')
    await button(page, 'Save').click()
    await noAnswerYet(page, `Add ${Name}`)
  }
  await openApp(page, fleet)
  await expect(page.getByText('Nothing needs attention.')).toBeVisible()
  await entry(page, 'Stations').click()

  let reconnect = await lose(page, 'answers', '/admin/stations')
  await addStation('Bartica')
  await button(page, 'Back').click()
  await expect(button(page, 'Add station')).toBeVisible()
  await noAnswerYet(page, 'Add Bartica')
  reconnect()
  await expect(page.getByText('Bartica is saved.')).toBeVisible()
  await expect(entry(page, 'Bartica')).toHaveCount(1)

  reconnect = await lose(page, 'requests', '/admin/stations')
  await addStation('Parika')
  await page.reload()
  reconnect()
  await expect(page.getByRole('alert')).toContainText('Not done: Add ParikaIt did not reach us')
  await button(page.getByRole('alert'), 'Dismiss').click()
  await expect(page.getByRole('alert')).toHaveCount(0)
  expect(await added()).toMatchObject([{ name: 'Bartica', bayNote: 'Behind the market' }])
})

test('a dialog with no answer offers no way back, and the deletion is told once it is known', async ({
  page,
  demo,
}) => {
  const reconnect = await lose(page, 'answers', '/me')
  await openApp(page, await demo.addRenter())
  await openTab(page, 'Profile')
  await button(page, 'Delete account').click()
  await confirmDialog(page, 'Delete for good')

  await noAnswerYet(page.getByRole('dialog'), 'Delete your account')
  await expect(button(page, 'Cancel')).toHaveCount(0)
  reconnect()

  await expect(page.getByText('Your account was deleted.')).toBeVisible()
})
