import { sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { outbox, type Letter, type PushNote } from '../models/outbox'
import { newId } from '../utils/ids'
import type { Transaction } from './dependencies'

const { placeholder } = sql

const insertMessage = prepared('insert_message', (db) => db.insert(outbox).values({
  id: placeholder('id'),
  userId: placeholder('userId'),
  letter: sql`${placeholder('letter')}`,
  push: sql`${placeholder('push')}`,
  createdAt: placeholder('createdAt'),
}))

const queue = async (tx: Transaction, userId: string | null, letter: Letter | null, push: PushNote | null) => {
  if (userId !== null) {
    await insertMessage(tx, { id: newId(), userId, letter, push, createdAt: tx.clock.now() })
  }
}

/** Written in the transaction of its cause, so that neither exists without the other. A deleted account gets nothing. */
export const queueMail = (tx: Transaction, userId: string | null, letter: Letter) => queue(tx, userId, letter, null)

export const queuePush = (tx: Transaction, userId: string | null, push: PushNote) => queue(tx, userId, null, push)
