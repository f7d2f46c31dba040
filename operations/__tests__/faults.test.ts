import { inProject } from '../../scripts/steps.js'
import { runToEnd } from './support/production'

// On a busy machine its clock waits, so it takes longer and does not fail.
const TIMEOUT_MS = 30 * 60_000

const faultRun = (...options) =>
  runToEnd(
    [process.execPath, '--import', 'tsx', 'operations/faults/cli.ts', ...options],
    {},
    { cwd: inProject('.'), timeout: TIMEOUT_MS - 10_000 },
  )

test(
  'a short fault run meets every path and every fault, and breaks no invariant',
  async () => {
    const { code, output } = await faultRun()
    expect(output).not.toMatch(/BROKEN|NEVER/)
    expect(output).toMatch(/: 0 violations in /)
    expect(code).toBe(0)
  },
  TIMEOUT_MS,
)
