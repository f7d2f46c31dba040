import AsyncStorage from '@react-native-async-storage/async-storage'
import { SECOND_MS } from '@rental/rules/limits'
import { onlineManager } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { writeSecret } from '@/device/secrets'
import { t } from '@/lang/i18n'
import { createStore } from '@/utils/store'
import { toast } from '@/utils/toast'
import { retryAfterMs, wasRefused, wasTurnedAway } from './apiError'
import { serverNow } from './serverTime'
import { credentials, restoreSession, wipeAtSignOut } from './session'
import { waitsForEarlier, type QueuedWork, type QueueEntry, type Work } from './work'

export interface WorkSender {
  /** False while it waits for its photos. */
  isReady: (work: QueuedWork) => boolean
  /** One try. */
  send: (work: QueuedWork) => Promise<unknown>
  /** It was accepted or refused. Here `tried` says whether there was a try before this one. */
  onSettled: (work: QueuedWork) => void
}

type Which = (work: QueuedWork) => boolean

const STORAGE_KEY = 'workQueue'
const LONGEST_PAUSE_MS = 15 * SECOND_MS

const currentOwner = () => credentials.get()?.userId ?? null

/**
 * What the user has confirmed and the server has not yet accepted. It is saved on the phone and sent one at a time,
 * oldest first, until the outcome is known. Refused work stays until the user has seen why.
 */
export class WorkQueue {
  private readonly items = createStore<readonly QueuedWork[]>([])
  /** Work whose last try had no outcome, by id. It has a timer while it waits for the next. */
  private readonly retries = new Map<string, { failures: number; timer?: ReturnType<typeof setTimeout> }>()
  private sender?: WorkSender
  private sending = false
  private lastSave: Promise<unknown> = Promise.resolve()

  subscribe = this.items.subscribe

  snapshot = this.items.get

  /** Call it once the session is restored. Another account's work is left out. */
  restore = async () => {
    const saved = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]') as QueuedWork[]
    this.items.set(saved.filter(({ owner }) => owner === null || owner === currentOwner()))
  }

  /** Sends until the returned function is called. */
  start = (sender: WorkSender) => {
    this.sender = sender
    const stopWatching = onlineManager.subscribe(() => {
      this.endPauses()
      this.sendNext()
    })
    this.sendNext()
    return () => {
      this.sender = undefined
      stopWatching()
      this.endPauses()
    }
  }

  /** Adds work, in place of any that it `replaces`. Once this resolves, it survives a restart. */
  add = async (work: Work, replaces: Which = () => false) => {
    const entry: QueueEntry = {
      id: randomUUID(),
      owner: work.kind === 'signOut' ? null : currentOwner(),
      at: serverNow().toISOString(),
      tried: false,
      refusal: null,
    }
    if (!(await this.commit([...this.without(replaces), { ...work, ...entry }]))) {
      toast(t('unsent.notSaved'), 'danger')
    }
  }

  /** Work that was `tried` may reach the server all the same. */
  remove = async (which: Which) => {
    if (this.snapshot().some(which)) {
      await this.commit(this.without(which))
    }
  }

  /** Call it when something that `isReady` reads has changed. */
  sendNext = () => {
    const { sender } = this
    if (!sender || this.sending || !onlineManager.isOnline()) {
      return
    }
    const queue = this.snapshot()
    const next = queue.find(
      (work) =>
        !work.refusal && !this.retries.get(work.id)?.timer && !waitsForEarlier(work, queue) && sender.isReady(work),
    )
    if (next) {
      this.sending = true
      void this.send(next, sender).finally(() => {
        this.sending = false
        this.sendNext()
      })
    }
  }

  private async send(work: QueuedWork, sender: WorkSender) {
    const isThis: Which = ({ id }) => id === work.id
    try {
      if (!work.tried) {
        await this.update(isThis, { tried: true })
      }
      if (this.snapshot().some(isThis)) {
        await sender.send(work)
        await this.remove(isThis)
        sender.onSettled(work)
      }
      this.retries.delete(work.id)
    } catch (error) {
      if (!this.snapshot().some(isThis)) {
        return
      }
      if (wasRefused(error) && error.code !== 'in_progress') {
        await this.update(isThis, { refusal: error.body })
        sender.onSettled({ ...work, refusal: error.body })
      } else if (this.sender) {
        this.pause(work.id, retryAfterMs(error))
        if (wasTurnedAway(error) && !work.tried) {
          await this.update(isThis, { tried: false })
        }
      }
    }
  }

  private pause(id: string, atLeastMs: number) {
    const failures = (this.retries.get(id)?.failures ?? 0) + 1
    const resume = () => {
      this.retries.set(id, { failures })
      this.sendNext()
    }
    const growingMs = Math.min(2 ** (failures - 1) * SECOND_MS, LONGEST_PAUSE_MS)
    const timer = setTimeout(resume, Math.max(growingMs, atLeastMs))
    this.retries.set(id, { failures, timer })
  }

  private endPauses() {
    this.retries.forEach(({ timer }) => clearTimeout(timer))
    this.retries.clear()
  }

  private without(which: Which) {
    return this.snapshot().filter((work) => !which(work))
  }

  private update(which: Which, changes: Partial<QueueEntry>) {
    return this.commit(this.snapshot().map((work) => (which(work) ? { ...work, ...changes } : work)))
  }

  /** False on a full disk. The work is still sent while the app stays open. */
  private async commit(items: readonly QueuedWork[]) {
    const saved = this.lastSave
      .then(() =>
        items.length > 0
          ? AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(items))
          : AsyncStorage.removeItem(STORAGE_KEY),
      )
      .then(
        () => true,
        () => false,
      )
    this.lastSave = saved
    this.items.set(items)
    await saved
    this.sendNext()
    return saved
  }
}

export const workQueue = new WorkQueue()

/** Takes the place of the account's other work. The token waits in the keychain until the server has revoked it. */
export const queueSignOut = async (token: string) => {
  const secretKey = `sign-out-${randomUUID()}`
  await writeSecret(secretKey, token)
  await workQueue.add({ kind: 'signOut', secretKey }, ({ owner }) => owner !== null)
}

export const restoreSessionAndWork = async () => {
  const leftOverToken = await restoreSession()
  await workQueue.restore()
  if (leftOverToken) {
    await queueSignOut(leftOverToken)
  }
}

// A user who signs out is warned first. This is for a session that the server ended.
wipeAtSignOut(async () => {
  const losesWork = workQueue.snapshot().some(({ owner, refusal }) => owner !== null && !refusal)
  await workQueue.remove(({ owner }) => owner !== null)
  if (losesWork) {
    toast(t('unsent.signOut.lost'), 'danger')
  }
})
