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

/** Runs one command on a fake clock. The last of `polls` answers every further poll. */
const run = async ({ post = async () => inState('sent'), polls = [] }) => {
  call
    .mockReset()
    .mockImplementation((endpoint, input) =>
      endpoint === api.sendCommand ? post(input) : (polls.length > 1 ? polls.shift() : polls[0])(input),
    )
  const began = Date.now()
  const ended = sendCarCommand(REQUEST)
    .catch((error) => `refused: ${error.code}`)
    .then((outcome) => ({ outcome, ms: Date.now() - began }))
  await jest.runAllTimersAsync()
  return {
    ...(await ended),
    posts: call.mock.calls.filter(([endpoint]) => endpoint === api.sendCommand).map(([, { body }]) => body),
  }
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T15:00:00Z') }))

test('an ack ends the wait at once, also after a poll was lost', async () => {
  expect(await run({ polls: [failing(null), async () => inState('acked')] })).toEqual({
    outcome: 'acked',
    ms: 250,
    posts: [{ ...REQUEST, validUntil: '2027-01-12T15:00:10.000Z' }],
  })
})

test('a car is given 20 seconds, even by a server that never fails the command', async () => {
  expect(await run({ polls: [stillSent] })).toMatchObject({ outcome: 'timedOut', ms: 20_000 })
})

test.each([
  ['the request gets no answer', { post: hanging }],
  ['the server breaks', { post: failing(500, 'server_error') }],
  ['the signal dies during the wait', { polls: [stillSent, hanging] }],
])('when %s, the car is not blamed and nothing is sent again', async (_case, server) => {
  const { outcome, posts } = await run(server)
  expect([outcome, posts.length]).toEqual(['connectionLost', 1])
})

test('a refusal is passed on', async () => {
  expect((await run({ post: failing(409, 'too_far') })).outcome).toBe('refused: too_far')
})
