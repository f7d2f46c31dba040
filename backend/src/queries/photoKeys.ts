import { desc, gt, ne } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { photoKeys } from '../models/photoKeys'
import { uploads } from '../models/uploads'

export const listPhotoKeyIds = async ({ db }: DbScope) => (await db.select().from(photoKeys)).map(({ id }) => id)

export const insertPhotoKeyIds = async ({ db }: DbScope, ids: string[]) => {
  await db
    .insert(photoKeys)
    .values(ids.map((id) => ({ id })))
    .onConflictDoNothing()
}

export const deleteOtherPhotoKeyIds = async ({ db }: DbScope, id: string) => {
  await db.delete(photoKeys).where(ne(photoKeys.id, id))
}

export const listNewestUploads = ({ db }: DbScope, take: number) =>
  db.select({ imageKey: uploads.imageKey }).from(uploads).orderBy(desc(uploads.createdAt)).limit(take)

export const listUploadsAfter = ({ db }: DbScope, imageKey: string, take: number) =>
  db
    .select({ imageKey: uploads.imageKey })
    .from(uploads)
    .where(gt(uploads.imageKey, imageKey))
    .orderBy(uploads.imageKey)
    .limit(take)
