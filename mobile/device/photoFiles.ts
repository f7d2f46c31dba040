import Constants from 'expo-constants'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'

const inDocuments = () => new Directory(Paths.document, 'photos')

// iCloud backs up the document folder, and expo-file-system cannot exempt a file. async-storage exempts its own folder.
const outsideBackups = () => {
  const appId = Constants.expoConfig?.ios?.bundleIdentifier ?? ''
  const exempt = new Directory(Paths.cache.parentDirectory, 'Application Support', appId, 'RCTAsyncLocalStorage_V1')
  // Expo Go keeps that folder elsewhere.
  return exempt.exists ? new Directory(exempt, 'photos') : inDocuments()
}

// The system may empty the cache folder. iOS moves the app's folders at each update, so only ids are remembered.
const folder = () => (Platform.OS === 'ios' ? outsideBackups() : inDocuments())

const filesIn = (directory: Directory) => (directory.exists ? directory.list() : [])

const idOf = ({ name }: { name: string }) => name.replace(/\.jpg$/, '')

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

  /** The address of every kept photo, by id. Any that release 0.1.0 left in the document folder is moved first. */
  list: async (): Promise<Record<string, string>> => {
    for (const file of folder().uri === inDocuments().uri ? [] : filesIn(inDocuments())) {
      await photoFiles.save(file.uri, idOf(file))
    }
    return Object.fromEntries(filesIn(folder()).map((file) => [idOf(file), file.uri]))
  },

  /** React Native's FormData takes this in place of a Blob, and streams the file from disk. */
  formPart: async (id: string) => ({ uri: fileOf(id).uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,

  remove: async (id: string) => deleteIfThere(fileOf(id)),
}
