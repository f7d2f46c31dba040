import { addMs, DAY_MS, MINUTE_MS, UNATTACHED_PHOTO_MS } from '@rental/rules'
import { deleteBlocksEndedBy } from '../queries/blocks'
import { deleteGivenUpMessages } from '../queries/outbox'
import { deleteOutcomes } from '../queries/outcomes'
import { deleteEndedStaffSessions } from '../queries/sessions'
import { deleteExpiredThrottles } from '../queries/throttles'
import { deleteUnattachedUploads, listStraysDue } from '../queries/uploads'
import { staffSessionsEndedBy } from '../services/accounts/sessions'
import { removeStrayPhotos } from '../services/photos/files'
import { KEY_KEPT_MS } from '../services/repeats/outcomes'
import type { Job } from './job'

const BATCH = 100
const BLOCK_KEPT_MS = 90 * DAY_MS
const UNDELIVERED_KEPT_MS = 30 * DAY_MS

const discardUnattachedUploads: Job = {
  name: 'discard unattached uploads',
  everyMs: MINUTE_MS,
  async run(deps) {
    const uploadedBy = addMs(deps.clock.now(), -UNATTACHED_PHOTO_MS)
    const deleted = await deps.transaction((tx) => deleteUnattachedUploads(tx, uploadedBy, BATCH, tx.clock.steady()))
    return deleted.length
  },
}

const removeStrayFiles: Job = {
  name: 'remove stray photos',
  everyMs: MINUTE_MS,
  async run(deps) {
    const due = await listStraysDue(deps, deps.clock.steady(), BATCH)
    await removeStrayPhotos(deps, due)
    return due.length
  },
}

const dropExpiredRecords: Job = {
  name: 'drop expired throttles and messages',
  everyMs: 10 * MINUTE_MS,
  async run(deps) {
    await deleteExpiredThrottles(deps, deps.clock.steady())
    await deleteOutcomes(deps, addMs(deps.clock.steady(), -KEY_KEPT_MS))
    await deleteBlocksEndedBy(deps, addMs(deps.clock.now(), -BLOCK_KEPT_MS))
    await deleteGivenUpMessages(deps, addMs(deps.clock.now(), -UNDELIVERED_KEPT_MS))
    if (deps.settings.staffSecondStep) {
      await deleteEndedStaffSessions(deps, staffSessionsEndedBy(deps))
    }
    return 0
  },
}

export const cleanUpJobs = [discardUnattachedUploads, removeStrayFiles, dropExpiredRecords]
