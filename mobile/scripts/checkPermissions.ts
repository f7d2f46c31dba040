import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join, resolve } from 'node:path'

const APP = resolve(__dirname, '..')
const APP_ID = 'com.example.check'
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
]

const prebuild = (folder: string) => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join(APP, name), join(folder, name), { recursive: true })
  }
  writeFileSync(join(folder, 'firebase.android.json'), '{}')
  writeFileSync(join(folder, 'firebase.plist'), '<plist version="1.0"><dict/></plist>')
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: folder,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APP_ID,
      APP_NAME: 'Check',
      GOOGLE_MAPS_ANDROID_KEY: MAPS_KEY,
      GOOGLE_MAPS_IOS_KEY: MAPS_KEY,
      GOOGLE_SERVICES_JSON: './firebase.android.json',
      GOOGLE_SERVICES_PLIST: './firebase.plist',
    },
  })
  return (path: string) => readFileSync(join(folder, path), 'utf8')
}

const checkAndroid = (read: (path: string) => string) => {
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

const checkIos = (read: (path: string) => string) => {
  const plist = read('ios/Check/Info.plist')
  const appDelegate = read('ios/Check/AppDelegate.swift')

  assert.deepEqual(
    plist.match(/NS\w+UsageDescription/g)?.sort(),
    IOS_PERMISSIONS,
    'iOS asks for other permissions than expected',
  )
  assert.doesNotMatch(plist, /<string>(location|audio)<\/string>/, 'iOS has a background mode for location or audio')
  assert.ok(appDelegate.includes(MAPS_KEY), 'The Maps key did not reach the iOS app')
  assert.ok(appDelegate.includes('FirebaseApp.configure()'), 'Firebase is not started in the iOS app')
}

// Prebuild rewrites the project that it runs in, so it gets a copy. Placed here, the copy still finds node_modules.
mkdirSync(join(APP, '.expo'), { recursive: true })
const copy = mkdtempSync(join(APP, '.expo', 'prebuild-'))
try {
  const read = prebuild(copy)
  checkAndroid(read)
  checkIos(read)
  console.log('The phone builds ask for no gallery, microphone or background location.')
} finally {
  rmSync(copy, { recursive: true })
}
