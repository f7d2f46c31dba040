import { Directory, File, Paths } from 'expo-file-system'

// The system may empty the cache folder. iOS moves the document folder at each update, so only ids are remembered.
const folder = () => new Directory(Paths.document, 'photos')

const fileOf = (id: string) => new File(folder(), `${id}.jpg`)

const deleteIfThere = (file: File) => {
  if (file.exists) {
    file.delete()
  }
}

/** Photos on their way to the server. `uri` is a temporary picture; `id` names one that is kept. */
export const photoFiles = {
  sizeOf: async (uri: string) => new File(uri).size,

  discard: (uri: string) => deleteIfThere(new File(uri)),

  /** Moves a temporary picture into permanent storage, and returns its new URI. */
  save: async (uri: string, id: string) => {
    folder().create({ idempotent: true })
    await new File(uri).move(fileOf(id))
    return fileOf(id).uri
  },

  /** The address of every kept photo, by id. */
  list: async (): Promise<Record<string, string>> =>
    Object.fromEntries(
      (folder().exists ? folder().list() : []).map((file) => [file.name.replace(/\.jpg$/, ''), file.uri]),
    ),

  /** React Native's FormData takes this in place of a Blob, and streams the file from disk. */
  formPart: async (id: string) => ({ uri: fileOf(id).uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,

  remove: async (id: string) => deleteIfThere(fileOf(id)),
}
