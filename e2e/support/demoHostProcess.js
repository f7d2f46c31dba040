// The child process of demoHost.ts. It runs one demo at a time, and answers each message with one message.
import { startDemo } from '../../backend/dist/server/demo.js'

let demo
let errors

const start = async (dataFolder) => {
  const logged = (errors = [])
  demo = await startDemo({ PORT: '0', DATA_DIR: dataFolder, SAMPLE_HISTORY: 'off' })
  demo.log.on('data', (line) => line.level === 'error' && logged.push(JSON.stringify(line)))
  return demo.url
}

const stop = async () => {
  // Stopping cuts requests short, and their errors are not the test's.
  const errorsOfTest = [...errors]
  await demo.stop()
  return errorsOfTest
}

process.on('message', async ({ action, dataFolder }) => {
  process.send(await (action === 'start' ? start(dataFolder) : stop()))
})
process.on('disconnect', () => process.exit())
