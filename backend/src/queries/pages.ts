import { and, desc, eq } from 'drizzle-orm'
import type { VersionedPage } from '../config/settings'
import type { DbScope } from '../db/database'
import { acceptances, pageVersions } from '../models/pages'
import { newId } from '../utils/ids'
import { found } from '../utils/rows'

/** Does nothing for a version that is stored already. */
export const insertPageVersion = async ({ db }: DbScope, version: typeof pageVersions.$inferInsert) => {
  await db.insert(pageVersions).values(version).onConflictDoNothing()
}

export const getPageVersion = async ({ db }: DbScope, page: VersionedPage, version: string) =>
  found(
    await db
      .select()
      .from(pageVersions)
      .where(and(eq(pageVersions.page, page), eq(pageVersions.version, version))),
  )

/** Newest first. */
export const listPageVersions = ({ db }: DbScope, page: VersionedPage) =>
  db
    .select({ version: pageVersions.version, publishedAt: pageVersions.publishedAt })
    .from(pageVersions)
    .where(eq(pageVersions.page, page))
    .orderBy(desc(pageVersions.seq))

export type Acceptance = Omit<typeof acceptances.$inferInsert, 'id'>

export const insertAcceptance = async ({ db }: DbScope, acceptance: Acceptance) => {
  await db.insert(acceptances).values({ ...acceptance, id: newId() })
}

export const listAcceptances = ({ db }: DbScope, userId: string) => {
  const { occasion, page, version, acceptedAt } = acceptances
  return db
    .select({ occasion, page, version, acceptedAt })
    .from(acceptances)
    .where(eq(acceptances.userId, userId))
    .orderBy(acceptances.seq)
}
