import { and, eq, getTableColumns, gt, inArray, isNotNull, isNull, lte, sql } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { prepared, type Placeholders } from '../db/prepared'
import { outbox, type EmailContent, type PushContent } from '../models/outbox'
import { pushTokens, sessions } from '../models/sessions'
import { users } from '../models/users'
import type { PageRange } from '../utils/paging'
import { found } from '../utils/rows'

interface NewMessage {
  userId: string | null
  createdAt: Date
}

// Drizzle's insert from a select demands every column, so these two are in SQL. Their row locks make them skip an
// account that is being deleted, where a plain insert would fail the whole transaction.

export const insertEmail = prepared(
  'insert_email',
  (db, args: Placeholders<NewMessage & { id: string; email: EmailContent; address: string | null }>) => {
    const queued = db.$with('queued', {}).as(sql`
    insert into ${outbox} (id, user_id, letter, address, created_at)
    select ${args.id}, id, ${args.email}, ${args.address}, ${args.createdAt}
    from ${users} where id = ${args.userId} for key share
    returning id`)
    return db
      .with(queued)
      .select({})
      .from(sql`queued`)
  },
)

/** Writes a row for each phone on which the user is signed in. */
export const insertPushes = async (
  { db }: DbScope,
  { userId, createdAt, push }: NewMessage & { push: PushContent },
) => {
  await db.execute(sql`
    insert into ${outbox} (id, user_id, push, push_token, created_at)
    select gen_random_uuid(), owner.id, ${JSON.stringify(push)}, phone.token, ${createdAt}
    from ${pushTokens} phone
      join ${sessions} signed_in on signed_in.id = phone.session_id
      join ${users} owner on owner.id = signed_in.user_id
    where owner.id = ${userId} for key share of owner, phone`)
}

const recipient = sql<string>`coalesce(${outbox}.address, ${users}.email)`

const toConfirmedAddress = sql<boolean>`(${users}.email_confirmed and ${recipient} = ${users}.email)`

export type Channel = 'email' | 'push'

export const DELIVERY_BATCH = 10

/** Messages with the same line go in the order written. A code for a new address does not wait for the old one. */
const line = sql<string>`concat(${outbox}.user_id, ${outbox}.address)`

interface Lease {
  now: Date
  leasedUntil: Date
  /** Lines whose messages are left where they are. */
  busyLines: string[]
}

const leaseStatement = (channel: Channel) =>
  prepared(`lease_due_${channel}`, (db, { now, leasedUntil, busyLines }: Placeholders<Lease>) => {
    const due = db
      .select({ id: outbox.id })
      .from(outbox)
      .where(
        and(
          isNotNull(outbox[channel]),
          lte(outbox.dueAt, now),
          lte(outbox.leasedUntil, now),
          sql`${line} <> all(${busyLines})`,
        ),
      )
      .orderBy(outbox.dueAt, outbox.seq)
      .limit(DELIVERY_BATCH)
      .for('no key update', { skipLocked: true })
    return db
      .update(outbox)
      .set({ leasedUntil })
      .from(users)
      .where(and(sql`${outbox.id} = any(array${due})`, eq(users.id, outbox.userId)))
      .returning({
        ...getTableColumns(outbox),
        line,
        to: recipient,
        confirmed: toConfirmedAddress,
        firstName: users.firstName,
      })
  })

/** For each channel, leases a batch of the messages that are due. */
export const leaseDueMessages = { email: leaseStatement('email'), push: leaseStatement('push') }

export type Message = Awaited<ReturnType<typeof leaseDueMessages.email>>[number]

const NOT_LEASED = new Date(0)

export const renewMessageLeases = async ({ db }: DbScope, ids: string[], leasedUntil: Date) => {
  await db
    .update(outbox)
    .set({ leasedUntil })
    .where(and(inArray(outbox.id, ids), gt(outbox.leasedUntil, NOT_LEASED)))
}

export const recordFailedMessage = async (
  { db }: DbScope,
  id: string,
  failure: Pick<Message, 'attempts' | 'dueAt' | 'lastError'>,
) => {
  await db
    .update(outbox)
    .set({ ...failure, leasedUntil: NOT_LEASED })
    .where(eq(outbox.id, id))
}

export const deleteMessages = prepared('delete_messages', (db, { ids }: Placeholders<{ ids: string[] }>) =>
  db.delete(outbox).where(sql`${outbox.id} = any(${ids})`),
)

export const deleteGivenUpMessages = async ({ db }: DbScope, createdBy: Date) => {
  await db.delete(outbox).where(and(isNull(outbox.dueAt), lte(outbox.createdAt, createdBy)))
}

export const hasFailedDelivery = isNotNull(outbox.lastError)

export const listUndelivered = ({ db }: DbScope, { after, take }: PageRange) =>
  db
    .select({ ...getTableColumns(outbox), to: recipient })
    .from(outbox)
    .innerJoin(users, eq(users.id, outbox.userId))
    .where(and(hasFailedDelivery, gt(outbox.seq, after)))
    .orderBy(outbox.seq)
    .limit(take)

/** The message keeps its error, and so its place among the undelivered, until it is delivered. */
export const retryMessage = async ({ db }: DbScope, id: string, dueAt: Date) => {
  found(await db.update(outbox).set({ dueAt, attempts: 0 }).where(eq(outbox.id, id)).returning({ id: outbox.id }))
}
