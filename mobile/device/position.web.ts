import type { Locator } from './position.types'

// Uses the browser's API: expo-location's web watch confuses its ids with the browser's, and can stop silently.

let refused = false

export const locator: Locator = {
  // A browser prompts on first use, and a dismissed prompt leaves the permission at "prompt".
  ask: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        resolve,
        (error) => {
          refused = error.code === error.PERMISSION_DENIED
          resolve(undefined)
        },
        { maximumAge: Infinity },
      ),
    ),

  async access() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' })
    if (state === 'granted') {
      return 'precise'
    }
    return state === 'denied' || refused ? 'denied' : 'undecided'
  },

  async watch(onFix) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
      null,
      { enableHighAccuracy: true, maximumAge: 0 },
    )
    return () => navigator.geolocation.clearWatch(id)
  },
}
