import { sql } from 'drizzle-orm'
import { inSteps, preparedAhead } from '../gateways/database'
import { outbox, type Letter, type PushNote } from '../models/outbox'
import { pushTokens, sessions, users } from '../models/users'
import { newId } from '../utils/ids'
import type { Transaction } from './dependencies'

const { placeholder } = sql

// The locks make the lookups skip an account that is being deleted, where a plain insert would fail the whole transaction.
const insertMail = preparedAhead('insert_mail', (db) =>
  inSteps(
    db,
    {
      queued: sql`
  insert into ${outbox} (id, user_id, letter, created_at)
  select ${placeholder('id')}, id, ${placeholder('letter')}, ${placeholder('createdAt')} from ${users} where id = ${placeholder('userId')} for key share
  returning id`,
    },
    'queued',
  ),
)

const insertPushes = preparedAhead('insert_pushes', (db) =>
  inSteps(
    db,
    {
      queued: sql`
  insert into ${outbox} (id, user_id, push, push_token, created_at)
  select gen_random_uuid(), owner.id, ${placeholder('push')}, phone.token, ${placeholder('createdAt')}
  from ${pushTokens} phone join ${sessions} signed_in on signed_in.id = phone.session_id join ${users} owner on owner.id = signed_in.user_id
  where owner.id = ${placeholder('userId')} for key share of owner, phone
  returning id`,
    },
    'queued',
  ),
)

/** Written in the transaction of its cause, so that neither exists without the other. A deleted account gets nothing. */
export const queueMail = (tx: Transaction, userId: string | null, letter: Letter) =>
  insertMail(tx, { id: newId(), userId, letter: JSON.stringify(letter), createdAt: tx.clock.now().toISOString() })

/** Goes to every phone on which the user is signed in. */
export const queuePush = (tx: Transaction, userId: string | null, push: PushNote) =>
  insertPushes(tx, { userId, push: JSON.stringify(push), createdAt: tx.clock.now().toISOString() })
