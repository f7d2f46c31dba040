import { installAndBuild } from './ready.js'
import { runScript } from './steps.js'

await runScript(() => installAndBuild({ demoOnly: process.argv.includes('--demo-only') }))
