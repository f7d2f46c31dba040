import { installIfNeeded } from './install.js'
import { runScript } from './steps.js'

/** Installs and builds whatever is missing or out of date. */
export const installAndBuild = async ({ demoOnly = false } = {}) => {
  await installIfNeeded()
  // Imported late, because it needs what has just been installed.
  const { buildAll } = await import('./builds.js')
  await buildAll({ demoOnly })
}

/** @param {{ forPhones: boolean }} options */
export const buildAndRunDemo = async (options) => {
  // npm signals only the shell that runs this script. Some shells exit without passing it on, so we watch the parent.
  if (['start', 'phone'].includes(process.env.npm_lifecycle_event ?? '')) {
    const shell = process.ppid
    setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 100).unref()
  }

  await runScript(() => installAndBuild({ demoOnly: true }))
  const { runDemo } = await import(new URL('../backend/dist/server/demo.js', import.meta.url).href)
  await runDemo(options)
}
