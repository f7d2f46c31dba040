import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createSettableClock } from '../demo/clock'
import { LEASE_MS } from '../src/jobs/delivery'
import { NOW } from './support/world'

test('a demo that starts again keeps business time, and is past every lease of the last', () => {
  const folder = mkdtempSync(join(tmpdir(), 'clock-'))
  const before = createSettableClock(folder)
  before.set(NOW, false)
  const leasedUntil = before.steady().getTime() + LEASE_MS

  const after = createSettableClock(folder)
  rmSync(folder, { recursive: true })
  expect(after.now()).toEqual(NOW)
  expect(after.steady().getTime()).toBeGreaterThanOrEqual(leasedUntil)
})
