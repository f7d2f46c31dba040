import { fork } from 'node:child_process'
import { once } from 'node:events'
import { inProject } from '../../scripts/steps.js'
import { SKIP_WASM_OPTIMISER } from './demoProcess'

/**
 * A process that starts and stops one demo after another. Each has its own folder, database, port and stand-ins, and
 * shares only the loaded code. Loading and warming that up again would cost each test more than a second of CPU.
 */
export const startDemoHost = () => {
  const child = fork(inProject('e2e/support/demoHostProcess.js'), {
    execArgv: [SKIP_WASM_OPTIMISER],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  })
  const exited = once(child, 'exit')

  const ask = async (message) => {
    child.send(message)
    const crashed = exited.then(() => Promise.reject(new Error('The demo crashed. Its error is printed above.')))
    const [answer] = await Promise.race([once(child, 'message'), crashed])
    return answer
  }

  return {
    /** Answers the demo's address, and a `stop` that answers the errors that it logged. */
    startDemo: async (dataFolder) => ({
      url: await ask({ action: 'start', dataFolder }),
      stop: () => ask({ action: 'stop' }),
    }),
    close() {
      child.kill('SIGKILL')
      return exited
    },
  }
}
