import type { ExpoConfig } from 'expo/config'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { parseEnv } from 'node:util'

// eas-cli ignores .env, and needs the project's id before it can fetch that project's variables.
const ENV_FILE = join(__dirname, '.env')
const env = { ...(existsSync(ENV_FILE) && parseEnv(readFileSync(ENV_FILE, 'utf8'))), ...process.env }

// eslint-disable-next-line no-restricted-syntax -- Node reads this file, and cannot load the theme
const BRAND = '#f37022'
const APP_ID = env.APP_ID ?? 'com.example.carrental'

const CAMERA_REASON =
  'The camera takes photos of your ID, licence and face at sign-up, and of the car before and after a rental.'
const LOCATION_REASON =
  'Your location finds the nearest stations, and shows that you are at the car when you check in, unlock or return it.'
// The App Store refuses an upload without this, because expo-location links CoreMotion. The app never asks.
const MOTION_REASON = 'The part of the app that finds your location can read motion. The app does not use it.'

// What the server or a library keeps of a person. docs/stores.md gives the same answers to the stores' forms.
const LINKED_DATA = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress',
  'PhotosorVideos',
  'PreciseLocation',
  'PaymentInfo',
  'PurchaseHistory',
  'CustomerSupport',
  'OtherUserContent',
  'UserID',
  'DeviceID',
  'OtherDataTypes',
]
const UNLINKED_DATA = ['CrashData']

// Without these a release build would install, and then show no map, reach no server or get no push.
const NEEDED_TO_BUILD = {
  android: ['GOOGLE_MAPS_ANDROID_KEY', 'GOOGLE_SERVICES_JSON'],
  ios: ['GOOGLE_MAPS_IOS_KEY', 'GOOGLE_SERVICES_PLIST'],
}

const platform = env.EAS_BUILD_PLATFORM
if ((platform === 'android' || platform === 'ios') && env.EAS_BUILD_PROFILE !== 'development') {
  const problems = ['APP_ID', 'EAS_PROJECT_ID', 'EXPO_PUBLIC_API_URL', ...NEEDED_TO_BUILD[platform]]
    .filter((name) => !env[name])
    .map((name) => `${name} is not set`)
  if (env.EXPO_PUBLIC_API_URL && !env.EXPO_PUBLIC_API_URL.startsWith('https://')) {
    problems.push('EXPO_PUBLIC_API_URL must start with https://')
  }
  if (problems.length > 0) {
    throw new Error(`${problems.join('; ')}. See docs/phone-builds.md.`)
  }
}

// These plugins fail without Firebase's files. react-native.config.js then leaves its native code out too.
const firebase =
  env.GOOGLE_SERVICES_JSON || env.GOOGLE_SERVICES_PLIST
    ? ([
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
      ] satisfies ExpoConfig['plugins'])
    : []

export default {
  name: env.APP_NAME ?? 'Car Rental',
  slug: 'car-rental',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appStoreUrl: env.APP_STORE_URL || undefined,
    googleServicesFile: env.GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [...LINKED_DATA, ...UNLINKED_DATA].map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: LINKED_DATA.includes(kind),
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND,
    },
    // Document photos wait in the app's folder, and must not reach a cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'RECORD_AUDIO',
      'ACCESS_BACKGROUND_LOCATION',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_REASON,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND, defaultChannel: 'default' }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 130, backgroundColor: BRAND }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY },
    ],
    [
      'expo-build-properties',
      {
        ios: {
          useFrameworks: 'static',
          forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
          // An app built with Xcode 27 crashes at launch without it.
          enableSceneSupport: true,
        },
      },
    ],
    'expo-localization',
    '@react-native-community/datetimepicker',
    ...firebase,
  ],
  extra: { eas: { projectId: env.EAS_PROJECT_ID } },
} satisfies ExpoConfig
