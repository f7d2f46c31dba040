// The phone under every test: the native halves of the libraries, answering as their Kotlin and Swift do. Each
// library's own JavaScript runs on top. A test changes the phone, and sees what reached it, through these exports.
export { camera } from './camera'
export { connection } from './connection'
export { gps } from './gps'
export { notifications } from './notifications'
export { keychain, storage } from './storage'
export { haptics, pickers, shareSheet } from './system'
export { keyboard, maps, viewCommands, webView } from './views'

process.env.EXPO_PUBLIC_API_URL = 'https://api.example.test'
