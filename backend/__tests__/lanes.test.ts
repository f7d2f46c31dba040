import { jest } from '@jest/globals'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { createLane, createLaneForEach } from '../src/utils/lanes'
import { createGate } from './support/gate'

const BOUND = { atOnce: 1, mayWait: 1, waitMs: 60_000 }
const BUSY = { status: 503, body: { code: 'busy', unread: true }, retryAfterSeconds: 2 }

const caller = () => {
  const connection = new AbortController()
  return { hangUp: () => connection.signal, leave: () => connection.abort() }
}

test('one past the queue is refused at once, and one who hangs up gives their place away', async () => {
  const [lane, gate, first, work] = [createLane(BOUND), createGate(), caller(), jest.fn()]
  const running = lane(gate.wait)
  const waiting = lane(work, first)
  await expect(lane(work)).rejects.toMatchObject(BUSY)

  first.leave()
  await expect(waiting).rejects.toMatchObject(BUSY)
  const next = lane(async () => 'done')
  gate.open()
  expect([await running, await next, work.mock.calls]).toEqual([undefined, 'done', []])
})

test('work that has begun keeps its place when its caller hangs up', async () => {
  const [lane, earlier, gate, first, work] = [createLane(BOUND), createGate(), createGate(), caller(), jest.fn()]
  const running = [lane(earlier.wait), lane(gate.wait, first)]
  earlier.open()
  await nextTurn()
  first.leave()
  const next = lane(work)
  await nextTurn()
  expect(work).not.toHaveBeenCalled()

  gate.open()
  await Promise.all([...running, next])
  expect(work).toHaveBeenCalledTimes(1)
})

test('a wait ends', async () => {
  const lane = createLane({ ...BOUND, waitMs: 1 })
  void lane(createGate().wait)
  await expect(lane(jest.fn())).rejects.toMatchObject(BUSY)
})

test("one owner's full queue delays no other, and serves again once it has emptied", async () => {
  const lane = createLaneForEach({ ...BOUND, mayWait: 0 })
  for (const gate of [createGate(), createGate()]) {
    const running = lane('one', gate.wait)
    await expect(lane('one', jest.fn())).rejects.toMatchObject({ status: 429, retryAfterSeconds: 2 })
    expect(await lane('other', async () => 'done')).toBe('done')
    gate.open()
    await running
    await nextTurn()
  }
})
