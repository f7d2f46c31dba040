import { MAX_PHOTO_PIXELS } from '@rental/rules'
import pLimit from 'p-limit'
import sharp from 'sharp'
import { t } from '../lang/i18n'
import { heavyWork } from '../utils/heavyWork'
import { invalid, refuse } from '../utils/refusal'
import { adviseOn } from './photoAdvice'

// No photo is decoded twice, so a cache would only hold memory, and so would a thread for each core.
sharp.cache(false)
sharp.concurrency(1)

const FULL_PIXELS = 2048
const THUMB_PIXELS = 640

// A progressive JPEG or an interlaced PNG is held whole while it is decoded, so large photos take turns.
const LARGE_PIXELS = 8_000_000
const oneLargeAtATime = pLimit(1)

// Checked here so that sharp's other decoders, SVG's among them, never see a stranger's file.
const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')]

const unreadable = (): never => {
  throw invalid({ file: t('accounts.photoUnreadable') })
}

const fitting = (pixels: number) => ({ width: pixels, height: pixels, fit: 'inside', withoutEnlargement: true } as const)

const develop = async (file: Buffer) => {
  // Some phones write JPEGs that raise harmless warnings. Metadata is dropped unless sharp is asked to keep it.
  const full = await sharp(file, { failOn: 'error', autoOrient: true })
    .resize(fitting(FULL_PIXELS))
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(unreadable)
  const thumb = await sharp(full).resize(fitting(THUMB_PIXELS)).jpeg({ quality: 72 }).toBuffer()
  const { data, info } = await sharp(thumb).greyscale().raw().toBuffer({ resolveWithObject: true })
  return { full, thumb, advice: adviseOn({ pixels: data, width: info.width, height: info.height }) }
}

/** An upright JPEG with no metadata, its thumbnail and advice on it. Too many pixels are refused from the header alone. */
export const decodePhoto = async (file: Buffer) => {
  if (!SIGNATURES.some((signature) => file.subarray(0, signature.length).equals(signature))) {
    unreadable()
  }
  const { width, height } = await sharp(file, { failOn: 'error', limitInputPixels: false }).metadata().catch(unreadable)
  if (width * height > MAX_PHOTO_PIXELS) {
    throw refuse(413, 'too_large', { message: t('accounts.photoTooManyPixels', { megapixels: MAX_PHOTO_PIXELS / 1e6 }) })
  }
  const inTurn = () => heavyWork(() => develop(file))
  return width * height > LARGE_PIXELS ? oneLargeAtATime(inTurn) : inTurn()
}
