import { SECOND_MS } from '@rental/rules'
import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk'
import { Agent } from 'undici'
import type { Pusher } from './push'

export interface ExpoOptions {
  /** Needed when the Expo project has enhanced push security turned on. */
  accessToken?: string
  timeoutMs?: number
}

// The receipt's own message quotes the token, so only its code is passed on.
const failureOf = ({ details }: ExpoPushErrorReceipt) => ({
  cause: details?.error ?? 'UnknownError',
  dead: details?.error === 'DeviceNotRegistered',
})

export const expoPusher = ({ accessToken, timeoutMs = 15 * SECOND_MS }: ExpoOptions = {}): Pusher => {
  const expo = new Expo({ accessToken, httpAgent: new Agent({ headersTimeout: timeoutMs, bodyTimeout: timeoutMs }) })

  return {
    async send(push) {
      // Each push is a request of its own: the relay refuses a whole batch that mixes the tokens of two projects.
      const [ticket] = Expo.isExpoPushToken(push.to)
        ? await expo.sendPushNotificationsAsync([{ ...push, sound: 'default', priority: 'high' }])
        : []
      if (ticket?.status === 'error' && !failureOf(ticket).dead) {
        throw new Error(`Expo refused the push: ${failureOf(ticket).cause}`)
      }
      return ticket?.status === 'ok' ? ticket.id : null
    },

    async failures(tickets) {
      const pages = await Promise.all(
        expo.chunkPushNotificationReceiptIds(tickets).map((ids) => expo.getPushNotificationReceiptsAsync(ids)),
      )
      return pages
        .flatMap((page) => Object.entries(page))
        .flatMap(([ticket, receipt]) => (receipt.status === 'error' ? [{ ticket, ...failureOf(receipt) }] : []))
    },
  }
}
