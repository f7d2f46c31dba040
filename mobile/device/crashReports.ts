import { getApps } from '@react-native-firebase/app'
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics'

/** A message can quote what someone typed, so only the kind of error and its stack leave the phone. */
const withoutMessage = (thrown: unknown) => {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error()
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line))
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') })
}

// A development build may have no Firebase files.
const isReporting = () => !__DEV__ && getApps().length > 0

export const startCrashReports = () => {
  if (isReporting()) {
    // This call installs Crashlytics' handler for uncaught errors, which is then wrapped to strip the message.
    getCrashlytics()
    const report = ErrorUtils.getGlobalHandler()
    ErrorUtils.setGlobalHandler((thrown, isFatal) => report(withoutMessage(thrown), isFatal))
  }
}

export const reportCrash = (thrown: unknown) => {
  if (isReporting()) {
    recordError(getCrashlytics(), withoutMessage(thrown))
  }
}
