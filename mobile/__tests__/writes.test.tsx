import { dropConnection, network, respond, turnAway } from './support/nativeNetwork'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { api } from '@rental/contract'
import { MINUTE_MS, SECOND_MS } from '@rental/rules'
import { act, renderHook } from '@testing-library/react-native'
import Toast from 'react-native-toast-message'
import { useWrite } from '@/hooks/useWrite'
import { credentials, endSession } from '@/services/session'
import { leaveWrites, writeNotices } from '@/services/writeNotices'
import { resumeWrites, write } from '@/services/writes'

const NAME = 'Set your new password'
const REFUSAL = { code: 'wrong_state', message: 'Not now.' }

const setPassword = (newPassword = 'a secret') => write(api.changePassword, { body: { newPassword }, name: NAME })
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))
const keysSent = () => [...new Set(network.requests.map(({ headers }) => headers['idempotency-key']))]
const answering = (status, body) => (request) => respond(request, status, body ?? '')

const watch = (promise) => {
  const watched = { outcome: 'not known' }
  promise.then(
    () => (watched.outcome = 'done'),
    (error) => (watched.outcome = error.code),
  )
  return watched
}

beforeEach(async () => {
  jest.useFakeTimers()
  jest.spyOn(Toast, 'show').mockReset()
  credentials.set({ token: 'token', userId: 'one' })
  network.requests.length = 0
  network.answer = dropConnection
})

afterEach(async () => {
  await endSession()
  await pass(MINUTE_MS)
  jest.useRealTimers()
})

test.each([
  ['no answer', dropConnection],
  ["a proxy's error", answering(502, '<html>Bad gateway</html>')],
  ['a Wi-Fi login page', answering(200, '<html>Log in</html>')],
  ['a limit that names no wait', answering(429, { code: 'too_many', message: 'Wait.', unread: true })],
])(
  'after %s, a write is not known, is named, and is sent again under its key until it is done',
  async (_name, answer) => {
    network.answer = answer
    const watched = watch(setPassword())
    await pass(MINUTE_MS)
    expect(watched.outcome).toBe('not known')
    expect(writeNotices.get()).toEqual([{ key: keysSent()[0], name: NAME }])

    network.answer = answering(204)
    await pass(4 * SECOND_MS)

    expect([watched.outcome, keysSent().length, writeNotices.get()]).toEqual(['done', 1, []])
    expect(Toast.show.mock.calls).toMatchObject([[{ text1: `Done: ${NAME}` }]])
  },
)

test('a write that a busy server turns away waits its turn, and is unknown only once a try is lost', async () => {
  network.answer = turnAway
  const watched = watch(setPassword())
  await pass(40 * SECOND_MS)
  expect(network.requests).toHaveLength(4)
  expect(writeNotices.get()).toEqual([{ key: keysSent()[0], name: NAME, waitsItsTurn: true }])

  for (const answer of [dropConnection, turnAway]) {
    network.answer = answer
    await pass(20 * SECOND_MS)
    expect(writeNotices.get()).toEqual([{ key: keysSent()[0], name: NAME }])
  }
  network.answer = answering(204)
  await pass(20 * SECOND_MS)
  expect([watched.outcome, keysSent().length, writeNotices.get()]).toEqual(['done', 1, []])
})

test('a prompt refusal is not sent again, and the next try has a new key', async () => {
  network.answer = answering(409, REFUSAL)
  for (const tries of [1, 2]) {
    const watched = watch(setPassword())
    await pass(MINUTE_MS)
    expect([watched.outcome, network.requests.length, keysSent().length]).toEqual(['wrong_state', tries, tries])
  }
  expect(writeNotices.get()).toEqual([])
})

test('while a write is not known, the same one joins it and a changed one is not sent', async () => {
  const all = [setPassword(), setPassword(), setPassword('another')].map(watch)
  await pass(SECOND_MS)
  network.answer = answering(204)
  await pass(4 * SECOND_MS)

  expect(all.map(({ outcome }) => outcome)).toEqual(['done', 'done', 'in_progress'])
  expect(keysSent()).toHaveLength(1)
})

test.each([
  ['ten minutes with no signal', dropConnection, 10 * MINUTE_MS + SECOND_MS],
  ['three faults of the server', answering(500, { code: 'server_error', message: 'Sorry.' }), 5 * SECOND_MS],
])('after %s, a write is only asked about', async (_name, answer, ms) => {
  network.answer = answer
  const watched = watch(setPassword())
  await pass(ms)
  const [key] = keysSent()
  network.requests.length = 0
  network.answer = answering(200, { status: 409, refusal: { code: 'request_expired', message: 'Never came.' } })
  await pass(MINUTE_MS)

  expect(network.requests.map(({ url }) => url)).toEqual([`https://api.example.test/me/keys/${key}/settle`])
  expect(watched.outcome).toBe('request_expired')
})

test('a restarted app learns the outcome from the key, and has kept no password', async () => {
  watch(setPassword())
  await pass(SECOND_MS)
  const saved = await AsyncStorage.getItem('unanswered-writes')
  expect(JSON.parse(saved)).toEqual([{ key: keysSent()[0], name: NAME }])
  await endSession()
  await pass(MINUTE_MS)
  await AsyncStorage.setItem('unanswered-writes', saved)
  credentials.set({ token: 'token', userId: 'one' })

  network.answer = answering(200, { status: 409, refusal: REFUSAL })
  void resumeWrites()
  await pass(SECOND_MS)

  expect(writeNotices.get()).toMatchObject([{ name: NAME, refusal: { body: REFUSAL } }])
  expect(await AsyncStorage.getItem('unanswered-writes')).toBe('[]')
})

test("one account's write is never sent as the next account, or shown to it", async () => {
  const watched = watch(setPassword())
  await pass(SECOND_MS)
  await endSession()
  credentials.set({ token: 'other', userId: 'two' })
  network.requests.length = 0
  await pass(MINUTE_MS)

  expect([watched.outcome, network.requests, writeNotices.get()]).toEqual(['signed_out', [], []])
})

test.each([
  ['its form', () => {}, 'Not now.', []],
  ['a notice too, once its dialog or screen is left', leaveWrites, 'Not now.', [NAME]],
  ['a notice, once its form is gone', (unmount) => unmount(), undefined, [NAME]],
])('a late refusal is shown by %s', async (_name, leave, onScreen, notices) => {
  const { result, unmount } = await renderHook(() => useWrite(setPassword))
  await act(() => void result.current.run())
  await pass(SECOND_MS)
  expect(result.current.busy).toBe(true)
  await leave(unmount)
  network.answer = answering(409, REFUSAL)
  await pass(4 * SECOND_MS)

  expect([result.current.refusal, writeNotices.get().map(({ name }) => name)]).toEqual([onScreen, notices])
})
