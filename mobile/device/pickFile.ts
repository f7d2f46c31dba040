import { File } from 'expo-file-system'

export interface PickedFile {
  name: string
  size: number
  uri: string
  /** For a FormData. */
  part: Blob
}

/** A phone has a camera, so it offers no files for a photo. */
export const PICKS_PHOTOS: boolean = false

/** Null if the user chose none. Phones disagree on the type of a CSV file, so any file can be chosen on one. */
export const pickFile = async (_extensions: string[]): Promise<PickedFile | null> => {
  const picked = await File.pickFileAsync()
  if (picked.canceled) {
    return null
  }
  const { name, size, uri } = picked.result
  return { name, size, uri, part: { uri, name, type: 'application/octet-stream' } as unknown as Blob }
}
