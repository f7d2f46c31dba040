import { Platform } from 'react-native'
import { expoModule, permission, prompt, showPrompt } from './registry'

const asNew = () => ({ ...prompt(), on: true, precise: true, watches: new Set() })

export const gps = {
  ...asNew(),
  reset(settings = {}) {
    module.removeAllListeners('Expo.locationChanged')
    Object.assign(gps, asNew(), settings)
  },
  /** LocationResults.kt and LocationUtils.swift. Only Android says whether a fix was made up. */
  fix({ lat, lng, accuracyM }, { ageMs = 0, mocked = false } = {}) {
    const location = {
      coords: { latitude: lat, longitude: lng, accuracy: accuracyM, altitude: 0, heading: 0, speed: 0 },
      timestamp: Date.now() - ageMs,
      ...(Platform.OS === 'android' && { mocked }),
    }
    gps.watches.forEach((watchId) => module.emit('Expo.locationChanged', { watchId, location }))
  },
}

const current = Platform.select({
  android: () => {
    const accuracy = gps.precise ? 'fine' : 'coarse'
    return { ...permission(gps.status), android: { accuracy: gps.status === 'granted' ? accuracy : 'none' } }
  },
  // With location switched off, iOS answers "denied" for every app.
  ios: () => ({
    ...permission(gps.on ? gps.status : 'denied'),
    ios: { scope: gps.status === 'granted' ? 'whenInUse' : 'none', accuracy: gps.precise ? 'full' : 'reduced' },
  }),
})

const module = expoModule('ExpoLocation', {
  hasServicesEnabledAsync: async () => gps.on,
  getForegroundPermissionsAsync: async () => current(),
  requestForegroundPermissionsAsync: () => showPrompt(gps).then(current),
  async watchPositionImplAsync(watchId) {
    if (!current().granted) {
      throw new Error('Not authorized to use location services')
    }
    gps.watches.add(watchId)
  },
  removeWatchAsync: async (watchId) => void gps.watches.delete(watchId),
})
