import type { Booking, Me } from '@rental/contract'
import { useEffect, useEffectEvent } from 'react'
import { useQueuedWork } from '@/hooks/useUnsent'
import {
  discardWithPhotos,
  documentsDraftName,
  draftOfSlot,
  draftsOpened,
  listDrafts,
  readDraft,
} from '@/services/drafts'
import { draftNamesOf, type InspectionDraft } from '@/services/inspectionDraft'
import { photoQueue } from '@/services/photoQueue'
import { slotsOf } from '@/services/work'
import { workQueue } from '@/services/workQueue'
import { upgradeReleasedDrafts } from './releasedDrafts'
import { useCachedOpenBookings } from './rentals'

const OF_A_BOOKING = ['check_in', 'check_out', 'correction', 'help']

const isOver = async (name: string, documentsDraft: string, openBookings: Booking[] | undefined) => {
  const [kind = '', bookingId] = name.split(':')
  if (kind === 'documents') {
    return name !== documentsDraft
  }
  if (!OF_A_BOOKING.includes(kind) || !openBookings) {
    return false
  }
  const booking = openBookings.find(({ id }) => id === bookingId)
  if (!booking || kind === 'help') {
    return !booking
  }
  const names = draftNamesOf(booking, workQueue.snapshot())
  // Another renter has the car, so these photos will not show how it is found.
  if (name === names.check_in && !booking.carBack) {
    return true
  }
  const recorded =
    (name === names.check_in && booking.checkedInAt) || (name === names.check_out && booking.checkedOutAt)
  return recorded ? !(await readDraft<InspectionDraft>(name))?.reopened : !Object.values(names).includes(name)
}

const isInQueue = (name: string) =>
  workQueue.snapshot().some((work) => slotsOf(work).some((slot) => draftOfSlot(slot) === name))

const discardOldDrafts = async (documentsDraft: string, openBookings: Booking[] | undefined, signal: AbortSignal) => {
  await draftsOpened.get()
  for (const name of await listDrafts()) {
    if ((await isOver(name, documentsDraft, openBookings)) && !isInQueue(name) && !signal.aborted) {
      await discardWithPhotos(name)
    }
  }
}

/** Opens the account's drafts and photos, and discards each once it is accepted, or its booking or car has gone. */
export const useAccountDrafts = (user: Me) => {
  const documentsDraft = documentsDraftName(user)
  const openBookings = useCachedOpenBookings()
  const queue = useQueuedWork()
  const upgrade = useEffectEvent(() => upgradeReleasedDrafts(documentsDraft))

  useEffect(() => {
    const opened = photoQueue.open(user.id).then(() => upgrade())
    draftsOpened.set(Promise.allSettled([opened]))
  }, [user.id])

  useEffect(() => {
    const outdated = new AbortController()
    // What cannot be removed now is tried again at the next change.
    discardOldDrafts(documentsDraft, openBookings, outdated.signal).catch(() => {})
    return () => outdated.abort()
  }, [documentsDraft, openBookings, queue])
}
