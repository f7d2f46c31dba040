import { network, respond } from './support/nativeNetwork'
import { onlineManager } from '@tanstack/react-query'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import { usePushes } from '@/queries/pushes'
import { openScreen } from '@/services/navigationRef'
import { credentials } from '@/services/session'
import { connection, notifications } from './support/phone'

jest.mock('@/services/navigationRef', () => ({ openScreen: jest.fn() }))

const TOKEN = notifications.token

const signedInAs = (status) => renderHook((user) => usePushes(user), { initialProps: { id: 'renter', status } })

const registered = () =>
  network.requests.filter(({ url }) => url.endsWith('/me/push-tokens')).map(({ body }) => JSON.parse(body.string).token)

const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)))

beforeEach(() => {
  jest.clearAllMocks()
  network.requests = []
  network.answer = (request) => respond(request, 204, '')
  onlineManager.setOnline(true)
  credentials.set({ token: 'token', userId: 'renter' })
  notifications.reset()
  connection.answer = jest.fn(async () => notifications.relay.answer)
})

describe('push registration', () => {
  test('asks for permission once the documents are in, and not before', async () => {
    const { rerender } = signedInAs('draft')
    await settle()
    expect(notifications.prompts).toBe(0)

    rerender({ id: 'renter', status: 'pending' })
    await waitFor(() => expect(registered()).toEqual([TOKEN]))
  })

  test('does not ask again after a refusal, however often the phone reconnects', async () => {
    notifications.answer = 'denied'
    signedInAs('approved')
    for (const online of [false, true]) {
      await settle()
      act(() => onlineManager.setOnline(online))
    }
    await settle()

    expect(notifications.prompts).toBe(1)
    expect(registered()).toEqual([])
  })

  test('a token request that never returns holds nothing up, and is made again with the next signal', async () => {
    notifications.status = 'granted'
    connection.answer.mockReturnValueOnce(new Promise(() => {}))
    signedInAs('approved')
    await settle()
    notifications.tap({ bookingId: 'booking-1' })
    expect(openScreen).toHaveBeenCalledTimes(1)
    expect(registered()).toEqual([])

    act(() => onlineManager.setOnline(false))
    act(() => onlineManager.setOnline(true))
    await waitFor(() => expect(registered()).toEqual([TOKEN]))
  })

  test('a token that comes after sign-out is not sent', async () => {
    let answer
    connection.answer.mockReturnValue(new Promise((resolve) => (answer = resolve)))
    const { unmount } = signedInAs('approved')
    await settle()
    unmount()
    answer(notifications.relay.answer)
    await settle()

    expect(registered()).toEqual([])
  })
})

describe('a tap on a push', () => {
  test('opens its booking once, when it started the app', async () => {
    notifications.tap({ bookingId: 'booking-1' })
    signedInAs('approved')
    await settle()

    expect(openScreen.mock.calls).toEqual([['BookingDetail', { bookingId: 'booking-1' }]])
    expect(notifications.lastTap).toBeNull()
  })

  test('opens its booking while the app runs, and nothing when it names none', async () => {
    signedInAs('approved')
    await settle()
    notifications.tap(undefined)
    notifications.tap({ bookingId: 'booking-2' })

    expect(openScreen.mock.calls).toEqual([['BookingDetail', { bookingId: 'booking-2' }]])
  })
})

describe('the push before the no-show deadline', () => {
  const minutesOn = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString()
  const terms = { rates: { hourlyRate: 2000, dailyRate: 12_000 }, plan: { pricePerDay: 1000 }, extras: [] }

  /** Answers by how many minutes each change that was sent would move the start. */
  const tap = async (actionIdentifier, startAt) => {
    const booking = { id: 'late', carId: 'axio', status: 'confirmed', startAt, endAt: minutesOn(600), terms }
    network.answer = (request) =>
      respond(request, 200, JSON.stringify({ ...booking, car: { model: 'Axio' }, quotedTotal: 14_820, timesLate: 0 }))
    notifications.tap({ bookingId: 'late' }, actionIdentifier)
    const { unmount } = signedInAs('approved')
    for (let turn = 0; turn < 20; turn += 1) {
      await settle()
    }
    unmount()
    return network.requests
      .filter(({ url }) => url.endsWith('/bookings/late/change'))
      .map(({ body }) => (Date.parse(JSON.parse(body.string).startAt) - Date.parse(startAt)) / 60_000)
  }

  test('moves the start by an hour from its button', async () => {
    expect(await tap('running_late', minutesOn(-10))).toEqual([60])
    expect(openScreen.mock.calls).toEqual([['BookingDetail', { bookingId: 'late' }]])
  })

  test('moves nothing on a plain tap, or once the start has been moved', async () => {
    expect(await tap('expo.modules.notifications.actions.DEFAULT', minutesOn(-10))).toEqual([])
    expect(await tap('running_late', minutesOn(50))).toEqual([])
  })
})
