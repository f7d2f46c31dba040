import { act, render } from '@testing-library/react-native'
import { View } from 'react-native'
import Notice from '@/components/Notice'
import RevealArea from '@/components/RevealArea'
import { keyboard, keychain } from './support/phone'

describe('the install id', () => {
  const startApp = () => {
    let modules
    jest.isolateModules(() => {
      modules = { ...require('@/services/install'), ...require('@/services/session') }
    })
    return modules
  }

  test('is made once, and outlasts a sign-out and a restart', async () => {
    const { getInstallId, endSession } = startApp()
    const [first, second] = await Promise.all([getInstallId(), getInstallId()])
    await endSession()

    expect(first).toMatch(/^[\w-]{20,64}$/)
    expect([second, await startApp().getInstallId()]).toEqual([first, first])
  })

  test('is left out on a phone whose keystore fails', async () => {
    jest.spyOn(keychain, 'getValueWithKeyAsync').mockRejectedValueOnce(new Error('No key'))
    jest.spyOn(keychain, 'setValueWithKeyAsync').mockRejectedValueOnce(new Error('No key'))

    expect(await startApp().getInstallId()).toBeUndefined()
  })
})

describe('a warning at 600 to 660, on a page that shows 100 to 700 and is scrolled by 50', () => {
  const at = (top, height) => (answer) => answer(0, top, 390, height)

  const scrollsAfter = async (first, then) => {
    const scrollTo = jest.fn()
    const scroll = { current: { scrollTo, getNativeScrollRef: () => ({ measureInWindow: at(100, 600) }) } }
    View.prototype.measureInWindow.mockImplementation(function (answer) {
      return (this.props.role ? at(600, 60) : at(50, 0))(answer)
    })
    const page = (message) => (
      <RevealArea scroll={scroll} underKeyboard>
        <Notice tone="warning" message={message} />
      </RevealArea>
    )
    render(page(first)).rerender(page(then))
    await act(() => new Promise((resolve) => setTimeout(resolve, 50)))
    return scrollTo.mock.calls.map(([{ y }]) => y)
  }

  beforeEach(() => keyboard.show(300))

  test('is scrolled clear of the keyboard when it appears', async () => {
    expect(await scrollsAfter(null, 'Too far')).toEqual([320])
  })

  test('moves nothing when it was there from the start, however its text changes', async () => {
    expect(await scrollsAfter('200 m away', '190 m away')).toEqual([])
  })
})
