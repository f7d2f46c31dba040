import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Routes } from '@/config/routes'
import { createStore } from '@/utils/store'
import { wipeAtSignOut } from './session'

/** What someone chose before they could book. The names let it be shown with no request. It holds no car for them. */
export type SavedChoice = Routes['Pay'] & { model: string; stationName: string }

const STORAGE_KEY = 'saved-choice'

/** It passes to the account that signs in next, and goes when that one books or signs out. */
export const savedChoice = createStore<SavedChoice | null>(null)

export const saveChoice = (choice: SavedChoice) => {
  savedChoice.set(choice)
  // With the phone's storage full, the choice still lasts until the app closes.
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(choice)).catch(() => undefined)
}

export const forgetChoice = () => {
  savedChoice.set(null)
  return AsyncStorage.removeItem(STORAGE_KEY)
}

export const restoreChoice = async () =>
  savedChoice.set(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null') as SavedChoice | null)

wipeAtSignOut(forgetChoice)
