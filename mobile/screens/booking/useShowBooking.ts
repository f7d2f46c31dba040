import { CommonActions } from '@react-navigation/native'
import type { Routes } from '@/config/routes'
import { useAppNavigation } from '@/hooks/useAppNavigation'

/** Opens a booking in place of the screens that led to it, so that Back goes to the tab and not to Pay. */
export const useShowBooking = () => {
  const navigation = useAppNavigation()
  return (params: Routes['BookingDetail']) =>
    navigation.dispatch(({ routes }) => {
      const tab = routes.slice(0, 1).map(({ name }) => ({ name }))
      return CommonActions.reset({ index: 1, routes: [...tab, { name: 'BookingDetail', params }] })
    })
}
