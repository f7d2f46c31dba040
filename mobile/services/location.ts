import { distanceM, isAccurate, SECOND_MS, type Position } from '@rental/rules'
import { AppState, type NativeEventSubscription } from 'react-native'
import { locator } from '@/device/position'
import type { LocationAccess } from '@/device/position.types'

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

const check = async () => {
  const access = await locator.access().catch((): LocationAccess => 'off')
  publish({ access })
  const allowed = access === 'precise' || access === 'approximate'
  if (!inUse() || !allowed) {
    return clearPosition()
  }
  const now = Date.now()
  if (now - lastFixAt > STALE_MS) {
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
    permissionAsked = true
    // Not awaited, because the user may never answer the prompt.
    void locator.ask().then(check, check)
  }
}

const stop = () => {
  clearInterval(running?.timer)
  running?.appState.remove()
  running = undefined
  clearPosition()
}

export const isLocationRefused = (access: LocationAccess) => access === 'denied' || access === 'off'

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
