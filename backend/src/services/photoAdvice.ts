import type { PhotoAdvice } from '@rental/contract'

/** One byte of brightness for each pixel, row by row. */
export interface GreyPicture {
  pixels: Uint8Array
  width: number
}

// Set on pictures 640 pixels long. The drawn cards in the tests hold each figure from both sides.
const DARK_BELOW = 48
const BLOWN_ABOVE = 200
const NEAR_PIXELS = 2
const FAR_PIXELS = 12
const FLAT_BELOW = 10
const SHARP_FROM = 0.5

/** The level under which `share` of the counted pixels lie. */
const levelAt = (counts: Uint32Array, share: number) => {
  let left = share * counts.reduce((total, count) => total + count, 0)
  return counts.findIndex((count) => (left -= count) <= 0)
}

const countLevels = (length: number, levelOf: (index: number) => number) => {
  const counts = new Uint32Array(256)
  for (let index = 0; index < length; index += 1) {
    const level = levelOf(index)
    counts[level] = (counts[level] ?? 0) + 1
  }
  return counts
}

/** How much the brightness changes over `offset`, across the picture's strongest edges. */
const edgeHeight = ({ pixels }: GreyPicture, offset: number) =>
  levelAt(countLevels(pixels.length - offset, (index) => Math.abs((pixels[index] ?? 0) - (pixels[index + offset] ?? 0))), 0.995)

/** A sharp edge does most of its climb within two pixels, whatever the light. Shake smears one direction only, so both are tried. */
const isBlurred = (picture: GreyPicture) => [1, picture.width].some((step) => {
  const climb = edgeHeight(picture, FAR_PIXELS * step)
  return climb < FLAT_BELOW || edgeHeight(picture, NEAR_PIXELS * step) < SHARP_FROM * climb
})

/** Judges by the extremes and not the average, so that a lit card on a black table, or print on a white page, passes. */
export const adviseOn = (picture: GreyPicture): PhotoAdvice | null => {
  const levels = countLevels(picture.pixels.length, (index) => picture.pixels[index] ?? 0)
  if (levelAt(levels, 0.98) < DARK_BELOW) {
    return 'too_dark'
  }
  if (levelAt(levels, 0.01) > BLOWN_ABOVE) {
    return 'too_bright'
  }
  return isBlurred(picture) ? 'blurred' : null
}
