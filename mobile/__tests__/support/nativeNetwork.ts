// Stands in for the native side of React Native's networking, so that axios, XMLHttpRequest and FormData are the real
// ones. Import it before anything that imports axios.
import { DeviceEventEmitter } from 'react-native'

const mockNetwork = { requests: [], answer: () => {} }

jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const { DeviceEventEmitter: events } = require('react-native')
  const convertRequestBody = require('react-native/Libraries/Network/convertRequestBody').default
  let lastId = 0
  return {
    __esModule: true,
    default: {
      addListener: (name, listener) => events.addListener(name, listener),
      sendRequest: (method, _name, url, headers, data, responseType, _incremental, _timeout, onCreated) => {
        const request = {
          id: ++lastId,
          method,
          url,
          headers,
          body: convertRequestBody(data),
          responseType,
          aborted: false,
        }
        mockNetwork.requests.push(request)
        onCreated(request.id)
        void Promise.resolve().then(() => mockNetwork.answer(request))
      },
      abortRequest: (id) => {
        mockNetwork.requests
          .filter((request) => request.id === id)
          .forEach((request) => Object.assign(request, { aborted: true }))
      },
    },
  }
})

Object.assign(globalThis, {
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: require('react-native/Libraries/Network/FormData').default,
})

/** `requests` is what reached the native side; `answer` is called with each. */
export const network = mockNetwork

export const reportSent = ({ id }, share) => DeviceEventEmitter.emit('didSendNetworkData', [id, share * 1000, 1000])

export const respond = ({ id, url }, status, body, headers = {}) => {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, status, headers, url])
  DeviceEventEmitter.emit('didReceiveNetworkData', [id, typeof body === 'string' ? body : JSON.stringify(body)])
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, '', false])
}

export const turnAway = (request, status = 503) =>
  respond(
    request,
    status,
    { code: status === 503 ? 'busy' : 'too_many', message: 'Wait.', unread: true },
    { 'Retry-After': '10' },
  )

export const dropConnection = ({ id }) =>
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, 'Connection reset', false])
