import type { SheetProblem } from '@rental/contract'
import { t } from '../../lang/i18n'
import { refuse } from '../../utils/refusal'

const MOST_PROBLEMS = 200

/** With title rows and empty ones, a table of the most rows allowed still ends well before this. */
export const LAST_ROW = 20_000

export const refuseSheet = (problems: SheetProblem[], needsDateOrder = false) => {
  const { row = 1, message: first = '' } = problems[0] ?? {}
  const message = t('fleet.file.problems', { count: problems.length, row, first })
  const details = { fields: { file: message }, problems: problems.slice(0, MOST_PROBLEMS), needsDateOrder }
  return refuse(400, 'invalid', { message, details })
}

/** For a file in which no row can be named. */
export const refuseFile = (message: string) =>
  refuse(400, 'invalid', { message, details: { fields: { file: message }, problems: [], needsDateOrder: false } })

export const refuseAsTooLarge = (message: string) => refuse(413, 'too_large', { message })
