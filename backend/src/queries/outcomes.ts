import { arrayOverlaps, eq, lte, sql } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { prepared, type Placeholders } from '../db/prepared'
import { outcomes } from '../models/outcomes'
import { first } from '../utils/rows'

/** False if the key has an outcome. It waits for a transaction that is storing one. */
export const insertOutcome = async ({ db }: DbScope, outcome: typeof outcomes.$inferInsert) => {
  const inserted = await db.insert(outcomes).values(outcome).onConflictDoNothing().returning({ id: outcomes.id })
  return inserted.length > 0
}

export const findOutcome = async ({ db }: DbScope, id: string) =>
  first(await db.select().from(outcomes).where(eq(outcomes.id, id)))

const countMismatch = prepared(
  'outcome_for_request',
  (db, { id, fingerprint }: Placeholders<{ id: string; fingerprint: string }>) =>
    db
      .update(outcomes)
      .set({ mismatches: sql`${outcomes.mismatches} + (${outcomes.fingerprint} is distinct from ${fingerprint})::int` })
      .where(eq(outcomes.id, id))
      .returning(),
)

/** Counts a request that is not the first one in the statement that reads the row, so that none goes uncounted. */
export const findOutcomeForRequest = async (scope: DbScope, id: string, fingerprint: string) =>
  first(await countMismatch(scope, { id, fingerprint }))

/** The keys stay, so that a repeat is still not carried out. */
export const eraseOutcomesMentioning = async ({ db }: DbScope, ids: string[]) => {
  await db.update(outcomes).set({ sealed: null, mentions: [] }).where(arrayOverlaps(outcomes.mentions, ids))
}

export const deleteOutcomes = async ({ db }: DbScope, createdBy: Date) => {
  await db.delete(outcomes).where(lte(outcomes.createdAt, createdBy))
}
