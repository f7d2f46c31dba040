import { Platform } from 'react-native'

/** The server also serves the web build, so there the API is on the page's own origin. */
export const API_URL = Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '')
