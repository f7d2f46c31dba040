import type { api } from '@rental/contract'
import { fullName } from '@rental/rules'
import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { submissions } from '../models/documents'
import { pushTokens, sessions } from '../models/users'
import { awaitsReview, changeUser, lockUser, toMe } from '../services/accountViews'
import { waitingSubmissionOf } from '../services/submissions'
import { newId } from '../utils/ids'
import { refuse } from '../utils/refusal'
import type { Controller } from './controller'

const MAX_PHONES = 10

export const showMe: Controller<typeof api.me> = (deps, caller) => toMe(deps, caller)

export const editProfile: Controller<typeof api.editProfile> = (deps, caller, { body }) =>
  deps.transaction(async (tx) => {
    const before = await lockUser(tx, caller.id)
    const after = await changeUser(tx, caller.id, { phone: before.phone, ...body })
    // A new id keeps an agent who has the old name on screen from validating the new one unseen.
    if (awaitsReview(after) && fullName(after) !== fullName(before)) {
      await tx.db.update(submissions).set({ id: newId() }).where(waitingSubmissionOf(caller.id))
    }
    return toMe(tx, after)
  })

const holderOfToken = prepared('holder_of_push_token', (db) =>
  db
    .select()
    .from(pushTokens)
    .where(eq(pushTokens.token, sql.placeholder('token'))),
)

export const addPushToken: Controller<typeof api.addPushToken> = async (
  deps,
  { id, sessionId },
  { body: { token } },
) => {
  // The app registers at every start, and nearly always nothing has changed.
  if ((await holderOfToken(deps, { token }))[0]?.sessionId === sessionId) {
    return
  }
  await deps.transaction(async ({ db }) => {
    if ((await db.select().from(sessions).where(eq(sessions.id, sessionId)).for('key share')).length === 0) {
      throw refuse(401, 'signed_out')
    }
    // Deleted and not moved, so that pushes queued for the phone's last user go with it.
    await db.delete(pushTokens).where(and(eq(pushTokens.token, token), ne(pushTokens.sessionId, sessionId)))
    await db
      .insert(pushTokens)
      .values({ token, sessionId })
      .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId } })
    await db
      .delete(pushTokens)
      .where(
        inArray(
          pushTokens.token,
          db
            .select({ token: pushTokens.token })
            .from(pushTokens)
            .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
            .where(eq(sessions.userId, id))
            .orderBy(desc(pushTokens.seq))
            .offset(MAX_PHONES),
        ),
      )
  })
}
