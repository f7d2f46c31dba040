import type { ClaimState } from '@rental/rules'
import { and, arrayContains, desc, eq, getTableColumns, inArray, lt, lte, sql } from 'drizzle-orm'
import type { Db, DbScope, TransactionScope } from '../db/database'
import { jsonArray, jsonObject } from '../db/json'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { claimEvents, claims, isUnpaidSql, type ClaimRow } from '../models/claims'
import { ledger } from '../models/ledger'
import { users } from '../models/users'
import { first, found } from '../utils/rows'
import { bookingCarFields } from './bookingCars'
import { bookingCar } from './bookingViews'
import { fullNameOf, fullNameSql } from './users'

export const getClaim = async ({ db }: DbScope, id: string) =>
  found(await db.select().from(claims).where(eq(claims.id, id)))

export const listClaims = ({ db }: DbScope, bookingId: string) =>
  db.select().from(claims).where(eq(claims.bookingId, bookingId))

export const findClaimOfMovement = async ({ db }: DbScope, movementId: string) =>
  first(
    await db
      .select(getTableColumns(claims))
      .from(ledger)
      .innerJoin(claims, eq(claims.id, ledger.claimId))
      .where(eq(ledger.id, movementId)),
  )

export const listUnpaidClaims = ({ db }: DbScope, userId: string) =>
  db
    .select()
    .from(claims)
    .where(and(eq(claims.userId, userId), isUnpaidSql))
    .orderBy(claims.seq)

export const listUnansweredClaims = ({ db }: DbScope, now: Date, take: number) =>
  db
    .select({ id: claims.id })
    .from(claims)
    .where(and(sql`${claims.state} = 'open'`, lte(claims.answerBy, now)))
    .orderBy(claims.answerBy)
    .limit(take)

export const isEvidenceAgainst = async ({ db }: DbScope, userId: string, imageKey: string) =>
  (await db.$count(claims, and(eq(claims.userId, userId), arrayContains(claims.photoKeys, [imageKey])))) > 0

export const insertClaim = async ({ db }: TransactionScope, claim: typeof claims.$inferInsert) =>
  found(await db.insert(claims).values(claim).returning())

export const updateClaim = async ({ db }: TransactionScope, id: string, changes: Partial<ClaimRow>) =>
  found(await db.update(claims).set(changes).where(eq(claims.id, id)).returning())

export const insertClaimEvent = async ({ db }: TransactionScope, event: typeof claimEvents.$inferInsert) => {
  await db.insert(claimEvents).values(event)
}

export const listFinesOfUser = ({ db }: DbScope, userId: string) =>
  db
    .select()
    .from(claims)
    .where(and(eq(claims.userId, userId), eq(claims.kind, 'fine')))

export const listClaimReasonsOfUser = ({ db }: DbScope, userId: string) =>
  db
    .select({ seq: claimEvents.seq, reason: claimEvents.reason })
    .from(claims)
    .innerJoin(claimEvents, eq(claimEvents.claimId, claims.id))
    .where(eq(claims.userId, userId))

export const updateClaimReason = async ({ db }: TransactionScope, seq: number, reason: string) => {
  await db.update(claimEvents).set({ reason }).where(eq(claimEvents.seq, seq))
}

const historyOfClaim = (db: Db) => {
  const { event, amount, reason, createdAt } = claimEvents
  return db
    .select({ item: jsonObject({ event, amount, reason, createdAt, by: fullNameSql }) })
    .from(claimEvents)
    .leftJoin(users, eq(users.id, claimEvents.byId))
    .where(eq(claimEvents.claimId, claims.id))
    .orderBy(claimEvents.seq)
}

const selectViews = (db: Db) => {
  const { id, seq, bookingId, kind, state, amount, photoKeys, answerBy, createdAt } = claims
  const own = { id, seq, bookingId, kind, state, amount, photoKeys, answerBy, createdAt }
  const renterName = sql<string | null>`${fullNameOf(claims.userId)}`
  return db
    .select({ ...own, renterName, plate: bookingCarFields.plate, history: jsonArray(historyOfClaim(db)) })
    .from(claims)
    .innerJoin(bookings, eq(bookings.id, bookingId))
    .innerJoin(cars, bookingCar)
}

export const getClaimView = async ({ db }: DbScope, id: string) => found(await selectViews(db).where(eq(claims.id, id)))

export type ClaimView = Awaited<ReturnType<typeof getClaimView>>

/** Oldest first. */
export const listClaimViews = ({ db }: DbScope, bookingId: string) =>
  selectViews(db).where(eq(claims.bookingId, bookingId)).orderBy(claims.seq)

interface ClaimSearch {
  states?: readonly ClaimState[]
  beforeSeq: number
  take: number
}

/** Newest first. */
export const searchClaimViews = ({ db }: DbScope, { states, beforeSeq, take }: ClaimSearch) =>
  selectViews(db)
    .where(and(lt(claims.seq, beforeSeq), states && inArray(claims.state, states)))
    .orderBy(desc(claims.seq))
    .limit(take)
