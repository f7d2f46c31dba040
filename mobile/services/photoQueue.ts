import AsyncStorage from '@react-native-async-storage/async-storage'
import type { PhotoAdvice } from '@rental/contract'
import { onlineManager } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { photoFiles } from '@/device/photoFiles'
import { uploadPhoto } from './photoUpload'
import { wipeAtSignOut } from './session'

export interface QueuedPhoto {
  /** Names the file, and is the upload's idempotency key: sent twice, it is stored once. */
  id: string
  state: 'waiting' | 'uploading' | 'uploaded' | 'failed'
  /** From 0 to 1. */
  progress: number
  failures: number
  /** The local file, until it has uploaded. */
  uri?: string
  imageKey?: string
  advice?: PhotoAdvice | null
}

export type QueuedPhotos = Partial<Record<string, QueuedPhoto>>

interface SavedList {
  owner: string
  photos: Record<string, QueuedPhoto>
}

const LIST_KEY = 'photoQueue'
const RETRY_PAUSES_MS = [1000, 2000, 4000]

const sleepUnlessAborted = (ms: number, signal: AbortSignal) =>
  new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, signal.aborted ? 0 : ms)
    signal.addEventListener('abort', () => {
      clearTimeout(timer)
      resolve()
    })
  })

const restorePhoto = (photo: QueuedPhoto, uri: string | undefined): QueuedPhoto => {
  if (photo.state === 'uploaded') {
    return photo
  }
  const canResume = uri && photo.state !== 'failed'
  return { ...photo, uri, progress: 0, state: canResume ? 'waiting' : 'failed' }
}

/** One account's photos, by slot. They upload one at a time, so that some finish even on a weak signal. */
export class PhotoQueue {
  private owner: string | null = null
  private photos: Record<string, QueuedPhoto> = {}
  private sending: { id: string; stop: AbortController } | null = null
  private lastChange: Promise<unknown> = Promise.resolve()
  private stopWatchingConnection?: () => void
  private readonly listeners = new Set<() => void>()

  subscribe = (listener: () => void) => {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  snapshot = (): QueuedPhotos => this.photos

  isOpen = () => this.owner !== null

  /** Resumes this account's saved uploads. Another account's photos are deleted. */
  open = (owner: string) =>
    this.runInOrder(async () => {
      if (owner === this.owner) {
        return
      }
      const saved = JSON.parse((await AsyncStorage.getItem(LIST_KEY)) ?? 'null') as SavedList | null
      const files = await photoFiles.list()
      const own = saved?.owner === owner ? Object.entries(saved.photos) : []
      this.owner = owner
      this.stopWatchingConnection ??= onlineManager.subscribe((online) =>
        online ? this.sendNext() : this.sending?.stop.abort(),
      )
      await this.commit(
        Object.fromEntries(own.map(([slot, photo]) => [slot, restorePhoto(photo, files[photo.id])])),
        Object.keys(files),
      )
    })

  /** Moves a temporary picture into the slot, replacing any other. Once this resolves, it survives a restart. */
  add = (slot: string, temporaryUri: string) =>
    this.runInOrder(async () => {
      if (this.owner === null) {
        photoFiles.discard(temporaryUri)
        return
      }
      const id = randomUUID()
      const uri = await photoFiles.save(temporaryUri, id)
      await this.commit({ ...this.photos, [slot]: { id, uri, state: 'waiting', progress: 0, failures: 0 } })
    })

  remove = (slots: readonly string[]) =>
    this.runInOrder(() =>
      this.commit(Object.fromEntries(Object.entries(this.photos).filter(([slot]) => !slots.includes(slot)))),
    )

  renameSlots = (rename: (slot: string) => string) =>
    this.runInOrder(() =>
      this.commit(Object.fromEntries(Object.entries(this.photos).map(([slot, photo]) => [rename(slot), photo]))),
    )

  /** Queues a failed photo again, with its retries reset. */
  retry = (slot: string) => this.updatePhoto(this.photos[slot]?.id, { state: 'waiting', failures: 0 })

  /** The user keeps the photo despite the advice on its quality. */
  dismissAdvice = (slot: string) => this.updatePhoto(this.photos[slot]?.id, { advice: null })

  wipe = () => {
    this.stopWatchingConnection?.()
    this.stopWatchingConnection = undefined
    this.owner = null
    this.publish({})
    return this.runInOrder(async () => {
      this.owner = null
      await AsyncStorage.removeItem(LIST_KEY)
      await this.commit({}, Object.keys(await photoFiles.list()))
    })
  }

  private runInOrder(change: () => Promise<void>) {
    const done = this.lastChange.then(change)
    this.lastChange = done.catch(() => {})
    return done
  }

  private publish(photos: Record<string, QueuedPhoto>) {
    this.photos = photos
    if (!Object.values(photos).some(({ id }) => id === this.sending?.id)) {
      this.sending?.stop.abort()
    }
    this.listeners.forEach((listener) => listener())
  }

  // The list is saved before files are deleted, so a crash in between leaves only a spare file for `open` to remove.
  private async commit(photos: Record<string, QueuedPhoto>, onDisk = Object.values(this.photos).map(({ id }) => id)) {
    const { owner } = this
    this.publish(owner === null ? {} : photos)
    try {
      if (owner !== null) {
        await AsyncStorage.setItem(LIST_KEY, JSON.stringify({ owner, photos } satisfies SavedList))
      }
      const needed = Object.values(this.photos)
        .filter(({ uri }) => uri)
        .map(({ id }) => id)
      await Promise.all(onDisk.filter((id) => !needed.includes(id)).map((id) => photoFiles.remove(id)))
    } finally {
      this.sendNext()
    }
  }

  private photosWith(id: string | undefined, changes: Partial<QueuedPhoto>) {
    return Object.fromEntries(
      Object.entries(this.photos).map(([slot, photo]) => [slot, photo.id === id ? { ...photo, ...changes } : photo]),
    )
  }

  // On a full disk the list goes unwritten, which costs at most a repeated upload after a restart.
  private updatePhoto(id: string | undefined, changes: Partial<QueuedPhoto>) {
    return this.runInOrder(() => this.commit(this.photosWith(id, changes))).catch(() => {})
  }

  private sendNext() {
    const photo = Object.values(this.photos).find(({ state }) => state === 'waiting')
    if (!photo || this.sending || !onlineManager.isOnline()) {
      return
    }
    this.sending = { id: photo.id, stop: new AbortController() }
    void this.send(photo, this.sending.stop.signal).finally(() => {
      this.sending = null
      this.sendNext()
    })
  }

  private async send({ id, failures }: QueuedPhoto, signal: AbortSignal) {
    const onProgress = (progress: number) => this.publish(this.photosWith(id, { state: 'uploading', progress }))
    onProgress(0)
    const result = await uploadPhoto(id, signal, onProgress)

    if (result.outcome === 'stored') {
      return this.updatePhoto(id, {
        state: 'uploaded',
        progress: 1,
        uri: undefined,
        imageKey: result.imageKey,
        advice: result.advice,
      })
    }
    if (result.outcome === 'postponed') {
      await this.updatePhoto(id, { state: 'waiting', progress: 0 })
      return sleepUnlessAborted(result.forMs, signal)
    }
    const retryIn = result.outcome === 'failed' ? RETRY_PAUSES_MS[failures] : undefined
    await this.updatePhoto(id, { state: retryIn ? 'waiting' : 'failed', progress: 0, failures: failures + 1 })
    return sleepUnlessAborted(retryIn ?? 0, signal)
  }
}

export const photoQueue = new PhotoQueue()

wipeAtSignOut(photoQueue.wipe)
