import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator'
import { Platform } from 'react-native'
import { photoFiles } from './photoFiles'

/** Five photos stay under 2 MB, and three under 1.3 MB. */
export const PHOTO_BUDGET_BYTES = 390_000

// Quality is lowered before size, to keep small print readable. The last step fits the budget even for pure noise.
const STEPS = [
  { longEdge: 1600, qualities: [0.8, 0.6, 0.45] },
  { longEdge: 1200, qualities: [0.5] },
  { longEdge: 800, qualities: [0.5] },
]

const heightInView = ({ width, height }: ImageRef, aspect: number) =>
  // expo-camera has already cut an iPhone's picture to its window, whichever way the phone was held.
  Platform.OS === 'ios' ? height : Math.min(height, Math.round(width / aspect))

const draw = async (picture: ImageRef, aspect: number, longEdge: number) => {
  // Only top and bottom are trimmed: the sides of a picture taken with the phone turned were in view.
  const { width } = picture
  const height = heightInView(picture, aspect)
  const context = ImageManipulator.manipulate(picture)
  if (height < picture.height) {
    context.crop({ originX: 0, originY: Math.floor((picture.height - height) / 2), width, height })
  }
  if (Math.max(width, height) > longEdge) {
    context.resize(width > height ? { width: longEdge } : { height: longEdge })
  }
  return context.renderAsync().finally(() => context.release())
}

const saveWithinBudget = async (image: ImageRef, qualities: number[]) => {
  for (const compress of qualities) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress })
    if ((await photoFiles.sizeOf(uri)) <= PHOTO_BUDGET_BYTES) {
      return uri
    }
    photoFiles.discard(uri)
  }
  return null
}

/** Replaces a camera's picture with a small JPEG of what a window of this `aspect` (width over height) showed. */
export const shrinkPhoto = async (uri: string, aspect: number) => {
  const loading = ImageManipulator.manipulate(uri)
  const picture = await loading.renderAsync().finally(() => loading.release())
  try {
    for (const { longEdge, qualities } of STEPS) {
      const image = await draw(picture, aspect, longEdge)
      const saved = await saveWithinBudget(image, qualities).finally(() => image.release())
      if (saved) {
        return saved
      }
    }
    throw new Error('The photo could not be made small enough')
  } finally {
    picture.release()
    photoFiles.discard(uri)
  }
}
