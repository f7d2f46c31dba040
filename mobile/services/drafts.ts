import AsyncStorage from '@react-native-async-storage/async-storage'
import { createStore } from '@/utils/store'
import { photoQueue } from './photoQueue'
import { wipeAtSignOut } from './session'

const PREFIX = 'draft:'

export const readDraft = async <Draft>(name: string) =>
  JSON.parse((await AsyncStorage.getItem(PREFIX + name)) ?? 'null') as Draft | null

export const writeDraft = (name: string, draft: unknown) => AsyncStorage.setItem(PREFIX + name, JSON.stringify(draft))

export const dropDraft = (name: string) => AsyncStorage.removeItem(PREFIX + name)

/** Settles once the account's photos are loaded and older drafts are upgraded. A screen reads no draft before that. */
export const draftsOpened = createStore<Promise<unknown>>(Promise.resolve())

/** Named after the last submission, so that a resubmission or a renewal starts with empty slots. */
export const documentsDraftName = ({ submittedAt }: { submittedAt: string | null }) =>
  `documents:${submittedAt ?? 'first'}`

/** Where the photo queue keeps one of a draft's photos. */
export const slotIn = (draftName: string, photoName: string) => `${draftName}:${photoName}`

export const draftOfSlot = (slot: string) => slot.slice(0, slot.lastIndexOf(':'))

/** Also those that so far consist only of photos. */
export const listDrafts = async () => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX))
  const names = keys.map((key) => key.slice(PREFIX.length))
  return [...new Set([...names, ...Object.keys(photoQueue.snapshot()).map(draftOfSlot)])]
}

export const discardWithPhotos = (name: string) =>
  Promise.all([
    dropDraft(name),
    photoQueue.remove(Object.keys(photoQueue.snapshot()).filter((slot) => draftOfSlot(slot) === name)),
  ])

wipeAtSignOut(async () => Promise.all((await listDrafts()).map(dropDraft)))
