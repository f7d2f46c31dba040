import { act, render, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import Toasts from '@/components/Toasts'

jest.mock(
  'react-native-toast-message',
  () => (props) => require('react').createElement('Toast', { testID: 'toast', ...props }),
)
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ top: 0 }) }))
jest.mock('@/components/Icon', () => () => null)

test('a toast slides in only while the phone allows motion', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true)
  const listening = jest.spyOn(AccessibilityInfo, 'addEventListener').mockReturnValue({ remove: jest.fn() })
  render(<Toasts />)

  await act(async () => {})
  expect(screen.getByTestId('toast').props.animationConfig).toEqual({ type: 'timing', duration: 0 })

  const [, changeSetting] = listening.mock.calls.find(([event]) => event === 'reduceMotionChanged')
  act(() => changeSetting(false))
  expect(screen.getByTestId('toast').props.animationConfig).toBeUndefined()
})
