import { addMs, DAY_MS, MINUTE_MS, UNATTACHED_PHOTO_MS } from '@rental/rules'
import { and, inArray, isNull, lte, sql } from 'drizzle-orm'
import { outbox } from '../models/outbox'
import { strayPhotos, uploads } from '../models/uploads'
import { tallies } from '../models/users'
import { removeStrayPhotos, uploadDiscarder } from '../services/photoFiles'
import { mailDelivery, pushDelivery, pushReceipts } from './delivery'
import type { Job } from './job'

const BATCH = 100
const UNDELIVERED_KEPT_MS = 30 * DAY_MS

const discardUnattached = uploadDiscarder('discard_unattached_uploads', (db) =>
  inArray(
    uploads.imageKey,
    db
      .select({ imageKey: uploads.imageKey })
      .from(uploads)
      .where(and(isNull(uploads.usedAs), lte(uploads.createdAt, sql`${sql.placeholder('since')}`)))
      .limit(BATCH)
      .for('update', { skipLocked: true }),
  ),
)

const unattachedUploads: Job = {
  name: 'discard unattached uploads',
  everyMs: MINUTE_MS,
  run: (deps) =>
    deps.transaction(
      async (tx) => (await discardUnattached(tx, { since: addMs(tx.clock.now(), -UNATTACHED_PHOTO_MS) })).length,
    ),
}

const strayFiles: Job = {
  name: 'remove stray photos',
  everyMs: MINUTE_MS,
  async run(deps) {
    const due = await deps.db
      .select()
      .from(strayPhotos)
      .where(lte(strayPhotos.removeAt, deps.clock.steady()))
      .limit(BATCH)
    await removeStrayPhotos(
      deps,
      due.map(({ imageKey }) => imageKey),
    )
    return due.length
  },
}

const lapsedRecords: Job = {
  name: 'drop lapsed tallies and messages',
  everyMs: 10 * MINUTE_MS,
  async run({ db, clock }) {
    await db.delete(tallies).where(lte(tallies.expiresAt, clock.steady()))
    await db
      .delete(outbox)
      .where(and(isNull(outbox.dueAt), lte(outbox.createdAt, addMs(clock.now(), -UNDELIVERED_KEPT_MS))))
    return 0
  },
}

export const accountJobs: Job[] = [
  mailDelivery,
  pushDelivery,
  pushReceipts,
  unattachedUploads,
  strayFiles,
  lapsedRecords,
]
