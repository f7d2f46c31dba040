// The child process of demo.ts: the demo server, and the browser tests' shortcuts to it. Each message calls one.
import { startDemo } from '../../../../backend/demo/index.ts'
import { NOW, shortcutsFor } from '../../../../e2e/support/shortcuts.ts'

const { demo, url, log } = await startDemo({ PORT: '0', DATA_DIR: process.argv[2], SAMPLE_HISTORY: 'off' })
const errors = []
log.on('data', (line) => line.level === 'error' && errors.push(line))

const actions = {
  ...shortcutsFor(url),
  errors: () => errors,
  changeSettings: (changes) => void Object.assign(demo.deps.settings, changes),
}
await actions.setClock(NOW)

process.on('message', async ([name, ...values]) => {
  try {
    process.send({ answer: await actions[name](...values) })
  } catch (error) {
    process.send({ error: error.message })
  }
})
process.on('disconnect', () => process.exit())
process.send({ answer: url })
