import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

const APPLE_TYPES = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
}

const sharedFolder = () => new Directory(Paths.cache, 'shared')

/** Opens the share sheet. The file stays afterwards, as the app that was chosen may read it later. */
export const shareFile = async (
  name: string,
  content: string | Uint8Array<ArrayBuffer>,
  type: keyof typeof APPLE_TYPES,
) => {
  const folder = sharedFolder()
  folder.create({ idempotent: true })
  const file = new File(folder, name)
  file.write(content)
  await shareAsync(file.uri, { mimeType: type, UTI: APPLE_TYPES[type] })
}

export const removeSharedFiles = () => {
  const folder = sharedFolder()
  if (folder.exists) {
    folder.delete()
  }
}
