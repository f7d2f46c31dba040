import { expect } from '@playwright/test'
import { PASSWORD } from '../support/shortcuts'

export const NEWCOMER = {
  firstName: 'New',
  lastName: 'Renter',
  birthDate: '26/05/1990',
  phone: '600 1234',
  email: 'new.renter@example.test',
  password: PASSWORD,
}

const LABELS = {
  firstName: 'First name',
  lastName: 'Last name',
  birthDate: 'Date of birth',
  phone: 'Phone',
  email: 'Email',
  password: 'Password',
}

export const button = (page, name) => page.getByRole('button', { name, exact: true })

/** A row's name has its detail after its title. */
export const row = (page, title) => page.getByRole('button', { name: title })

export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true })

export const fillDetails = async (page, details) => {
  for (const [name, value] of Object.entries(details)) {
    await field(page, LABELS[name]).fill(String(value))
  }
}

/** From Welcome to Documents. */
export const signUp = async (page, changes = {}) => {
  await button(page, 'Sign up').click()
  await fillDetails(page, { ...NEWCOMER, ...changes })
  await button(page, 'Create account').click()
}

/** From Welcome. */
export const signIn = async (page, email, password = PASSWORD) => {
  await button(page, 'Sign in').click()
  await fillDetails(page, { email, password })
  await button(page, 'Sign in').click()
}

/** In an open camera. */
export const shoot = async (page) => {
  await button(page, 'Take photo').click()
  await button(page, 'Use photo').click()
  await expect(button(page, 'Use photo')).toBeHidden()
}

/** On Documents. The camera moves from one empty slot to the next, and closes after the last. */
export const takeDocuments = async (page, count = 3) => {
  await button(page, 'Take photo: ID card').click()
  for (let taken = 0; taken < count; taken++) {
    await shoot(page)
  }
  if (count < 3) {
    await button(page, 'Close').click()
  }
}

export const enterLicense = async (page, number = 'GY-765432', expiry = '31/12/2034') => {
  await field(page, 'Licence number').fill(number)
  await field(page, 'Licence expiry date').fill(expiry)
}

export const uploadsFinished = (page) => expect(page.getByText('Uploaded', { exact: true })).toHaveCount(3)

/** From empty Documents to Pending. */
export const submitDocuments = async (page) => {
  await takeDocuments(page)
  await enterLicense(page)
  await uploadsFinished(page)
  await button(page, 'Submit').click()
  await expect(page.getByText('Expect our answer')).toBeVisible()
}

/** From the office's first screen. */
export const openReview = async (page, name) => {
  await page.getByRole('button', { name: /Review queue/ }).click()
  await page.getByRole('button', { name }).click()
}

/** From the office's first screen. */
export const approve = async (page, name = `${NEWCOMER.firstName} ${NEWCOMER.lastName}`) => {
  await openReview(page, name)
  await button(page, 'Approve').click()
  await expect(page.getByText(`${name} is approved.`)).toBeVisible()
}

/** From Welcome to the code field. */
export const askForResetCode = async (page, email) => {
  await button(page, 'Sign in').click()
  await fillDetails(page, { email })
  await button(page, 'Forgot your password?').click()
  await button(page, 'Email me a code').click()
  await expect(page.getByText('Check your email')).toBeVisible()
}

export const setPassword = async (page, code, password) => {
  await field(page, 'Code from the email').fill(code)
  await field(page, 'New password').fill(password)
  await button(page, 'Set password').click()
}

/** On Pending, or on Confirm email. */
export const confirmEmail = async (page, code) => {
  await field(page, 'Code from the email').fill(code)
  await button(page, 'Confirm email').click()
}
