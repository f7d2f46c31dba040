import { and, eq, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { prepared, type Placeholders } from '../db/prepared'
import { strayPhotos, uploads, type PhotoUse } from '../models/uploads'
import { first, found, hasRows } from '../utils/rows'

export type UploadRow = typeof uploads.$inferSelect

const selectUpload = prepared('upload_by_key', (db, { imageKey }: Placeholders<{ imageKey: string }>) =>
  db.select().from(uploads).where(eq(uploads.imageKey, imageKey)),
)

export const findUpload = async (scope: DbScope, imageKey: string) => first(await selectUpload(scope, { imageKey }))

export const findUploadByFingerprint = async ({ db }: DbScope, fingerprint: string) =>
  first(await db.select().from(uploads).where(eq(uploads.fingerprint, fingerprint)))

const unattached = isNull(uploads.usedAs)

export const countUnattachedUploads = ({ db }: DbScope, ownerId: string) =>
  db.$count(uploads, and(eq(uploads.ownerId, ownerId), unattached))

export const insertUpload = async ({ db }: DbScope, upload: typeof uploads.$inferInsert) =>
  found(await db.insert(uploads).values(upload).returning())

const keysOf = (rows: { imageKey: string }[]) => rows.map((row) => row.imageKey)

/** Answers the keys that were attached: those that are the owner's and were unattached. */
export const attachUploads = async (
  { db }: TransactionScope,
  ownerId: string,
  imageKeys: string[],
  usedAs: PhotoUse,
) => {
  const attachable = and(inArray(uploads.imageKey, imageKeys), eq(uploads.ownerId, ownerId), unattached)
  return keysOf(await db.update(uploads).set({ usedAs }).where(attachable).returning())
}

/** Leaves a photo to the sweep of unattached uploads. */
export const detachUpload = async ({ db }: DbScope, imageKey: string) => {
  await db.update(uploads).set({ usedAs: null }).where(eq(uploads.imageKey, imageKey))
}

export const markAsStray = async ({ db }: DbScope, imageKeys: string[], removeAt: Date) => {
  await db
    .insert(strayPhotos)
    .select(sql`select unnest(${sql.param(imageKeys)}::text[]), ${removeAt}::timestamptz`)
    .onConflictDoUpdate({ target: strayPhotos.imageKey, set: { removeAt } })
}

/** Marks their files as stray in the same transaction, so that a crash forgets none. Answers their keys. */
const deleteUploads = async (tx: TransactionScope, which: SQL | undefined, removeAt: Date) => {
  const imageKeys = keysOf(await tx.db.delete(uploads).where(which).returning({ imageKey: uploads.imageKey }))
  await markAsStray(tx, imageKeys, removeAt)
  return imageKeys
}

/** The owner's documents, the photos of their help reports, and whatever they never attached. */
export const deletePersonalUploads = (tx: TransactionScope, ownerId: string, removeAt: Date) =>
  deleteUploads(
    tx,
    and(eq(uploads.ownerId, ownerId), or(unattached, inArray(uploads.usedAs, ['document', 'help']))),
    removeAt,
  )

export const deleteUploadsByKey = (tx: TransactionScope, imageKeys: string[], removeAt: Date) =>
  deleteUploads(tx, inArray(uploads.imageKey, imageKeys), removeAt)

export const deleteUnattachedUploads = (tx: TransactionScope, uploadedBy: Date, take: number, removeAt: Date) => {
  const old = tx.db
    .select({ imageKey: uploads.imageKey })
    .from(uploads)
    .where(and(unattached, lte(uploads.createdAt, uploadedBy)))
    .limit(take)
    .for('update', { skipLocked: true })
  return deleteUploads(tx, inArray(uploads.imageKey, old), removeAt)
}

export const listStraysDue = async ({ db }: DbScope, now: Date, take: number) =>
  keysOf(await db.select().from(strayPhotos).where(lte(strayPhotos.removeAt, now)).limit(take))

const strayAmong = (imageKeys: string[]) => sql`${strayPhotos.imageKey} = any(${sql.param(imageKeys)}::text[])`

/** Answers those of the keys that are still stray. */
export const postponeStrays = async ({ db }: DbScope, imageKeys: string[], removeAt: Date) =>
  keysOf(await db.update(strayPhotos).set({ removeAt }).where(strayAmong(imageKeys)).returning())

export const deleteStrays = async ({ db }: DbScope, imageKeys: string[]) => {
  await db.delete(strayPhotos).where(strayAmong(imageKeys))
}

/** False if the sweep has begun to remove the files, which moves `removeAt`. */
export const unmarkAsStray = async ({ db }: TransactionScope, imageKey: string, removeAt: Date) => {
  const untouched = and(eq(strayPhotos.imageKey, imageKey), eq(strayPhotos.removeAt, removeAt))
  return hasRows(await db.delete(strayPhotos).where(untouched).returning())
}
