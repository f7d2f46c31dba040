import { KeyboardController } from 'react-native-keyboard-controller'

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'

export const keyboardHeight = () => (KeyboardController.isVisible() ? KeyboardController.state().height : 0)
