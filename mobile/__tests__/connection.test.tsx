import { NavigationContainer } from '@react-navigation/native'
import { MINUTE_MS, SECOND_MS } from '@rental/rules'
import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Linking, Platform, Text } from 'react-native'
import ScreenFrame from '@/navigation/ScreenFrame'
import { watchConnection } from '@/services/connection'
import { InApp } from './support/InApp'
import { connection } from './support/phone'

jest.useFakeTimers()

const answerWith = (headers) =>
  (connection.answer = jest.fn(async () => ({ status: 200, headers: Object.fromEntries(headers) })))
const TIME = ['X-Server-Time', '2031-03-04T12:00:00.000Z']
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))

const isOnlineOn = async (network) => {
  connection.change({ connected: true, validated: true, ...network })
  await pass(0)
  return onlineManager.isOnline()
}

beforeAll(watchConnection)

test('a network that Android has not validated is online if our server answers, and nobody else is asked', async () => {
  answerWith([TIME])
  await pass(0)
  expect(await isOnlineOn({ connected: false })).toBe(false)

  expect(await isOnlineOn({ validated: false })).toBe(true)
  expect(new Set(connection.answer.mock.calls.map(([{ url }]) => url))).toEqual(
    new Set(['https://api.example.test/health']),
  )
})

test('a Wi-Fi login page is offline, until our server answers', async () => {
  answerWith([])
  expect(await isOnlineOn({})).toBe(false)

  answerWith([TIME])
  await pass(2 * SECOND_MS)
  expect(onlineManager.isOnline()).toBe(true)
})

test('a connection that has died unnoticed is found out', async () => {
  answerWith([TIME])
  await isOnlineOn({})
  connection.answer = () => new Promise(() => {})

  await pass(MINUTE_MS + 15 * SECOND_MS)
  expect(onlineManager.isOnline()).toBe(false)
})

test('an app below the minimum says Update, and leaves the screen in use', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  answerWith([TIME, ['X-Min-App-Version', '1.9.0']])
  await isOnlineOn({})
  render(
    <NavigationContainer>
      <ScreenFrame name="Drive" hasHeader>
        <Text>Unlock</Text>
      </ScreenFrame>
    </NavigationContainer>,
    { wrapper: InApp },
  )
  expect(screen.queryByText('Update')).toBeNull()

  answerWith([TIME, ['X-Min-App-Version', '1.10.0']])
  await isOnlineOn({})
  fireEvent.press(screen.getByText('Update'))

  expect(screen.getByText('Unlock')).toBeVisible()
  expect(open).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/app/id1'
      : 'https://play.google.com/store/apps/details?id=gy.example.rental',
  )
})
