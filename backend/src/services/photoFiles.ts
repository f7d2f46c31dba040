import { addMs, HOUR_MS, MINUTE_MS } from '@rental/rules'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import { prepared, type Db } from '../gateways/database'
import { strayPhotos, uploads } from '../models/uploads'
import { newId } from '../utils/ids'
import { describeError } from '../utils/log'
import type { Dependencies, Transaction } from './dependencies'
import { decodePhoto } from './photoDecoding'

const SIZES = ['full', 'thumb'] as const

export const photoFileName = (imageKey: string, size: (typeof SIZES)[number]) => `${imageKey}.${size}`

const { placeholder } = sql

const imageKeysGiven = sql`${placeholder('imageKeys')}::text[]`
const amongGiven = sql`${strayPhotos.imageKey} = any(${imageKeysGiven})`
const removeAtGiven = sql`${placeholder('removeAt')}::timestamptz`

const listAsStray = prepared('list_as_stray', (db) =>
  db
    .insert(strayPhotos)
    .select(sql`select unnest(${imageKeysGiven}), ${removeAtGiven}`)
    .onConflictDoUpdate({ target: strayPhotos.imageKey, set: { removeAt: removeAtGiven } }),
)

const claimStrays = prepared('claim_strays', (db) =>
  db
    .update(strayPhotos)
    .set({ removeAt: removeAtGiven })
    .where(amongGiven)
    .returning({ imageKey: strayPhotos.imageKey }),
)

const unlistStrays = prepared('unlist_strays', (db) => db.delete(strayPhotos).where(amongGiven))

/** Removes the files of photos that are listed as stray. What the store fails to remove stays listed, for a later sweep. */
export const removeStrayPhotos = async (deps: Dependencies, imageKeys: string[]) => {
  const removed: string[] = []
  for (const { imageKey } of await claimStrays(deps, { imageKeys, removeAt: addMs(deps.clock.steady(), MINUTE_MS) })) {
    try {
      await Promise.all(SIZES.map((size) => deps.photos.remove(photoFileName(imageKey, size))))
      removed.push(imageKey)
    } catch (error) {
      deps.log.error('A photo could not be removed', { imageKey, ...describeError(error) })
    }
  }
  if (removed.length > 0) {
    await unlistStrays(deps, { imageKeys: removed })
  }
}

/** Makes a function that deletes `which` uploads and lists their files for removal, in one commit. It answers their keys. */
export const uploadDiscarder = (name: string, which: (db: Db) => SQL | undefined) => {
  const deleteUploads = prepared(name, (db) =>
    db.delete(uploads).where(which(db)).returning({ imageKey: uploads.imageKey }),
  )
  return async (tx: Transaction, values: Record<string, unknown>) => {
    const imageKeys = (await deleteUploads(tx, values)).map(({ imageKey }) => imageKey)
    await tx.sendAhead(listAsStray(tx, { imageKeys, removeAt: tx.clock.steady() }))
    return imageKeys
  }
}

type NewUpload = Pick<typeof uploads.$inferInsert, 'ownerId' | 'usedAs' | 'fingerprint'>

/**
 * The files are listed as stray, then written, then taken off that list by the commit that records the upload.
 * `admit` runs first in that commit, and may refuse or answer an upload that stands in for this one.
 */
export const storePhoto = async (
  deps: Dependencies,
  file: Buffer,
  upload: NewUpload,
  admit?: (tx: Transaction) => Promise<typeof uploads.$inferSelect | undefined>,
) => {
  const { advice, ...files } = await decodePhoto(file)
  const imageKey = newId()
  const removeAt = addMs(deps.clock.steady(), HOUR_MS)
  await listAsStray(deps, { imageKeys: [imageKey], removeAt })
  await Promise.all(SIZES.map((size) => deps.photos.put(photoFileName(imageKey, size), files[size])))

  let recorded
  try {
    recorded = await deps.transaction(async (tx) => {
      const earlier = await admit?.(tx)
      if (earlier) {
        return earlier
      }
      const unlisted = await tx.db
        .delete(strayPhotos)
        .where(and(eq(strayPhotos.imageKey, imageKey), eq(strayPhotos.removeAt, removeAt)))
        .returning()
      if (unlisted.length === 0) {
        throw new Error('An upload took so long that the sweep removed its files')
      }
      await tx.db.insert(uploads).values({ ...upload, imageKey, advice, createdAt: tx.clock.now() })
      return { imageKey, advice }
    })
    return { imageKey: recorded.imageKey, advice: recorded.advice }
  } finally {
    if (recorded?.imageKey !== imageKey) {
      await removeStrayPhotos(deps, [imageKey])
    }
  }
}

/** Stores a JPEG or PNG as a public car photo with no owner, and answers its key. */
export const storeCarPhoto = async (deps: Dependencies, file: Buffer) =>
  (await storePhoto(deps, file, { usedAs: 'car' })).imageKey
