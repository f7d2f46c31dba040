import { SafeAreaProvider } from 'react-native-safe-area-context'
import { KeyboardProvider } from '@/device/keyboard'

/** A `wrapper` that gives a screen or a dialog the insets and the keyboard, as App does. */
export const InApp = ({ children }) => (
  <SafeAreaProvider>
    <KeyboardProvider>{children}</KeyboardProvider>
  </SafeAreaProvider>
)
