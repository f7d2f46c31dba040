import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import CrashBoundary from '@/components/CrashBoundary'
import Toasts from '@/components/Toasts'
import { startCrashReports } from '@/device/crashReports'
import { KeyboardProvider } from '@/device/keyboard'
import { lazyComponent } from '@/navigation/lazyComponent'
import Root from '@/navigation/Root'
import { watchConnection } from '@/services/connection'
import { restoreLastScreen } from '@/services/lastScreen'
import { queryClient } from '@/services/queryClient'
import { restoreChoice } from '@/services/savedChoice'
import { restoreServerTime } from '@/services/serverTime'
import { restoreSessionAndWork } from '@/services/workQueue'

startCrashReports()
watchConnection()

const QueuedWorkSender = lazyComponent((screens) => screens.QueuedWorkSender, { quiet: true })

const App = () => {
  const [restored, setRestored] = useState(false)

  useEffect(() => {
    void Promise.allSettled([restoreServerTime(), restoreSessionAndWork(), restoreLastScreen(), restoreChoice()]).then(
      () => setRestored(true),
    )
  }, [])

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <CrashBoundary>{restored && <Root />}</CrashBoundary>
          {restored && <QueuedWorkSender />}
          <Toasts />
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  )
}

export default App
