import { SECOND_MS } from '@rental/rules'
import * as Location from 'expo-location'
import { Platform } from 'react-native'
import type { Locator } from './position.types'

const UNKNOWN_ACCURACY_M = 10_000

// iOS starts a watch with its last fix, however old. Android does not, and its timestamps may be on another clock.
const isCachedFix = ({ timestamp }: Location.LocationObject) =>
  Platform.OS === 'ios' && Date.now() - timestamp > 15 * SECOND_MS

// For "unknown", Android gives an accuracy of 0 and iOS a negative one.
const accuracyOf = ({ coords: { accuracy } }: Location.LocationObject) =>
  accuracy && accuracy > 0 ? accuracy : UNKNOWN_ACCURACY_M

let mocked = false

export const locator: Locator = {
  ask: () => Location.requestForegroundPermissionsAsync(),

  async access() {
    if (!(await Location.hasServicesEnabledAsync())) {
      return 'off'
    }
    const { status, granted, ios, android } = await Location.getForegroundPermissionsAsync()
    if (!granted) {
      return status === 'undetermined' ? 'undecided' : 'denied'
    }
    if (mocked) {
      return 'mocked'
    }
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise'
  },

  async watch(onFix) {
    // Android's default reports only after a move of 50 m.
    const options = {
      accuracy: Location.Accuracy.High,
      timeInterval: SECOND_MS,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    }
    const subscription = await Location.watchPositionAsync(options, (fix) => {
      mocked = fix.mocked === true
      if (!mocked && !isCachedFix(fix)) {
        onFix({
          lat: fix.coords.latitude,
          lng: fix.coords.longitude,
          accuracyM: accuracyOf(fix),
        })
      }
    })
    return () => subscription.remove()
  },
}
