// A browser keeps the focused field in view itself, so the web build leaves the keyboard library out.
export { Fragment as KeyboardProvider } from 'react'
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native'

export const keyboardHeight = () => 0
