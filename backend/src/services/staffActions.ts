import { sql } from 'drizzle-orm'
import { preparedWrite } from '../gateways/preparedWrite'
import { staffActions } from '../models/staffActions'
import { users } from '../models/users'
import { newId } from '../utils/ids'
import type { Transaction } from './dependencies'

export const nameOfUser = sql<string | null>`${users}.first_name || ' ' || ${users}.last_name`

const insertAction = preparedWrite('insert_staff_action', staffActions, (db, given) =>
  db.insert(staffActions).values(given),
)

export const recordAction = (tx: Transaction, action: Omit<typeof staffActions.$inferInsert, 'id' | 'createdAt'>) =>
  tx.sendAhead(insertAction(tx, { id: newId(), createdAt: tx.clock.now(), ...action }))
