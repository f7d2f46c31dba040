import { readSecret, removeSecret, writeSecret } from '@/device/secrets'
import { createStore } from '@/utils/store'
import { openCache, wipeCache } from './queryClient'

interface Credentials {
  token: string
  userId: string
}

const SECRET_KEY = 'session'

export const credentials = createStore<Credentials | null>(null)

const wipes: (() => unknown)[] = [() => removeSecret(SECRET_KEY), wipeCache]

let wiped: Promise<unknown> = Promise.resolve()

/** Every module that stores account data registers its clean-up here. */
export const wipeAtSignOut = (wipe: () => unknown) => void wipes.push(wipe)

export const restoreSession = async () => {
  // A keystore that has lost its key cannot be read, and then the user signs in again.
  const saved = await readSecret(SECRET_KEY).catch(() => null)
  if (saved) {
    const restored: Credentials = JSON.parse(saved)
    await openCache(restored.userId)
    credentials.set(restored)
  }
}

export const beginSession = async (next: Credentials, seedCache: () => void) => {
  await wiped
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
