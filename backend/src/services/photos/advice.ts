import type { PhotoAdvice } from '@rental/contract'
import { setImmediate as nextTurn } from 'node:timers/promises'

/** One byte of brightness for each pixel, row by row. */
interface GreyPicture {
  pixels: Uint8Array
  width: number
  height: number
}

// Set on pictures 640 pixels long. The drawn cards in the tests hold each figure from both sides.
const DARK_BELOW = 48
const BLOWN_ABOVE = 190
const FLAT_BELOW = 10
const SHARP_FROM = 0.45
const NEAR_PIXELS = 2
const FAR_PIXELS = 12

interface Region {
  left: number
  top: number
  right: number
  bottom: number
}

/**
 * The brightness that `share` of a region's pixels stay under or, with a `step`, its change to the pixel that many
 * bytes on. It runs on the thread that answers unlocks, so it lets them go first, and the loop calls nothing.
 */
const levelAt = async (
  share: number,
  { pixels, width }: GreyPicture,
  { left, top, right, bottom }: Region,
  step = 0,
) => {
  await nextTurn()
  const counts = new Uint32Array(256)
  for (let y = top; y < bottom; y += 1) {
    for (let index = y * width + left; index < y * width + right; index += 1) {
      const value = Math.abs((pixels[index] ?? 0) - (step === 0 ? 0 : (pixels[index + step] ?? 0)))
      counts[value] = (counts[value] ?? 0) + 1
    }
  }
  let remaining = share * (right - left) * (bottom - top)
  return counts.findIndex((count) => (remaining -= count) <= 0)
}

/**
 * Judges by the extremes and not the average, so that a lit card on a black table, or print on a white page, passes.
 */
export const adviseOn = async (picture: GreyPicture): Promise<PhotoAdvice | null> => {
  const { width, height } = picture
  const regionOf = (columns: number, rows: number, left = 0, top = 0) => ({
    left,
    top,
    right: left + columns,
    bottom: top + rows,
  })

  if ((await levelAt(0.98, picture, regionOf(width, height))) < DARK_BELOW) {
    return 'too_dark'
  }
  // The middle half only: a flash can wipe out the card and leave the table dark.
  if ((await levelAt(0.01, picture, regionOf(width >> 1, height >> 1, width >> 2, height >> 2))) > BLOWN_ABOVE) {
    return 'too_bright'
  }

  // The change of brightness over a step, at the strongest edges. A longer step meets an edge from more pixels.
  const climb = (dx: number, dy: number) =>
    levelAt(1 - (dx + dy) / 2000, picture, regionOf(width - dx, height - dy), dy * width + dx)
  // A sharp edge does most of its climb in two pixels, whatever the light. Shake smears one direction only, so both are
  // tried.
  const smeared = async (dx: number, dy: number) => {
    const whole = await climb(dx * FAR_PIXELS, dy * FAR_PIXELS)
    return whole < FLAT_BELOW || (await climb(dx * NEAR_PIXELS, dy * NEAR_PIXELS)) < SHARP_FROM * whole
  }
  return (await smeared(1, 0)) || (await smeared(0, 1)) ? 'blurred' : null
}
