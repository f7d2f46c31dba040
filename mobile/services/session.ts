import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import { readSecret, removeSecret, writeSecret } from '@/device/secrets'
import { createStore } from '@/utils/store'
import { openCache, wipeCache } from './queryClient'

interface Credentials {
  token: string
  userId: string
}

const SECRET_KEY = 'session'
const MARK_KEY = 'signed-in'

export const credentials = createStore<Credentials | null>(null)

const wipes: (() => unknown)[] = [() => removeSecret(SECRET_KEY), () => AsyncStorage.removeItem(MARK_KEY), wipeCache]

let wiped: Promise<unknown> = Promise.resolve()

/** Every module that stores account data registers its clean-up here. */
export const wipeAtSignOut = (wipe: () => unknown) => void wipes.push(wipe)

// An iPhone's keychain outlasts the app, and its storage does not. Release 0.1.0 left only its saved cache there.
const isFromEarlierInstall = async () => {
  const stored = Platform.OS === 'ios' && (await AsyncStorage.getAllKeys().catch(() => null))
  return stored && !stored.includes(MARK_KEY) && !stored.includes('saved-queries')
}

const markInstall = () => AsyncStorage.setItem(MARK_KEY, 'true').catch(() => undefined)

/** Returns the token of a session that an earlier install left behind, which is not restored and should be revoked. */
export const restoreSession = async () => {
  // A keystore that has lost its key cannot be read, and then the user signs in again.
  const saved = await readSecret(SECRET_KEY).catch(() => null)
  if (!saved) {
    return
  }
  const restored: Credentials = JSON.parse(saved)
  if (await isFromEarlierInstall()) {
    await removeSecret(SECRET_KEY)
    return restored.token
  }
  await Promise.all([markInstall(), openCache(restored.userId)])
  credentials.set(restored)
}

export const beginSession = async (next: Credentials, seedCache: () => void) => {
  await wiped
  await markInstall()
  await writeSecret(SECRET_KEY, JSON.stringify(next))
  await openCache(next.userId)
  seedCache()
  credentials.set(next)
}

export const endSession = async () => {
  credentials.set(null)
  wiped = Promise.allSettled(wipes.map(async (wipe) => wipe()))
  await wiped
}
