import NetInfo from '@react-native-community/netinfo'
import { HEALTH_PATH, SERVER_TIME_HEADER } from '@rental/contract/endpoint'
import { SECOND_MS } from '@rental/rules'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { API_URL } from '@/config/env'
import { syncServerTime } from './serverTime'

/** Online means that our own server answers. A Wi-Fi login page answers too, but without the time. */
export const watchConnection = () => {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: API_URL + HEALTH_PATH,
    reachabilityShortTimeout: 2 * SECOND_MS,
    reachabilityTest: async (response) => {
      const time = response.headers.get(SERVER_TIME_HEADER)
      syncServerTime(time)
      return response.ok && Boolean(time)
    },
  })
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Reachability is null while a check runs, so the last result is kept until it ends.
      setOnline(isConnected !== false && (isInternetReachable ?? onlineManager.isOnline()))
    }),
  )
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active')
    if (state === 'active') {
      recheckConnection()
    }
  })
}

export const recheckConnection = () => void NetInfo.refresh()
