import { api } from '@rental/contract'
import { call } from '@/services/api'
import { ApiError } from '@/services/apiError'
import { sendCarCommand } from '@/services/carCommand'

jest.mock('@/services/api', () => ({ call: jest.fn() }))

const REQUEST = { bookingId: 'booking', action: 'unlock', position: { lat: 6.8, lng: -58.16, accuracyM: 8 } }

const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms))
const inState = (state) => ({ id: 'command', state })
const failing =
  (status, code = 'unreachable') =>
  () =>
    Promise.reject(new ApiError(status, { code, message: code }))
const stillSent = ({ query }) => after(query.waitMs).then(() => inState('sent'))
const hanging = ({ timeoutMs }) => after(timeoutMs).then(failing(null))

const accepted = async () => ({ status: 202, refusal: null })
const settledAs = (code) => async () => ({ status: 409, refusal: { code, message: code } })
const answering = (state) => async () => inState(state)

/** Runs one command on a fake clock. The last of each list answers every further request of its kind. */
const run = async ({ posts = [answering('sent')], polls = [], settles = [] }) => {
  const answers = new Map([
    [api.sendCommand, posts],
    [api.command, polls],
    [api.settleKey, settles],
  ])
  call.mockReset().mockImplementation((endpoint, input) => {
    const list = answers.get(endpoint)
    return (list.length > 1 ? list.shift() : list[0])(input)
  })
  const began = Date.now()
  let saidLost = false
  const ended = sendCarCommand(REQUEST, () => (saidLost = true))
    .catch((error) => `refused: ${error.code}`)
    .then((outcome) => ({ outcome, ms: Date.now() - began }))
  await jest.runAllTimersAsync()
  return {
    ...(await ended),
    saidLost,
    posts: call.mock.calls.filter(([endpoint]) => endpoint === api.sendCommand).map(([, input]) => input),
  }
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T15:00:00Z') }))

test('an ack ends the wait at once, also after a poll was lost', async () => {
  expect(await run({ polls: [failing(null), answering('acked')] })).toMatchObject({
    outcome: 'acked',
    ms: 250,
    saidLost: false,
    posts: [{ body: { ...REQUEST, validUntil: '2027-01-12T15:00:10.000Z' } }],
  })
})

describe('a command that a busy server turns away', () => {
  const turnedAway = () => Promise.reject(new ApiError(503, { code: 'busy', message: 'Wait.', unread: true }, 2000))

  test('is sent again when the server says, and the connection is not called lost', async () => {
    expect(await run({ posts: [turnedAway, answering('acked')] })).toMatchObject({
      outcome: 'acked',
      ms: 2000,
      saidLost: false,
    })
  })

  test('is refused once it could no longer arrive in time', async () => {
    expect(await run({ posts: [turnedAway] })).toMatchObject({ outcome: 'refused: busy', ms: 8000, saidLost: false })
  })
})

test('a car is given 20 seconds, even by a server that never fails the command', async () => {
  expect(await run({ polls: [stillSent] })).toMatchObject({ outcome: 'timedOut', ms: 20_000, saidLost: false })
})

test.each([
  ['the request gets no answer', hanging],
  ['the server breaks', failing(500, 'server_error')],
])('when %s and it never arrived, the car is not blamed and nothing is sent again', async (_case, post) => {
  const { outcome, saidLost, posts } = await run({ posts: [post], settles: [hanging, settledAs('request_expired')] })
  expect([outcome, saidLost, posts.length]).toEqual(['notSent', true, 1])
})

test.each([
  ['acked', 'acked'],
  ['failed', 'timedOut'],
])('when only the answer is lost, the same key finds the command, which has %s', async (state, expected) => {
  const server = { posts: [hanging, answering('sent')], settles: [accepted], polls: [answering(state)] }
  const { outcome, posts } = await run(server)
  expect([outcome, posts]).toEqual([expected, [posts[0], posts[0]]])
})

test('when the signal dies during the wait, that is said, and the outcome is found once it is back', async () => {
  const polls = [stillSent, ...Array(6).fill(hanging), answering('acked')]
  expect(await run({ polls })).toMatchObject({ outcome: 'acked', saidLost: true, posts: [{}] })
})

test('a refusal is passed on, also when its answer was lost', async () => {
  expect((await run({ posts: [failing(409, 'too_far')] })).outcome).toBe('refused: too_far')
  expect((await run({ posts: [hanging], settles: [settledAs('too_far')] })).outcome).toBe('refused: too_far')
})
