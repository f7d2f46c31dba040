// npm runs this at the end of every install, so it must never start another.
import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { inProject, runScript } from './steps.js'

const HOOKS = '.husky/_'

const chosenHooks = () => spawnSync('git', ['config', 'core.hooksPath'], { encoding: 'utf8' }).stdout?.trim() || HOOKS

const hasDevelopmentLibraries = existsSync(inProject('node_modules/husky'))

if (hasDevelopmentLibraries) {
  // Hooks that git has been told to use stay in use. Outside a checkout, husky does nothing.
  if (chosenHooks() === HOOKS) {
    const { default: husky } = await import('husky')
    husky()
  }
  // A package installed from git has only what is built here.
  const { buildAll } = await import('./builds.js')
  await runScript(buildAll)
}
