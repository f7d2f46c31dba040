import { getLocales } from 'expo-localization'

export const [{ languageTag, digitGroupingSeparator }] = getLocales()
