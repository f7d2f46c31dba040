import { installAndBuild } from './ready.js'
import { runScript } from './steps.js'

// npm signals only the shell that runs this script. Some shells exit without passing it on, so we watch the parent.
if (process.env.npm_lifecycle_event === 'start') {
  const shell = process.ppid
  setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 100).unref()
}

await runScript(installAndBuild)
const { runDemo } = await import(new URL('../backend/dist/server/demo.js', import.meta.url).href)
await runDemo()
