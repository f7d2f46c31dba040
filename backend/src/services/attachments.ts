import { and, eq, isNull, sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { t } from '../lang/i18n'
import { uploads, type PhotoUse } from '../models/uploads'
import { invalid } from '../utils/refusal'
import type { Transaction } from './dependencies'

const { placeholder } = sql

const markAsUsed = prepared('attach_photos', (db) =>
  db
    .update(uploads)
    .set({ usedAs: sql`${placeholder('usedAs')}` })
    .where(
      and(
        sql`${uploads.imageKey} = any(${placeholder('imageKeys')})`,
        eq(uploads.ownerId, placeholder('ownerId')),
        isNull(uploads.usedAs),
      ),
    )
    .returning({ imageKey: uploads.imageKey }),
)

/** Attaches uploads of `ownerId`, each given with the field that named it. One that is unknown, another's or used is refused. */
export const attachPhotos = async (
  tx: Transaction,
  ownerId: string,
  usedAs: PhotoUse,
  photos: [field: string, imageKey: string][],
) => {
  const attached = await markAsUsed(tx, { usedAs, ownerId, imageKeys: photos.map(([, imageKey]) => imageKey) })
  const unspoken = new Set(attached.map((upload) => upload.imageKey))
  const refused = photos.filter(([, imageKey]) => !unspoken.delete(imageKey))
  if (refused.length > 0) {
    throw invalid(Object.fromEntries(refused.map(([field]) => [field, t('accounts.photoUnusable')])))
  }
}

/** Leaves a photo to the sweep of unattached uploads. */
export const detachPhoto = async (tx: Transaction, imageKey: string) => {
  await tx.db.update(uploads).set({ usedAs: null }).where(eq(uploads.imageKey, imageKey))
}
