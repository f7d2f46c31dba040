import AsyncStorage from '@react-native-async-storage/async-storage'
import { navigationRef, openScreen } from './navigationRef'
import { wipeAtSignOut } from './session'

const STORAGE_KEY = 'last-place'

// A phone that is low on memory may kill the app while the camera is open. These screens reopen after a restart.
const RESTORED_SCREENS = ['CheckIn', 'Unlock', 'Drive', 'CorrectReport', 'CheckOut', 'HelpReport']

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
