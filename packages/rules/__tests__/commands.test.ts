import fc from 'fast-check'
import { addMs, findAnsweredCommand, hasTimedOut, mustLockAgain } from '../src'

const at = (seconds) => addMs('2027-01-12T11:00:00-04:00', seconds * 1000)
const sent = (action, seconds, changes = {}) => ({
  action,
  state: 'failed',
  mayArrive: true,
  sentAt: at(seconds),
  ...changes,
})
const answered = (oldestFirst, fits, seconds, nowSeconds = seconds) =>
  oldestFirst.indexOf(findAnsweredCommand(oldestFirst.toReversed(), { fits, at: at(seconds) }, at(nowSeconds)))

const EITHER = ['lock', 'unlock']

test('a command has 20 seconds, whichever way the clock moves', () => {
  expect([19.999, 20, -19, -20].map((seconds) => hasTimedOut(at(0), at(seconds)))).toEqual([false, true, false, true])
})

describe('which command a reply answers', () => {
  test('the retry that is waiting, and not the try before it', () => {
    expect(answered([sent('unlock', 0), sent('unlock', 30, { state: 'sent' })], EITHER, 31)).toBe(1)
  })

  test('the action that its wording names, however long ago', () => {
    expect(answered([sent('unlock', 0), sent('lock', 9000)], ['unlock'], 9001)).toBe(0)
  })

  test('with no telling by its wording, the action asked first, until a stalled link would have been dropped', () => {
    expect(answered([sent('unlock', 0), sent('lock', 30)], EITHER, 31)).toBe(0)
    expect(answered([sent('unlock', 0), sent('lock', 900)], EITHER, 901)).toBe(1)
  })

  test('not one sent after the reply, but for a little skew or a clock that was set back', () => {
    expect([
      answered([sent('lock', 3)], EITHER, 0, 5),
      answered([sent('lock', 2)], EITHER, 0, 5),
      answered([sent('lock', 10)], EITHER, 0),
    ]).toEqual([-1, 0, 0])
  })

  test('never one that is answered, was not sent, or is for another action', () => {
    const anyCommand = fc.record({
      action: fc.constantFrom(...EITHER),
      state: fc.constantFrom('sent', 'acked', 'failed'),
      mayArrive: fc.boolean(),
      sentAt: fc.nat(60).map(at),
    })
    fc.assert(
      fc.property(fc.array(anyCommand), fc.subarray(EITHER), (commands, fits) => {
        const open = commands.filter(
          ({ state, mayArrive, action }) => state !== 'acked' && mayArrive && fits.includes(action),
        )
        expect(open.length > 0 ? open : [undefined]).toContain(
          findAnsweredCommand(commands, { fits, at: at(60) }, at(60)),
        )
      }),
      { seed: 592 },
    )
  })
})

test.each([
  [{ awaited: true, rented: false, lastAsked: 'unlock' }, false],
  [{ awaited: false, rented: true, lastAsked: 'unlock' }, false],
  [{ awaited: false, rented: true, lastAsked: 'lock' }, true],
  [{ awaited: false, rented: false, lastAsked: 'unlock' }, true],
  [{ awaited: false, rented: false, lastAsked: undefined }, true],
])('opened with %j, a car is locked again: %s', (opening, again) => {
  expect(mustLockAgain(opening)).toBe(again)
})
