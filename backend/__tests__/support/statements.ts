import { jest } from '@jest/globals'
import { NoopLogger } from 'drizzle-orm'

const HEARTBEAT = /"heartbeat"|pg_namespace|^(update|insert into) "outages"/

/** What is sent to the database during `work`, but for the look-up of the caller's session and any heartbeat. */
export const statementsOf = async (work) => {
  const logged = jest.spyOn(NoopLogger.prototype, 'logQuery')
  await work()
  const statements = logged.mock.calls
    .map(([sql, params]) => ({ sql, params }))
    .filter(({ sql }) => !sql.includes('from "sessions"') && !HEARTBEAT.test(sql))
  logged.mockRestore()
  return statements
}

const stepsOf = (step) => [step, ...(step.Plans ?? []).flatMap(stepsOf)]

/** Runs a statement again, and counts the rows of `table` that it reads, whether it keeps them or not. */
export const rowsRead = async ({ db }, { sql, params }, table) => {
  const { rows } = await db.session.prepareQuery({ sql: `explain (analyze, format json) ${sql}`, params }).execute()
  return stepsOf(rows[0]['QUERY PLAN'][0].Plan)
    .filter((step) => step['Relation Name'] === table)
    .reduce(
      (total, step) => total + (step['Actual Rows'] + (step['Rows Removed by Filter'] ?? 0)) * step['Actual Loops'],
      0,
    )
}
