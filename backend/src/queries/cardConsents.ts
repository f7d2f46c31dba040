import { and, eq, gt, sql } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { prepared, type Placeholders } from '../db/prepared'
import { attempts } from '../models/attempts'
import { cardConsents } from '../models/cardConsents'

export const insertCardConsent = prepared(
  'insert_card_consent',
  (db, { id, userId, attemptId, card, termsVersion, givenAt }: Placeholders<typeof cardConsents.$inferSelect>) =>
    db.insert(cardConsents).values({ id, userId, attemptId, card, termsVersion, givenAt }),
)

export const deleteCardConsent = async ({ db }: DbScope, id: string) => {
  await db.delete(cardConsents).where(eq(cardConsents.id, id))
}

export const listCardConsents = ({ db }: DbScope, userId: string) =>
  db
    .select({ card: cardConsents.card, termsVersion: cardConsents.termsVersion, givenAt: cardConsents.givenAt })
    .from(cardConsents)
    .where(eq(cardConsents.userId, userId))
    .orderBy(cardConsents.givenAt)

const decided = sql<boolean>`(
  ${attempts.id} is null or ${attempts.state} = 'succeeded' or ${attempts.refusal} #>> '{body,code}' = 'card_declined'
) is true`

export const listCardTries = prepared('card_tries', (db, args: Placeholders<{ userId: string; since: Date }>) =>
  db
    .select({ card: cardConsents.card, decided })
    .from(cardConsents)
    .leftJoin(attempts, eq(attempts.id, cardConsents.attemptId))
    .where(and(eq(cardConsents.userId, args.userId), gt(cardConsents.givenAt, args.since))),
)
