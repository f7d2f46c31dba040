import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { inProject } from '../../scripts/steps.js'

const BUNDLE = new URL('../../backend/dist/server/demo.js', import.meta.url).href
const RUN_BUNDLE = ['--input-type=module', '--eval', `(await import(${JSON.stringify(BUNDLE)})).runDemo()`]

/** A test ends too soon to gain from optimised WebAssembly, and optimising PGlite doubles the demo's CPU time. */
export const SKIP_WASM_OPTIMISER = '--liftoff-only'

export const SEEDED_FOLDER = 'node_modules/.cache/seeded-demo'

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'rental-demo-'))

/** Runs the built demo on a free port. `ready` gives its address, and `exited` its exit code. */
export const spawnDemo = (settings, [program, ...args] = [process.execPath, SKIP_WASM_OPTIMISER, ...RUN_BUNDLE]) => {
  const child = spawn(program, args, {
    cwd: inProject('.'),
    env: { ...process.env, PORT: '0', DATABASE_URL: '', SAMPLE_HISTORY: 'off', ...settings },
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

/** Like a demo host's `startDemo`, but in a new process with no V8 flags, as users run it. */
export const startDemoProcess = async (dataFolder) => {
  const server = spawnDemo({ DATA_DIR: dataFolder }, [process.execPath, ...RUN_BUNDLE])
  const stop = async () => {
    await server.stop('SIGKILL')
    return server.printed.stdout.split('\n').filter((line) => line.includes('"level":"error"'))
  }
  return { url: await server.ready, stop }
}
