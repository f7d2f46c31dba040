import { File, Paths } from 'expo-file-system'
import sharp from 'sharp'
import { shrinkPhoto } from '@/device/shrinkPhoto'

// The phone's image module, played by a real JPEG encoder so that sizes are real.
jest.mock('expo-image-manipulator', () => {
  const sharp = require('sharp')
  const { File, Paths } = require('expo-file-system')
  let saved = 0
  const manipulate = (source) => {
    const pipeline = typeof source === 'string' ? sharp(Buffer.from(new File(source).bytesSync())) : source.open()
    return {
      crop: ({ originX, originY, width, height }) => pipeline.extract({ left: originX, top: originY, width, height }),
      resize: (size) => pipeline.resize(size),
      release: () => {},
      renderAsync: async () => {
        const {
          data,
          info: { width, height, channels },
        } = await pipeline.raw().toBuffer({ resolveWithObject: true })
        const open = () => sharp(data, { raw: { width, height, channels } })
        const saveAsync = async ({ compress }) => {
          const file = new File(Paths.cache, `saved-${++saved}.jpg`)
          file.write(
            await open()
              .jpeg({ quality: compress * 100 })
              .toBuffer(),
          )
          return { uri: file.uri }
        }
        return { width, height, open, saveAsync, release: () => {} }
      },
    }
  }
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } }
})

const shrunk = async ({ width, height, grain, aspect }) => {
  const picture = new File(Paths.cache, 'camera.jpg')
  picture.write(
    await sharp({
      create: { width, height, channels: 3, background: 'grey', noise: { type: 'gaussian', mean: 128, sigma: grain } },
    })
      .jpeg({ quality: 90 })
      .toBuffer(),
  )
  const result = new File(await shrinkPhoto(picture.uri, aspect))
  const bytes = Buffer.from(result.bytesSync())
  result.delete()
  return { ...(await sharp(bytes).metadata()), bytes: bytes.length }
}

describe('shrinking a photo', () => {
  test('a 12-megapixel document keeps what was in view, 1,600 pixels across, and three stay under 1.3 MB', async () => {
    const photo = await shrunk({ width: 3000, height: 4000, grain: 20, aspect: 4 / 3 })

    expect(photo).toMatchObject({ format: 'jpeg', width: 1600, height: 1200 })
    expect(3 * photo.bytes).toBeLessThan(1_300_000)
  })

  test('five of the grainiest night photos stay under 2 MB, and leave no copies behind', async () => {
    const photo = await shrunk({ width: 1200, height: 1600, grain: 120, aspect: 3 / 4 })

    expect(5 * photo.bytes).toBeLessThan(2_000_000)
    expect(Paths.cache.list()).toEqual([])
  })

  test('a picture taken with the phone turned keeps its sides, and a small one is not enlarged', async () => {
    expect(await shrunk({ width: 640, height: 480, grain: 10, aspect: 3 / 4 })).toMatchObject({
      width: 640,
      height: 480,
    })
  })
})
