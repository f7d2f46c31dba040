import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import { SessionContext } from '@/context/SessionContext'
import { meQuery } from '@/queries/me'
import { useOperator } from '@/queries/operator'
import SignOutButton from '@/screens/common/SignOutButton'
import { resumeWrites } from '@/services/writes'
import { accountScreens } from './account'
import AccountEffects from './AccountEffects'
import { STAFF, userGroupOf } from './userGroups'
import { bookingScreens } from './booking'
import { Office } from './lazyOffice'
import Navigator from './Navigator'
import { rentalScreens } from './rental'
import { renterScreens } from './renter'

const SCREENS = [...accountScreens, ...bookingScreens, ...rentalScreens, ...renterScreens]

const SignedIn = () => {
  const query = useQuery(meQuery)
  // Fetched early, so that the support number is on the phone before the signal is lost.
  useOperator()
  useEffect(() => void resumeWrites(), [])

  if (!query.data) {
    return (
      <Screen footer={<SignOutButton variant="link" />}>
        <QueryState query={query} />
      </Screen>
    )
  }
  const userGroup = userGroupOf(query.data)
  const Screens = STAFF.includes(userGroup) ? Office : Navigator
  return (
    <SessionContext value={query.data}>
      <AccountEffects user={query.data} />
      <Screens key={userGroup} userGroup={userGroup} screens={SCREENS} />
    </SessionContext>
  )
}

export default SignedIn
