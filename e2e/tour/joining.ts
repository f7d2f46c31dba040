import { button, enterLicense, field, fillDetails, NEWCOMER, shoot, uploadsFinished } from '../screens/account'
import { openApp } from '../support/phone'

export const joining = async ({ page, checkScreen, offline }, demo) => {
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

  await openApp(page)
  await button(page, 'Sign up').click()
  await checkScreen('SignUp', 'empty', 'Create your account')
  await fillDetails(page, { ...NEWCOMER, phone: '12' })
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
  await checkScreen('Pending', 'waiting', 'Expect our answer')

  await openApp(page, await demo.addRenter({ status: 'rejected' }))
  await checkScreen('Rejected', 'reason', 'What our team said')
}
