import { installBrowserIfNeeded, playwright } from './browser.js'
import { installIfNeeded } from './install.js'
import { inProject, runNode, runScript } from './steps.js'

const JEST = inProject('node_modules/jest/bin/jest.js')

const SERVER_NODE_FLAGS = [
  '--experimental-vm-modules',
  '--disable-warning=ExperimentalWarning',
  // Each file loads PGlite anew, and ends too soon to gain from optimised WebAssembly.
  '--liftoff-only',
]

/** @type {Record<string, (args: string[]) => Promise<void>>} */
const SUITES = {
  server: (args) => runNode([...SERVER_NODE_FLAGS, JEST, ...args]),
  app: (args) => runNode([JEST, ...args], { cwd: inProject('mobile') }),
  browser: (args) => installBrowserIfNeeded().then(() => playwright(['test', '--config', 'e2e', ...args])),
}

// `npm test` runs every suite. `npm test -- server pricing` runs one, and passes the rest on to its runner.
await runScript(async () => {
  const [only, ...args] = process.argv.slice(2)
  const chosen = Object.entries(SUITES).filter(([name]) => !only || name === only)
  if (chosen.length === 0) {
    throw new Error(`There is no suite called "${only}". Choose from: ${Object.keys(SUITES).join(', ')}.`)
  }
  await installIfNeeded()

  /** @type {string[]} */
  const failed = []
  for (const [name, suite] of chosen) {
    console.log(`\nThe ${name} tests`)
    await suite(args).catch((/** @type {Error} */ error) =>
      failed.push(`The ${name} tests did not pass. ${error.message}`),
    )
  }
  if (failed.length > 0) {
    throw new Error(failed.join('\n'))
  }
})
