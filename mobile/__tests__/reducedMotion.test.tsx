import './support/phone/reduceMotion'
import { render, screen } from '@testing-library/react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import Toasts from '@/components/Toasts'
import { ENTRANCES } from '@/config/motion'
import { AT_REST, framesOf, howTheMapMoves } from './support/motions'

jest.useFakeTimers()

test.each(Object.keys(ENTRANCES))('the %s entrance is at rest from its first frame', (motion) => {
  expect(framesOf(motion)).toEqual([AT_REST, AT_REST, AT_REST])
})

test('the map jumps', () => {
  expect(howTheMapMoves()).toEqual(['setCamera'])
})

test('a toast does not slide', () => {
  render(<Toasts />, { wrapper: SafeAreaProvider })
  expect(screen.UNSAFE_getByType(Toast).props.animationConfig).toEqual({ type: 'timing', duration: 0 })
})
