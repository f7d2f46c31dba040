import { DAY_MS, formatInstant, isBefore, msBetween, SECOND_MS } from '@rental/rules'
import { isAxiosError, type AxiosInstance } from 'axios'
import * as z from 'zod'
import { t } from '../../lang/i18n'
import type { Tracker } from '../cars'
import { ServiceFault } from '../serviceFault'
import { device, honoursNoQueue, server } from './wire'

const CHECK_MS = 10 * SECOND_MS
const WARN_OF_EXPIRY_MS = 14 * DAY_MS
const PLATES_NAMED = 5

const flag = z.boolean().default(false)
const restrictions = z.object({ limitCommands: flag, disableReports: flag })
const user = restrictions.extend({ administrator: flag })
const devices = z.array(device.extend({ model: z.string().nullish(), disabled: flag }))

/** A token is one byte of length, a signature of that length, and JSON that holds its user and its expiry. */
const readToken = (token: string) => {
  try {
    const bytes = Buffer.from(token, 'base64url')
    const json: unknown = JSON.parse(bytes.subarray(1 + bytes.readUInt8(0)).toString())
    const { u, e } = z.object({ u: z.int(), e: z.coerce.date() }).parse(json)
    return { userId: u, expiresAt: e }
  } catch {
    return {}
  }
}

const aboutCars = (warning: 'unlinked' | 'noModel', trackers: Tracker[]) => {
  const named = trackers.slice(0, PLATES_NAMED).map(({ plate }) => plate)
  const plates = named.join(', ') + (trackers.length > named.length ? ', …' : '')
  return trackers.length > 0 && t(`monitoring.cars.${warning}`, { plates })
}

/** Only reads. Whether a command would be allowed is worked out as Traccar does it, from the user and the server. */
export const checkTraccar = async (http: AxiosInstance, token: string, trackers: Tracker[], now: Date) => {
  const { userId, expiresAt } = readToken(token)
  const signal = AbortSignal.timeout(CHECK_MS)
  const tokenRefused = () =>
    new ServiceFault(
      expiresAt && isBefore(expiresAt, now)
        ? t('monitoring.cars.expired', { time: formatInstant(expiresAt) })
        : t('monitoring.cars.token'),
    )
  const read = async <Schema extends z.ZodType>(path: string, schema: Schema) => {
    const { data } = await http.get<unknown>(path, { signal }).catch((error: unknown) => {
      throw isAxiosError(error) && error.status === 401 ? tokenRefused() : error
    })
    const answer = schema.safeParse(data)
    if (!answer.success) {
      throw new Error(`its answer to /api${path} is not Traccar's`)
    }
    return answer.data
  }

  const about = await read('/server', server.extend(restrictions.shape))
  const linked = new Map((await read('/devices', devices)).map((each) => [each.uniqueId, each]))
  const version = about.version ?? '?'
  if (!honoursNoQueue(version)) {
    throw new ServiceFault(t('rentals.traccar.tooOld', { version }))
  }
  const own = userId === undefined ? undefined : await read(`/users/${userId}`, user)
  const restricted = (name: keyof typeof restrictions.shape) => own && !own.administrator && (own[name] || about[name])
  if (restricted('limitCommands')) {
    throw new ServiceFault(t('monitoring.cars.limited'))
  }

  const isUsable = ({ deviceId }: Tracker) => linked.get(deviceId)?.disabled === false
  const unlinked = trackers.filter((tracker) => !isUsable(tracker))
  const withoutModel = trackers.filter((tracker) => isUsable(tracker) && !linked.get(tracker.deviceId)?.model)
  const expiresSoon = expiresAt && msBetween(now, expiresAt) < WARN_OF_EXPIRY_MS
  return [
    expiresSoon && t('monitoring.cars.expiring', { time: formatInstant(expiresAt) }),
    restricted('disableReports') && t('monitoring.cars.noReports'),
    aboutCars('unlinked', unlinked),
    aboutCars('noModel', withoutModel),
  ].filter((warning) => typeof warning === 'string')
}
