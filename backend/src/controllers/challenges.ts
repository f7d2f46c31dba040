import { attemptLapsed, isAttemptOpen } from '@rental/rules'
import Handlebars from 'handlebars'
import { t } from '../lang/i18n'
import type { AttemptRow } from '../models/attempts'
import { findAttempt, findAttemptForUpdate, setAttemptState } from '../queries/attempts'
import { findMovementAtChallenge, leaseAfterChallenge } from '../queries/unsettled'
import type { Context, Dependencies, Transaction } from '../services/dependencies'
import { refuseIfPaused } from '../services/outages/pause'
import { challengeUrlOf, lapseAttempt } from '../services/payments/attempts'
import { leaseTimes } from '../services/payments/leases'
import { processFollowUp } from '../services/payments/movements'
import { recordAnswer } from '../services/payments/outcomes'
import { awaitAttempt } from '../services/payments/pay'
import type { FollowUp } from '../services/payments/steps'
import { notFound } from '../utils/refusal'

const resultPage = Handlebars.compile(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
{{#if next}}<meta http-equiv="refresh" content="5; url={{next}}">{{/if}}
<title>{{heading}}</title>
<main style="font: 16px/1.5 system-ui, sans-serif; max-width: 400px; margin: 15vh auto; padding: 20px;
  text-align: center">
  <h1 style="font-size: 22px">{{heading}}</h1>
  <p>{{reason}}</p>
  {{#unless next}}<p>{{goBack}}</p>{{/unless}}
</main>
</html>`)

/** One step of one payment attempt. */
interface ChallengeRef {
  id: string
  step: number
}

/** The app opens the next challenge as soon as it learns of it. A browser on its own is led there by the refresh. */
const renderResult = (context: Context, attempt: AttemptRow | undefined) => {
  if (!attempt) {
    throw notFound()
  }
  return resultPage({
    heading: t(`payments.challenge.${attempt.state === 'challenge' ? 'running' : attempt.state}`),
    reason: attempt.refusal?.body.message,
    next: isAttemptOpen(attempt) && challengeUrlOf(context, attempt.id, attempt.challengedStep),
    goBack: t('payments.challenge.goBack'),
  })
}

/** Undefined once the step's challenge is over, so that a late post for one step cannot end the next one's. */
const findOpenChallenge = (context: Context, attempt: AttemptRow | undefined, step: number) =>
  attempt?.state === 'challenge' && attempt.challengedStep === step
    ? findMovementAtChallenge(context, attempt.id)
    : undefined

/** The bank's page while the challenge is open, and afterwards what came of it. */
export const show = async (deps: Dependencies, { id, step }: ChallengeRef) => {
  const attempt = await findAttempt(deps, id)
  return (await findOpenChallenge(deps, attempt, step))?.page ?? renderResult(deps, attempt)
}

/** A failed verdict ends the payment. Any other is only a cue to ask the processor, whose own answer decides. */
export const finish = async (deps: Dependencies, { id, step }: ChallengeRef, posted: Record<string, unknown>) => {
  const takeVerdict = async (tx: Transaction): Promise<FollowUp> => {
    const attempt = await findAttemptForUpdate(tx, id)
    const challenge = await findOpenChallenge(tx, attempt, step)
    if (!attempt || !challenge) {
      return { written: [] }
    }
    if (attemptLapsed(attempt, tx.clock.now())) {
      return { written: await lapseAttempt(tx, attempt) }
    }
    const verdict = deps.processor.readVerdict(posted, challenge.instruction)
    await setAttemptState(tx, attempt, 'running')
    const movement = await leaseAfterChallenge(tx, id, verdict, leaseTimes(tx))
    return verdict === 'failed'
      ? recordAnswer(tx, movement, { result: 'declined', message: t('payments.notAuthenticated') })
      : { written: [movement] }
  }
  await refuseIfPaused(deps)
  await processFollowUp(deps, await deps.transaction(takeVerdict))
  return renderResult(deps, await awaitAttempt(deps, id))
}
