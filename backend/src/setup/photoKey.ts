import pLimit from 'p-limit'
import { readEnvironment, serverEnvironment, SetupError, type Environment } from '../config/environment'
import type { DbScope } from '../db/database'
import { systemClock } from '../gateways/clock'
import {
  finishReplacing,
  photoKeyId,
  UnreadablePhoto,
  type EncryptedPhotoStore,
  type PhotoStore,
} from '../gateways/photoStore'
import { listRunningProcesses } from '../queries/monitoring'
import {
  deleteOtherPhotoKeyIds,
  insertPhotoKeyIds,
  listNewestUploads,
  listPhotoKeyIds,
  listUploadsAfter,
} from '../queries/photoKeys'
import { findUpload } from '../queries/uploads'
import { causeOf } from '../services/monitoring/checks'
import { photoFileName, PHOTO_SIZES } from '../services/photos/files'
import { createLog, describeError } from '../utils/log'
import { hasRows } from '../utils/rows'
import { openMigratedDatabase } from './database'
import { openPhotoStore, photoKeysOf } from './gateways'

const SAMPLE = 20
const BATCH = 1000
const AT_ONCE = 8

const WRONG_KEY =
  'PHOTO_KEY is not the key with which the stored photos are encrypted. Put the right key back. ' +
  'To change it, or to finish a change, set OLD_PHOTO_KEY to the earlier key and run: car-rental change-photo-key'

const keyIdsOf = (env: Environment) => {
  const { key, oldKeys } = photoKeysOf(env)
  return [key, ...oldKeys].map(photoKeyId)
}

const orUnreadable = (error: unknown) =>
  error instanceof UnreadablePhoto ? ('unreadable' as const) : Promise.reject(error)

/**
 * Refuses unless the settings hold every key that a photo may need, and changes nothing. Answers what showed it: there
 * are `no photos`, the database's `record`, a `sample` of photos from before that record was kept, or `nothing`.
 */
export const verifyPhotoKey = async (scope: DbScope, env: Environment, photos: PhotoStore) => {
  if (!hasRows(await listUploadsAfter(scope, '', 1))) {
    return 'no photos'
  }
  const needed = await listPhotoKeyIds(scope)
  if (needed.some((id) => !keyIdsOf(env).includes(id))) {
    throw new SetupError(WRONG_KEY)
  }
  if (needed.length > 0) {
    return 'record'
  }
  const open = ({ imageKey }: { imageKey: string }) => photos.get(photoFileName(imageKey, 'thumb')).catch(orUnreadable)
  const sample = await Promise.all((await listNewestUploads(scope, SAMPLE)).map(open)).catch((error: unknown) => {
    throw new SetupError(`PHOTO_KEY could not be tried on the stored photos. ${causeOf('photos', error)}`)
  })
  if (sample.some((file) => Buffer.isBuffer(file))) {
    return 'sample'
  }
  if (sample.includes('unreadable')) {
    throw new SetupError(WRONG_KEY)
  }
  return 'nothing'
}

/** Verifies the key, and records it before any photo is encrypted with it. */
export const adoptPhotoKey = async (scope: DbScope, env: Environment, photos: PhotoStore) => {
  const proof = await verifyPhotoKey(scope, env, photos)
  const current = photoKeyId(photoKeysOf(env).key)
  if (proof === 'no photos') {
    await deleteOtherPhotoKeyIds(scope, current)
  }
  // With the photos' disk not mounted, a wrong key would be recorded, and would then shut the right one out.
  if (proof !== 'nothing') {
    await insertPhotoKeyIds(scope, proof === 'sample' ? keyIdsOf(env) : [current])
  }
}

const refuseIfOldKeyIsInUse = async (scope: DbScope, { keyId }: EncryptedPhotoStore) => {
  if ((await listRunningProcesses(scope, systemClock.steady())).some((server) => server.photoKeyId !== keyId)) {
    throw new SetupError(
      'A server has run with another PHOTO_KEY in the last minute. Restart every server with the new settings first.',
    )
  }
}

const encryptAllAgain = async (scope: DbScope, photos: EncryptedPhotoStore, say: (line: string) => void) => {
  const counts = { changed: 0, current: 0, missing: 0, unreadable: 0 }
  const encryptAgain = async ({ imageKey }: { imageKey: string }) => {
    for (const name of PHOTO_SIZES.map((size) => photoFileName(imageKey, size))) {
      const result = await photos.encryptAgain(name).catch(orUnreadable)
      counts[result] += 1
      if (result === 'unreadable' && counts.unreadable <= SAMPLE) {
        say(`${name} opens with none of the keys.`)
      }
      // Its owner may have deleted it between the read and the write.
      if (result === 'changed' && !(await findUpload(scope, imageKey))) {
        await photos.remove(name)
      }
    }
  }

  let done = 0
  for (let after: string | undefined = ''; after !== undefined;) {
    const batch: { imageKey: string }[] = await listUploadsAfter(scope, after, BATCH)
    // After a failure no further photo is begun, and those under way are finished.
    const failures: unknown[] = []
    await pLimit(AT_ONCE).map(batch, (upload) =>
      failures.length === 0 ? encryptAgain(upload).catch((error: unknown) => failures.push(error)) : undefined,
    )
    if (failures.length > 0) {
      throw failures[0]
    }
    after = batch[BATCH - 1]?.imageKey
    done += batch.length
    say(`Photos gone through: ${done}`)
  }
  return counts
}

/** Servers can run meanwhile, with both keys. Each file is replaced whole, so it can be stopped and run again. */
export const changePhotoKeyOn = async (
  scope: DbScope,
  env: Environment,
  { abandonUnreadable = false },
  say: (line: string) => void,
) => {
  const photos = await openPhotoStore(env)
  await refuseIfOldKeyIsInUse(scope, photos)
  if (!abandonUnreadable) {
    if (env.OLD_PHOTO_KEY.length === 0) {
      throw new SetupError('Set OLD_PHOTO_KEY to the key that was used until now, and PHOTO_KEY to the new one.')
    }
    await adoptPhotoKey(scope, env, photos)
  }

  const { changed, current, missing, unreadable } = await encryptAllAgain(scope, photos, say).catch((error) => {
    throw new SetupError(`The change stopped, and can be run again. Keep both keys. ${describeError(error).error}`)
  })
  say(`Files: ${changed} changed, ${current} had the new key, ${missing} missing, ${unreadable} unreadable.`)
  if (!abandonUnreadable && (unreadable > 0 || missing > changed + current)) {
    throw new SetupError(
      'The change is not complete. Check that this is the right photo store, and add any other key to OLD_PHOTO_KEY. ' +
        'To give up the files that cannot be read, run this again with --abandon-unreadable.',
    )
  }
  if (env.PHOTO_DIR) {
    await finishReplacing(env.PHOTO_DIR)
  }
  await refuseIfOldKeyIsInUse(scope, photos)
  await insertPhotoKeyIds(scope, [photos.keyId])
  await deleteOtherPhotoKeyIds(scope, photos.keyId)
  say('The key is changed. Remove OLD_PHOTO_KEY, and take a backup. Earlier backups still need the old key.')
}

export const changePhotoKey = async (environment: NodeJS.ProcessEnv, options: { abandonUnreadable?: boolean }) => {
  const env = readEnvironment(serverEnvironment, environment)
  const database = await openMigratedDatabase(env.DATABASE_URL, createLog('warn'))
  await changePhotoKeyOn(database, env, options, console.log).finally(database.close)
}
