import NetInfo from '@react-native-community/netinfo'
import { HEALTH_PATH, MIN_APP_VERSION_HEADER, SERVER_TIME_HEADER } from '@rental/contract/endpoint'
import { MINUTE_MS, SECOND_MS } from '@rental/rules/limits'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { API_URL } from '@/config/env'
import { noteMinimumVersion } from './appVersion'
import { syncServerTime } from './serverTime'

const PROBE_TIMEOUT_MS = 15 * SECOND_MS
const WHILE_ONLINE_MS = MINUTE_MS
const WHILE_OFFLINE_MS = 2 * SECOND_MS

/** A Wi-Fi login page answers too, but without the time. */
const serverAnswers = async (signal: AbortSignal) => {
  const response = await fetch(API_URL + HEALTH_PATH, { method: 'HEAD', signal }).catch(() => null)
  const time = response?.headers.get(SERVER_TIME_HEADER)
  if (!response?.ok || !time) {
    return false
  }
  syncServerTime(time)
  noteMinimumVersion(response.headers.get(MIN_APP_VERSION_HEADER))
  return true
}

let latestProbe: AbortController | undefined
let timer: ReturnType<typeof setTimeout> | undefined

const stopProbing = () => {
  clearTimeout(timer)
  latestProbe?.abort()
  latestProbe = undefined
}

const probe = async (connected: boolean) => {
  stopProbing()
  const own = new AbortController()
  latestProbe = own
  if (!connected) {
    return onlineManager.setOnline(false)
  }
  timer = setTimeout(() => own.abort(), PROBE_TIMEOUT_MS)
  const online = await serverAnswers(own.signal)
  if (latestProbe === own) {
    clearTimeout(timer)
    timer = setTimeout(() => void probe(true), online ? WHILE_ONLINE_MS : WHILE_OFFLINE_MS)
    onlineManager.setOnline(online)
  }
}

/**
 * Online means that our own server answers. NetInfo's `isInternetReachable` is not used: on Android it is the system's
 * verdict on reaching Google, whatever the library is told to test.
 */
export const watchConnection = () => {
  NetInfo.configure({ reachabilityShouldRun: () => false })
  onlineManager.setEventListener(() => {
    const stopListening = NetInfo.addEventListener(({ isConnected }) => void probe(isConnected !== false))
    return () => {
      stopListening()
      stopProbing()
    }
  })
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active')
    if (state === 'active') {
      recheckConnection()
    }
  })
}

/** NetInfo calls its listeners after a refresh, which starts a probe. */
export const recheckConnection = () => void NetInfo.refresh()
