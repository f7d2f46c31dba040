import { TestEnvironment } from 'jest-environment-node'
import { runInContext } from 'node:vm'

// Those that inner loops use. Leave out any that fake timers or tests replace on `globalThis`, such as Date.
const BUILT_INS = ['Array', 'Math', 'Number', 'Object', 'String', 'Symbol', 'Uint8Array']

/**
 * Jest's Node environment, with quick access to built-ins. In Jest's sandbox each read of a global calls into C++,
 * which makes a loop over a photo's pixels many times slower. A top-level `const` of the same name is read directly.
 * Jest's own remedy, `sandboxInjectedGlobals`, has no effect on ES modules.
 */
export default class extends TestEnvironment {
  async setup() {
    await super.setup()
    runInContext(`const { ${BUILT_INS.join(', ')} } = globalThis`, /** @type {object} */ (this.getVmContext()))
  }
}
