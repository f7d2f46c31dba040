import * as SecureStore from 'expo-secure-store'

// Readable when a notification wakes a locked phone, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const readSecret = (key: string) => SecureStore.getItemAsync(key, OPTIONS)

export const writeSecret = (key: string, value: string) => SecureStore.setItemAsync(key, value, OPTIONS)

export const removeSecret = (key: string) => SecureStore.deleteItemAsync(key, OPTIONS)
