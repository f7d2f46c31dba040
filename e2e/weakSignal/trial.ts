import { SECOND_MS } from '@rental/rules'
import { killAndReopen } from '../support/atTheCar'
import { expect } from '../support/test'
import { failuresOn, recordScreens, saysDoneByName, saysNotKnown, shows, takeScreens } from './claims'
import { BACKGROUND_WRITES, MADE_BY_NO_SCREEN } from './writes'

const STEP_MS = 5 * SECOND_MS
/** With a signal, the app has this many steps of its own time to learn an outcome. */
const STEPS_TO_SETTLE = 24
/** Real time, which only a failing test uses up. */
const PATIENCE_MS = 30 * SECOND_MS
const QUICKLY = { intervals: [20] }

/** Brings a scenario to its last tap. Answers what a fault can do from there, and the checks. */
export const beginTrial = async ({ page, demo, signal }, scenario) => {
  const { write, given, open, reach, count, done, bank = [], alsoSends = [], kept, untoldAfterRestart } = scenario
  const { clock } = page.context()
  await clock.install()
  const world = { page, demo, ...(await given({ page, demo })) }
  await open?.(world)
  const control = await reach(world)
  await control.click({ trial: true })

  const quiet = async () => {
    // The round trip through the page lets it act on an answer, which may start another request.
    for (let round = 0; round < 2; round++) {
      await world.page.evaluate(() => fetch('/favicon.ico', { method: 'HEAD', cache: 'no-store' }).then(() => {}))
      await expect.poll(() => signal.inFlight, QUICKLY).toBe(0)
    }
  }

  /** Moves the server's clock and the phone's, never while a request is on its way. */
  const pass = async (ms) => {
    await quiet()
    await demo.setClock(new Date(Date.parse((await demo.get('/demo/clock')).now) + ms))
    await clock.fastForward(ms)
    await quiet()
  }

  await pass(SECOND_MS)
  await recordScreens(page)
  const [screenBefore] = await takeScreens(page)
  const before = { count: await count(world), bank: (await demo.payments()).length, writes: signal.writes.length }
  const screens = []
  let restarted = false

  const saysDone = ({ text }) => shows(done, text)
  expect(saysDone(screenBefore), 'The scenario takes the screen before the tap for a success').toBe(false)

  const look = async () => {
    // The screen is read first: whatever it has claimed, the server must have done by now.
    screens.push(...(await takeScreens(world.page)))
    const errors = new Set(screens.flatMap(failuresOn))
    return {
      screen: screens.at(-1),
      saidDone: screens.some(saysDone),
      namedDone: screens.some(saysDoneByName),
      errors: [...errors].filter((error) => !screenBefore.errors.includes(error) && !saysDone({ text: error })),
      times: (await count(world)) - before.count,
      moved: (await demo.payments()).slice(before.bank).map(({ kind, amount }) => `${kind} ${amount}`),
    }
  }

  /** What may never be so, even for a moment. */
  const falsehoods = ({ saidDone, namedDone, errors, times }) => [
    times > 1 && `The server did it ${times} times.`,
    times === 0 && (saidDone || namedDone) && 'The screen said that it was done, and the server has not done it.',
    times > 0 && errors.length > 0 && `The server did it, and the screen showed an error: ${errors.join(' | ')}`,
    ...signal.writes
      .slice(before.writes)
      .filter((name) => ![write, ...alsoSends, ...BACKGROUND_WRITES].includes(name))
      .map((name) => `The app also sent ${name}.`),
    ...signal.writes.filter((name) => name in MADE_BY_NO_SCREEN).map((name) => `A screen does make ${name}.`),
  ]

  /** What may be so only until the app has caught up. */
  const looseEnds = ({ screen, saidDone, namedDone, errors, times, moved }) => {
    const mustTell = done && !(restarted && untoldAfterRestart)
    const told = times > 0 ? saidDone || (restarted && namedDone) : errors.length > 0
    return [
      times === 0 && kept && 'The user confirmed it, and it never reached the server.',
      mustTell && !told && `It was ${times > 0 ? 'done' : 'not done'}, and the screen does not say so.`,
      saysNotKnown(screen) && 'The screen still does not know the outcome.',
      String(moved.toSorted()) !== String(times > 0 ? bank.toSorted() : []) && `The bank shows: [${moved}].`,
    ]
  }

  const fail = (problems, { screen }) => {
    if (problems.some(Boolean)) {
      throw new Error(`${problems.filter(Boolean).join('\n')}\nOn screen: ${screen.text.replace(/\s+/g, ' ')}`)
    }
  }

  const expectTruth = async () => {
    const state = await look()
    fail(falsehoods(state), state)
    return state
  }

  const dropAt = async (name, how, cause) => {
    signal.dropAt(name, how)
    await cause()
    await expect.poll(() => signal.down, { ...QUICKLY, message: `The app sends ${name}` }).toBe(true)
    await quiet()
  }

  /** The signal is back by the time that the app opens again. */
  const restart = async () => {
    world.page.once('close', signal.restore)
    world.page = await killAndReopen(world.page)
    restarted = true
    await world.page.getByRole('button').first().waitFor()
    await quiet()
    await (scenario.reopen ?? open)?.(world)
  }

  const { x, y, width, height } = await control.boundingBox()

  return {
    signal,
    clock,
    quiet,
    pass,
    expectTruth,
    restart,

    /** Taps the spot where the control is, or was. */
    tapSpot: () => page.touchscreen.tap(x + width / 2, y + height / 2),
    firstPlace: screenBefore.place,
    // Playwright can pause only at a time that is still ahead when it gets there.
    pauseClock: () => expect(async () => clock.pauseAt((await page.evaluate(() => Date.now())) + SECOND_MS)).toPass(),

    async tapAndDrop(how) {
      if (!scenario.asksAbout) {
        return dropAt(write, how, () => control.click())
      }
      await dropAt(scenario.asksAbout, { arrives: true }, () => control.click())
      await dropAt(write, how, restart)
    },

    /** With no signal, a screen that cannot say "done" must say that it does not know. */
    expectWaitIsShown: () =>
      expect(async () => {
        const state = await look()
        const isShown = scenario.silent || state.saidDone || saysNotKnown(state.screen)
        fail([!isShown && 'The outcome is not known, and the screen does not say so.'], state)
      }).toPass({ timeout: PATIENCE_MS }),

    /** Lets time pass until screen, server and bank agree. Answers whether the write was done. */
    async settle() {
      let steps = 0
      await expect(async () => {
        await (steps++ < STEPS_TO_SETTLE ? pass(STEP_MS) : quiet())
        const state = await look()
        // Waiting does not mend a falsehood, so that ends the wait and fails below.
        fail(falsehoods(state).some(Boolean) ? [] : looseEnds(state), state)
      }).toPass({ intervals: [...Array(STEPS_TO_SETTLE).fill(0), 1000], timeout: PATIENCE_MS })
      return (await expectTruth()).times > 0
    },
  }
}
