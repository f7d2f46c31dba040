import type { Service } from '../../config/services'
import { t } from '../../lang/i18n'
import { insertAlert } from '../../queries/alerts'
import {
  deleteServiceFailure,
  insertServiceFailure,
  listFleetManagers,
  updateFailureCause,
  type ServiceFailure,
} from '../../queries/monitoring'
import type { Transaction } from '../dependencies'
import { queueEmail, queuePush } from '../emails/outbox'
import { failureNotice, recoveryNotice, type Notice } from './notices'

// Of all the processes that notice a change, the one that writes its row tells the fleet managers.

export const DATABASE_WAS_DOWN = 'database_was_down'

const tellManagers = async (tx: Transaction, { push, email }: Notice, { byEmail = true } = {}) => {
  for (const { id } of await listFleetManagers(tx)) {
    await queuePush(tx, id, push)
    if (byEmail) {
      await queueEmail(tx, id, email)
    }
  }
}

export const announceFailure = async (tx: Transaction, failure: ServiceFailure) => {
  if (await insertServiceFailure(tx, failure)) {
    // An email about the mail server would arrive only when it was no longer true.
    await tellManagers(tx, failureNotice(failure), { byEmail: failure.service !== 'mail' })
  } else {
    await updateFailureCause(tx, failure)
  }
}

export const announceRecovery = async (tx: Transaction, service: Service) => {
  const failure = await deleteServiceFailure(tx, service)
  if (failure) {
    await tellManagers(tx, recoveryNotice(failure, tx.clock.now()))
  }
}

/** Needs attention could not be read meanwhile, so the failure stays there until someone dismisses it. */
export const announceDatabaseRecovery = async (tx: Transaction, failure: ServiceFailure, serial: number) => {
  const notice = recoveryNotice(failure, tx.clock.now())
  const alert = { kind: DATABASE_WAS_DOWN, subject: String(serial), message: notice.push.body }
  if (await insertAlert(tx, alert, tx.clock.now())) {
    await tellManagers(tx, notice)
  }
}

export const announceWarning = async (tx: Transaction, message: string) => {
  if (await insertAlert(tx, { kind: 'service_warning', subject: message, message }, tx.clock.now())) {
    const heading = t('common.staffAlert')
    await tellManagers(tx, {
      push: { title: heading, body: message },
      email: { subject: t('monitoring.failingSubject', { heading }), heading, paragraphs: [message] },
    })
  }
}
