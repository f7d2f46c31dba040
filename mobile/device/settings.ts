import { Alert, Linking, Platform } from 'react-native'
import { t } from '@/lang/i18n'

/** The app's own page, which has its permissions. */
export const openSettings = () => Linking.openSettings()

// Some makers leave one of Android's pages out.
const openAndroidPage = (name: string) => Linking.sendIntent(`android.settings.${name}`).catch(openSettings)

/** The switch for the whole phone. iOS allows no link to it, so there the way is told. */
export const openLocationSwitch = async () =>
  Platform.OS === 'android'
    ? openAndroidPage('LOCATION_SOURCE_SETTINGS')
    : Alert.alert(t('common.location.turnOn'), t('common.location.iosSwitch'))

export const openDeveloperOptions = () => openAndroidPage('APPLICATION_DEVELOPMENT_SETTINGS')
