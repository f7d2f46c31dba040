import { MAX_PHOTO_PIXELS } from '@rental/rules'
import sharp, { type Metadata, type Sharp } from 'sharp'
import { t } from '../../lang/i18n'
import { photoWork } from '../../utils/heavyWork'
import type { Waiter } from '../../utils/lanes'
import { invalid, refuse } from '../../utils/refusal'
import { adviseOn } from './advice'

// No photo is decoded twice, so a cache would only hold memory, and so would a thread for each core.
sharp.cache(false)
sharp.concurrency(1)

const FULL_PIXELS = 2048
const THUMB_PIXELS = 640

// Enough for a colour photo with the most pixels allowed, even a progressive one.
const MAX_DECODING_BYTES = 220_000_000

// A photo past any of these is not one of the app's, and waits in the lane for large ones.
const SMALL_FILE_BYTES = 2_000_000
const SMALL_PIXELS = 8_000_000
const SMALL_BYTES = 16_000_000

// About as many rows as libvips has in hand while it scales a picture down, however few the picture has.
const WORKING_ROWS = 1000

// Checked here so that sharp's other decoders, SVG's among them, never see a stranger's file.
const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')]

const unreadable = (): never => {
  throw invalid({ file: t('accounts.photoUnreadable') })
}

/**
 * A progressive JPEG or an interlaced PNG is held whole. The JPEG takes two bytes a sample, and subsampling halves its
 * samples.
 */
const bytesToDecode = ({ format, width, height, channels, depth, isProgressive, chromaSubsampling }: Metadata) => {
  const rowBytes = width * channels * (depth === 'ushort' ? 2 : 1)
  const wholeBytes = rowBytes * height * (format === 'jpeg' && chromaSubsampling !== '4:2:0' ? 2 : 1)
  return rowBytes * WORKING_ROWS + (isProgressive ? wholeBytes : 0)
}

const fitting = (pixels: number) =>
  ({ width: pixels, height: pixels, fit: 'inside', withoutEnlargement: true }) as const

const asJpeg = (picture: Sharp, quality: number) =>
  picture.flatten({ background: 'white' }).jpeg({ quality }).toBuffer()
const asWebp = (picture: Sharp, quality: number) => picture.webp({ quality, effort: 1 }).toBuffer()

export const mediaTypeOf = (stored: Buffer) =>
  stored.toString('latin1', 8, 12) === 'WEBP' ? 'image/webp' : 'image/jpeg'

const reencode = async (file: Buffer, encode: typeof asJpeg) => {
  // Some phones write JPEGs that raise harmless warnings. Metadata is dropped unless sharp is asked to keep it.
  const upright = sharp(file, { failOn: 'error', autoOrient: true })
  const full = await encode(upright.resize(fitting(FULL_PIXELS)), 80).catch(unreadable)
  const thumb = await encode(sharp(full).resize(fitting(THUMB_PIXELS)), 72)
  const { data, info } = await sharp(thumb).greyscale().raw().toBuffer({ resolveWithObject: true })
  return { full, thumb, advice: await adviseOn({ pixels: data, width: info.width, height: info.height }) }
}

/**
 * An upright JPEG with no metadata, its thumbnail and advice on it. One that is too large is refused from the header
 * alone. With `keepCutOut`, a picture with a transparent ground becomes a WebP, and so suits a dark screen too.
 */
export const decodePhoto = async (file: Buffer, { keepCutOut, ...waiter }: Waiter & { keepCutOut?: boolean } = {}) => {
  if (!SIGNATURES.some((signature) => file.subarray(0, signature.length).equals(signature))) {
    unreadable()
  }
  const header = await sharp(file, { failOn: 'error', limitInputPixels: false }).metadata().catch(unreadable)
  const pixels = header.width * header.height
  if (pixels > MAX_PHOTO_PIXELS) {
    throw refuse(413, 'too_large', {
      message: t('accounts.photoTooManyPixels', { megapixels: MAX_PHOTO_PIXELS / 1e6 }),
    })
  }
  const bytes = bytesToDecode(header)
  if (bytes > MAX_DECODING_BYTES) {
    throw refuse(413, 'too_large', { message: t('accounts.photoTooCostly') })
  }
  const encode = keepCutOut && header.hasAlpha ? asWebp : asJpeg
  const large = file.length > SMALL_FILE_BYTES || pixels > SMALL_PIXELS || bytes > SMALL_BYTES
  return photoWork[large ? 'large' : 'small'](() => reencode(file, encode), waiter)
}
