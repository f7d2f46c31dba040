import { Platform } from 'react-native'
import { expoModule, permission, prompt, showPrompt } from './registry'

const PLAIN_TAP = 'expo.modules.notifications.actions.DEFAULT'
const TOKEN = 'ExponentPushToken[phone]'

// Android hands a push's data over as text.
const notificationOf = (data) => ({
  date: Date.now(),
  request: {
    identifier: 'push',
    trigger: { type: 'push' },
    content: Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data },
  },
})

export const notifications = {
  ...prompt(),
  lastTap: null,
  token: TOKEN,
  /** Where the library trades the phone's token for Expo's, and what it is answered there. */
  relay: {
    url: 'https://exp.host/--/api/v2/push/getExpoPushToken',
    answer: { status: 200, text: JSON.stringify({ data: { expoPushToken: TOKEN } }) },
  },
  reset: () => Object.assign(notifications, prompt(), { lastTap: null }),
  arrive: (data) => emitter.emit('onDidReceiveNotification', notificationOf(data)),
  tap(data, actionIdentifier = PLAIN_TAP) {
    notifications.lastTap = { actionIdentifier, notification: notificationOf(data) }
    emitter.emit('onDidReceiveNotificationResponse', notifications.lastTap)
  },
}

const emitter = expoModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => notifications.lastTap,
  clearLastNotificationResponse: () => (notifications.lastTap = null),
})

const current = Platform.select({
  // NotificationPermissionsModule.kt says "denied" on Android 13 before it has ever asked. One refusal is not final.
  android: () => ({ ...permission(notifications.status === 'granted' ? 'granted' : 'denied'), canAskAgain: true }),
  ios: () => permission(notifications.status),
})

expoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => current(),
  requestPermissionsAsync() {
    if (Platform.OS === 'android' && notifications.status === 'denied') {
      notifications.status = 'undetermined'
    }
    return showPrompt(notifications).then(current)
  },
})
expoModule('ExpoPushTokenManager', { getDevicePushTokenAsync: async () => 'token-of-the-phone' })
expoModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: async (id, channel) => ({ id, ...channel }),
})
expoModule('ExpoNotificationCategoriesModule', {
  setNotificationCategoryAsync: async (identifier, actions) => ({ identifier, actions }),
})
expoModule('ExpoNotificationPresenter', { dismissNotificationAsync: async () => {} })
expoModule('NotificationsServerRegistrationModule', {
  getInstallationIdAsync: async () => '6F9619FF-8B86-D011-B42D-00C04FC964FF',
  getRegistrationInfoAsync: async () => null,
  setRegistrationInfoAsync: async () => {},
})

// The library loads these, and the app calls none.
for (const name of [
  'BackgroundNotificationTasksModule',
  'BadgeModule',
  'NotificationChannelGroupManager',
  'NotificationScheduler',
  'NotificationsHandlerModule',
  'TopicSubscriptionModule',
]) {
  expoModule(`Expo${name}`, {})
}
