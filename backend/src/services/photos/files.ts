import { addMs, HOUR_MS, MINUTE_MS } from '@rental/rules'
import {
  deleteStrays,
  insertUpload,
  markAsStray,
  postponeStrays,
  unmarkAsStray,
  type UploadRow,
} from '../../queries/uploads'
import { newId } from '../../utils/ids'
import { describeError } from '../../utils/log'
import { refuse } from '../../utils/refusal'
import type { Dependencies, Transaction } from '../dependencies'
import { decodePhoto } from './decoding'

export const PHOTO_SIZES = ['full', 'thumb'] as const

type PhotoSize = (typeof PHOTO_SIZES)[number]

export const photoFileName = (imageKey: string, size: PhotoSize) => `${imageKey}.${size}`

/** Removes the files of photos that are marked as stray. What the store fails to remove is left for a later sweep. */
export const removeStrayPhotos = async (deps: Dependencies, imageKeys: string[]) => {
  const removed: string[] = []
  for (const imageKey of await postponeStrays(deps, imageKeys, addMs(deps.clock.steady(), MINUTE_MS))) {
    try {
      await Promise.all(PHOTO_SIZES.map((size) => deps.photos.remove(photoFileName(imageKey, size))))
      removed.push(imageKey)
    } catch (error) {
      deps.log.error('A photo could not be removed', { imageKey, ...describeError(error) })
    }
  }
  if (removed.length > 0) {
    await deleteStrays(deps, removed)
  }
}

/** Waits for every write, so that none is still under way when a failed photo's files are removed. */
const writeFiles = async ({ photos, log }: Dependencies, imageKey: string, files: Record<PhotoSize, Buffer>) => {
  const writes = await Promise.allSettled(
    PHOTO_SIZES.map((size) => photos.put(photoFileName(imageKey, size), files[size])),
  )
  const failed = writes.find((write) => write.status === 'rejected')
  if (failed) {
    log.error('A photo could not be stored', describeError(failed.reason))
    throw refuse(503, 'photos_unavailable', { retryAfterSeconds: 30 })
  }
}

type NewUpload = Partial<Pick<UploadRow, 'ownerId' | 'usedAs' | 'fingerprint'>>

/**
 * The files are marked as stray before they are written, and unmarked by the commit that records the upload, so a crash
 * leaves none behind. `findExisting` runs first in that transaction. It may refuse, or answer an upload to use instead.
 */
export const storePhoto = async (
  deps: Dependencies,
  file: Buffer,
  upload: NewUpload,
  findExisting?: (tx: Transaction) => Promise<UploadRow | undefined>,
) => {
  const { advice, ...files } = await decodePhoto(file, { keepCutOut: upload.usedAs === 'car', hangUp: deps.hangUp })
  const imageKey = newId()
  const removeAt = addMs(deps.clock.steady(), HOUR_MS)
  await markAsStray(deps, [imageKey], removeAt)

  let recorded: UploadRow | undefined
  try {
    await writeFiles(deps, imageKey, files)
    recorded = await deps.transaction(async (tx) => {
      const existing = await findExisting?.(tx)
      if (existing) {
        return existing
      }
      if (!(await unmarkAsStray(tx, imageKey, removeAt))) {
        throw new Error('An upload took so long that the sweep removed its files')
      }
      return insertUpload(tx, { ...upload, imageKey, advice, createdAt: tx.clock.now() })
    })
    return recorded
  } finally {
    if (recorded?.imageKey !== imageKey) {
      await removeStrayPhotos(deps, [imageKey])
    }
  }
}

/** Stores a JPEG or PNG as a public car photo with no owner, and answers its key. */
export const storeCarPhoto = async (deps: Dependencies, file: Buffer) =>
  (await storePhoto(deps, file, { usedAs: 'car' })).imageKey
