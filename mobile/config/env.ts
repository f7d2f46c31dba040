import { Platform } from 'react-native'

/** The server serves the web build itself, so there the address is the page's own. */
export const API_URL = Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '')
