import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics'

// A phone with no motor rejects, and the screen says the same thing anyway.
const ignore = () => {}

export const feelSuccess = () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore)

export const feelFailure = () => void notificationAsync(NotificationFeedbackType.Error).catch(ignore)

export const feelTick = () => void selectionAsync().catch(ignore)
