import { SECOND_MS } from '@rental/rules'
import { randomBytes } from 'node:crypto'
import type { Service } from '../../config/services'
import type { Db, DbScope } from '../../db/database'
import type { Clock } from '../../gateways/clock'
import type { PhotoStore } from '../../gateways/photoStore'
import { ServiceFault, withoutAddresses } from '../../gateways/serviceFault'
import { t } from '../../lang/i18n'
import { pingDatabase } from '../../queries/health'
import { listFleetManagers, listTrackers, type FleetManager } from '../../queries/monitoring'
import { within } from '../../utils/deadline'
import { newId } from '../../utils/ids'
import { describeError } from '../../utils/log'
import type { Gateways } from '../dependencies'

// A check throws if its service is failing, and otherwise answers its warnings. None moves money or a car's doors.

export const PING_MS = 5 * SECOND_MS
const CHECK_MS = 20 * SECOND_MS
// Larger than a stored photo, so that a nearly full disk does not pass.
const TRIAL_BYTES = 2 * 2 ** 20

const pings = new WeakMap<Db, Promise<void>>()

/** Callers at the same moment share one ping, so that a flood of them takes one connection. */
export const checkDatabase = async ({ db }: DbScope): Promise<string[]> => {
  const ping = pings.get(db) ?? within(PING_MS, pingDatabase({ db })).finally(() => pings.delete(db))
  pings.set(db, ping)
  await ping
  return []
}

export const checkPhotoStore = async (photos: PhotoStore): Promise<string[]> => {
  const name = `trial-${newId()}`
  const bytes = randomBytes(TRIAL_BYTES)
  const writeAndRead = async () => {
    await photos.put(name, bytes)
    if (!(await photos.get(name))?.equals(bytes)) {
      throw new ServiceFault(t('monitoring.photos.altered'))
    }
  }
  await within(
    CHECK_MS,
    writeAndRead().finally(() => photos.remove(name)),
  )
  return []
}

/** `scope` is null while the database is down. The checks then go without our cars and our managers' addresses. */
export const outsideChecks = (
  gateways: Pick<Gateways, 'processor' | 'mailer' | 'cars'>,
  scope: DbScope | null,
  clock: Clock,
) => {
  const bounded = async (check?: Promise<string[]>) => (check ? within(CHECK_MS, check) : [])
  // A query that fails here says nothing about the service that is being checked.
  const listed = async <Row>(list: (scope: DbScope) => Promise<Row[]>) => (scope ? list(scope).catch(() => []) : [])
  return {
    cars: async () => bounded(gateways.cars.check?.(await listed(listTrackers), clock.now())),
    bank: () => bounded(gateways.processor.check?.()),
    mail: async () => bounded(gateways.mailer.check?.((await listed(listFleetManagers))[0]?.to)),
  }
}

export const anyHasPhone = (managers: FleetManager[]) => managers.some(({ pushTokens }) => pushTokens.length > 0)

const PROBLEMS = [
  ['refused', /ECONNREFUSED/],
  ['unknownHost', /ENOTFOUND|EAI_AGAIN/],
  ['timedOut', /ETIMEDOUT|ERR_CANCELED/],
  ['notTls', /wrong version number|packet length too long/],
  ['certificate', /certificate/],
] as const

/** What is wrong and where to look, in words for the operator. */
export const causeOf = (service: Service, error: unknown) => {
  if (error instanceof ServiceFault) {
    return error.message
  }
  const { error: words, code = '' } = describeError(error)
  const [problem = 'other'] = PROBLEMS.find(([, pattern]) => pattern.test(`${code} ${words}`)) ?? []
  return t('monitoring.lookAt', {
    problem: t(`monitoring.problems.${problem}`, { detail: withoutAddresses(words.replace(/^\w*Error: /i, '')) }),
    settings: t(`monitoring.settings.${service}`),
  })
}
