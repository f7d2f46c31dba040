import {
  button,
  confirmEmail,
  enterLicense,
  field,
  fillDetails,
  NEWCOMER,
  row,
  setPassword,
  shoot,
  signIn,
  uploadsFinished,
} from '../screens/account'
import { openApp } from '../support/phone'

const refusal = (code, more = {}) => ({ status: 409, json: { code, message: '', ...more } })

export const joining = async ({ page, checkScreen, offline }, demo) => {
  const back = () => button(page, 'Back').click()
  await openApp(page)
  await checkScreen('Welcome', 'first', 'Your car, any hour.')

  await button(page, 'Sign in').click()
  await fillDetails(page, { email: 'nobody@example.test', password: 'not-the-password' })
  await button(page, 'Sign in').click()
  await checkScreen('SignIn', 'refused', 'The email or the password is wrong.')
  await button(page, 'Forgot your password?').click()
  await checkScreen('ResetPassword', 'asking', 'We will email you')
  await button(page, 'Email me a code').click()
  await checkScreen('ResetPassword', 'code', 'Check your email')
  await page.route('**/auth/reset-password', (route) => route.fulfill(refusal('phone_needed')))
  await setPassword(page, '123456', NEWCOMER.password)
  await checkScreen('ResetPassword', 'phone', 'One more check')

  await openApp(page)
  const authenticator = { key: 'JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP', link: 'otpauth://totp/Demo' }
  await page.route('**/auth/signin', (route) => route.fulfill(refusal('second_step_setup', { authenticator })))
  await signIn(page, 'agent@demo.test')
  await checkScreen('SignIn', 'second step', 'Set up your second step')

  await openApp(page)
  await button(page, 'Sign up').click()
  await checkScreen('SignUp', 'empty', 'Create your account')
  await fillDetails(page, { ...NEWCOMER, phone: '12', email: 'new.renter@gmial.com' })
  await checkScreen('SignUp', 'suggestion', 'Did you mean')
  await fillDetails(page, { email: NEWCOMER.email })
  await button(page, 'Create account').click()
  await checkScreen('SignUp', 'mistake', page.getByRole('alert'))
  await field(page, 'Phone').fill(NEWCOMER.phone)
  await button(page, 'Create account').click()

  await checkScreen('Documents', 'empty', '3 photos still to take.')
  await button(page, 'Take photo: ID card').click()
  await checkScreen('Documents', 'camera', 'Lay your ID card')
  await button(page, 'Take photo').click()
  await checkScreen('Documents', 'preview', 'Is it sharp')
  await button(page, 'Use photo').click()
  await offline(async () => {
    await shoot(page)
    await shoot(page)
    await checkScreen('Documents', 'offline', 'It uploads when you are online')
  })
  await enterLicense(page)
  await uploadsFinished(page)
  await checkScreen('Documents', 'ready', 'Uploaded')
  await button(page, 'Submit').click()
  await checkScreen('Pending', 'unconfirmed', 'Confirm your email')
  await button(page, 'Wrong address?').click()
  await checkScreen('ChangeEmail', 'unconfirmed', 'Where should we write?')
  await back()
  await confirmEmail(page, await demo.codeSentTo(NEWCOMER.email))
  await checkScreen('Pending', 'waiting', 'You can close the app.')
  await row(page, 'Change password').click()
  await checkScreen('ChangePassword', 'empty', 'Choose a new password')
  await back()
  await row(page, 'Change email').click()
  await field(page, 'New email').fill('another@example.test')
  await field(page, 'Password').fill(NEWCOMER.password)
  await button(page, 'Email me a code').click()
  await checkScreen('ConfirmEmail', 'new address', 'Keep my current email')
  await back()
  await button(page, 'Profile').click()
  await checkScreen('Profile', 'new address', 'waits for its code')

  await openApp(
    page,
    await demo.addRenter({ status: 'rejected', reason: 'Your name and date of birth differ from your ID.' }),
  )
  await checkScreen('Rejected', 'reason', 'What our team said')
  await row(page, 'Check your name').click()
  await checkScreen('EditDetails', 'rejected', 'As on your ID')

  await openApp(page, await demo.addRenter({ emailConfirmed: false, licenseExpiry: '2027-02-01' }))
  await checkScreen('Home', 'reminders', 'Your licence expires on')
}
