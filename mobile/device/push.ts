import * as Notifications from 'expo-notifications'
import { t } from '@/lang/i18n'

export interface PushListeners {
  onArrive: (bookingId?: string) => void
  /** `action` is set if the tap was on that button of the push. */
  onTap: (bookingId?: string, action?: typeof RUNNING_LATE) => void
}

/** Names the button, and the category by which the server asks for it. */
const RUNNING_LATE = 'running_late'

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

/** Null without permission, which is requested only if `ask` is set. Offline, it may never resolve. */
export const pushToken = async ({ ask }: { ask: boolean }): Promise<string | null> => {
  // Android shows its prompt only once a channel exists. On iOS this does nothing.
  await Notifications.setNotificationChannelAsync('default', {
    name: t('account.pushChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  })
  await Notifications.setNotificationCategoryAsync(RUNNING_LATE, [
    { identifier: RUNNING_LATE, buttonTitle: t('booking.runningLate.button'), options: { opensAppToForeground: true } },
  ])
  const current = await Notifications.getPermissionsAsync()
  // Android 13 says "denied" before it has ever asked, so the status cannot decide this.
  const shouldAsk = ask && !current.granted && current.canAskAgain
  const { granted } = shouldAsk ? await Notifications.requestPermissionsAsync() : current
  return granted ? (await Notifications.getExpoPushTokenAsync()).data : null
}

const bookingOf = ({ request }: Notifications.Notification) => {
  const bookingId = request.content.data?.bookingId
  return typeof bookingId === 'string' ? bookingId : undefined
}

/** Also reports the tap that started the app. Returns a function that stops listening. */
export const listenForPushes = ({ onArrive, onTap }: PushListeners) => {
  const open = (response: Notifications.NotificationResponse | null) => {
    if (response) {
      Notifications.clearLastNotificationResponse()
      const action = response.actionIdentifier === RUNNING_LATE ? RUNNING_LATE : undefined
      if (action) {
        // Android leaves a push in the tray after a tap on one of its buttons.
        void Notifications.dismissNotificationAsync(response.notification.request.identifier)
      }
      onTap(bookingOf(response.notification), action)
    }
  }
  open(Notifications.getLastNotificationResponse())
  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => onArrive(bookingOf(notification))),
    Notifications.addNotificationResponseReceivedListener(open),
  ]
  return () => subscriptions.forEach((subscription) => subscription.remove())
}
