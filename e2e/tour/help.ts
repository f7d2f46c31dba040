import { shoot } from '../screens/account'
import { press } from '../screens/rental'

/** From Drive, and back to it. */
export const gettingHelp = async ({ page, checkScreen, offline }) => {
  await page.getByRole('button', { name: /^Help/ }).click()
  await checkScreen('Help', 'choices', 'What has happened?')
  await page.getByRole('button', { name: /^Accident/ }).click()
  await press(page, 'Add a photo')
  await shoot(page)
  await checkScreen('HelpReport', 'accident', 'What to do')
  await offline(async () => {
    await press(page, 'Send the report')
    await checkScreen('Help', 'unsent', 'Your report is not sent yet')
  })
  await checkScreen('Help', 'sent', 'Our staff have been alerted')
  await press(page, 'Back')
}

/** From the receipt, and back to it. */
export const leavingSomething = async ({ page, checkScreen }) => {
  await page.getByRole('button', { name: /Left something in the car/ }).click()
  await checkScreen('LeftSomething', 'empty', 'our staff can')
  await press(page, 'Back')
}
