import { button, enterLicense, field, fillDetails, NEWCOMER, shoot, uploadsFinished } from '../screens/account'
import { openApp } from '../support/phone'

export const joining = async ({ page, stop, offline }, demo) => {
  await openApp(page)
  await stop('Welcome', 'first', 'Your car, any hour.')

  await button(page, 'Sign in').click()
  await fillDetails(page, { email: 'nobody@example.test', password: 'not-the-password' })
  await button(page, 'Sign in').click()
  await stop('SignIn', 'refused', 'The email or the password is wrong.')
  await button(page, 'Forgot your password?').click()
  await stop('ResetPassword', 'asking', 'We will email you')
  await button(page, 'Email me a code').click()
  await stop('ResetPassword', 'code', 'Check your email')

  await openApp(page)
  await button(page, 'Sign up').click()
  await stop('SignUp', 'empty', 'Create your account')
  await fillDetails(page, { ...NEWCOMER, phone: '12' })
  await button(page, 'Create account').click()
  await stop('SignUp', 'mistake', page.getByRole('alert'))
  await field(page, 'Phone').fill(NEWCOMER.phone)
  await button(page, 'Create account').click()

  await stop('Documents', 'empty', '3 photos still to take.')
  await button(page, 'Take photo: ID card').click()
  await stop('Documents', 'camera', 'Lay your ID card')
  await button(page, 'Take photo').click()
  await stop('Documents', 'preview', 'Is it sharp')
  await button(page, 'Use photo').click()
  await offline(async () => {
    await shoot(page)
    await shoot(page)
    await stop('Documents', 'offline', 'It uploads when you are online')
  })
  await enterLicense(page)
  await uploadsFinished(page)
  await stop('Documents', 'ready', 'Uploaded')
  await button(page, 'Submit').click()
  await stop('Pending', 'waiting', 'Expect our answer')

  await openApp(page, await demo.addRenter({ status: 'rejected' }))
  await stop('Rejected', 'reason', 'What our team said')
}
