import AsyncStorage from '@react-native-async-storage/async-storage'
import { navigationRef, openScreen } from './navigationRef'
import { wipeAtSignOut } from './session'

const STORAGE_KEY = 'last-place'

// The camera makes a small phone close apps, and a renter at the car should not have to find the way back.
const RESTORED_SCREENS = ['CheckIn', 'Unlock', 'Drive', 'CorrectReport', 'CheckOut']

const clearLastScreen = () => AsyncStorage.removeItem(STORAGE_KEY)

wipeAtSignOut(clearLastScreen)

export const saveLastScreen = () => {
  const { name = '', params } = navigationRef.getCurrentRoute() ?? {}
  return RESTORED_SCREENS.includes(name)
    ? AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ name, params }))
    : clearLastScreen()
}

export const restoreLastScreen = async () => {
  const saved = await AsyncStorage.getItem(STORAGE_KEY)
  if (saved) {
    const { name, params } = JSON.parse(saved)
    openScreen(name, params)
  }
}
