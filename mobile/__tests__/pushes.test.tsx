import { network, respond } from './support/nativeNetwork'
import { onlineManager } from '@tanstack/react-query'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { usePushes } from '@/queries/pushes'
import { openScreen } from '@/services/navigationRef'
import { credentials } from '@/services/session'

jest.mock('@/services/navigationRef', () => ({ openScreen: jest.fn() }))
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: () => {} })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
}))

const GRANTED = { status: 'granted', granted: true, canAskAgain: true }
// What Android 13 answers before it has ever asked.
const NEVER_ASKED = { status: 'denied', granted: false, canAskAgain: true }
const TOKEN = 'ExponentPushToken[phone]'

const signedInAs = (status) => renderHook((user) => usePushes(user), { initialProps: { id: 'renter', status } })

const registered = () =>
  network.requests.filter(({ url }) => url.endsWith('/me/push-tokens')).map(({ body }) => JSON.parse(body.string).token)

const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)))

const tapOn = (data) => ({ notification: { request: { content: { data } } } })

beforeEach(() => {
  jest.clearAllMocks()
  network.requests = []
  network.answer = (request) => respond(request, 204, '')
  onlineManager.setOnline(true)
  credentials.set({ token: 'token', userId: 'renter' })
  Notifications.getPermissionsAsync.mockResolvedValue(NEVER_ASKED)
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED)
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: TOKEN })
  Notifications.getLastNotificationResponse.mockReturnValue(null)
})

describe('push registration', () => {
  test('asks for permission once the documents are in, and not before', async () => {
    const { rerender } = signedInAs('draft')
    await settle()
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()

    rerender({ id: 'renter', status: 'pending' })
    await waitFor(() => expect(registered()).toEqual([TOKEN]))
  })

  test('does not ask again after a refusal, however often the phone reconnects', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(NEVER_ASKED)
    signedInAs('approved')
    for (const online of [false, true]) {
      await settle()
      act(() => onlineManager.setOnline(online))
    }
    await settle()

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1)
    expect(registered()).toEqual([])
  })

  test('a token request that never returns holds nothing up, and is made again with the next signal', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED)
    Notifications.getExpoPushTokenAsync.mockReturnValueOnce(new Promise(() => {}))
    signedInAs('approved')
    await settle()
    expect(Notifications.addNotificationResponseReceivedListener).toHaveBeenCalled()
    expect(registered()).toEqual([])

    act(() => onlineManager.setOnline(false))
    act(() => onlineManager.setOnline(true))
    await waitFor(() => expect(registered()).toEqual([TOKEN]))
  })

  test('a token that comes after sign-out is not sent', async () => {
    let answer
    Notifications.getExpoPushTokenAsync.mockReturnValue(new Promise((resolve) => (answer = resolve)))
    const { unmount } = signedInAs('approved')
    await settle()
    unmount()
    answer({ data: TOKEN })
    await settle()

    expect(registered()).toEqual([])
  })
})

describe('a tap on a push', () => {
  test('opens its booking once, when it started the app', async () => {
    Notifications.getLastNotificationResponse.mockReturnValue(tapOn({ bookingId: 'booking-1' }))
    signedInAs('approved')
    await settle()

    expect(openScreen.mock.calls).toEqual([['BookingDetail', { bookingId: 'booking-1' }]])
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()
  })

  test('opens its booking while the app runs, and nothing when it names none', async () => {
    signedInAs('approved')
    await settle()
    const [[onResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls
    onResponse(tapOn(undefined))
    onResponse(tapOn({ bookingId: 'booking-2' }))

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
    Notifications.getLastNotificationResponse.mockReturnValue({ ...tapOn({ bookingId: 'late' }), actionIdentifier })
    signedInAs('approved')
    for (let turn = 0; turn < 20; turn += 1) {
      await settle()
    }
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
