import { randomUUID } from 'node:crypto'
import { Platform } from 'react-native'
import { expoModule, turboModule } from './registry'

const APP_ID = 'gy.example.rental'

const appConfig = {
  version: '1.9.0',
  ios: { bundleIdentifier: APP_ID, appStoreUrl: 'https://apps.apple.com/app/id1' },
  android: { package: APP_ID },
  extra: { eas: { projectId: 'project' } },
}

expoModule('ExponentConstants', {
  executionEnvironment: 'bare',
  manifest: Platform.OS === 'android' ? JSON.stringify(appConfig) : appConfig,
})
expoModule('ExpoApplication', {
  applicationId: APP_ID,
  getPushNotificationServiceEnvironmentAsync: async () => 'production',
})
expoModule('ExpoCrypto', { randomUUID })
expoModule('ExpoFontLoader', { getLoadedFonts: () => ['material'], loadAsync: async () => {} })

export const haptics = expoModule('ExpoHaptics', { notificationAsync: jest.fn(), selectionAsync: jest.fn() })

export const shareSheet = expoModule('ExpoSharing', { shareAsync: jest.fn() })

/** Android's dialogs. On iOS the picker is a view. */
export const pickers = Object.fromEntries(
  ['Date', 'Time', 'MaterialDate', 'MaterialTime'].map((name) => [
    name,
    turboModule(`RNC${name}Picker`, { open: jest.fn() }),
  ]),
)
