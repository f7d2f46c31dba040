import { CameraView, useCameraPermissions, type CameraType } from 'expo-camera'
import { useEffect, useImperativeHandle, useRef, type Ref } from 'react'
import { AppState, StyleSheet } from 'react-native'
import { sleep } from '@/utils/sleep'

export interface Shutter {
  /** The address of an upright picture in temporary storage. */
  capture: () => Promise<string>
}

export interface ViewfinderProps {
  facing: CameraType
  torch: boolean
  onReady: () => void
  onFailed: () => void
  ref: Ref<Shutter>
}

const FIRST_FRAME_TRIES = 30
const FIRST_FRAME_PAUSE_MS = 100

/** Asks for permission on first use, and reads it again when the app returns to the front, as from Settings. */
export const useCameraAccess = ({ askAtOnce = true } = {}) => {
  const [permission, ask, refresh] = useCameraPermissions({ request: askAtOnce })
  const answered = permission !== null

  useEffect(() => {
    if (answered) {
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && refresh())
      return () => subscription.remove()
    }
  }, [answered, refresh])

  const answer = permission?.granted ? 'granted' : 'denied'
  const access: 'asking' | 'granted' | 'denied' = answered ? answer : 'asking'
  return { access, ask: () => void ask() }
}

// A browser calls its camera ready a moment before the first frame.
const takePicture = async (camera: CameraView, triesLeft: number): Promise<string> => {
  try {
    return (await camera.takePictureAsync({ quality: 0.9, imageType: 'jpg' })).uri
  } catch (error) {
    if (triesLeft === 0 || (error as { code?: string }).code !== 'ERR_CAMERA_NOT_READY') {
      throw error
    }
    await sleep(FIRST_FRAME_PAUSE_MS)
    return takePicture(camera, triesLeft - 1)
  }
}

const Viewfinder = ({ facing, torch, onReady, onFailed, ref }: ViewfinderProps) => {
  const camera = useRef<CameraView>(null)

  useImperativeHandle(
    ref,
    () => ({
      capture: () =>
        camera.current
          ? takePicture(camera.current, FIRST_FRAME_TRIES)
          : Promise.reject(new Error('The camera is closed')),
    }),
    [],
  )

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={torch}
      onCameraReady={onReady}
      onMountError={onFailed}
    />
  )
}

export default Viewfinder
