import { installIfNeeded } from './install.js'

/** Installs and builds whatever is missing or out of date. */
export const installAndBuild = async () => {
  await installIfNeeded()
  // Imported late, because it needs what has just been installed.
  const { buildAll } = await import('./builds.js')
  await buildAll()
}
