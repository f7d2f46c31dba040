import type { api } from '@rental/contract'
import { createHash } from 'node:crypto'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { t } from '../lang/i18n'
import { excuseRenterAtCar } from '../queries/bookings'
import { isEvidenceAgainst } from '../queries/claims'
import { insertDocumentLook } from '../queries/documentLooks'
import type { Caller } from '../queries/sessions'
import { countUnattachedUploads, findUpload, findUploadByFingerprint, type UploadRow } from '../queries/uploads'
import { userForUpdate } from '../queries/users'
import { actsAsStaff } from '../services/accounts/users'
import type { Context, Transaction } from '../services/dependencies'
import { mediaTypeOf } from '../services/photos/decoding'
import { photoFileName, storePhoto } from '../services/photos/files'
import { notFound, Refusal, refuse } from '../utils/refusal'
import { FileReply } from '../utils/replies'
import type { Controller } from './controller'

const MAX_UNUSED_PHOTOS = 200

// A key always names the same bytes.
const PUBLIC_HEADERS = {
  'Cache-Control': 'public, max-age=31536000, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
}

const HASH_BYTES_A_TURN = 2 ** 17

/** In pieces, as this thread also answers unlocks. */
const fingerprintOf = async ({ id }: Caller, key: string, file: Buffer) => {
  const hash = createHash('sha256').update(`${id}\n${key}\n`)
  for (let at = 0; at < file.length; at += HASH_BYTES_A_TURN) {
    hash.update(file.subarray(at, at + HASH_BYTES_A_TURN))
    await nextTurn()
  }
  return hash.digest('hex')
}

export const upload: Controller<typeof api.uploadPhoto> = async (deps, caller, { file, idempotencyKey }) => {
  const { maxUnusedPhotos = MAX_UNUSED_PHOTOS } = deps.settings
  const fingerprint = idempotencyKey && (await fingerprintOf(caller, idempotencyKey, file))

  /** Answers the first try of a repeated upload, and refuses a new one past the limit. */
  const checkUpload = async (context: Context) => {
    const firstTry = fingerprint ? await findUploadByFingerprint(context, fingerprint) : undefined
    if (!firstTry && (await countUnattachedUploads(context, caller.id)) >= maxUnusedPhotos) {
      throw refuse(429, 'too_many', { message: t('accounts.tooManyPhotos', { count: maxUnusedPhotos }) })
    }
    return firstTry
  }

  // Requests that came together all pass the first check, so they take the owner's row and check again.
  const checkAgain = async (tx: Transaction) => {
    await userForUpdate(tx, caller.id)
    return checkUpload(tx)
  }

  // No check-in can be finished without its photos.
  const excuseIfOurFault = async (error: unknown) => {
    if (error instanceof Refusal && error.body.code === 'photos_unavailable') {
      await deps.transaction((tx) => excuseRenterAtCar(tx, caller.id, tx.clock.now()))
    }
    throw error
  }

  const firstTry = await checkUpload(deps)
  const { imageKey, advice } =
    firstTry ?? (await storePhoto(deps, file, { ownerId: caller.id, fingerprint }, checkAgain).catch(excuseIfOurFault))
  return { imageKey, advice }
}

const maySee = async (context: Context, caller: Caller, { imageKey, ownerId, usedAs }: UploadRow) =>
  ownerId === caller.id ||
  (usedAs !== null && actsAsStaff(caller)) ||
  (usedAs === 'claim' && isEvidenceAgainst(context, caller.id, imageKey))

export const show: Controller<typeof api.photo> = async (deps, caller, { params: { imageKey }, query: { size } }) => {
  const photo = await findUpload(deps, imageKey)
  const isPublic = photo?.usedAs === 'car'
  if (!isPublic && !caller) {
    throw refuse(401, 'signed_out')
  }
  const allowed = isPublic || (caller && photo && (await maySee(deps, caller, photo)))
  const bytes = allowed && (await deps.photos.get(photoFileName(imageKey, size)))
  if (!bytes) {
    throw notFound()
  }
  if (caller && photo?.usedAs === 'document' && photo.ownerId !== caller.id) {
    await insertDocumentLook(deps, photo.ownerId, caller.id, deps.clock.now())
  }
  return new FileReply(bytes, isPublic ? { ...PUBLIC_HEADERS, 'Content-Type': mediaTypeOf(bytes) } : {})
}
