// npm runs this at the end of every install, so it must never start another.
import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { inProject, runScript } from './steps.js'

const HOOKS = '.husky/_'

const hooksPath = () => spawnSync('git', ['config', 'core.hooksPath'], { encoding: 'utf8' }).stdout?.trim() || HOOKS

const hasDevelopmentLibraries = existsSync(inProject('node_modules/husky'))

// EAS installs the whole repository to build the phone app, which needs neither the hooks nor the server.
if (hasDevelopmentLibraries && !process.env.EAS_BUILD) {
  // A developer's own `core.hooksPath` is left alone. Outside a checkout, husky does nothing.
  if (hooksPath() === HOOKS) {
    const { default: husky } = await import('husky')
    husky()
  }
  // A package installed from git has only what is built here.
  const { buildAll } = await import('./builds.js')
  await runScript(() => buildAll({ demoOnly: process.env.BUILD_DEMO_ONLY === '1' }))
}
