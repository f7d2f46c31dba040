// Runs before anything is installed, so it uses Node's own modules only.
import { spawn } from 'node:child_process'
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

/** @param {string} path */
export const inProject = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url))

const NOT_SOURCE = /^(\..*|node_modules|__tests__|dist|android|ios|.*\.tsbuildinfo)$/

/** @type {(path: string) => string[]} */
const sourcesIn = (path) =>
  statSync(inProject(path)).isDirectory()
    ? readdirSync(inProject(path))
        .filter((name) => !NOT_SOURCE.test(name))
        .sort()
        .flatMap((name) => sourcesIn(`${path}/${name}`))
    : [path]

/** @param {string[]} paths */
const fingerprint = (paths) => {
  const hash = createHash('sha256')
  for (const file of paths.flatMap(sourcesIn)) {
    hash.update(`${file}\0`).update(readFileSync(inProject(file)))
  }
  return hash.digest('hex')
}

/** @param {string} output */
const stampOf = (output) => join(inProject(output), '.made-from')

/**
 * Makes the folder `output`, unless it was last made from the same `inputs`.
 * @param {{ title: string, inputs: string[], output: string, make: (folder: string) => Promise<unknown> }} step
 */
export const makeIfStale = async ({ title, inputs, output, make }) => {
  const wanted = fingerprint(inputs)
  if (existsSync(stampOf(output)) && readFileSync(stampOf(output), 'utf8') === wanted) {
    return
  }
  console.log(`${title}...`)
  const began = performance.now()
  await make(inProject(output))
  writeFileSync(stampOf(output), wanted)
  console.log(`${title}: done in ${((performance.now() - began) / 1000).toFixed(1)} s`)
}

/**
 * Runs a program in the project, with its output on ours.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export const run = async (program, args, options) => {
  const [code] = await once(spawn(program, args, { cwd: inProject('.'), stdio: 'inherit', ...options }), 'exit')
  if (code !== 0) {
    throw new Error(`This command failed: ${[program, ...args].join(' ')}`)
  }
}

/** @type {(args: string[], options?: import('node:child_process').SpawnOptions) => Promise<void>} */
export const runNode = (args, options) => run(process.execPath, args, options)

/**
 * A failed step has already said what went wrong, so a stack trace would only bury it.
 * @param {() => Promise<unknown>} script
 */
export const runScript = (script) =>
  script().catch((/** @type {Error} */ error) => {
    console.error(error.message)
    process.exit(1)
  })
