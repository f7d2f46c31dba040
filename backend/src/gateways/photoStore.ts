import { createHmac } from 'node:crypto'
import { mkdirSync } from 'node:fs'
import { open, opendir, readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import writeFileAtomic from 'write-file-atomic'
import { t } from '../lang/i18n'
import { seal, unseal } from '../utils/secrets'
import { ServiceFault } from './serviceFault'

export interface PhotoStore {
  put(name: string, bytes: Buffer): Promise<void>
  /** Null when nothing is stored under that name. */
  get(name: string): Promise<Buffer | null>
  /** Succeeds also when nothing is stored under that name. */
  remove(name: string): Promise<void>
  /** Leaves the old bytes or the new, whatever happens. A store whose `put` does so leaves this out. */
  replace?(name: string, bytes: Buffer): Promise<void>
  /** Names the key with which it encrypts, if it does. */
  keyId?: string
}

const DISK_FAULTS: Record<string, 'full' | 'notWritable' | 'gone'> = {
  ENOSPC: 'full',
  EDQUOT: 'full',
  EACCES: 'notWritable',
  EPERM: 'notWritable',
  EROFS: 'notWritable',
  ENOENT: 'gone',
}

export class DiskFull extends ServiceFault {}

const explainDiskError = (error: NodeJS.ErrnoException) => {
  const fault = DISK_FAULTS[error.code ?? '']
  const Fault = fault === 'full' ? DiskFull : ServiceFault
  throw fault ? new Fault(t(`monitoring.photos.${fault}`)) : error
}

export const folderPhotoStore = (folder: string): PhotoStore => {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  return {
    // Written in place, as nothing reads it until `put` ends. A temporary file left by a crash would never be swept.
    put: (name, bytes) => writeFile(join(folder, name), bytes, { mode: 0o600, flush: true }).catch(explainDiskError),
    get: (name) =>
      readFile(join(folder, name)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : Promise.reject(error),
      ),
    remove: (name) => rm(join(folder, name), { force: true }),
    replace: (name, bytes) => writeFileAtomic(join(folder, name), bytes).catch(explainDiskError),
  }
}

/** Removes the temporary files of any `replace` that was killed, and makes the others outlast a power cut. */
export const finishReplacing = async (folder: string) => {
  for await (const { name } of await opendir(folder)) {
    if (/\.(full|thumb)\.\d+$/.test(name)) {
      await rm(join(folder, name), { force: true })
    }
  }
  const handle = await open(folder)
  await handle.sync().finally(() => handle.close())
}

const KEY_BYTES = 32

/** Tells keys apart, and gives nothing of one away. */
export const photoKeyId = (key: Buffer) => createHmac('sha256', key).update('photo key').digest('hex')

export class UnreadablePhoto extends Error {}

/**
 * Encrypts with AES-256-GCM. A file is bound to its name, so one that is altered or swapped is refused.
 * `oldKeys` only open files.
 */
export const encryptedPhotoStore = (store: PhotoStore, { key, oldKeys = [] }: { key: Buffer; oldKeys?: Buffer[] }) => {
  if (key.length !== KEY_BYTES) {
    throw new Error(`The photo key must be ${KEY_BYTES} bytes, and this one has ${key.length}`)
  }

  const read = async (name: string) => {
    const sealed = await store.get(name)
    if (!sealed) {
      return null
    }
    let why = ''
    for (const each of [key, ...oldKeys]) {
      try {
        return { bytes: unseal(each, name, sealed), isCurrent: each === key }
      } catch (error) {
        why = (error as Error).message
      }
    }
    throw new UnreadablePhoto(why)
  }

  return {
    keyId: photoKeyId(key),
    put: (name: string, bytes: Buffer) => store.put(name, seal(key, name, bytes)),
    get: async (name: string) => (await read(name))?.bytes ?? null,
    remove: (name: string) => store.remove(name),

    async encryptAgain(name: string) {
      const file = await read(name)
      if (!file || file.isCurrent) {
        return file ? 'current' : 'missing'
      }
      await (store.replace ?? store.put)(name, seal(key, name, file.bytes))
      return 'changed'
    },
  }
}

export type EncryptedPhotoStore = ReturnType<typeof encryptedPhotoStore>
