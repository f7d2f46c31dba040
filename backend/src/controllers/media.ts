import type { api } from '@rental/contract'
import { isStaff } from '@rental/rules'
import { and, eq, isNull, sql } from 'drizzle-orm'
import { createHash } from 'node:crypto'
import { prepared } from '../gateways/database'
import { t } from '../lang/i18n'
import { uploads } from '../models/uploads'
import { lockUser } from '../services/accountViews'
import type { Context } from '../services/dependencies'
import { photoFileName, storePhoto } from '../services/photoFiles'
import type { Caller } from '../services/sessions'
import { notFound, refuse } from '../utils/refusal'
import { FileReply } from '../utils/replies'
import type { Controller } from './controller'

const MAX_UNUSED_PHOTOS = 200

// A key always names the same bytes.
const PUBLIC_HEADERS = {
  'Cache-Control': 'public, max-age=31536000, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
}

export const uploadPhoto: Controller<typeof api.uploadPhoto> = async (deps, caller, { file, idempotencyKey }) => {
  const { maxUnusedPhotos = MAX_UNUSED_PHOTOS } = deps.settings
  const fingerprint =
    idempotencyKey && createHash('sha256').update(`${caller.id}\n${idempotencyKey}\n`).update(file).digest('hex')

  const findFirstTry = async ({ db }: Context) => {
    const [first] = fingerprint ? await db.select().from(uploads).where(eq(uploads.fingerprint, fingerprint)) : []
    if (
      !first &&
      (await db.$count(uploads, and(eq(uploads.ownerId, caller.id), isNull(uploads.usedAs)))) >= maxUnusedPhotos
    ) {
      throw refuse(429, 'too_many', { message: t('accounts.tooManyPhotos', { count: maxUnusedPhotos }) })
    }
    return first
  }

  // Asked before the costly work, and again under the owner's lock for requests that came together.
  const { imageKey, advice } =
    (await findFirstTry(deps)) ??
    (await storePhoto(deps, file, { ownerId: caller.id, fingerprint }, async (tx) => {
      await lockUser(tx, caller.id)
      return findFirstTry(tx)
    }))
  return { imageKey, advice }
}

const uploadByKey = prepared('upload_by_key', (db) =>
  db
    .select()
    .from(uploads)
    .where(eq(uploads.imageKey, sql.placeholder('imageKey'))),
)

const maySee = (caller: Caller, { ownerId, usedAs }: typeof uploads.$inferSelect) =>
  ownerId === caller.id || (usedAs !== null && isStaff(caller) && caller.status !== 'suspended')

export const showPhoto: Controller<typeof api.photo> = async (
  deps,
  caller,
  { params: { imageKey }, query: { size } },
) => {
  const [upload] = await uploadByKey(deps, { imageKey })
  const isPublic = upload?.usedAs === 'car'
  if (!isPublic && !caller) {
    throw refuse(401, 'signed_out')
  }
  const bytes =
    (isPublic || (caller && upload && maySee(caller, upload))) && (await deps.photos.get(photoFileName(imageKey, size)))
  if (!bytes) {
    throw notFound()
  }
  return new FileReply(bytes, isPublic ? PUBLIC_HEADERS : {})
}
