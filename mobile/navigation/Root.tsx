import { useSyncExternalStore } from 'react'
import { credentials } from '@/services/session'
import { deferred } from './deferred'
import Navigator from './Navigator'
import { signedOutScreens } from './signedOut'

const SignedIn = deferred((parts) => parts.SignedIn)

const Root = () => {
  const session = useSyncExternalStore(credentials.subscribe, credentials.get)
  return session ? <SignedIn key={session.token} /> : <Navigator audience="signedOut" screens={signedOutScreens} />
}

export default Root
