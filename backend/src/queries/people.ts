import type { UserStatus } from '@rental/rules'
import { and, desc, eq, ne, not, or, sql } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { jsonObject } from '../db/json'
import { staffActions } from '../models/staffActions'
import { bareLicenseNumber, identityDocuments } from '../models/submissions'
import { users } from '../models/users'
import { usersWithWords } from './personSearch'
import { accountFields, fullNameSql, isStaffSql } from './users'

interface PeopleSearch {
  text: string
  group?: UserStatus | 'staff'
  before: [createdAt: Date, id: string] | null
  take: number
}

const SHORTEST_LICENSE_PART = 4
const MOST_LICENSES = 1000

const holdsLicense = (typed: string) => {
  const part = typed.normalize('NFKC').replace(/[^\p{L}\p{N}]/gu, '')
  return part.length < SHORTEST_LICENSE_PART
    ? undefined
    : sql`${users.id} = any(array(
        select user_id from ${identityDocuments}
        where ${bareLicenseNumber(identityDocuments.licenseNumber)} like upper(${`%${part}%`}) limit ${MOST_LICENSES}
      ))`
}

const inGroup = (group: UserStatus | 'staff') =>
  group === 'staff' ? isStaffSql : and(not(isStaffSql), eq(users.status, group))

/** Newest first. */
export const searchPeople = ({ db }: DbScope, { text, group, before, take }: PeopleSearch) =>
  db
    .select({ account: jsonObject(accountFields) })
    .from(users)
    .where(
      and(
        text ? or(usersWithWords(text), holdsLicense(text)) : undefined,
        group && inGroup(group),
        before ? sql`(${users.createdAt}, ${users.id}) < (${before[0]}, ${before[1]})` : undefined,
      ),
    )
    .orderBy(desc(users.createdAt), desc(users.id))
    .limit(take)

export const listWorkingStaff = ({ db }: DbScope) =>
  db
    .select({ id: users.id, role: users.role })
    .from(users)
    .where(and(isStaffSql, ne(users.status, 'suspended')))

/** What staff did to the account itself, latest first. */
export const listAccountActions = ({ db }: DbScope, userId: string) => {
  const { action, reason, createdAt } = staffActions
  return db
    .select({ action, reason, by: fullNameSql, createdAt })
    .from(staffActions)
    .leftJoin(users, eq(users.id, staffActions.staffId))
    .where(eq(staffActions.userId, userId))
    .orderBy(desc(staffActions.seq))
}
