import { t } from '../../lang/i18n'
import type { PhotoUse } from '../../models/uploads'
import { attachUploads } from '../../queries/uploads'
import { invalid } from '../../utils/refusal'
import type { Transaction } from '../dependencies'

interface NamedPhoto {
  /** The request's field that named it. */
  field: string
  imageKey: string
}

export const namedPhotos = (photoKeys: string[]): NamedPhoto[] =>
  photoKeys.map((imageKey, index) => ({ field: `photoKeys.${index}`, imageKey }))

/** Refuses, by its field, a photo that is unknown, another user's, or used already. */
export const attachPhotos = async (tx: Transaction, ownerId: string, usedAs: PhotoUse, photos: NamedPhoto[]) => {
  const imageKeys = photos.map(({ imageKey }) => imageKey)
  const attached = new Set(await attachUploads(tx, ownerId, imageKeys, usedAs))
  // Each key is struck off as it is met, so that a photo given twice is refused the second time.
  const refused = photos.filter(({ imageKey }) => !attached.delete(imageKey))
  if (refused.length > 0) {
    throw invalid(Object.fromEntries(refused.map(({ field }) => [field, t('accounts.photoUnusable')])))
  }
}
