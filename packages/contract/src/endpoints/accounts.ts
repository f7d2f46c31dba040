import { MIN_PASSWORD_LENGTH, USER_ROLES, USER_STATUSES } from '@rental/rules'
import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min'
import * as z from 'zod'
import { endpoint } from '../endpoint'
import { amount, calendarDate, id, instant, line } from '../fields'
import { t } from '../lang/i18n'

const MAX_PASSWORD_LENGTH = 200

export const email = z
  .string(t('required'))
  .trim()
  .toLowerCase()
  .min(1, t('required'))
  .max(254, t('email'))
  .pipe(z.email(t('email')))

export const newPassword = z
  .string(t('required'))
  .min(MIN_PASSWORD_LENGTH, t('passwordShort', { min: MIN_PASSWORD_LENGTH }))
  .max(MAX_PASSWORD_LENGTH, t('tooLong', { max: MAX_PASSWORD_LENGTH }))

// Countries open new ranges faster than an installed app learns of them, so a foreign number is judged by its length.
const isPossibleAbroad = (reading: PhoneNumber | undefined) =>
  reading?.countryCallingCode !== '592' && reading?.isPossible()

/** Takes a number as people type it, and gives E.164. */
export const phone = line(40).transform((typed, context) => {
  // The library knows Guyana's own prefix for calls abroad, 001. Visitors write 00 or 011.
  const readings = [typed.replace(/^(00|011)/, '+'), typed].map((text) => parsePhoneNumberFromString(text, 'GY'))
  const number = readings.find((reading) => reading?.isValid()) ?? readings.find(isPossibleAbroad)
  if (number) {
    return number.number as string
  }
  context.addIssue(t('phone'))
  return z.NEVER
})

/** A stored number, spaced for reading. */
export const formatPhone = (number: string) => parsePhoneNumberFromString(number, 'GY')?.formatInternational() ?? number

export const profileForm = z.object({ firstName: line(80), lastName: line(80), phone })

/** The age limit needs the clock, so the server and the form add `isOldEnough`. */
export const signUpForm = z.object({ email, password: newPassword, ...profileForm.shape, birthDate: calendarDate })

export const signInForm = z.object({ email, password: z.string(t('required')).min(1, t('required')).max(1000) })

export const resetPasswordForm = z.object({
  email,
  code: z
    .string(t('resetCode'))
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, t('resetCode')),
  password: newPassword,
})

export const licenseForm = z.object({ licenseNumber: line(40), licenseExpiry: calendarDate })

export const user = z.object({
  id,
  email: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  phone: z.string(),
  birthDate: calendarDate,
  role: z.enum(USER_ROLES),
  status: z.enum(USER_STATUSES),
  rejectReason: z.string().nullable(),
  submittedAt: instant.nullable(),
  reviewedAt: instant.nullable(),
  createdAt: instant,
  /** Set while documents wait for review, a renewed licence on an approved account included. */
  reviewBy: instant.nullable(),
  licenseExpiry: calendarDate.nullable(),
})

export const savedCard = z.object({ brand: z.string(), last4: z.string(), expiry: z.string() })

export const me = user.extend({ card: savedCard.nullable(), balanceDue: amount })

const session = z.object({ token: z.string(), user: me })

export type User = z.input<typeof user>
export type Me = z.input<typeof me>
export type SavedCard = z.input<typeof savedCard>

export const accountsApi = {
  signUp: endpoint({
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    summary: 'Create a draft renter',
    body: signUpForm,
    status: 201,
    reply: session,
    refusals: { 409: ['email_taken'] },
  }),
  signIn: endpoint({
    method: 'post',
    path: '/auth/signin',
    access: 'public',
    summary: 'Sign in',
    body: signInForm,
    reply: session,
    refusals: { 401: ['wrong_password'] },
  }),
  signOut: endpoint({
    method: 'post',
    path: '/me/signout',
    summary: 'Revoke this token, and the push token registered with it',
  }),
  requestResetCode: endpoint({
    method: 'post',
    path: '/auth/reset-code',
    access: 'public',
    summary: 'Email a password reset code, if the account exists',
    body: z.object({ email }),
  }),
  resetPassword: endpoint({
    method: 'post',
    path: '/auth/reset-password',
    access: 'public',
    summary: 'Set a new password, end every token and sign in',
    body: resetPasswordForm,
    reply: session,
  }),
  me: endpoint({ method: 'get', path: '/me', summary: 'The signed-in user', reply: me }),
  editProfile: endpoint({
    method: 'patch',
    path: '/me',
    summary: 'Change name or phone',
    body: profileForm.partial(),
    reply: me,
  }),
  deleteAccount: endpoint({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account',
    refusals: { 409: ['open_bookings', 'balance_due', 'in_progress'] },
  }),
  submitDocuments: endpoint({
    method: 'post',
    path: '/me/documents',
    summary: 'Send documents for review: first, after a rejection, or with a renewed licence',
    body: licenseForm.extend({ idCardKey: id, licenseKey: id, selfieKey: id }),
    reply: me,
    refusals: { 409: ['wrong_state'] },
  }),
  addPushToken: endpoint({
    method: 'post',
    path: '/me/push-tokens',
    summary: "Register this phone's Expo push token",
    body: z.object({ token: line(200) }),
  }),
}
