import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics'

// A phone with no vibration motor rejects. That is harmless, as the screen shows the same outcome.
const ignore = () => {}

export const hapticSuccess = () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore)

export const hapticFailure = () => void notificationAsync(NotificationFeedbackType.Error).catch(ignore)

export const hapticTick = () => void selectionAsync().catch(ignore)
