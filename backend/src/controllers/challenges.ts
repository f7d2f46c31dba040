import Handlebars from 'handlebars'
import { t } from '../lang/i18n'
import type { AttemptRow } from '../models/attempts'
import type { Dependencies } from '../services/dependencies'
import { findAttempt, hasLapsed, lapseAttempt, lockAttempt, setState } from '../services/money/attempts'
import { awaitAttempt } from '../services/money/paying'
import { carryOn } from '../services/money/settling'
import { findParked, takeAfterChallenge } from '../services/money/turns'
import { notFound } from '../utils/refusal'

const closingPage = Handlebars.compile(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{heading}}</title>
<main style="font: 16px/1.5 system-ui, sans-serif; max-width: 400px; margin: 15vh auto; padding: 20px; text-align: center">
  <h1 style="font-size: 22px">{{heading}}</h1>
  <p>{{reason}}</p>
  <p>{{goBack}}</p>
</main>
</html>`)

const describe = (attempt: AttemptRow | undefined) => {
  if (!attempt) {
    throw notFound()
  }
  const heading = t(`payments.challenge.${attempt.state === 'challenge' ? 'running' : attempt.state}`)
  return closingPage({ heading, reason: attempt.refusal?.body.message, goBack: t('payments.challenge.goBack') })
}

/** The bank's page while the challenge is open, and afterwards what came of it. */
export const showChallenge = async (deps: Dependencies, attemptId: string) =>
  (await findParked(deps, attemptId))?.page ?? describe(await findAttempt(deps, attemptId))

/** The browser's return is only a cue to ask the processor, whose own answer decides. */
export const finishChallenge = async (deps: Dependencies, attemptId: string, posted: Record<string, unknown>) => {
  const written = await deps.transaction(async (tx) => {
    const attempt = await lockAttempt(tx, attemptId)
    if (attempt?.state !== 'challenge') {
      return []
    }
    if (hasLapsed(tx, attempt)) {
      return lapseAttempt(tx, attempt)
    }
    await setState(tx, attempt, 'running')
    return takeAfterChallenge(tx, attemptId)
  })
  await carryOn(deps, { written }, { posted })
  return describe(await awaitAttempt(deps, attemptId))
}
