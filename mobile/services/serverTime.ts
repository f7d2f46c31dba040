import AsyncStorage from '@react-native-async-storage/async-storage'
import { SECOND_MS } from '@rental/rules/limits'
import { createStore } from '@/utils/store'

const STORAGE_KEY = 'clock-offset'

/** How far the server's clock is ahead of the phone's. A monotonic timer would stop while the phone sleeps. */
export const clockOffset = createStore(0)

export const serverNow = () => new Date(Date.now() + clockOffset.get())

export const syncServerTime = (header: unknown) => {
  const offset = Date.parse(String(header)) - Date.now()
  // Smaller differences are the network's delay. A missing header gives NaN, which fails the test too.
  if (Math.abs(offset - clockOffset.get()) >= SECOND_MS) {
    clockOffset.set(offset)
    void AsyncStorage.setItem(STORAGE_KEY, String(offset))
  }
}

export const restoreServerTime = async () => clockOffset.set(Number(await AsyncStorage.getItem(STORAGE_KEY)))
