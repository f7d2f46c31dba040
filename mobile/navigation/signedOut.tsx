import type { ScreenProps } from '@/config/routes'
import { t } from '@/lang/i18n'
import Welcome from '@/screens/account/Welcome'
import { browsingScreens } from './browsing'
import { lazyComponent } from './lazyComponent'
import { screen } from './screen'
import SignInInstead from './SignInInstead'

const SignUp = lazyComponent((screens) => screens.SignUp)
const SignIn = lazyComponent((screens) => screens.SignIn)
const ResetPassword = lazyComponent((screens) => screens.ResetPassword)
const Home = lazyComponent((screens) => screens.Home)
const Station = lazyComponent((screens) => screens.Station)
const Configure = lazyComponent((screens) => screens.Configure)
// It needs the API client, which Welcome must not wait for.
const SupportLine = lazyComponent((screens) => screens.SupportLine, { quiet: true })

const WelcomeScreen = (props: ScreenProps<'Welcome'>) => <Welcome {...props} supportLine={<SupportLine />} />

export const signedOutScreens = [
  screen('Welcome', WelcomeScreen, ['signedOut'], { title: t('common.appName'), headerShown: false }),
  screen('SignUp', SignUp, ['signedOut'], { title: t('account.signUp.title'), headerRight: () => <SignInInstead /> }),
  screen('SignIn', SignIn, ['signedOut'], { title: t('account.signIn.title') }),
  screen('ResetPassword', ResetPassword, ['signedOut'], { title: t('account.reset.title') }),
  ...browsingScreens({ Home, Station, Configure }),
]
