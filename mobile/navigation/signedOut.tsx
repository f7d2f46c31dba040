import { t } from '@/lang/i18n'
import Welcome from '@/screens/account/Welcome'
import { lazyComponent } from './lazyComponent'
import { screen } from './screen'

export const signedOutScreens = [
  screen('Welcome', Welcome, ['signedOut'], { title: t('common.appName'), headerShown: false }),
  screen(
    'SignUp',
    lazyComponent((screens) => screens.SignUp),
    ['signedOut'],
    { title: t('account.signUp.title') },
  ),
  screen(
    'SignIn',
    lazyComponent((screens) => screens.SignIn),
    ['signedOut'],
    { title: t('account.signIn.title') },
  ),
  screen(
    'ResetPassword',
    lazyComponent((screens) => screens.ResetPassword),
    ['signedOut'],
    { title: t('account.reset.title') },
  ),
]
