import { openSync, readSync } from 'node:fs'
import type { Clock } from '../../backend/src/gateways/clock'

const file = openSync(String(process.env.CLOCK_FILE), 'r')
const aheadMs = new Float64Array(2)

const read = (index: number) => {
  readSync(file, aheadMs, 0, aheadMs.byteLength, 0)
  return new Date(Date.now() + (aheadMs[index] ?? 0))
}

/** Bundled in place of the server's own clock. It reads the file each time, so that all processes jump together. */
export const systemClock: Clock = {
  now: () => read(0),
  steady: () => new Date(),
  real: () => read(1),
}
