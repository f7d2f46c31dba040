import { build as bundle } from 'esbuild'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { exportApp } from './builds.js'
import { inProject, runScript } from './steps.js'

const DEMO_CODE = /\.demo\.tsx?$|backend\/demo\/|pglite/

/** @param {Buffer} bytes */
const kilobytes = (bytes) => Math.round(bytes.length / 1000)

/** @param {string} platform */
const appSources = async (platform, demo = false) => {
  const folder = inProject(`mobile/dist/${platform}`)
  // Hermes's compiler is not shipped for every processor, and finds no import that Metro has not.
  await exportApp({ platform, folder, demo, flags: ['--source-maps', '--no-bytecode'] })
  const maps = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.js.map'))
    .map((name) => join(folder, name))
  const script = Buffer.concat(maps.map((map) => readFileSync(map.replace(/\.map$/, ''))))
  console.log(`${platform}: ${kilobytes(script)} KB of script, ${kilobytes(gzipSync(script))} KB gzipped`)
  return maps.flatMap((map) => /** @type {string[]} */ (JSON.parse(readFileSync(map, 'utf8')).sources))
}

/** @param {string} entry */
const serverSources = async (entry) => {
  const { metafile } = await bundle({
    absWorkingDir: inProject('.'),
    entryPoints: [entry],
    bundle: true,
    packages: 'external',
    format: 'esm',
    outdir: 'unwritten',
    write: false,
    metafile: true,
  })
  return Object.entries(metafile.inputs).flatMap(([file, { imports }]) => [file, ...imports.map(({ path }) => path)])
}

/** @type {(name: string, sources: string[], expected: boolean) => void} */
const checkDemoCode = (name, sources, expected) => {
  const found = new Set(sources.filter((source) => DEMO_CODE.test(source)))
  const hasDemoCode = found.size > 0
  if (sources.length === 0 || hasDemoCode !== expected) {
    const expectation = `${name} should hold ${expected ? 'some' : 'no'} demo code.`
    throw new Error(`${expectation} Of its ${sources.length} sources, these are: ${[...found].join(', ') || 'none'}`)
  }
}

// The demo's builds go first: they show that the check can see demo code, and leave it in Metro's cache.
await runScript(async () => {
  checkDemoCode("The demo's server", await serverSources('backend/demo/index.ts'), true)
  checkDemoCode("The demo's app", await appSources('web', true), true)

  checkDemoCode('The production server', await serverSources('backend/src/**/*.ts'), false)
  for (const platform of ['android', 'ios', 'web']) {
    checkDemoCode(`The ${platform} app`, await appSources(platform), false)
  }
  console.log('No demo code reaches a production bundle.')
})
