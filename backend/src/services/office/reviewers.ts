import { formatInstant } from '@rental/rules'
import { t } from '../../lang/i18n'
import { listWorkingStaff } from '../../queries/people'
import type { Transaction } from '../dependencies'
import { queuePush } from '../emails/outbox'

/** Pushes to the agents, or to the fleet managers where there are none. It names nobody, as a locked phone shows it. */
export const tellReviewers = async (tx: Transaction, kind: 'signUp' | 'renewal', reviewBy: Date) => {
  const staff = await listWorkingStaff(tx)
  const agents = staff.filter(({ role }) => role === 'agent')
  const body = t('office.reviewPush.body', { time: formatInstant(reviewBy) })
  for (const { id } of agents.length > 0 ? agents : staff) {
    await queuePush(tx, id, { title: t(`office.reviewPush.${kind}`), body })
  }
}
