import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { inProject } from '../../scripts/steps.js'

const BUNDLE = new URL('../../backend/dist/server/demo.js', import.meta.url).href

/** Runs the built demo, without the checks that `npm start` makes first. */
export const demoCommand = ({ optimiseWasm = false } = {}) => [
  process.execPath,
  // A test ends too soon to gain from optimised WebAssembly, and compiling PGlite so doubles the demo's CPU time.
  ...(optimiseWasm ? [] : ['--liftoff-only']),
  '--input-type=module',
  '--eval',
  `(await import(${JSON.stringify(BUNDLE)})).runDemo()`,
]

export const SEEDED_FOLDER = 'node_modules/.cache/seeded-demo'

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'rental-demo-'))

/** Runs the built demo on a free port. `ready` gives its address, and `exited` its exit code. */
export const spawnDemo = (settings, [program, ...args] = demoCommand()) => {
  const child = spawn(program, args, {
    cwd: inProject('.'),
    env: { ...process.env, PORT: '0', DATABASE_URL: '', ...settings },
  })
  const printed = { stdout: '', stderr: '' }
  child.stdout.on('data', (text) => (printed.stdout += text))
  child.stderr.on('data', (text) => (printed.stderr += text))
  const exited = once(child, 'close').then(([code]) => code)

  const ready = new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const url = /App alone +(\S+)\n/.exec(printed.stdout)?.[1]
      return url && resolve(url)
    })
    exited.then(() => reject(new Error(`The demo stopped before it was ready.\n${printed.stdout}${printed.stderr}`)))
  })
  ready.catch(() => undefined)

  const stop = (signal) => {
    child.kill(signal)
    return exited
  }
  return { child, printed, ready, exited, stop }
}
