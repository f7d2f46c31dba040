import { rm } from 'node:fs/promises'
import { inProject, makeIfStale, runNode } from '../../scripts/steps.js'
import { NOW, shortcutsFor } from './shortcuts'
import { SEEDED_FOLDER, spawnDemo } from './demoProcess'

const seed = async (folder) => {
  await rm(folder, { recursive: true, force: true })
  const demo = spawnDemo({ DATA_DIR: folder })
  await shortcutsFor(await demo.ready)
    .setClock(NOW)
    .finally(() => demo.stop('SIGINT'))
}

export default async () => {
  await runNode([inProject('scripts/build.js'), '--demo-only'])
  await makeIfStale({
    title: 'Seeding the data that each test starts from',
    inputs: ['backend/dist/server', 'backend/migrations'],
    output: SEEDED_FOLDER,
    make: seed,
  })
}
