import { MIN_PASSWORD_LENGTH } from '@rental/rules'
import { t } from '@/lang/i18n'

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const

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
