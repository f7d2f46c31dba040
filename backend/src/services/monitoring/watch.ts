import { addMs, HOUR_MS, inGuyana, MINUTE_MS, msBetween, SECOND_MS } from '@rental/rules'
import { setTimeout as sleep } from 'node:timers/promises'
import { SERVICES, type Service } from '../../config/services'
import { t } from '../../lang/i18n'
import {
  countAlertsOfKind,
  deleteProcess,
  listFleetManagers,
  listRunningProcesses,
  listServiceFailures,
  saveProcess,
  type ServiceFailure,
} from '../../queries/monitoring'
import { within } from '../../utils/deadline'
import { newId } from '../../utils/ids'
import { forDoors, type Dependencies } from '../dependencies'
import {
  announceDatabaseRecovery,
  announceFailure,
  announceRecovery,
  announceWarning,
  DATABASE_WAS_DOWN,
} from './announcements'
import { anyHasPhone, causeOf, checkDatabase, checkPhotoStore, outsideChecks, PING_MS } from './checks'
import { createDirectAlert, type Contacts } from './directAlert'

const ROUND_MS = 5 * SECOND_MS

/** These may lock an account that keeps sending a wrong password, so a known failure is checked less often. */
const SPARED: Service[] = ['bank', 'mail']

/**
 * Checks the services, and tells the operator when one fails or recovers. It is not a job: a job needs the database,
 * and acts for all processes, while this speaks for its own.
 */
export const createWatch = (given: Dependencies) => {
  // On the doors' connections, so that a flood of other requests neither looks like a failure nor hides one.
  const deps = forDoors(given)
  const { monitor, clock, log } = deps
  const processId = newId()
  const checkedAt = new Map<Service, Date>()
  const logged = new Set<Service>()
  const warnings = new Set<string>()
  const stopping = new AbortController()
  let announced: Service[] = []
  let contacts: Contacts | undefined
  let databaseAlert: ReturnType<typeof createDirectAlert> | undefined

  const isDue = (service: Service) => {
    const inDoubt = announced.includes(service) || monitor.needsCheck(service)
    const known = announced.includes(service) || logged.has(service)
    const waitInDoubt = known && SPARED.includes(service) ? MINUTE_MS : -Infinity
    const last = checkedAt.get(service)
    return !last || msBetween(last, clock.steady()) >= (inDoubt ? waitInDoubt : HOUR_MS)
  }

  /** Answers the services that passed. */
  const runChecks = async () => {
    const passed: Service[] = []
    const run = async (service: Service, check: () => Promise<string[]>) => {
      checkedAt.set(service, clock.steady())
      try {
        for (const warning of await check()) {
          warnings.add(warning)
        }
        monitor.checkPassed(service)
        passed.push(service)
      } catch (error) {
        monitor.checkFailed(service, error)
      }
    }
    await run('database', () => checkDatabase(deps))
    const checks = {
      ...outsideChecks(deps, passed.includes('database') ? deps : null, clock),
      photos: () => checkPhotoStore(deps.photos),
    }
    const due = SERVICES.filter((service) => service !== 'database').filter(isDue)
    await Promise.all(due.map((service) => run(service, checks[service])))
    return passed
  }

  const failureOf = (service: Service): ServiceFailure | undefined => {
    const failure = monitor.confirmedFailure(service)
    const inBusinessTime = (steady: Date) => addMs(clock.now(), msBetween(clock.steady(), steady))
    return failure && { service, cause: causeOf(service, failure.error), since: inBusinessTime(failure.since) }
  }

  const logChanges = () => {
    for (const service of SERVICES) {
      const failure = failureOf(service)
      if (failure && !logged.has(service)) {
        logged.add(service)
        log.error('A service is failing', { service, cause: failure.cause })
      } else if (!failure && logged.delete(service)) {
        log.warn('A service works again', { service })
      }
    }
  }

  const announce = async (passed: Service[]) => {
    const failures = SERVICES.filter((service) => service !== 'database').flatMap((each) => failureOf(each) ?? [])
    const failing = failures.map(({ service }) => service)
    await saveProcess(deps, { id: processId, seenAt: clock.steady(), failing, photoKeyId: deps.photos.keyId })
    const processes = await listRunningProcesses(deps, clock.steady())

    if (databaseAlert) {
      const { failure, serial } = databaseAlert
      await deps.transaction((tx) => announceDatabaseRecovery(tx, failure, serial))
      databaseAlert = undefined
    }
    for (const failure of failures) {
      await deps.transaction((tx) => announceFailure(tx, failure))
    }
    announced = []
    for (const { service } of await listServiceFailures(deps)) {
      if (passed.includes(service) && !processes.some((each) => each.failing.includes(service))) {
        await deps.transaction((tx) => announceRecovery(tx, service))
      } else {
        announced.push(service)
      }
    }
    const managers = await listFleetManagers(deps)
    // A staff session ends by itself after 30 days, and its phone's pushes stop with it.
    if (deps.settings.staffSecondStep && contacts && anyHasPhone(contacts.managers) && !anyHasPhone(managers)) {
      warnings.add(t('monitoring.noPhone', { date: inGuyana(clock.now()).format('D MMMM YYYY') }))
    }
    for (const warning of warnings) {
      await deps.transaction((tx) => announceWarning(tx, warning))
      warnings.delete(warning)
    }

    contacts = {
      managers,
      serial: (await countAlertsOfKind(deps, DATABASE_WAS_DOWN)) + 1,
      isOldestProcess: processes[0]?.id === processId,
    }
  }

  const round = async () => {
    const passed = await runChecks()
    if (stopping.signal.aborted) {
      return
    }
    if (passed.includes('database')) {
      // A database whose disk is full, or that has become a replica, answers a ping and refuses these writes.
      await announce(passed).then(
        () => monitor.callWorked('database'),
        (error: unknown) => monitor.callFailed('database', error),
      )
    }
    logChanges()
    const failure = failureOf('database')
    if (failure && contacts) {
      databaseAlert ??= createDirectAlert(deps, failure, contacts)
      await databaseAlert.send()
    }
  }

  const loop = async () => {
    while (!stopping.signal.aborted) {
      await round()
      await sleep(ROUND_MS, undefined, { signal: stopping.signal }).catch(() => undefined)
    }
  }

  return {
    round,
    start: () => void loop(),
    /** Does not wait for a check under way, whose service may be silent. */
    async stop() {
      stopping.abort()
      // A row that is left behind lapses by itself.
      await within(PING_MS, deleteProcess(deps, processId)).catch(() => undefined)
    },
  }
}
