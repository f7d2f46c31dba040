import type { ExpoConfig } from 'expo/config'

const { env } = process

// eslint-disable-next-line no-restricted-syntax -- Node reads this file, and cannot load the theme
const BRAND = '#f37022'
const APP_ID = env.APP_ID ?? 'com.example.carrental'

const CAMERA_REASON =
  'The camera takes photos of your ID, licence and face at sign-up, and of the car before and after a rental.'
const LOCATION_REASON =
  'Your location finds the nearest stations, and shows that you are at the car when you check in, unlock or return it.'

// Without these a build would install, and then show no map, reach no server or get no push.
const NEEDED_TO_BUILD = {
  android: ['GOOGLE_MAPS_ANDROID_KEY', 'GOOGLE_SERVICES_JSON'],
  ios: ['GOOGLE_MAPS_IOS_KEY', 'GOOGLE_SERVICES_PLIST'],
}

if (env.EAS_BUILD_PLATFORM === 'android' || env.EAS_BUILD_PLATFORM === 'ios') {
  const problems = ['APP_ID', 'EAS_PROJECT_ID', 'EXPO_PUBLIC_API_URL', ...NEEDED_TO_BUILD[env.EAS_BUILD_PLATFORM]]
    .filter((name) => !env[name])
    .map((name) => `${name} is not set`)
  const isInsecure = env.EXPO_PUBLIC_API_URL && !env.EXPO_PUBLIC_API_URL.startsWith('https://')
  if (isInsecure && env.EAS_BUILD_PROFILE !== 'development') {
    problems.push('EXPO_PUBLIC_API_URL must start with https://')
  }
  if (problems.length > 0) {
    throw new Error(`${problems.join('; ')}. See docs/phone-builds.md.`)
  }
}

// These plugins fail without Firebase's files.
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
    googleServicesFile: env.GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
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
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND, defaultChannel: 'default' }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 130, backgroundColor: BRAND }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY },
    ],
    ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
    'expo-localization',
    '@react-native-community/datetimepicker',
    ...firebase,
  ],
  extra: { eas: { projectId: env.EAS_PROJECT_ID } },
} satisfies ExpoConfig
