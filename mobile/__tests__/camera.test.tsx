import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { AppState, Linking } from 'react-native'
import Camera from '@/components/Camera'
import { photoFiles } from '@/device/photoFiles'

// The first render compiles much of React Native.
jest.setTimeout(120_000)

const mockCamera = { granted: true, props: null, takePictureAsync: jest.fn() }

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react')
  const permission = async () => ({ granted: mockCamera.granted })
  return {
    useCameraPermissions: require('expo').createPermissionHook({ getMethod: permission, requestMethod: permission }),
    CameraView: ({ ref, ...props }) => {
      useImperativeHandle(ref, () => {
        mockCamera.props = props
        return mockCamera
      })
      return null
    },
  }
})
jest.mock('@/device/shrinkPhoto', () => ({ shrinkPhoto: async (uri) => `${uri}.small` }))
jest.mock('@/device/photoFiles', () => ({ photoFiles: { discard: jest.fn() } }))

const press = async (name) => {
  const control = await screen.findByRole('button', { name, disabled: false })
  await act(async () => fireEvent.press(control))
}

const open = async (onPhoto = jest.fn(async () => {})) => {
  render(
    <Camera
      shot={{ title: 'ID card', hint: 'Fit it in.', facing: 'back' }}
      why="To know who you are."
      onPhoto={onPhoto}
      onClose={() => {}}
    />,
  )
  await act(async () => {})
  await act(async () => mockCamera.props?.onCameraReady())
  return onPhoto
}

beforeEach(() => {
  jest.clearAllMocks()
  Object.assign(mockCamera, { granted: true, props: null })
  let pictures = 0
  mockCamera.takePictureAsync.mockImplementation(async () => ({ uri: `picture-${++pictures}` }))
})

describe('the camera on a phone', () => {
  test('hands over the shrunk photo that was accepted, and removes one that was retaken', async () => {
    const onPhoto = await open()
    for (const name of ['Take photo', 'Retake', 'Take photo', 'Use photo']) {
      await press(name)
    }

    expect(onPhoto.mock.calls).toEqual([['picture-2.small']])
    expect(photoFiles.discard.mock.calls).toEqual([['picture-1.small']])
  })

  test('lights the torch for the live view only', async () => {
    await open()
    await press('Turn the torch on')
    expect(mockCamera.props.enableTorch).toBe(true)

    await press('Take photo')
    expect(mockCamera.props.enableTorch).toBe(false)
  })

  test("when denied, opens the phone's settings and recovers on return", async () => {
    mockCamera.granted = false
    await open()
    expect(screen.getByText(/To know who you are/)).toBeOnTheScreen()
    await press('Open settings')
    expect(Linking.openSettings).toHaveBeenCalled()

    mockCamera.granted = true
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')))
    await waitFor(() => expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen())
  })

  test('says so when a capture fails, the phone is full or the camera will not start', async () => {
    mockCamera.takePictureAsync.mockRejectedValueOnce(new Error('Capture failed'))
    await open(jest.fn(() => Promise.reject(new Error('No space left'))))
    await press('Take photo')
    expect(screen.getByText(/did not come out/)).toBeOnTheScreen()

    await press('Take photo')
    await press('Use photo')
    expect(screen.getByText(/Free some space/)).toBeOnTheScreen()

    act(() => mockCamera.props.onMountError())
    expect(screen.getByText('The camera did not start')).toBeOnTheScreen()
  })
})
