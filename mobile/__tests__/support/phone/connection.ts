import { DeviceEventEmitter, Platform } from 'react-native'
import { expoModule, turboModule } from './registry'

export const connection = {
  connected: true,
  /** Android's own verdict on reaching the internet. iOS gives none. */
  validated: true,
  /** Answers each `fetch` with `{ status, headers, text }`. Requests by axios go to nativeNetwork.ts. */
  answer: (_request) => new Promise(() => {}),
  change(settings) {
    Object.assign(connection, settings)
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state())
  },
}

const state = () => ({
  type: connection.connected ? 'cellular' : 'none',
  isConnected: connection.connected,
  details: {},
  ...(Platform.OS === 'android' && { isInternetReachable: connection.connected && connection.validated }),
})

turboModule('RNCNetInfo', { configure() {}, getCurrentState: async () => state() })

class NativeResponse extends globalThis.expo.SharedObject {
  get status() {
    return this.received.status
  }
  get _rawHeaders() {
    return Object.entries(this.received.headers ?? {})
  }
  async text() {
    return this.received.text
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response
  }
  async start(url, { method, headers }, body) {
    const cancelled = new Promise((_resolve, reject) => (this.cancel = () => reject(new Error('Canceled'))))
    const request = { url, method, headers: Object.fromEntries(headers), body }
    this.response.received = await Promise.race([connection.answer(request), cancelled])
  }
}

expoModule('ExpoFetchModule', { NativeRequest, NativeResponse })
