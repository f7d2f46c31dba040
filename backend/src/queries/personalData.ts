import { eq, inArray, or, sql } from 'drizzle-orm'
import type { Db, DbScope, TransactionScope } from '../db/database'
import { alerts } from '../models/alerts'
import { attempts } from '../models/attempts'
import { bookings } from '../models/bookings'
import { inspections } from '../models/inspections'
import { outbox } from '../models/outbox'
import { receipts } from '../models/receipts'
import { pushTokens, sessions } from '../models/sessions'
import { staffActions } from '../models/staffActions'
import { uploads } from '../models/uploads'

const bookingIdsOfUser = (db: Db, userId: string) =>
  db.select({ id: bookings.id }).from(bookings).where(eq(bookings.userId, userId))

export const listBookingIds = async ({ db }: DbScope, userId: string) => {
  const rows = await bookingIdsOfUser(db, userId).orderBy(bookings.startAt, bookings.id)
  return rows.map((row) => row.id)
}

export const listNamesOnReceipts = async ({ db }: DbScope, userId: string) => {
  const rows = await db
    .selectDistinct({ name: receipts.renterName })
    .from(receipts)
    .where(inArray(receipts.bookingId, bookingIdsOfUser(db, userId)))
  return rows.map((row) => row.name)
}

/** Reasons that staff gave on the user's bookings, and any other that holds one of `mentions`. */
export const reasonsAboutUserForUpdate = ({ db }: TransactionScope, userId: string, mentions: string[]) => {
  const onOwnBooking = sql<boolean>`coalesce(${inArray(staffActions.bookingId, bookingIdsOfUser(db, userId))}, false)`
  const mentioned = mentions.map((mention) => sql`strpos(lower(${staffActions.reason}), lower(${mention})) > 0`)
  return db
    .select({ id: staffActions.id, reason: staffActions.reason, onOwnBooking })
    .from(staffActions)
    .where(or(onOwnBooking, ...mentioned))
    .orderBy(staffActions.id)
    .for('no key update')
}

export const updateReason = async ({ db }: TransactionScope, id: string, reason: string) => {
  await db.update(staffActions).set({ reason }).where(eq(staffActions.id, id))
}

export const listMarksOfUser = ({ db }: DbScope, userId: string) =>
  db
    .select({ id: inspections.id, damages: inspections.damages, corrections: inspections.corrections })
    .from(inspections)
    .where(inArray(inspections.bookingId, bookingIdsOfUser(db, userId)))

/** What is held on a user beside their profile, documents and bookings. Secrets and digests are left out. */
export const getAccountRecords = async ({ db }: DbScope, userId: string) => ({
  sessions: await db
    .select({ signedInAt: sessions.createdAt, pushToken: pushTokens.token })
    .from(sessions)
    .leftJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
    .where(eq(sessions.userId, userId))
    .orderBy(sessions.createdAt),
  photos: await db
    .select({ imageKey: uploads.imageKey, usedAs: uploads.usedAs, uploadedAt: uploads.createdAt })
    .from(uploads)
    .where(eq(uploads.ownerId, userId))
    .orderBy(uploads.createdAt),
  paymentAttempts: await db
    .select({ state: attempts.state, order: attempts.intent, card: attempts.card, refusal: attempts.refusal })
    .from(attempts)
    .where(eq(attempts.userId, userId))
    .orderBy(attempts.lapsesAt),
  staffActions: await db
    .select({ action: staffActions.action, reason: staffActions.reason, createdAt: staffActions.createdAt })
    .from(staffActions)
    .where(eq(staffActions.userId, userId))
    .orderBy(staffActions.seq),
  staffAlerts: await db
    .select({ kind: alerts.kind, message: alerts.message, createdAt: alerts.createdAt })
    .from(alerts)
    .where(eq(alerts.userId, userId))
    .orderBy(alerts.seq),
  // Only their subjects: a message may hold a code, which must reach the user by email alone.
  unsentMessages: await db
    .select({
      subject: sql<string>`coalesce(${outbox.email} ->> 'subject', ${outbox.push} ->> 'title')`,
      createdAt: outbox.createdAt,
    })
    .from(outbox)
    .where(eq(outbox.userId, userId))
    .orderBy(outbox.seq),
})
