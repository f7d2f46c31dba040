import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import sharp from 'sharp'
import { shrinkPhoto } from '@/device/shrinkPhoto'
import { camera } from './support/phone'

// Through a 4:3 window. Android gives the whole sensor, and CameraPhotoCapture.swift only what the window showed.
const FROM_CAMERA = Platform.select({
  android: { upright: { width: 3000, height: 4000 }, sideways: { width: 800, height: 600 } },
  ios: { upright: { width: 3000, height: 2250 }, sideways: { width: 450, height: 600 } },
})

const shrunk = async ({ width, height, grain, aspect }) => {
  const picture = await camera.expose({ width, height, grain })
  const result = new File(await shrinkPhoto(picture.uri, aspect))
  const bytes = Buffer.from(result.bytesSync())
  result.delete()
  return { ...(await sharp(bytes).metadata()), bytes: bytes.length }
}

describe('shrinking a photo', () => {
  test('a 12-megapixel document keeps what was in view, 1,600 pixels across, and three stay under 1.3 MB', async () => {
    const photo = await shrunk({ ...FROM_CAMERA.upright, grain: 20, aspect: 4 / 3 })

    expect(photo).toMatchObject({ format: 'jpeg', width: 1600, height: 1200 })
    expect(3 * photo.bytes).toBeLessThan(1_300_000)
  })

  test('five of the grainiest night photos stay under 2 MB, and leave no copies behind', async () => {
    const photo = await shrunk({ width: 1200, height: 1600, grain: 120, aspect: 3 / 4 })

    expect(5 * photo.bytes).toBeLessThan(2_000_000)
    expect(Paths.cache.list()).toEqual([])
  })

  test('a picture taken with the phone turned is kept whole, and a small one is not enlarged', async () => {
    expect(await shrunk({ ...FROM_CAMERA.sideways, grain: 10, aspect: 4 / 3 })).toMatchObject(FROM_CAMERA.sideways)
  })
})
