// Crashlytics has no web client. The browser's own error event stands in.
export const startCrashReports = () => undefined

export const reportCrash = (thrown: unknown) => reportError(thrown)
