import type { api } from '@rental/contract'
import { checkDatabase } from '../services/monitoring/checks'
import { refuse } from '../utils/refusal'
import type { Controller } from './controller'

const notReady = () => refuse(503, 'not_ready', { retryAfterSeconds: 5 })

export const showReachable: Controller<typeof api.health> = async (deps) => {
  await checkDatabase(deps).catch(() => Promise.reject(notReady()))
  return { ready: true }
}

/** The bank, mail and Traccar fail for every process alike, so taking this one out of service would help nobody. */
export const showReady: Controller<typeof api.health> = async (deps, caller, input) => {
  if (deps.monitor.failingSince('photos') || deps.monitor.confirmedFailure('database')) {
    throw notReady()
  }
  return showReachable(deps, caller, input)
}
