import { mkdirSync } from 'node:fs'
import { readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { seal, unseal } from '../utils/secrets'

export interface PhotoStore {
  put(name: string, bytes: Buffer): Promise<void>
  /** Null when nothing is stored under that name. */
  get(name: string): Promise<Buffer | null>
  /** Succeeds also when nothing is stored under that name. */
  remove(name: string): Promise<void>
}

export const folderPhotoStore = (folder: string): PhotoStore => {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  return {
    // Written in place, as nothing reads it until `put` ends. A temporary file left by a crash would never be swept.
    put: (name, bytes) => writeFile(join(folder, name), bytes, { mode: 0o600, flush: true }),
    get: (name) =>
      readFile(join(folder, name)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : Promise.reject(error),
      ),
    remove: (name) => rm(join(folder, name), { force: true }),
  }
}

const KEY_BYTES = 32

/** Encrypts with AES-256-GCM. A file is bound to its name, so one that is altered or swapped is refused. */
export const encryptedPhotoStore = (store: PhotoStore, { key }: { key: Buffer }): PhotoStore => {
  if (key.length !== KEY_BYTES) {
    throw new Error(`The photo key must be ${KEY_BYTES} bytes, and this one has ${key.length}`)
  }
  return {
    put: (name, bytes) => store.put(name, seal(key, name, bytes)),
    get: (name) => store.get(name).then((sealed) => sealed && unseal(key, name, sealed)),
    remove: (name) => store.remove(name),
  }
}
