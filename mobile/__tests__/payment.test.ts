import AsyncStorage from '@react-native-async-storage/async-storage'
import { call } from '@/services/api'
import { ApiError } from '@/services/apiError'
import { closeChallenge, dismissOutcomes, payments, resumePayments, startPayment } from '@/services/payment'
import { endSession } from '@/services/session'
import { storage } from './support/phone'

jest.mock('@/services/api', () => ({ call: jest.fn() }))

const STORAGE_KEY = 'payment-under-way'
const AXIO = { purpose: 'booking', subject: 'axio', name: 'Toyota Axio' }
const FIT = { purpose: 'booking', subject: 'fit', name: 'Honda Fit' }
const AT_BANK = { state: 'challenge', challengeUrl: 'price' }
const SUCCEEDED = { state: 'succeeded', bookingId: 'booked' }

const failWith = (status, code, more) => () => Promise.reject(new ApiError(status, { code, message: code, ...more }))
const noAnswer = failWith(null, 'unreachable')
const notFound = failWith(404, 'not_found')
const paid = async () => ({ bookingId: 'booked' })
const after = (ms, answer) => () => new Promise((resolve) => setTimeout(resolve, ms)).then(answer)
const stored = async () => JSON.parse(await AsyncStorage.getItem(STORAGE_KEY))
const pass = (ms) => jest.advanceTimersByTimeAsync(ms)
const steps = () => payments.get().map(({ payment, step }) => `${payment.subject} ${step}`)

const openAndCloseBank = async () => {
  void startPayment(AXIO, async () => ({ challengeUrl: 'price' }))
  await pass(300)
  closeChallenge(payments.get()[0].payment.key)
}

const restartWith = async (saved) => {
  await endSession()
  await pass(2000)
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(saved))
  await resumePayments(() => {})
}

beforeEach(async () => {
  jest.useFakeTimers()
  call.mockReset()
  await endSession()
})

afterEach(() => jest.useRealTimers())

test('the key is on the phone before the request leaves, and the outcome until it has been seen', async () => {
  let atSending
  const { payment } = await startPayment(AXIO, async () => {
    atSending = await stored()
    return paid()
  })
  expect(atSending).toEqual([
    { step: 'sending', payment: { ...AXIO, key: payment.key, validUntil: expect.any(String) } },
  ])

  await restartWith(await stored())
  expect(steps()).toEqual(['axio paid'])
  dismissOutcomes(({ bookingId }) => bookingId === 'booked')
  expect(await stored()).toEqual([])
})

test('a payment that the previous release left under way is looked up', async () => {
  call.mockResolvedValue(SUCCEEDED)
  await restartWith({ purpose: 'booking', key: 'old', validUntil: '2027-01-12T13:00:45.000Z' })

  expect(payments.get()).toMatchObject([
    { step: 'paid', payment: { key: 'old', bookingId: 'booked', name: 'Your last payment' } },
  ])
})

test('nothing is sent when the key cannot be stored', async () => {
  storage.failsOnce = true
  const send = jest.fn(paid)

  expect(await startPayment(AXIO, send)).toMatchObject({ step: 'refused', refusal: { code: 'not_stored' } })
  expect(send).not.toHaveBeenCalled()
})

test.each([
  [null, 'unreachable'],
  [409, 'in_progress'],
  [500, 'internal'],
])('after %p %s the outcome is looked up, and no other payment can start', async (status, code) => {
  call.mockImplementationOnce(noAnswer).mockResolvedValueOnce({ state: 'running' }).mockResolvedValue(SUCCEEDED)
  const outcome = startPayment(AXIO, failWith(status, code))
  await pass(500)
  expect(await startPayment(FIT, paid)).toBeNull()

  await pass(2000)
  expect(await outcome).toMatchObject({ step: 'paid', bookingId: 'booked' })
})

test("another phone's payment is a refusal, and the next payment leaves that outcome to be seen", async () => {
  await startPayment(AXIO, failWith(409, 'in_progress', { otherPayment: true }))
  await startPayment(FIT, paid)
  expect(steps()).toEqual(['axio refused', 'fit paid'])
})

test('a request that has not arrived is sent again while it is valid, and then given up', async () => {
  call.mockImplementation(notFound)
  const send = jest.fn(noAnswer)
  const outcome = startPayment(AXIO, send)
  await pass(45_000)
  expect(steps()).toEqual(['axio checking'])
  expect(send.mock.calls[1]).toEqual(send.mock.calls[0])

  send.mockClear()
  await pass(10_000)
  expect(await outcome).toMatchObject({ step: 'refused', refusal: { code: 'request_expired' } })
  expect(send).not.toHaveBeenCalled()
})

test('a "not arrived" that is itself a minute late proves nothing', async () => {
  call.mockImplementationOnce(after(60_000, notFound)).mockResolvedValue(SUCCEEDED)
  void startPayment(AXIO, noAnswer)
  await pass(65_000)
  expect(steps()).toEqual(['axio paid'])
})

test("once the bank's page is closed, only an answer asked for since says that the bank still waits", async () => {
  call.mockImplementationOnce(after(500, () => AT_BANK)).mockImplementation(after(5000, () => AT_BANK))
  await openAndCloseBank()
  await pass(3000)
  expect(steps()).toEqual(['axio checking'])

  await pass(4000)
  expect(steps()).toEqual(['axio unapproved'])
  call.mockImplementation(noAnswer)
  await pass(10_000)
  expect(steps()).toEqual(['axio checking'])
})

test("a challenge that was closed stays closed, and the bank's second page opens", async () => {
  call.mockResolvedValue(AT_BANK)
  await openAndCloseBank()
  await pass(10_000)
  expect(steps()).toEqual(['axio unapproved'])

  call.mockResolvedValueOnce({ state: 'running' }).mockResolvedValue({ state: 'challenge', challengeUrl: 'hold' })
  await pass(5000)
  expect(payments.get()).toMatchObject([{ step: 'challenge', url: 'hold', firstUrl: 'price' }])
})

test.each([
  [{ state: 'refused', refusal: { code: 'claim_lapsed' } }, ['fit paid']],
  [SUCCEEDED, ['axio paid', 'fit paid']],
])('a payment left at the bank and replaced is told only if it was paid: %j', async (attempt, told) => {
  call.mockResolvedValue(AT_BANK)
  await openAndCloseBank()
  await pass(3000)
  await startPayment(FIT, paid)
  call.mockResolvedValue(attempt)
  await pass(3000)

  expect(steps()).toEqual(told)
})

test('signing out ends the watch, and leaves nothing for the next account', async () => {
  call.mockImplementation(noAnswer)
  const outcome = startPayment(AXIO, noAnswer)
  await pass(100)
  await endSession()
  await pass(5000)

  expect([await outcome, await stored(), payments.get()]).toEqual([null, null, []])
})
