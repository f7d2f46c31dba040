import type { PhotoAdvice } from '@rental/contract'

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

/** The value that `share` of a region's pixels stay under. The region starts at the top left. */
const levelAt = (share: number, columns: number, rows: number, valueAt: (x: number, y: number) => number) => {
  const counts = new Uint32Array(256)
  for (let y = 0; y < rows; y += 1) {
    for (let x = 0; x < columns; x += 1) {
      const value = valueAt(x, y)
      counts[value] = (counts[value] ?? 0) + 1
    }
  }
  let left = share * columns * rows
  return counts.findIndex((count) => (left -= count) <= 0)
}

/** Judges by the extremes and not the average, so that a lit card on a black table, or print on a white page, passes. */
export const adviseOn = ({ pixels, width, height }: GreyPicture): PhotoAdvice | null => {
  const at = (x: number, y: number) => pixels[y * width + x] ?? 0

  if (levelAt(0.98, width, height, at) < DARK_BELOW) {
    return 'too_dark'
  }
  // The middle half only: a flash can wipe out the card and leave the table dark.
  if (levelAt(0.01, width >> 1, height >> 1, (x, y) => at(x + (width >> 2), y + (height >> 2))) > BLOWN_ABOVE) {
    return 'too_bright'
  }

  // The change of brightness over a step, at the strongest edges. A longer step meets an edge from more pixels.
  const climb = (dx: number, dy: number) => levelAt(1 - (dx + dy) / 2000, width - dx, height - dy, (x, y) => Math.abs(at(x, y) - at(x + dx, y + dy)))
  // A sharp edge does most of its climb in two pixels, whatever the light. Shake smears one direction only, so both are tried.
  const smeared = (dx: number, dy: number) => {
    const whole = climb(dx * FAR_PIXELS, dy * FAR_PIXELS)
    return whole < FLAT_BELOW || climb(dx * NEAR_PIXELS, dy * NEAR_PIXELS) < SHARP_FROM * whole
  }
  return smeared(1, 0) || smeared(0, 1) ? 'blurred' : null
}
