import { CLAIM_KINDS, CLAIM_STATES, MIN_PASSWORD_LENGTH, USER_ROLES, USER_STATUSES } from '@rental/rules'
import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min'
import * as z from 'zod'
import { endpoint } from '../endpoint'
import { amount, calendarDate, id, identifier, instant, line, withoutInvisibles } from '../fields'
import { t } from '../lang/i18n'

const MAX_PASSWORD_LENGTH = 200

export const email = z
  .string(t('required'))
  .overwrite(withoutInvisibles)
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
export const phone = identifier(40).transform((typed, context) => {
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

const currentPassword = z.string(t('required')).min(1, t('required')).max(1000)

export const signInForm = z.object({ email, password: currentPassword })

const sixDigits = (message: string) =>
  z
    .string(message)
    .overwrite((typed) => withoutInvisibles(typed).replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, message)

export const emailCodeForm = z.object({ code: sixDigits(t('emailCode')) })

export const secondStepForm = z.object({ secondStepCode: sixDigits(t('secondStepCode')) })

export const resetPasswordForm = z.object({ email, ...emailCodeForm.shape, password: newPassword })

export const changeEmailForm = z.object({ email, password: currentPassword })

export const changePasswordForm = z.object({ password: currentPassword, newPassword })

/**
 * A random secret that the app makes once and keeps. Tries from an install on which the account has been signed in are
 * counted apart from everyone else's, so a stranger cannot lock its owner out.
 */
const install = z.object({ installId: z.string(t('required')).regex(/^[\w-]{20,64}$/, t('id')) })

const fromInstall = install.partial().shape

/** Staff give `secondStepCode` after one of these refusals. */
const secondStep = secondStepForm.partial().shape
const SECOND_STEP_CODES = ['second_step_setup', 'second_step_needed'] as const

export const licenseForm = z.object({ licenseNumber: identifier(40), licenseExpiry: calendarDate })

export const user = z.object({
  id,
  email: z.string(),
  emailConfirmed: z.boolean(),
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

export const claimSummary = z.object({
  id,
  bookingId: id,
  kind: z.enum(CLAIM_KINDS),
  /** What the renter pays, any VAT included. */
  amount,
  state: z.enum(CLAIM_STATES),
})

export const me = user.extend({
  card: savedCard.nullable(),
  /** Of rentals, and of claims that are due. */
  balanceDue: amount,
  unpaidClaims: z.array(claimSummary),
  /** A new address that waits for its code. The confirmed one stays in use until then. */
  pendingEmail: z.string().nullable(),
})

const session = z.object({ token: z.string(), user: me })

export type User = z.input<typeof user>
export type Me = z.input<typeof me>
export type ClaimSummary = z.input<typeof claimSummary>
export type SavedCard = z.input<typeof savedCard>

export const accountsApi = {
  signUp: endpoint({
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    summary: 'Create a draft renter, who accepts the terms and the privacy notice, and email them a code',
    body: signUpForm.extend(fromInstall),
    status: 201,
    reply: session,
    refusals: { 409: ['email_taken'] },
  }),
  signIn: endpoint({
    method: 'post',
    path: '/auth/signin',
    access: 'public',
    summary: 'Sign in',
    body: signInForm.extend({ ...fromInstall, ...secondStep }),
    reply: session,
    refusals: { 401: ['wrong_password'], 409: SECOND_STEP_CODES },
  }),
  signOut: endpoint({
    method: 'post',
    path: '/me/signout',
    summary: 'Revoke this token, and the push token registered with it',
    endsSession: true,
  }),
  requestResetCode: endpoint({
    method: 'post',
    path: '/auth/reset-code',
    access: 'public',
    summary: 'Email a password reset code, if the account exists',
    body: z.object({ email, ...fromInstall }),
  }),
  resetPassword: endpoint({
    method: 'post',
    path: '/auth/reset-password',
    access: 'public',
    summary: 'Set a new password, end every token and sign in. An unconfirmed address needs `phone` too',
    body: resetPasswordForm.extend({ phone: phone.optional(), ...fromInstall, ...secondStep }),
    reply: session,
    refusals: { 409: ['phone_needed', ...SECOND_STEP_CODES] },
  }),
  me: endpoint({ method: 'get', path: '/me', summary: 'The signed-in user', reply: me }),
  editProfile: endpoint({
    method: 'patch',
    path: '/me',
    summary: 'Change name or phone, or the date of birth until the account is approved',
    body: profileForm.extend({ birthDate: calendarDate }).partial(),
    reply: me,
    refusals: { 409: ['wrong_state'] },
  }),
  changeEmail: endpoint({
    method: 'post',
    path: '/me/email',
    summary:
      'Email a code to a new address. It replaces an unconfirmed one at once, and a confirmed one once confirmed',
    body: changeEmailForm,
    reply: me,
    refusals: { 409: ['email_taken'] },
  }),
  cancelEmailChange: endpoint({
    method: 'delete',
    path: '/me/email',
    summary: 'Forget the new address that waits for its code',
    reply: me,
  }),
  requestEmailCode: endpoint({
    method: 'post',
    path: '/me/email/code',
    summary: 'Email a new code to the address that waits for one, if any',
    reply: me,
  }),
  confirmEmail: endpoint({
    method: 'post',
    path: '/me/email/confirm',
    summary: 'Confirm the address with its code',
    body: emailCodeForm,
    reply: me,
    refusals: { 409: ['email_taken'] },
  }),
  changePassword: endpoint({
    method: 'post',
    path: '/me/password',
    summary: 'Change the password, and end every other token',
    body: changePasswordForm.extend(fromInstall),
  }),
  addInstall: endpoint({
    method: 'post',
    path: '/me/installs',
    summary: "Note this install as the user's own",
    body: install,
    repeat: 'nature',
  }),
  exportAccount: endpoint({
    method: 'get',
    path: '/me/export',
    summary: 'Everything that is held on the user, as a JSON file',
    file: 'application/json',
  }),
  deleteAccount: endpoint({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account',
    endsSession: true,
    refusals: { 409: ['open_bookings', 'balance_due', 'in_progress', 'last_fleet_manager'] },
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
    repeat: 'nature',
  }),
}
