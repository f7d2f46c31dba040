import Toast from 'react-native-toast-message'

export type ToastTone = 'success' | 'info' | 'danger'

export const toast = (message: string, tone: ToastTone = 'success') =>
  Toast.show({ type: tone, text1: message, visibilityTime: tone === 'success' ? 3000 : 6000 })
