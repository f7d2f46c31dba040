import { MIN_PASSWORD_LENGTH } from '@rental/rules'
import { t } from '@/lang/i18n'
import { codeIn } from '@/utils/typedCode'

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const

const NAME = { autoCapitalize: 'words', autoCorrect: false } as const

export const FIRST_NAME = {
  ...NAME,
  name: 'firstName',
  label: t('account.fields.firstName'),
  autoComplete: 'given-name',
} as const

export const LAST_NAME = {
  ...NAME,
  name: 'lastName',
  label: t('account.fields.lastName'),
  autoComplete: 'family-name',
} as const

// No autofill: a phone set to American English would put the month first.
export const BIRTH_DATE = { name: 'birthDate', label: t('account.fields.birthDate'), autoComplete: 'off' } as const

export const PHONE = {
  name: 'phone',
  label: t('account.fields.phone'),
  hint: t('account.fields.phoneHint'),
  inputMode: 'tel',
  autoComplete: 'tel',
} as const

export const CODE = { inputMode: 'numeric', autoComplete: 'one-time-code', format: codeIn } as const

export const EMAIL_CODE = { ...CODE, name: 'code', label: t('account.fields.code') } as const

export const EMAIL = {
  ...VERBATIM,
  name: 'email',
  label: t('account.fields.email'),
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
} as const

export const PASSWORD = {
  ...VERBATIM,
  name: 'password',
  label: t('account.fields.password'),
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const

export const NEW_PASSWORD = {
  ...PASSWORD,
  autoComplete: 'new-password',
  hint: t('account.fields.passwordHint', { min: MIN_PASSWORD_LENGTH }),
} as const

/** The keyboard's return key moves to another field, and the keyboard stays up. */
export const returnKeyFocuses = <Name>(form: { setFocus: (name: Name) => void }, name: NoInfer<Name>) =>
  ({ returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(name) }) as const

export const returnKeySubmits = (send: () => unknown) =>
  ({ returnKeyType: 'go', onSubmitEditing: () => send() }) as const
