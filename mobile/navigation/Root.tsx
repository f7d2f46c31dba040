import { useSyncExternalStore } from 'react'
import TapShield from '@/components/TapShield'
import { credentials } from '@/services/session'
import { lazyComponent } from './lazyComponent'
import Navigator from './Navigator'
import { signedOutScreens } from './signedOut'

const SignedIn = lazyComponent((screens) => screens.SignedIn)

const Root = () => {
  const session = useSyncExternalStore(credentials.subscribe, credentials.get)
  return (
    <>
      {session ? <SignedIn key={session.token} /> : <Navigator userGroup="signedOut" screens={signedOutScreens} />}
      <TapShield />
    </>
  )
}

export default Root
