import AsyncStorage from '@react-native-async-storage/async-storage'
import { call } from '@/services/api'
import { ApiError } from '@/services/apiError'
import { paymentState, resumePayment, showChallenge, startPayment } from '@/services/payment'
import { endSession } from '@/services/session'

jest.mock('@/services/api', () => ({ call: jest.fn() }))
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))

const failWith = (status, code) => () => Promise.reject(new ApiError(status, { code, message: code }))
const noAnswer = failWith(null, 'unreachable')
const paid = async () => ({ bookingId: 'booked' })
const stored = async () => JSON.parse(await AsyncStorage.getItem('payment-under-way'))

beforeEach(async () => {
  jest.useFakeTimers()
  call.mockReset()
  await endSession()
})

afterEach(() => jest.useRealTimers())

test('the key is on the phone before the request leaves, and gone after its outcome', async () => {
  let atSending
  const outcome = await startPayment('booking', async () => {
    atSending = await stored()
    return paid()
  })

  expect(atSending).toEqual({ purpose: 'booking', key: outcome.payment.key, validUntil: expect.any(String) })
  expect(await stored()).toBeNull()
})

test('nothing is sent when the key cannot be stored', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'))
  const send = jest.fn(paid)

  expect(await startPayment('booking', send)).toMatchObject({ step: 'refused', refusal: { code: 'not_stored' } })
  expect(send).not.toHaveBeenCalled()
})

test.each([
  [null, 'unreachable'],
  [409, 'in_progress'],
  [500, 'internal'],
])('after %p %s the outcome is looked up, and no other payment can start', async (status, code) => {
  call
    .mockImplementationOnce(noAnswer)
    .mockResolvedValueOnce({ state: 'running' })
    .mockResolvedValue({ state: 'succeeded', bookingId: 'booked' })
  const outcome = startPayment('booking', failWith(status, code))
  await jest.advanceTimersByTimeAsync(500)
  expect(await startPayment('booking', paid)).toBeNull()

  await jest.advanceTimersByTimeAsync(2000)
  expect(await outcome).toMatchObject({ step: 'paid', bookingId: 'booked' })
})

test('a request that has not arrived is given up only once the server would refuse it', async () => {
  call.mockImplementation(failWith(404, 'not_found'))
  const outcome = startPayment('booking', noAnswer)
  await jest.advanceTimersByTimeAsync(45_000)
  expect(paymentState.get().step).toBe('checking')

  await jest.advanceTimersByTimeAsync(10_000)
  expect(await outcome).toMatchObject({ step: 'refused', refusal: { code: 'request_expired' } })
})

test("a challenge that was closed stays closed, and the bank's second page opens", async () => {
  call.mockResolvedValue({ state: 'challenge', challengeUrl: 'hold' })
  void startPayment('booking', async () => ({ challengeUrl: 'hold' }))
  await jest.advanceTimersByTimeAsync(100)
  showChallenge(false)
  await jest.advanceTimersByTimeAsync(10_000)
  expect(paymentState.get()).toMatchObject({ url: 'hold', open: false })

  call.mockResolvedValue({ state: 'challenge', challengeUrl: 'charge' })
  await jest.advanceTimersByTimeAsync(5000)
  expect(paymentState.get()).toMatchObject({ url: 'charge', open: true })
})

test('signing out ends the watch, and leaves nothing for the next account', async () => {
  call.mockImplementation(noAnswer)
  const outcome = startPayment('booking', noAnswer)
  await jest.advanceTimersByTimeAsync(100)
  await endSession()
  await jest.advanceTimersByTimeAsync(5000)

  expect(await outcome).toBeNull()
  expect(await resumePayment()).toBeNull()
})
