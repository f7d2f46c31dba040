import type * as Crashlytics from '@react-native-firebase/crashlytics'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

/** A message can quote what someone typed, so only the kind of error and its stack leave the phone. */
const withoutMessage = (thrown: unknown) => {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error()
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line))
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') })
}

// A build with no Firebase file has none of its native code, and the library then throws as it loads.
const loadCrashlytics = (): typeof Crashlytics | null => {
  const hasFirebase = Constants.expoConfig?.[Platform.OS === 'ios' ? 'ios' : 'android']?.googleServicesFile
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would load it in every build
  return !__DEV__ && hasFirebase ? require('@react-native-firebase/crashlytics') : null
}

export const startCrashReports = () => {
  // This call installs Crashlytics' handler for uncaught errors, which is then wrapped to strip the message.
  if (loadCrashlytics()?.getCrashlytics()) {
    const report = ErrorUtils.getGlobalHandler()
    ErrorUtils.setGlobalHandler((thrown, isFatal) => report(withoutMessage(thrown), isFatal))
  }
}

export const reportCrash = (thrown: unknown) => {
  const crashlytics = loadCrashlytics()
  crashlytics?.recordError(crashlytics.getCrashlytics(), withoutMessage(thrown))
}
