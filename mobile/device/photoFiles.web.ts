import { createStore, del, entries, get, set } from 'idb-keyval'
import type { photoFiles as onPhone } from './photoFiles'

// A blob: URL does not survive a reload, so the bytes are stored in IndexedDB.
const store = createStore('photos', 'files')

const bytesAt = async (uri: string) => (await fetch(uri)).blob()

export const photoFiles: typeof onPhone = {
  sizeOf: async (uri) => (await bytesAt(uri)).size,

  discard: (uri) => URL.revokeObjectURL(uri),

  save: async (uri, id) => {
    await set(id, await bytesAt(uri), store)
    return uri
  },

  list: async () =>
    Object.fromEntries((await entries<string, Blob>(store)).map(([id, bytes]) => [id, URL.createObjectURL(bytes)])),

  formPart: async (id) => {
    const bytes = await get<Blob>(id, store)
    if (!bytes) {
      throw new Error('The browser has dropped the photo')
    }
    return bytes
  },

  remove: (id) => del(id, store),
}
