import { mkdirSync } from 'node:fs'
import { readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import writeFileAtomic from 'write-file-atomic'

export interface PhotoStore {
  put(name: string, bytes: Buffer): Promise<void>
  /** Null when nothing is stored under that name. */
  get(name: string): Promise<Buffer | null>
  remove(name: string): Promise<void>
}

export const folderPhotoStore = (folder: string): PhotoStore => {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  return {
    put: (name, bytes) => writeFileAtomic(join(folder, name), bytes, { mode: 0o600 }),
    get: (name) => readFile(join(folder, name)).catch((error: NodeJS.ErrnoException) => error.code === 'ENOENT' ? null : Promise.reject(error)),
    remove: (name) => rm(join(folder, name), { force: true }),
  }
}
