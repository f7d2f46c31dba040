import { QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native'
import DamageOutline from '@/components/DamageOutline'
import { useCarCommand } from '@/screens/rental/useCarCommand'
import { call } from '@/services/api'
import { sendCarCommand } from '@/services/carCommand'
import { queryClient } from '@/services/queryClient'
import * as phone from './support/phone'

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }))
jest.mock('@/services/api', () => ({ call: jest.fn(() => new Promise(() => {})) }))
jest.mock('@/services/carCommand', () => ({ sendCarCommand: jest.fn() }))

const HERE = { lat: 6.8, lng: -58.16, accuracyM: 8 }
const WAITING = { id: 'booking', status: 'confirmed', carState: { locked: true } }
const OPEN = { ...WAITING, status: 'active', carState: { locked: false } }

const sendFromHook = async (booking, action, outcome) => {
  sendCarCommand.mockResolvedValue(outcome)
  const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  const hook = renderHook(useCarCommand, { initialProps: booking, wrapper })
  await act(() => hook.result.current.send(action, HERE))
  return hook
}

const haptics = () => phone.haptics.notificationAsync.mock.calls.flat()

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
})

afterEach(() => queryClient.clear())

test('an ack vibrates the phone', async () => {
  await sendFromHook(WAITING, 'unlock', 'acked')
  expect(haptics()).toEqual(['success'])
})

test('a time-out vibrates the phone, and so does the late ack that the booking then shows', async () => {
  const { result, rerender } = await sendFromHook(WAITING, 'unlock', 'timedOut')
  expect(result.current.failed).toBe(true)

  rerender(OPEN)
  expect(result.current.failed).toBe(false)
  expect(haptics()).toEqual(['error', 'success'])
})

test('a car that was already locked does not count as having answered the final lock', async () => {
  const { result } = await sendFromHook(
    { ...OPEN, checkedOutAt: '2027-01-12T15:00:00Z', carState: { locked: true } },
    'lock',
    'timedOut',
  )
  expect(result.current.attempt.state).toBe('timedOut')
})

test('an ack that did not complete the rental gives the button back', async () => {
  const returning = { ...OPEN, checkedOutAt: '2027-01-12T15:00:00Z' }
  call.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100, returning)))
  const { result } = await sendFromHook(returning, 'lock', 'acked')
  await act(() => jest.advanceTimersByTimeAsync(500))
  expect(result.current.attempt).toBeUndefined()
})

test('a touch on the outline becomes a spot, and one that ends off it is ignored', () => {
  const onPick = jest.fn()
  render(<DamageOutline damages={[]} earlier={[]} onPick={onPick} />)
  const car = screen.getByRole('img')
  fireEvent(car, 'layout', { nativeEvent: { layout: { width: 200, height: 400 } } })
  fireEvent(car, 'responderRelease', { preventDefault() {}, nativeEvent: { locationX: 50, locationY: 300 } })
  fireEvent(car, 'responderRelease', { preventDefault() {}, nativeEvent: { locationX: 230, locationY: 300 } })
  expect(onPick.mock.calls).toEqual([[{ x: 0.25, y: 0.75 }]])
})
