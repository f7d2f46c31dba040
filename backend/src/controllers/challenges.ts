import { attemptLapsed } from '@rental/rules'
import Handlebars from 'handlebars'
import { t } from '../lang/i18n'
import type { AttemptRow } from '../models/attempts'
import { findAttempt, findAttemptForUpdate, setAttemptState } from '../queries/attempts'
import { findMovementAtChallenge, leaseAfterChallenge } from '../queries/unsettled'
import type { Dependencies } from '../services/dependencies'
import { lapseAttempt } from '../services/payments/attempts'
import { leaseTimes } from '../services/payments/leases'
import { processFollowUp } from '../services/payments/movements'
import { awaitAttempt } from '../services/payments/pay'
import { notFound } from '../utils/refusal'

const resultPage = Handlebars.compile(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{heading}}</title>
<main style="font: 16px/1.5 system-ui, sans-serif; max-width: 400px; margin: 15vh auto; padding: 20px;
  text-align: center">
  <h1 style="font-size: 22px">{{heading}}</h1>
  <p>{{reason}}</p>
  <p>{{goBack}}</p>
</main>
</html>`)

const renderResult = (attempt: AttemptRow | undefined) => {
  if (!attempt) {
    throw notFound()
  }
  const heading = t(`payments.challenge.${attempt.state === 'challenge' ? 'running' : attempt.state}`)
  return resultPage({ heading, reason: attempt.refusal?.body.message, goBack: t('payments.challenge.goBack') })
}

/** The bank's page while the challenge is open, and afterwards what came of it. */
export const show = async (deps: Dependencies, attemptId: string) => {
  const movement = await findMovementAtChallenge(deps, attemptId)
  return movement?.page ?? renderResult(await findAttempt(deps, attemptId))
}

/** The browser's return is only a cue to ask the processor, whose own answer decides. */
export const finish = async (deps: Dependencies, attemptId: string, posted: Record<string, unknown>) => {
  const written = await deps.transaction(async (tx) => {
    const attempt = await findAttemptForUpdate(tx, attemptId)
    if (attempt?.state !== 'challenge') {
      return []
    }
    if (attemptLapsed(attempt, tx.clock.now())) {
      return lapseAttempt(tx, attempt)
    }
    await setAttemptState(tx, attempt, 'running')
    return leaseAfterChallenge(tx, attemptId, leaseTimes(tx))
  })
  await processFollowUp(deps, { written }, { posted })
  return renderResult(await awaitAttempt(deps, attemptId))
}
