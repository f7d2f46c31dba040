import { listUnansweredClaims } from '../queries/claims'
import { collectUnanswered } from '../services/claims/answers'
import { sweep, type Job } from './job'

const BATCH = 100

export const collectClaims: Job = {
  name: 'collect claims',
  everyMs: 5000,
  async run(deps) {
    const unanswered = await listUnansweredClaims(deps, deps.clock.now(), BATCH)
    return sweep(deps, unanswered, ({ id }) => deps.transaction((tx) => collectUnanswered(tx, id)))
  },
}
