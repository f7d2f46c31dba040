process.env.EXPO_PUBLIC_API_URL = 'https://api.example.test'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
Object.entries({
  RNCNetInfo: {
    getCurrentState: jest.fn(() => new Promise(() => {})),
    configure() {},
    addListener() {},
    removeListeners() {},
  },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
}).forEach(([name, value]) => Object.defineProperty(require('react-native').NativeModules, name, { value }))
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => []) }))
jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))

jest.mock('expo-secure-store', () => {
  const secrets = new Map()
  return {
    getItemAsync: jest.fn(async (key) => secrets.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void secrets.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void secrets.delete(key)),
  }
})
