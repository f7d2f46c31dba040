import { t } from '@/lang/i18n'
import Welcome from '@/screens/account/Welcome'
import { lazyComponent } from './lazyComponent'
import { screen } from './screen'

const SignUp = lazyComponent((screens) => screens.SignUp)
const SignIn = lazyComponent((screens) => screens.SignIn)
const ResetPassword = lazyComponent((screens) => screens.ResetPassword)

export const signedOutScreens = [
  screen('Welcome', Welcome, ['signedOut'], { title: t('common.appName'), headerShown: false }),
  screen('SignUp', SignUp, ['signedOut'], { title: t('account.signUp.title') }),
  screen('SignIn', SignIn, ['signedOut'], { title: t('account.signIn.title') }),
  screen('ResetPassword', ResetPassword, ['signedOut'], { title: t('account.reset.title') }),
]
