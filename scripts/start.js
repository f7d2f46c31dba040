import { installAndBuild } from './ready.js'
import { runScript } from './steps.js'

await runScript(installAndBuild)
const { runDemo } = await import(new URL('../backend/dist/server/demo.js', import.meta.url).href)
await runDemo()
