import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Dimensions, Platform, Text } from 'react-native'
import { useKeyboardContext } from 'react-native-keyboard-controller'
import { getAnimatedStyle } from 'react-native-reanimated'
import Dialog from '@/components/Dialog'
import List from '@/components/List'
import Screen from '@/components/Screen'
import { KeyboardAvoidingView, keyboardHeight, KeyboardStickyView } from '@/device/keyboard'
import BankCheck from '@/screens/booking/payment/BankCheck'
import { InApp } from './support/InApp'
import { keyboard } from './support/phone'

jest.useFakeTimers()

const HEIGHT = 300
const HOME_BAR = 34

const settle = () => act(() => jest.advanceTimersByTimeAsync(100))

const nativeViewOf = (component) => screen.UNSAFE_getByType(component).findByType('View')

// The native view reports to the UI thread, which jest lacks, so the values that it would set are set here.
const showOverKeyboard = async (element) => {
  const seen = jest.fn(() => null)
  const Reader = () => seen(useKeyboardContext().reanimated)
  render(<Reader />, { wrapper: InApp })
  const [[{ height, progress }]] = seen.mock.calls
  height.set(-HEIGHT)
  progress.set(1)
  screen.rerender(element)
  await settle()
}

const roomMade = async () => {
  const layout = { x: 0, y: 0, ...Dimensions.get('window') }
  fireEvent(nativeViewOf(KeyboardAvoidingView), 'layout', { nativeEvent: { layout } })
  await settle()
  return getAnimatedStyle(nativeViewOf(KeyboardAvoidingView)).paddingBottom
}

test("a screen's main action rides on the keyboard, with no gap for the home bar", async () => {
  await showOverKeyboard(<Screen footer={<Text>Save</Text>} />)

  expect(getAnimatedStyle(nativeViewOf(KeyboardStickyView))).toMatchObject({
    paddingBottom: HOME_BAR,
    transform: [{ translateY: HOME_BAR - HEIGHT }],
  })
})

test('a dialog stays above the keyboard', async () => {
  await showOverKeyboard(<Dialog title="Reject" />)
  expect(await roomMade()).toBe(HEIGHT)
})

test("the bank's page ends at the keyboard on Android, and is left to make its own room on iOS", async () => {
  await showOverKeyboard(<BankCheck url="https://api.example.test/challenge" />)
  expect(await roomMade()).toBe(Platform.OS === 'android' ? HEIGHT : undefined)
})

test('dragging a list puts the keyboard away', async () => {
  await showOverKeyboard(<List items={[]} />)
  expect(screen.UNSAFE_getByType('RCTScrollView').props.keyboardDismissMode).toBe('on-drag')
})

test('what is scrolled into sight allows for the keyboard only while it is up', () => {
  keyboard.show(HEIGHT)
  expect(keyboardHeight()).toBe(HEIGHT)
  keyboard.hide()
  expect(keyboardHeight()).toBe(0)
})
