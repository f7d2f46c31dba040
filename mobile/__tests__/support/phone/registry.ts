import { NativeModules } from 'react-native'

// The preset plays Expo Go. This is a build of our own.
const expoModules = { ExpoGo: null, ExpoUpdates: null }

const core = require('expo-modules-core')
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const inPreset = core[lookUp]
  core[lookUp] = (name) => (name in expoModules ? expoModules[name] : inPreset(name))
}
// So that it outlasts `jest.resetModules`, as the phone outlasts a restart of the app.
jest.doMock('expo-modules-core', () => core)

export const expoModule = (name, members) => {
  const module = Object.assign(new core.NativeModule(), { __expo_module_name__: name }, members)
  globalThis.expo.modules[name] = expoModules[name] = module
  return module
}

export const turboModule = (name, members) => {
  const value = { addListener() {}, removeListeners() {}, ...members }
  Object.defineProperty(NativeModules, name, { value, configurable: true })
  return value
}

export const permission = (status) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
  expires: 'never',
})

/** A system prompt, shown only while the permission is undecided. `answer` may be a promise that never settles. */
export const prompt = () => ({ status: 'undetermined', answer: 'granted', prompts: 0 })

export const showPrompt = async (part) => {
  if (part.status === 'undetermined') {
    part.prompts += 1
    part.status = await part.answer
  }
}
