import { distanceM, isAccurate, SECOND_MS, type Position } from '@rental/rules'
import { AppState, type NativeEventSubscription } from 'react-native'
import { locator } from '@/device/position'
import type { LocationAccess } from '@/device/position.types'
import { openDeveloperOptions, openLocationSwitch, openSettings } from '@/device/settings'
import { t } from '@/lang/i18n'

export interface LocationState {
  access: LocationAccess
  /** Null until there is a fix, and again once it is too old to act on. */
  position: Position | null
}

// No event fires for a change in the quick settings, so access is polled.
const CHECK_MS = 2 * SECOND_MS
// A phone that lies still may report no fixes. Restarting the watch forces a new one.
const RESTART_WATCH_MS = 20 * SECOND_MS
const STALE_MS = 45 * SECOND_MS
// The watch runs on for a moment after its last listener, to keep the fix from one screen to the next.
const STOP_DELAY_MS = 5 * SECOND_MS

const listeners = new Set<() => void>()
let current: LocationState = { access: 'undecided', position: null }
let watch: { since: number; stop: Promise<(() => void) | undefined> } | undefined
let running: { timer: ReturnType<typeof setInterval>; appState: NativeEventSubscription } | undefined
let stopTimer: ReturnType<typeof setTimeout> | undefined
let lastFixAt = 0
let permissionAsked = false
let wasAllowed = false

const publish = (change: Partial<LocationState>) => {
  const next = { ...current, ...change }
  if (next.access !== current.access || next.position !== current.position) {
    current = next
    listeners.forEach((listener) => listener())
  }
}

const onFix = (position: Position) => {
  lastFixAt = Date.now()
  const last = current.position
  const changed = !last || distanceM(last, position) > 0 || isAccurate(last) !== isAccurate(position)
  if (watch && changed) {
    publish({ position })
  }
}

const stopWatch = async () => {
  const ending = watch
  watch = undefined
  const stop = await ending?.stop
  stop?.()
}

const clearPosition = () => {
  void stopWatch()
  publish({ position: null })
}

const inUse = () => running && AppState.currentState !== 'background'

// Never awaited, because the user may not answer the prompt.
const ask = () => {
  permissionAsked = true
  void locator.ask().then(check, check)
}

const check = async (): Promise<void> => {
  const access = await locator.access().catch((): LocationAccess => 'off')
  publish({ access })
  const allowed = access !== 'undecided' && !isLocationRefused(access)
  // When an iPhone's "Allow Once" lapses, the permission is undecided again while the app still runs.
  wasAllowed ||= allowed
  if (access === 'undecided' && wasAllowed && inUse()) {
    wasAllowed = false
    ask()
  }
  if (!inUse() || !allowed) {
    return clearPosition()
  }
  const now = Date.now()
  if (now - lastFixAt > STALE_MS || access === 'mocked') {
    publish({ position: null })
  }
  if (!watch || now - Math.max(lastFixAt, watch.since) > RESTART_WATCH_MS) {
    // A watch that fails to start reports no fixes, so it is restarted like any other.
    watch = {
      since: now,
      stop: stopWatch()
        .then(() => locator.watch(onFix))
        .catch(() => undefined),
    }
  }
}

const start = () => {
  running = {
    timer: setInterval(check, CHECK_MS),
    // The renter may have walked anywhere while the app was away.
    appState: AppState.addEventListener('change', (state) => (state === 'background' ? clearPosition() : void check())),
  }
  void check()
  if (!permissionAsked) {
    ask()
  }
}

const stop = () => {
  clearInterval(running?.timer)
  running?.appState.remove()
  running = undefined
  clearPosition()
}

export const isLocationRefused = (access: LocationAccess) => access === 'denied' || access === 'off'

/** The button that leads to whatever is holding the location back. */
export const locationRemedy = (access: LocationAccess) => {
  if (access === 'undecided') {
    return { label: t('common.location.allow'), onPress: ask }
  }
  if (access === 'off') {
    return { label: t('common.location.turnOn'), onPress: openLocationSwitch }
  }
  return { label: t('common.openSettings'), onPress: access === 'mocked' ? openDeveloperOptions : openSettings }
}

export const getLocation = () => current

/** One watch serves every listener, and runs only while there is one and the app is in front. */
export const subscribeToLocation = (listener: () => void) => {
  listeners.add(listener)
  clearTimeout(stopTimer)
  if (!running) {
    start()
  }
  return () => {
    listeners.delete(listener)
    if (listeners.size === 0) {
      stopTimer = setTimeout(stop, STOP_DELAY_MS)
    }
  }
}
