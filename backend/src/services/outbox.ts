import { eq, sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { preparedInsert } from '../gateways/preparedWrite'
import { outbox, type Letter, type PushNote } from '../models/outbox'
import { pushTokens, sessions, users } from '../models/users'
import { newId } from '../utils/ids'
import type { Transaction } from './dependencies'

const { placeholder } = sql

// The lock makes the lookup skip an account that is being deleted, where a plain insert would fail the whole transaction.
const insertMail = prepared('insert_mail', (db) => {
  const queued = db.$with('queued', { id: outbox.id }).as(sql`
    insert into ${outbox} (id, user_id, letter, created_at)
    select ${placeholder('id')}, id, ${placeholder('letter')}, ${placeholder('createdAt')} from ${users} where id = ${placeholder('userId')} for key share
    returning id`)
  return db.with(queued).select({ id: sql`queued.id` }).from(queued)
})

const phonesOf = prepared('phones_of_user', (db) => db
  .select({ userId: users.id, pushToken: pushTokens.token })
  .from(pushTokens)
  .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
  .innerJoin(users, eq(users.id, sessions.userId))
  .where(eq(users.id, placeholder('userId')))
  .for('key share', { of: [users, pushTokens] }))

const insertPush = preparedInsert('insert_push', outbox)

/** Written in the transaction of its cause, so that neither exists without the other. A deleted account gets nothing. */
export const queueMail = async (tx: Transaction, userId: string | null, letter: Letter) => {
  await insertMail(tx, { id: newId(), userId, letter: JSON.stringify(letter), createdAt: tx.clock.now().toISOString() })
}

/** Goes to every phone on which the user is signed in. */
export const queuePush = async (tx: Transaction, userId: string | null, push: PushNote) => {
  for (const phone of await phonesOf(tx, { userId })) {
    await insertPush(tx, { id: newId(), push, createdAt: tx.clock.now(), ...phone })
  }
}
