import { Platform } from 'react-native'
import { expoModule, turboModule } from './registry'

// Android stores a larger value, but cannot read it back.
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024

const values = new Map()
const secrets = new Map()

export const storage = { failsOnce: false }

// Android answers with one error, and iOS with a list.
const failure = (message) => (Platform.OS === 'android' ? { message } : [{ message }])

const isUnreadable = (key) =>
  Platform.OS === 'android' && Buffer.byteLength(values.get(key) ?? '') > CURSOR_WINDOW_BYTES

turboModule('RNCAsyncStorage', {
  multiGet: (keys, done) =>
    keys.some(isUnreadable)
      ? done(failure('Row too big to fit into CursorWindow'))
      : done(
          null,
          keys.map((key) => [key, values.get(key) ?? null]),
        ),
  multiSet(pairs, done) {
    if (storage.failsOnce) {
      storage.failsOnce = false
      return done(failure('database or disk is full'))
    }
    pairs.forEach(([key, value]) => values.set(key, value))
    done()
  },
  multiRemove(keys, done) {
    keys.forEach((key) => values.delete(key))
    done()
  },
  getAllKeys: (done) => done(null, [...values.keys()]),
  clear(done) {
    values.clear()
    done()
  },
})

export const keychain = expoModule('ExpoSecureStore', {
  getValueWithKeyAsync: async (key) => secrets.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void secrets.set(key, value),
  deleteValueWithKeyAsync: async (key) => void secrets.delete(key),
})
