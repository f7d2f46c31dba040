import { installAndBuild } from './ready.js'
import { runScript } from './steps.js'

// npm passes a signal only to the shell between it and us. Some shells die of it, which would leave the demo running.
if (process.env.npm_lifecycle_event === 'start') {
  const shell = process.ppid
  setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 100).unref()
}

await runScript(installAndBuild)
const { runDemo } = await import(new URL('../backend/dist/server/demo.js', import.meta.url).href)
await runDemo()
