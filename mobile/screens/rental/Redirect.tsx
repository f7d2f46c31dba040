import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import Loading from '@/components/Loading'
import { useAppNavigation } from '@/hooks/useAppNavigation'

interface RedirectProps {
  to: 'BookingDetail' | 'Unlock' | 'Drive'
  bookingId: string
}

/** Stands in for a screen that no longer fits its booking, and leaves it once it is in front. */
const Redirect = ({ to, bookingId }: RedirectProps) => {
  const navigation = useAppNavigation()
  const focused = useIsFocused()
  useEffect(() => {
    if (focused) {
      navigation.popTo(to, { bookingId })
    }
  }, [bookingId, focused, navigation, to])
  return <Loading />
}

export default Redirect
