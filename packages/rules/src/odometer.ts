import { DAY_MS } from './limits'
import { msBetween, type Instant } from './time'

// More than the whole coast road there and back.
const MOST_KM_A_DAY = 1000

interface Trip {
  kmStart: number | null
  unlockedAt: Instant | null
}

/** Why an odometer figure at check-out is hard to believe, if it is. */
export const odometerDoubt = ({ kmStart, unlockedAt }: Trip, kmEnd: number, now: Instant) => {
  if (kmStart === null) {
    return null
  }
  if (kmEnd < kmStart) {
    return 'below_start'
  }
  const days = Math.max(1, Math.ceil(msBetween(unlockedAt ?? now, now) / DAY_MS))
  return kmEnd - kmStart > days * MOST_KM_A_DAY ? 'too_high' : null
}

interface Corrected {
  odometer: number
  fuelPercent: number
  corrections: { odometer: number | null; fuelPercent: number | null }[]
}

/** The figures of an inspection as they stand after its corrections. */
export const correctedReadings = ({ odometer, fuelPercent, corrections }: Corrected) =>
  corrections.reduce<Omit<Corrected, 'corrections'>>(
    (readings, correction) => ({
      odometer: correction.odometer ?? readings.odometer,
      fuelPercent: correction.fuelPercent ?? readings.fuelPercent,
    }),
    { odometer, fuelPercent },
  )
