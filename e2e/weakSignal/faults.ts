import { MINUTE_MS, SECOND_MS } from '@rental/rules'
import { expect } from '../support/test'

const FRAME_MS = 20

/** Time passes in several jumps, as each fires a timer only once and the app tries again on timers. */
const waitWithNoSignal = async (trial, ms) => {
  const jumps = 4
  for (let jump = 0; jump < jumps; jump++) {
    await trial.pass(ms / jumps)
  }
  await trial.expectTruth()
  await trial.expectWaitIsShown()
}

const expectDone = async (trial) => expect(await trial.settle(), 'The server got the request, and did it').toBe(true)

/** Each makes the last tap of a scenario go wrong in one way. */
export const FAULTS = {
  async 'lost request'(trial, random) {
    await trial.tapAndDrop({ arrives: false })
    await waitWithNoSignal(trial, random.pick([6, 30, 90]) * SECOND_MS)
    trial.signal.restore()
    const wasDone = await trial.settle()
    await trial.signal.deliverCopy()
    expect(await trial.settle(), 'The outcome stands when the lost request turns up after all').toBe(wasDone)
  },

  async 'lost answer'(trial, random) {
    await trial.tapAndDrop({ arrives: true })
    await waitWithNoSignal(trial, random.pick([6, 30, 90, 420]) * SECOND_MS)
    trial.signal.restore()
    await expectDone(trial)
  },

  async 'late answer'(trial, random) {
    await trial.tapAndDrop({ arrives: true, answersLate: true })
    await waitWithNoSignal(trial, random.between(2, 9) * MINUTE_MS)
    trial.signal.restore()
    await expectDone(trial)
  },

  async restart(trial, random, { kept }) {
    // Work that the phone keeps is at risk only while the server does not have it.
    await trial.tapAndDrop({ arrives: random.fraction() < (kept ? 0.25 : 0.75) })
    await trial.expectTruth()
    await trial.restart()
    await trial.settle()
  },

  /** The phone's clock stands still between frames, so the taps are as close on a slow machine as on a fast one. */
  async 'double tap'(trial, random) {
    await trial.pauseClock()
    await trial.tapSpot()
    for (let frames = random.pick([0, 8, 12]); frames > 0; frames--) {
      await trial.clock.runFor(FRAME_MS)
      await trial.quiet()
    }
    const between = await trial.expectTruth()
    await trial.tapSpot()
    await trial.clock.resume()
    await expectDone(trial)
    if (between.saidDone && between.screen.place !== trial.firstPlace) {
      const { screen } = await trial.expectTruth()
      expect(screen.place, 'The second tap opens nothing on the next screen').toBe(between.screen.place)
    }
  },
}
