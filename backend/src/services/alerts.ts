import { and, eq, inArray, isNull, sql } from 'drizzle-orm'
import { preparedWrite } from '../gateways/preparedWrite'
import { t } from '../lang/i18n'
import { alerts } from '../models/alerts'
import { users } from '../models/users'
import { newId } from '../utils/ids'
import type { Transaction } from './dependencies'
import { queuePush } from './outbox'

type Alert = Pick<typeof alerts.$inferInsert, 'kind' | 'subject' | 'message' | 'bookingId'>

/** Lists the event under Needs attention and pushes it to staff, once for each kind and subject. */
export const alertStaff = async (tx: Transaction, alert: Alert) => {
  const raised = await tx.db
    .insert(alerts)
    .values({ ...alert, id: newId(), createdAt: tx.clock.now() })
    .onConflictDoNothing()
    .returning({ id: alerts.id })
  if (raised.length === 0) {
    return
  }
  const staff = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.role, ['agent', 'fleet']))
  for (const { id } of staff) {
    await queuePush(tx, id, { title: t('common.staffAlert'), body: alert.message })
  }
}

const updateOpenAlert = preparedWrite('update_open_alert', alerts, (db, changes) =>
  db
    .update(alerts)
    .set(changes)
    .where(
      and(
        eq(alerts.kind, sql.placeholder('kind')),
        eq(alerts.subject, sql.placeholder('subject')),
        isNull(alerts.dismissedAt),
      ),
    ),
)

/** For an event that has mended itself. */
export const withdrawAlert = (tx: Transaction, { kind, subject }: Pick<Alert, 'kind' | 'subject'>) =>
  tx.sendAhead(updateOpenAlert(tx, { dismissedAt: tx.clock.now() }, { kind, subject }))
