import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { inProject } from './steps.js'

const HOOKS = '.husky/_'

const chosenHooks = () => spawnSync('git', ['config', 'core.hooksPath'], { encoding: 'utf8' }).stdout?.trim() || HOOKS

// npm runs this after every install, also with no development libraries. Hooks that git has been told to use stay in use.
if (existsSync(inProject('node_modules/husky')) && chosenHooks() === HOOKS) {
  const { default: husky } = await import('husky')
  husky()
}
