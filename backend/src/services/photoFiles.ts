import { addMs, HOUR_MS, MINUTE_MS } from '@rental/rules'
import { and, eq, inArray, type SQL } from 'drizzle-orm'
import { strayPhotos, uploads } from '../models/uploads'
import { newId } from '../utils/ids'
import { describeError } from '../utils/log'
import type { Context, Dependencies, Transaction } from './dependencies'
import { decodePhoto } from './photoDecoding'

const SIZES = ['full', 'thumb'] as const

export const photoFileName = (imageKey: string, size: typeof SIZES[number]) => `${imageKey}.${size}`

const listAsStray = async ({ db }: Context, imageKeys: string[], removeAt: Date) => {
  if (imageKeys.length > 0) {
    await db.insert(strayPhotos).values(imageKeys.map((imageKey) => ({ imageKey, removeAt }))).onConflictDoUpdate({ target: strayPhotos.imageKey, set: { removeAt } })
  }
}

/** Removes the files of photos that are listed as stray. What the store fails to remove stays listed, for a later sweep. */
export const removeStrayPhotos = async (deps: Dependencies, imageKeys: string[]) => {
  const claimed = await deps.db.update(strayPhotos).set({ removeAt: addMs(deps.clock.steady(), MINUTE_MS) }).where(inArray(strayPhotos.imageKey, imageKeys)).returning()
  for (const { imageKey } of claimed) {
    try {
      await Promise.all(SIZES.map((size) => deps.photos.remove(photoFileName(imageKey, size))))
      await deps.db.delete(strayPhotos).where(eq(strayPhotos.imageKey, imageKey))
    } catch (error) {
      deps.log.error('A photo could not be removed', { imageKey, ...describeError(error) })
    }
  }
}

/** Deletes uploads and lists their files for removal, in one commit. Answers their keys. */
export const discardUploads = async (tx: Transaction, which: SQL | undefined) => {
  const imageKeys = (await tx.db.delete(uploads).where(which).returning()).map(({ imageKey }) => imageKey)
  await listAsStray(tx, imageKeys, tx.clock.steady())
  return imageKeys
}

type NewUpload = Pick<typeof uploads.$inferInsert, 'ownerId' | 'usedAs' | 'fingerprint'>

/**
 * The files are listed as stray, then written, then taken off that list by the commit that records the upload.
 * `admit` runs first in that commit, and may refuse or answer an upload that stands in for this one.
 */
export const storePhoto = async (deps: Dependencies, file: Buffer, upload: NewUpload, admit?: (tx: Transaction) => Promise<typeof uploads.$inferSelect | undefined>) => {
  const { advice, ...files } = await decodePhoto(file)
  const imageKey = newId()
  const removeAt = addMs(deps.clock.steady(), HOUR_MS)
  await listAsStray(deps, [imageKey], removeAt)
  await Promise.all(SIZES.map((size) => deps.photos.put(photoFileName(imageKey, size), files[size])))

  let recorded
  try {
    recorded = await deps.transaction(async (tx) => {
      const earlier = await admit?.(tx)
      if (earlier) {
        return earlier
      }
      const unlisted = await tx.db.delete(strayPhotos).where(and(eq(strayPhotos.imageKey, imageKey), eq(strayPhotos.removeAt, removeAt))).returning()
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
export const storeCarPhoto = async (deps: Dependencies, file: Buffer) => (await storePhoto(deps, file, { usedAs: 'car' })).imageKey
