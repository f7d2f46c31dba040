import { and, eq } from 'drizzle-orm'
import type { Db, DbScope } from '../db/database'
import { jsonArray, jsonObject } from '../db/json'
import { bookings } from '../models/bookings'
import { helpReports } from '../models/help'
import { found } from '../utils/rows'

const { id, bookingId, kind, note, photoKeys, position, madeAt, createdAt } = helpReports
const helpReportFields = { id, bookingId, kind, note, photoKeys, position, madeAt, createdAt }

/** Oldest first. */
export const listHelpReports = ({ db }: DbScope, ofBooking: string) =>
  db.select(helpReportFields).from(helpReports).where(eq(bookingId, ofBooking)).orderBy(helpReports.seq)

/** For a query of `bookings`. Oldest first. */
export const helpReportsOfBooking = (db: Db) =>
  jsonArray(
    db
      .select({ item: jsonObject(helpReportFields) })
      .from(helpReports)
      .where(eq(bookingId, bookings.id))
      .orderBy(helpReports.seq),
  )

export const getHelpReport = async ({ db }: DbScope, ofBooking: string, reportId: string) =>
  found(
    await db
      .select(helpReportFields)
      .from(helpReports)
      .where(and(eq(id, reportId), eq(bookingId, ofBooking))),
  )

export const insertHelpReport = async ({ db }: DbScope, report: typeof helpReports.$inferInsert) =>
  found(await db.insert(helpReports).values(report).returning(helpReportFields))

export const updateHelpPhotos = async ({ db }: DbScope, reportId: string, keys: string[]) =>
  found(await db.update(helpReports).set({ photoKeys: keys }).where(eq(id, reportId)).returning(helpReportFields))
