import { addMs, DAY_MS, SECOND_MS } from '@rental/rules'
import axios, { isAxiosError } from 'axios'
import * as z from 'zod'
import { t } from '../../lang/i18n'
import type { CarGateway, Delivery } from '../cars'
import { checkTraccar } from './check'
import { webhooks } from './webhooks'
import { device, event, honoursNoQueue, server, toReplies, type TrackerCommands } from './wire'

export interface TraccarOptions {
  /** Of the server, without `/api`. */
  url: string
  /** An API token of a Traccar user who is linked to every device. */
  token: string
  /** What Traccar sends as `Authorization: Bearer` when it forwards positions and events. */
  reportSecret: string
  /**
   * These depend on how the cars are wired, and a wrong guess would open a car that was asked to lock, so there is no
   * default.
   */
  commands: TrackerCommands
}

const LOOK_UP_MS = 5 * SECOND_MS

// A refusal's body is a Java stack trace, so only its status and this one sentence are read.
const whyItFailed = (error: unknown) => {
  const response = isAxiosError(error) ? error.response : undefined
  if (!response) {
    return t('rentals.traccar.unreachable')
  }
  return String(response.data).includes('Failed to send command')
    ? t('rentals.traccar.offline')
    : t('rentals.traccar.refused', { status: response.status })
}

export const traccar = ({ url, token, reportSecret, commands }: TraccarOptions): CarGateway => {
  const http = axios.create({
    baseURL: `${url.replace(/\/+$/, '')}/api`,
    headers: { Authorization: `Bearer ${token}`, Accept: 'application/json' },
    maxRedirects: 0,
    proxy: false,
  })

  const findDevice = async (uniqueId: string, signal: AbortSignal) =>
    z
      .array(device)
      .parse((await http.get('/devices', { params: { uniqueId }, signal })).data)
      .find((found) => found.uniqueId === uniqueId)

  const post = (deviceId: number, text: string, signal: AbortSignal) =>
    http
      .post('/commands/send', { deviceId, type: 'custom', attributes: { data: text, noQueue: true } }, { signal })
      .then(
        ({ status }): Delivery =>
          status === 202 ? { outcome: 'queued', why: t('rentals.traccar.queued') } : { outcome: 'sent' },
        // Traccar refuses with 4xx. After anything else, the command may have gone out all the same.
        (error: unknown): Delivery => ({
          outcome: isAxiosError(error) && (error.status ?? 500) < 500 ? 'not_sent' : 'unknown',
          why: whyItFailed(error),
        }),
      )

  return {
    listen: (listener) => webhooks(reportSecret, commands, listener),

    check: (trackers, now) => checkTraccar(http, token, trackers, now),

    async send(deviceId, action, withinMs) {
      const command = commands[action]
      if (!command) {
        return { outcome: 'not_sent', why: t('cars.noCommandText') }
      }
      const signal = AbortSignal.timeout(withinMs)
      try {
        // Asked each time: a remembered answer would be wrong after a downgrade, or would open another car after a
        // renumbering.
        const [about, found] = await Promise.all([http.get('/server', { signal }), findDevice(deviceId, signal)])
        const version = server.parse(about.data).version ?? '?'
        if (!honoursNoQueue(version)) {
          return { outcome: 'not_sent', why: t('rentals.traccar.tooOld', { version }) }
        }
        return found
          ? await post(found.id, command.text, signal)
          : { outcome: 'not_sent', why: t('rentals.traccar.unknownDevice') }
      } catch (error) {
        return { outcome: 'not_sent', why: whyItFailed(error) }
      }
    },

    async repliesSince(deviceId, since) {
      const signal = AbortSignal.timeout(LOOK_UP_MS)
      const found = await findDevice(deviceId, signal)
      if (!found) {
        return []
      }
      const params = {
        deviceId: found.id,
        type: 'commandResult',
        from: since.toISOString(),
        to: addMs(since, DAY_MS).toISOString(),
      }
      return toReplies(
        commands,
        deviceId,
        z.array(event).parse((await http.get('/reports/events', { params, signal })).data),
      )
    },
  }
}
