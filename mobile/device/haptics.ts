import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics'

// A phone with no motor rejects, and the screen says the same thing anyway.
const ignore = () => {}

export const hapticSuccess = () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore)

export const hapticFailure = () => void notificationAsync(NotificationFeedbackType.Error).catch(ignore)

export const hapticTick = () => void selectionAsync().catch(ignore)
