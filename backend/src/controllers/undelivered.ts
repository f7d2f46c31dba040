import type { api } from '@rental/contract'
import { and, asc, eq, gt, isNotNull, sql } from 'drizzle-orm'
import * as z from 'zod'
import { prepared } from '../gateways/database'
import { t } from '../lang/i18n'
import { outbox } from '../models/outbox'
import { users } from '../models/users'
import { readCursor, toPage } from '../utils/paging'
import { found } from '../utils/refusal'
import type { Controller } from './controller'

const sequenceKey = z.int()

const failedMessages = prepared('undelivered_page', (db) =>
  db
    .select({ message: outbox, email: users.email })
    .from(outbox)
    .innerJoin(users, eq(users.id, outbox.userId))
    .where(and(isNotNull(outbox.lastError), gt(outbox.seq, sql.placeholder('after'))))
    .orderBy(asc(outbox.seq))
    .limit(sql.placeholder('take')),
)

export const listUndelivered: Controller<typeof api.undelivered> = async (
  deps,
  _caller,
  { query: { cursor, limit } },
) => {
  const rows = await failedMessages(deps, { after: readCursor(cursor, sequenceKey) ?? 0, take: limit + 1 })
  return toPage(
    rows,
    limit,
    ({ message }) => message.seq,
    ({ message: { id, letter, push, attempts, lastError, createdAt }, email }) => ({
      id,
      channel: letter ? ('mail' as const) : ('push' as const),
      to: letter ? email : t('accounts.phoneOf', { email }),
      subject: letter?.subject ?? push?.title ?? '',
      attempts,
      lastError: lastError ?? '',
      createdAt,
    }),
  )
}

/** The message keeps its error, and so its place in the list, until it is delivered. */
export const resend: Controller<typeof api.resend> = async ({ db, clock }, _caller, { params }) => {
  found(
    await db
      .update(outbox)
      .set({ dueAt: clock.steady(), attempts: 0 })
      .where(eq(outbox.id, params.id))
      .returning({ id: outbox.id }),
  )
}
