import AsyncStorage from '@react-native-async-storage/async-storage'
import { photoQueue } from './photoQueue'
import { wipeAtSignOut } from './session'

const PREFIX = 'draft:'

export const readDraft = async <Draft>(name: string) =>
  JSON.parse((await AsyncStorage.getItem(PREFIX + name)) ?? 'null') as Draft | null

export const writeDraft = (name: string, draft: unknown) => AsyncStorage.setItem(PREFIX + name, JSON.stringify(draft))

export const dropDraft = (name: string) => AsyncStorage.removeItem(PREFIX + name)

export const listDrafts = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length))

/** Where the photo queue keeps one of a draft's photos. */
export const slotIn = (draftName: string, photoName: string) => `${draftName}:${photoName}`

export const draftOfSlot = (slot: string) => slot.slice(0, slot.lastIndexOf(':'))

export const discardWithPhotos = (name: string) =>
  Promise.all([
    dropDraft(name),
    photoQueue.remove(Object.keys(photoQueue.snapshot()).filter((slot) => draftOfSlot(slot) === name)),
  ])

wipeAtSignOut(async () => Promise.all((await listDrafts()).map(dropDraft)))
