import { t } from '@/lang/i18n'
import { createStore } from '@/utils/store'
import { toast } from '@/utils/toast'
import { ApiError } from './apiError'
import { wipeAtSignOut } from './session'

export interface WriteNotice {
  key: string
  name: string
  /** Unset while the outcome is not known. */
  refusal?: ApiError
  /** A busy server has turned every try away, so it is known that nothing has changed yet. */
  waitsItsTurn?: boolean
}

/** The writes whose answer is overdue, and the refusals that came when their form was out of sight. */
export const writeNotices = createStore<WriteNotice[]>([])

const show = (notice: WriteNotice) =>
  !writeNotices.get().includes(notice) && writeNotices.set([...writeNotices.get(), notice])

export const dismissNotice = (key: string) => {
  const others = writeNotices.get().filter((notice) => notice.key !== key)
  const wasShown = others.length < writeNotices.get().length
  if (wasShown) {
    writeNotices.set(others)
  }
  return wasShown
}

let timesLeft = 0

/** The user has changed screens or closed a dialog, so no form can be trusted to show what is under way. */
export const leaveWrites = () => {
  timesLeft += 1
}

const noticeOfRefusal = new WeakMap<ApiError, WriteNotice>()

/** For a write's refusal that its form cannot show. */
export const announceRefusal = (error: unknown) => {
  const notice = error instanceof ApiError && noticeOfRefusal.get(error)
  if (notice) {
    show(notice)
  }
}

/** Tells the user, by name, whatever they could otherwise miss of one write. */
export const createTeller = (named: WriteNotice) => {
  const timesLeftBefore = timesLeft
  const waiting = { ...named, waitsItsTurn: true }
  const showInstead = (notice: WriteNotice) => {
    if (!writeNotices.get().includes(notice)) {
      dismissNotice(named.key)
      show(notice)
    }
  }
  return {
    unknown: () => showInstead(named),
    waitsItsTurn: () => showInstead(waiting),
    done: () => dismissNotice(named.key) && toast(t('common.write.done', { name: named.name })),
    refused(refusal: ApiError) {
      dismissNotice(named.key)
      noticeOfRefusal.set(refusal, { ...named, refusal })
      if (timesLeft > timesLeftBefore) {
        announceRefusal(refusal)
      }
    },
  }
}

wipeAtSignOut(() => writeNotices.set([]))
