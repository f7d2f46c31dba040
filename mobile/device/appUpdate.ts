import Constants from 'expo-constants'
import { Linking, Platform } from 'react-native'

const { version, ios, android } = Constants.expoConfig ?? {}

export const APP_VERSION = version

export const openStorePage = (): Promise<unknown> =>
  Linking.openURL(
    Platform.OS === 'ios'
      ? (ios?.appStoreUrl ?? 'https://apps.apple.com/')
      : `https://play.google.com/store/apps/details?id=${android?.package}`,
  )
