import type { Plugin } from 'esbuild'
import { cp, readFile, symlink, writeFile } from 'node:fs/promises'
import { join, relative } from 'node:path'
import { buildServer } from '../../scripts/builds.js'
import { inProject } from '../../scripts/steps.js'
import { GUARDS, withoutGuards, type GuardName } from './guards'

const CLOCK = 'backend/src/gateways/clock.ts'

const patchSources = (without: GuardName[]): Plugin => ({
  name: 'fault run',
  setup: (build) =>
    build.onLoad({ filter: /(backend|rules)\/src\/.*\.ts$/ }, async ({ path }) => {
      const file = relative(inProject('.'), path)
      const source = await readFile(file === CLOCK ? inProject('operations/faults/serverClock.ts') : path, 'utf8')
      return { contents: withoutGuards(without, file, source), loader: 'ts' }
    }),
})

/** Builds the production server into `folder`, with the run's clock and less those guards. Returns its command. */
export const bundleServer = async (folder: string, without: GuardName[]) => {
  await buildServer(join(folder, 'dist/server'), [patchSources(without)])
  await symlink(inProject('node_modules'), join(folder, 'node_modules'))
  await writeFile(join(folder, 'package.json'), '{ "type": "module" }')
  await cp(inProject('backend/migrations'), join(folder, 'migrations'), { recursive: true })
  const { file } = GUARDS.overlap
  await writeFile(
    join(folder, relative('backend', file)),
    withoutGuards(without, file, await readFile(inProject(file), 'utf8')),
  )
  return [process.execPath, join(folder, 'dist/server/cli.js')]
}
