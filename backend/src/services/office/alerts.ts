import { t } from '../../lang/i18n'
import { dismissAlertBySubject, insertAlert, type Alert } from '../../queries/alerts'
import { listStaff } from '../../queries/users'
import type { Transaction } from '../dependencies'
import { queuePush } from '../emails/outbox'

export const pushToStaff = async (tx: Transaction, body: string) => {
  for (const { id } of await listStaff(tx)) {
    await queuePush(tx, id, { title: t('common.staffAlert'), body })
  }
}

/** Lists the event under Needs attention and pushes it to staff, once for each kind and subject. */
export const alertStaff = async (tx: Transaction, alert: Alert) => {
  if (await insertAlert(tx, alert, tx.clock.now())) {
    await pushToStaff(tx, alert.message)
  }
}

/** For an event that no longer needs anyone. */
export const withdrawAlert = (tx: Transaction, alert: Pick<Alert, 'kind' | 'subject'>) =>
  dismissAlertBySubject(tx, alert, tx.clock.now())
