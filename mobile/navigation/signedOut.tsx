import { t } from '@/lang/i18n'
import Welcome from '@/screens/account/Welcome'
import { deferred } from './deferred'
import { screen } from './screen'

export const signedOutScreens = [
  screen('Welcome', Welcome, ['signedOut'], { title: t('common.appName'), headerShown: false }),
  screen(
    'SignUp',
    deferred((parts) => parts.SignUp),
    ['signedOut'],
    { title: t('account.signUp.title') },
  ),
  screen(
    'SignIn',
    deferred((parts) => parts.SignIn),
    ['signedOut'],
    { title: t('account.signIn.title') },
  ),
  screen(
    'ResetPassword',
    deferred((parts) => parts.ResetPassword),
    ['signedOut'],
    { title: t('account.reset.title') },
  ),
]
