import { DeviceEventEmitter, UIManager } from 'react-native'
import { turboModule } from './registry'

/** What the app told native views to do, as `[command, ...arguments]`. */
export const viewCommands = []

// What each native view says by itself once it is on screen.
const ON_MOUNT = {
  RNCSafeAreaProvider: ({ onInsetsChange }) =>
    onInsetsChange({
      nativeEvent: {
        insets: { top: 47, bottom: 34, left: 0, right: 0 },
        frame: { x: 0, y: 0, width: 390, height: 844 },
      },
    }),
  RNMapsMapView: ({ onMapReady }) => onMapReady({ nativeEvent: {} }),
  RNMapsGoogleMapView: ({ onMapReady }) => onMapReady({ nativeEvent: {} }),
  ViewManagerAdapter_ExpoCamera: ({ onCameraReady }) => onCameraReady({ nativeEvent: {} }),
}

const nativeView = (name) => {
  const Silent = jest.requireActual('@react-native/jest-preset/jest/mockNativeComponent').default(name)
  return class extends Silent {
    componentDidMount() {
      ON_MOUNT[name]?.(this.props)
    }
  }
}

// The preset has stubbed these already, with views that do nothing.
Object.assign(require('react-native/Libraries/NativeComponent/NativeComponentRegistry'), { get: nativeView })
Object.assign(require('react-native/Libraries/ReactNative/requireNativeComponent'), { default: nativeView })
Object.assign(require('react-native/Libraries/ReactNative/RendererProxy'), {
  findNodeHandle: (view) => view && (view._nativeTag ?? 1),
  dispatchCommand: (_view, command, values) => viewCommands.push([command, ...values]),
})

// Worklets run on a second JavaScript engine. The library's stand-in runs them on this one.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))

export const maps = { builtWithKey: true }

turboModule('RNMapsAirModule', {})
UIManager.hasViewManagerConfig = (name) => name !== 'AIRGoogleMap' || maps.builtWithKey

export const webView = turboModule('RNCWebViewModule', { shouldStartLoadWithLockIdentifier: jest.fn() })

const announce = (event, height) =>
  DeviceEventEmitter.emit(`KeyboardController::${event}`, { height, duration: 250, target: 1, type: 'default' })

export const keyboard = {
  show: (height) => ['keyboardWillShow', 'keyboardDidShow'].forEach((event) => announce(event, height)),
  hide: () => ['keyboardWillHide', 'keyboardDidHide'].forEach((event) => announce(event, 0)),
}

turboModule('KeyboardController', {
  getConstants: () => ({ keyboardBorderRadius: 0 }),
  setInputMode() {},
  setDefaultMode() {},
  preload() {},
  dismiss: keyboard.hide,
})
