import { sql } from 'drizzle-orm'
import { preparedInsert } from '../gateways/preparedWrite'
import { staffActions } from '../models/staffActions'
import { users } from '../models/users'
import { newId } from '../utils/ids'
import type { Transaction } from './dependencies'

export const nameOfUser = sql<string | null>`${users}.first_name || ' ' || ${users}.last_name`

const insertAction = preparedInsert('insert_staff_action', staffActions)

export const recordAction = async (tx: Transaction, action: Omit<typeof staffActions.$inferInsert, 'id' | 'createdAt'>) => {
  await insertAction(tx, { ...action, id: newId(), createdAt: tx.clock.now() })
}
