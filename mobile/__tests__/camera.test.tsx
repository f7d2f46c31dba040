import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { Paths } from 'expo-file-system'
import { AppState, Linking, Modal } from 'react-native'
import Camera from '@/components/Camera'
import { camera } from './support/phone'

// The first render compiles much of React Native.
jest.setTimeout(120_000)

const SLOW = { timeout: 30_000 }

const view = () => screen.UNSAFE_getByType('ViewManagerAdapter_ExpoCamera').props
const pictures = () => Paths.cache.list().map(({ uri }) => uri)

const press = async (name) => {
  const control = await screen.findByRole('button', { name, disabled: false }, SLOW)
  await act(async () => fireEvent.press(control))
}

const open = async (onPhoto = jest.fn(async () => {})) => {
  render(
    <Camera
      shot={{ title: 'ID card', hint: 'Fit it in.', facing: 'back' }}
      why="To know who you are."
      onPhoto={onPhoto}
      onClose={() => screen.unmount()}
    />,
  )
  await act(async () => {})
  return onPhoto
}

beforeEach(() => {
  jest.clearAllMocks()
  camera.status = 'undetermined'
  Paths.cache.list().forEach((file) => file.delete())
})

describe('the camera on a phone', () => {
  test('hands over the shrunk photo that was accepted, and removes one that was retaken', async () => {
    const onPhoto = await open()
    for (const name of ['Take photo', 'Retake', 'Take photo', 'Use photo']) {
      await press(name)
    }

    expect(onPhoto.mock.calls).toEqual([pictures()])
  })

  test("Android's Back closes it, and deletes the photo that was not accepted", async () => {
    await open()
    await press('Take photo')
    await screen.findByText('Retake', {}, SLOW)
    expect(pictures()).toHaveLength(1)

    screen.UNSAFE_getByType(Modal).props.onRequestClose()
    expect(pictures()).toEqual([])
  })

  test('lights the torch for the live view only', async () => {
    await open()
    await press('Turn the torch on')
    expect(view().enableTorch).toBe(true)

    await press('Take photo')
    await waitFor(() => expect(view().enableTorch).toBe(false), SLOW)
  })

  test("when denied, opens the phone's settings and recovers on return", async () => {
    camera.status = 'denied'
    await open()
    expect(screen.getByText(/To know who you are/)).toBeOnTheScreen()
    await press('Open settings')
    expect(Linking.openSettings).toHaveBeenCalled()

    camera.status = 'granted'
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')))
    await waitFor(() => expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen())
  })

  test('says so when a capture fails, the phone is full or the camera will not start', async () => {
    camera.failsOnce = true
    await open(jest.fn(() => Promise.reject(new Error('No space left'))))
    await press('Take photo')
    expect(screen.getByText(/did not come out/)).toBeOnTheScreen()

    await press('Take photo')
    await press('Use photo')
    expect(screen.getByText(/Free some space/)).toBeOnTheScreen()

    act(() => view().onMountError({ nativeEvent: { message: 'Camera component could not be rendered' } }))
    expect(screen.getByText('The camera did not start')).toBeOnTheScreen()
  })
})
