import { and, eq, isNull } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { alerts } from '../models/alerts'
import { newId } from '../utils/ids'
import { found, hasRows } from '../utils/rows'

export type Alert = Pick<typeof alerts.$inferInsert, 'kind' | 'subject' | 'message' | 'bookingId' | 'carId' | 'userId'>

/** False if there is one of that kind and subject already. */
export const insertAlert = async ({ db }: DbScope, alert: Alert, createdAt: Date) =>
  hasRows(
    await db
      .insert(alerts)
      .values({ ...alert, id: newId(), createdAt })
      .onConflictDoNothing()
      .returning({ id: alerts.id }),
  )

export const dismissAlertById = async ({ db }: DbScope, id: string, dismissedAt: Date) => {
  found(await db.update(alerts).set({ dismissedAt }).where(eq(alerts.id, id)).returning({ id: alerts.id }))
}

export const dismissAlertBySubject = async (
  { db }: DbScope,
  { kind, subject }: Pick<Alert, 'kind' | 'subject'>,
  dismissedAt: Date,
) => {
  await db
    .update(alerts)
    .set({ dismissedAt })
    .where(and(eq(alerts.kind, kind), eq(alerts.subject, subject), isNull(alerts.dismissedAt)))
}
