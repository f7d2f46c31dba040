import { CommonActions, createNavigationContainerRef } from '@react-navigation/native'
import type { RouteName, Routes } from '@/config/routes'

export const navigationRef = createNavigationContainerRef<Routes>()

let pending: { name: RouteName; params?: object } | null = null

/** Opens what was asked for before the navigator was ready. A screen that this user may not see is dropped. */
export const openPendingScreen = () => {
  if (pending && navigationRef.isReady()) {
    if (navigationRef.getRootState()?.routeNames.includes(pending.name)) {
      navigationRef.dispatch(CommonActions.navigate(pending.name, pending.params, { pop: true }))
    }
    pending = null
  }
}

/** For a tap on a notification, which may be what started the app. */
export const openScreen = <Name extends RouteName>(name: Name, params?: Routes[Name]) => {
  pending = { name, params }
  openPendingScreen()
}
