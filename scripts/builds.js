import { build as bundle } from 'esbuild'
import { readFileSync } from 'node:fs'
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { inlineIconFont } from './iconFont.js'
import { inProject, makeIfStale, runNode } from './steps.js'
import { deferSharedScript } from './webScripts.js'

// The package's own dependencies: those that load native code, WebAssembly or data from their own folders.
const UNBUNDLED = Object.keys(JSON.parse(readFileSync(inProject('package.json'), 'utf8')).dependencies)

const SHARED_INPUTS = ['package-lock.json', 'scripts/builds.js', 'packages']

/**
 * @param {string} outdir
 * @param {import('esbuild').Plugin[]} [plugins]
 * @param {Record<string, string>} [entryPoints]
 */
export const buildServer = (
  outdir,
  plugins,
  entryPoints = { cli: inProject('backend/cli.ts'), demo: inProject('backend/demo/index.ts') },
) =>
  bundle({
    entryPoints,
    outdir,
    plugins,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // Node keeps the source in memory, at two bytes a character if any comment needs it. Names stay, for stack traces.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'linked',
    external: [...UNBUNDLED, 'pg-native'],
    // Bundled CommonJS libraries expect these two.
    define: { __filename: 'import.meta.filename' },
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'error',
  })

/**
 * Exports the app for one platform. Only with `demo` do the `.demo` twins resolve.
 * @param {{ platform: string, folder: string, demo?: boolean, flags?: string[] }} target
 */
export const exportApp = ({ platform, folder, demo = false, flags = [] }) => {
  // Without these settings, the web app talks to the server that it came from.
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_PUBLIC_'))
  return runNode(
    [inProject('node_modules/expo/bin/cli'), 'export', '--platform', platform, '--output-dir', folder, ...flags],
    {
      cwd: inProject('mobile'),
      env: {
        ...Object.fromEntries(inherited),
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        DEMO_BUILD: demo ? '1' : '',
      },
    },
  )
}

/** @param {string} folder */
const precompress = async (folder) => {
  const names = (await readdir(folder, { recursive: true })).filter((name) =>
    /\.(js|css|html|json|svg|ttf|ico)$/.test(name),
  )
  await Promise.all(
    names.map(async (name) => {
      const file = join(folder, name)
      const bytes = await readFile(file)
      await Promise.all([
        promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }).then((packed) =>
          writeFile(`${file}.br`, packed),
        ),
        promisify(gzip)(bytes, { level: 9 }).then((packed) => writeFile(`${file}.gz`, packed)),
      ])
    }),
  )
}

/** @type {(demo: boolean) => (folder: string) => Promise<void>} */
const buildWebApp = (demo) => async (folder) => {
  await exportApp({ platform: 'web', folder, demo })
  await inlineIconFont(folder)
  await deferSharedScript(folder)
  await precompress(folder)
}

/** @param {string} outdir */
const buildDesk = async (outdir) => {
  const page = inProject('backend/demo/desk/page')
  const entryPoints = ['main.tsx', 'styles/desk.css'].map((source) => ({ in: join(page, source), out: 'desk' }))
  await bundle({ entryPoints, outdir, bundle: true, format: 'esm', minify: true, logLevel: 'error' })
  await cp(join(page, 'public'), outdir, { recursive: true })
  await precompress(outdir)
}

const WEB_INPUTS = ['mobile', 'scripts/iconFont.js', 'scripts/webScripts.js']

const DEMO_BUILDS = [
  {
    title: 'Building the server',
    inputs: ['package.json', 'backend/cli.ts', 'backend/src', 'backend/demo'],
    output: 'backend/dist/server',
    make: buildServer,
  },
  {
    title: 'Building the app for the web',
    inputs: WEB_INPUTS,
    output: 'backend/dist/demo-web',
    make: buildWebApp(true),
  },
  {
    title: 'Building the desk',
    inputs: ['backend/demo', 'mobile/device'],
    output: 'backend/dist/desk',
    make: buildDesk,
  },
]

const PRODUCTION_WEB = {
  title: 'Building the web app that production serves',
  inputs: WEB_INPUTS,
  output: 'backend/dist/web',
  make: buildWebApp(false),
}

export const buildAll = async ({ demoOnly = false } = {}) => {
  for (const { inputs, make, ...step } of demoOnly ? DEMO_BUILDS : [...DEMO_BUILDS, PRODUCTION_WEB]) {
    await makeIfStale({
      ...step,
      inputs: [...SHARED_INPUTS, ...inputs],
      async make(folder) {
        await rm(folder, { recursive: true, force: true })
        await make(folder)
      },
    })
  }
}
