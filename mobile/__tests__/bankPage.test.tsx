import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Linking, Modal } from 'react-native'
import BankCheck from '@/screens/booking/payment/BankCheck'
import { InApp } from './support/InApp'
import { webView as webViewModule } from './support/phone'

const onClose = jest.fn()

const webView = () => screen.UNSAFE_getByType('RNCWebView').props

const navigate = (url) =>
  act(async () => webView().onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 1 } }))

beforeEach(() => {
  jest.clearAllMocks()
  // Both systems deny any scheme that the app has not declared, though they would open it.
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false)
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  render(<BankCheck url="https://api.example.test/challenge" again={false} onClose={onClose} />, { wrapper: InApp })
})

test.each([
  ['https://acs.bank.test/challenge', true, []],
  ['about:srcdoc', true, []],
  ['data:text/html,<form></form>', true, []],
  ['blob:https://acs.bank.test/1', true, []],
  ['mybank://approve?id=1', false, ['mybank://approve?id=1']],
  ['intent://approve?id=1#Intent;package=test.bank;scheme=mybank;end', false, ['mybank://approve?id=1']],
  ['file:///photos/id.jpg', false, []],
  ['intent:///photos/id.jpg#Intent;scheme=file;end', false, []],
])('%s loads in the page: %p, and opens %j', async (url, loads, opened) => {
  await navigate(url)
  expect(webViewModule.shouldStartLoadWithLockIdentifier.mock.calls).toEqual([[loads, 1]])
  expect(Linking.openURL.mock.calls.flat()).toEqual(opened)
})

test('the page is asked for without the sandbox that a browser needs', () => {
  expect(webView().newSource.headers).toEqual([{ name: 'X-Bank-View', value: '1' }])
})

test("a missing bank's app is said, and the page stays", async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'))
  await act(async () => webView().onOpenWindow({ nativeEvent: { targetUrl: 'mybank://approve' } }))

  expect(screen.getByText(/could not open your bank's app/)).toBeTruthy()
  expect(webView()).toMatchObject({ cacheEnabled: false, saveFormDataDisabled: true, messagingEnabled: false })
})

test('a page that does not load can be loaded again', () => {
  const failure = { nativeEvent: { code: -2 }, persist: () => {}, isDefaultPrevented: () => false }
  act(() => webView().onLoadingError(failure))
  expect(screen.UNSAFE_queryByType('RNCWebView')).toBeNull()

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))
  expect(screen.UNSAFE_queryByType('RNCWebView')).not.toBeNull()
})

test("Android's Back closes the page", () => {
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose())
  expect(onClose).toHaveBeenCalledTimes(1)
})
