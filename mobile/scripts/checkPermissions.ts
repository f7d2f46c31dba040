import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join, resolve } from 'node:path'

const APP = resolve(__dirname, '..')
const APP_ID = 'com.example.check'
const PROJECT_ID = '00000000-0000-4000-8000-000000000000'
const MAPS_KEY = 'maps-key-for-the-check'

const ANDROID_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'INTERNET', 'VIBRATE']
// Libraries' own manifests are merged in only at compile time, so these must be struck out and not merely absent.
const ANDROID_STRUCK_OUT = [
  'ACCESS_BACKGROUND_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'WRITE_EXTERNAL_STORAGE',
]
// The development client asks for the local network, and removes that from a release build itself.
const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
]

const RELEASE_SETTINGS = `APP_ID=${APP_ID}
EAS_PROJECT_ID=${PROJECT_ID}
EXPO_PUBLIC_API_URL=https://rental.example.com
GOOGLE_MAPS_ANDROID_KEY=${MAPS_KEY}
GOOGLE_MAPS_IOS_KEY=${MAPS_KEY}
GOOGLE_SERVICES_JSON=./firebase.android.json
GOOGLE_SERVICES_PLIST=./firebase.plist
`

// Prebuild rewrites the project that it runs in, so it gets a copy. Placed here, the copy still finds node_modules.
mkdirSync(join(APP, '.expo'), { recursive: true })
const copy = mkdtempSync(join(APP, '.expo', 'prebuild-'))

const read = (path: string) => readFileSync(join(copy, path), 'utf8')

/** Runs one of Expo's commands as EAS does, which is with Expo's own reading of .env turned off. */
const runExpo = (profile: string, command: 'cli' | 'autolinking', ...args: string[]) =>
  execFileSync(process.execPath, [require.resolve(`expo/bin/${command}`), ...args], {
    cwd: copy,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EAS_BUILD_PLATFORM: 'ios',
      EAS_BUILD_PROFILE: profile,
      APP_NAME: 'Check',
    },
  })

const linksFirebase = (profile: string) =>
  runExpo(profile, 'autolinking', 'react-native-config', '--json', '--platform', 'ios').includes('RNFBApp.podspec')

const checkWithoutSettings = () => {
  assert.throws(() => runExpo('production', 'cli', 'config'), /GOOGLE_MAPS_IOS_KEY is not set/)
  assert.doesNotThrow(() => runExpo('development', 'cli', 'config'), 'A development build demands keys')
  assert.ok(!linksFirebase('development'), 'Firebase is linked without its files, so pod install would stop')
}

const checkWithSettings = () => {
  writeFileSync(join(copy, '.env'), RELEASE_SETTINGS)
  writeFileSync(join(copy, 'firebase.android.json'), '{}')
  writeFileSync(join(copy, 'firebase.plist'), '<plist version="1.0"><dict/></plist>')
  assert.ok(runExpo('production', 'cli', 'config').includes(PROJECT_ID), 'eas-cli would find no project id')
  assert.ok(linksFirebase('production'), 'Firebase is not linked')
}

const checkAndroid = () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml')
  const named = (struckOut: boolean) =>
    [...manifest.matchAll(/<uses-permission [^>]*?name="(?:android\.permission\.)?([\w.]+)"[^>]*>/g)]
      .filter(([tag]) => tag.includes('tools:node="remove"') === struckOut)
      .map(([, name]) => name)
      .sort()

  assert.deepEqual(named(false), ANDROID_PERMISSIONS, 'Android asks for other permissions than expected')
  assert.deepEqual(
    ANDROID_STRUCK_OUT.filter((name) => !named(true).includes(name)),
    [],
    'A library could bring these Android permissions back',
  )
  assert.ok(manifest.includes(MAPS_KEY), 'The Maps key did not reach the Android manifest')
  assert.ok(
    read('android/app/build.gradle').includes('com.google.firebase.crashlytics'),
    'Crashlytics is not in the Android build',
  )
}

const checkIos = () => {
  const plist = read('ios/Check/Info.plist')
  const appDelegate = read('ios/Check/AppDelegate.swift')

  assert.deepEqual(
    plist.match(/NS\w+UsageDescription/g)?.sort(),
    IOS_PERMISSIONS,
    'iOS asks for other permissions than expected',
  )
  assert.doesNotMatch(plist, /<string>(location|audio)<\/string>/, 'iOS has a background mode for location or audio')
  assert.match(plist, /UIApplicationSceneManifest/, 'A build from Xcode 27 would crash at launch')
  assert.match(read('ios/Check/PrivacyInfo.xcprivacy'), /PreciseLocation/, 'The privacy manifest declares no data')
  assert.ok(appDelegate.includes(MAPS_KEY), 'The Maps key did not reach the iOS app')
  assert.ok(appDelegate.includes('FirebaseApp.configure()'), 'Firebase is not started in the iOS app')
}

try {
  for (const name of ['app.config.ts', 'react-native.config.js', 'package.json', 'assets']) {
    cpSync(join(APP, name), join(copy, name), { recursive: true })
  }
  checkWithoutSettings()
  checkWithSettings()
  runExpo('production', 'cli', 'prebuild', '--no-install')
  checkAndroid()
  checkIos()
  console.log('The phone builds take their settings, and ask for no gallery, microphone or background location.')
} finally {
  rmSync(copy, { recursive: true })
}
