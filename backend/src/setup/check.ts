import { readEnvironment, serverEnvironment, SetupError } from '../config/environment'
import { SERVICES, type Service } from '../config/services'
import { systemClock } from '../gateways/clock'
import { t } from '../lang/i18n'
import { isReadOnly } from '../queries/health'
import { listFleetManagers } from '../queries/monitoring'
import { anyHasPhone, causeOf, outsideChecks } from '../services/monitoring/checks'
import { createLog } from '../utils/log'
import { openMigratedDatabase } from './database'
import { openPhotoStore, outsideGateways } from './gateways'
import { verifyPhotoKey } from './photoKey'

const line = (verdict: string, service: Service, words?: string) =>
  `${verdict.padEnd(9)}${t(`monitoring.names.${service}`)}${words ? `: ${words}` : ''}`

/** Tries every service, whichever others fail. Warnings do not fail it. */
export const check = async (environment: NodeJS.ProcessEnv, openDatabase = openMigratedDatabase) => {
  const env = readEnvironment(serverEnvironment, environment)
  const opening = openDatabase(env.DATABASE_URL, createLog('error'))
  const database = await opening.catch(() => null)

  const checks: Record<Service, () => Promise<string[]>> = {
    ...outsideChecks(outsideGateways(env), database, systemClock),
    async database() {
      const scope = await opening
      if (await isReadOnly(scope)) {
        throw new SetupError('It is read-only. Point DATABASE_URL at the primary server.')
      }
      const managers = await listFleetManagers(scope)
      if (managers.length === 0) {
        return ['There is no fleet manager, so alerts reach nobody. Run: car-rental add-staff']
      }
      return anyHasPhone(managers)
        ? []
        : [
            'No fleet manager is signed in on a phone with notifications on, so a failing mail server would wake nobody.',
          ]
    },
    async photos() {
      const photos = await openPhotoStore(env)
      return database && (await verifyPhotoKey(database, env, photos)) === 'nothing'
        ? ['It holds none of the newest photos. Is it the right folder or bucket?']
        : []
    },
  }

  const results = await Promise.all(
    SERVICES.map(async (service) => {
      try {
        const warnings = (await checks[service]()).map((warning) => line('WARNING', service, warning))
        return { passed: true, lines: warnings.length > 0 ? warnings : [line('OK', service)] }
      } catch (error) {
        const cause = error instanceof SetupError ? error.message : causeOf(service, error)
        return { passed: false, lines: [line('FAILED', service, cause)] }
      }
    }),
  )
  await database?.close()
  return { passed: results.every(({ passed }) => passed), report: results.flatMap(({ lines }) => lines).join('\n') }
}
