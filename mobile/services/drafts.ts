import AsyncStorage from '@react-native-async-storage/async-storage'
import { wipeAtSignOut } from './session'

const PREFIX = 'draft:'

export const readDraft = async <Draft>(name: string) =>
  JSON.parse((await AsyncStorage.getItem(PREFIX + name)) ?? 'null') as Draft | null

export const writeDraft = (name: string, draft: unknown) => AsyncStorage.setItem(PREFIX + name, JSON.stringify(draft))

export const dropDraft = (name: string) => AsyncStorage.removeItem(PREFIX + name)

wipeAtSignOut(async () =>
  AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX))),
)
