import { seededRandom } from '../../operations/faults/random'
import { test as base } from '../support/test'
import { FAULTS } from './faults'
import { startSignal } from './signal'
import { beginTrial } from './trial'

export const SEED = process.env.SEED || '1'

const test = base.extend({
  // The phone goes through the signal. The shortcuts keep the demo's own address.
  demo: async ({ demo }, use) => {
    const signal = await startSignal(demo.url)
    await use({ ...demo, url: signal.url, signal })
    signal.close()
  },
})

/** Declares the test of one scenario under one fault. Its choices depend only on its title, which has the seed. */
export const testUnderFault = (scenario, fault) => {
  const title = `${scenario.name}: ${fault} (seed ${SEED})`
  test(title, async ({ page, demo }) => {
    const trial = await beginTrial({ page, demo, signal: demo.signal }, scenario)
    await FAULTS[fault](trial, seededRandom(title), scenario)
  })
}
