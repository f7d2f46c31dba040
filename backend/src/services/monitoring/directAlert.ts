import { DAY_MS, SECOND_MS } from '@rental/rules'
import type { FleetManager, ServiceFailure } from '../../queries/monitoring'
import { within } from '../../utils/deadline'
import type { Dependencies } from '../dependencies'
import { composeEmail } from '../emails/compose'
import { failureNotice } from './notices'

const PUSH_LIFE_SECONDS = DAY_MS / SECOND_MS
const WAIT_MS = 5 * SECOND_MS

/** What a process reads ahead of time, as it will have no database to ask. */
export interface Contacts {
  managers: FleetManager[]
  /** Counts the database's failures, so that every process gives the next one the same number. */
  serial: number
  isOldestProcess: boolean
}

/**
 * Tells of a failing database without the outbox. Processes cannot agree then on who does it. So each sends the email
 * under one Message-ID, which a mailbox shows once, and the oldest sends the pushes, as does any whose email failed.
 */
export const createDirectAlert = (deps: Dependencies, failure: ServiceFailure, contacts: Contacts) => {
  const { push, email } = failureNotice(failure)
  const sendings = new Map<string, Promise<boolean>>()

  const sendOnce = (address: string, send: () => Promise<unknown>) => {
    const forget = () => {
      sendings.delete(address)
      return false
    }
    const sending = sendings.get(address) ?? send().then(() => true, forget)
    sendings.set(address, sending)
    return within(WAIT_MS, sending).catch(() => false)
  }

  const tell = async (manager: FleetManager) => {
    const envelope = { ...manager, id: `database-${contacts.serial}-${manager.id}` }
    const mailed = sendOnce(manager.to, async () => deps.mailer.send(await composeEmail(deps, envelope, email)))
    if (contacts.isOldestProcess || !(await mailed)) {
      const pushTo = (to: string) =>
        sendOnce(to, () => deps.pusher.send({ to, ...push, data: {}, ttl: PUSH_LIFE_SECONDS }))
      await Promise.all([mailed, ...manager.pushTokens.map(pushTo)])
    }
  }

  return {
    failure,
    serial: contacts.serial,
    /** Call it again to retry whatever has not gone. */
    send: () => Promise.all(contacts.managers.map(tell)),
  }
}
