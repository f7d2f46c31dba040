import { randomUUID } from 'node:crypto'
import { Platform } from 'react-native'
import { expoModule, permission, prompt, showPrompt } from './registry'

// Loaded on first use, as few tests take a photo. The files are in expo-file-system's own stub of its native module.
const sharp = (...input) => require('sharp')(...input)
const files = () => require('expo-file-system')

const saveInCache = async (picture, quality) => {
  const { File, Paths } = files()
  const { data, info } = await picture
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer({ resolveWithObject: true })
  const file = new File(Paths.cache, `${randomUUID()}.jpg`)
  file.write(data)
  return { uri: file.uri, width: info.width, height: info.height }
}

/** Saves a grainy picture, as a camera would. */
const expose = ({ width, height, grain = 30 }, quality = 0.9) => {
  const noise = { type: 'gaussian', mean: 128, sigma: grain }
  return saveInCache(sharp({ create: { width, height, channels: 3, background: 'grey', noise } }), quality)
}

// Android gives the whole sensor, and CameraPhotoCapture.swift only what the window showed.
const PICTURE = Platform.select({ android: { width: 480, height: 640 }, ios: { width: 480, height: 360 } })

export const camera = { ...prompt(), expose, failsOnce: false }

expoModule('ExpoCamera', {
  getCameraPermissionsAsync: async () => permission(camera.status),
  requestCameraPermissionsAsync: () => showPrompt(camera).then(() => permission(camera.status)),
  ViewPrototypes: {
    ExpoCamera: {
      async takePicture({ quality }) {
        if (camera.failsOnce) {
          camera.failsOnce = false
          throw Object.assign(new Error('Failed to capture image'), { code: 'ERR_IMAGE_CAPTURE_FAILED' })
        }
        return { ...(await expose(PICTURE, quality)), format: 'jpg' }
      },
    },
  },
})

// Played by a real JPEG encoder, so that sizes are real.
expoModule('ExpoImageManipulator', {
  manipulate(source) {
    const { File } = files()
    const pipeline = typeof source === 'string' ? sharp(Buffer.from(new File(source).bytesSync())) : source.open()
    return {
      crop: ({ originX, originY, width, height }) => pipeline.extract({ left: originX, top: originY, width, height }),
      resize: (size) => pipeline.resize(size),
      release() {},
      async renderAsync() {
        const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true })
        const { width, height, channels } = info
        const open = () => sharp(data, { raw: { width, height, channels } })
        return { width, height, open, saveAsync: ({ compress }) => saveInCache(open(), compress), release() {} }
      },
    }
  },
})
