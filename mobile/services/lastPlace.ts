import AsyncStorage from '@react-native-async-storage/async-storage'
import { navigationRef, openScreen } from './navigationRef'
import { wipeAtSignOut } from './session'

const STORAGE_KEY = 'last-place'

// The camera makes a small phone close apps, and a renter at the car should not have to find the way back.
const AT_THE_CAR = ['CheckIn', 'Unlock', 'Drive', 'CorrectReport', 'CheckOut']

const forgetPlace = () => AsyncStorage.removeItem(STORAGE_KEY)

wipeAtSignOut(forgetPlace)

export const rememberPlace = () => {
  const { name = '', params } = navigationRef.getCurrentRoute() ?? {}
  return AT_THE_CAR.includes(name) ? AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ name, params })) : forgetPlace()
}

export const returnToPlace = async () => {
  const saved = await AsyncStorage.getItem(STORAGE_KEY)
  if (saved) {
    const { name, params } = JSON.parse(saved)
    openScreen(name, params)
  }
}
