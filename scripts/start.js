import { buildAndRunDemo } from './ready.js'

await buildAndRunDemo({ forPhones: false })
