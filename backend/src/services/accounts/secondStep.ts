import { isStaff } from '@rental/rules'
import { Secret, TOTP } from 'otpauth'
import { t } from '../../lang/i18n'
import type { UserRow } from '../../models/users'
import { updateUser } from '../../queries/users'
import { newId } from '../../utils/ids'
import { conflict, invalid } from '../../utils/refusal'
import { keyedDigest } from '../../utils/secrets'
import type { Context, Transaction } from '../dependencies'
import { enterThrottle } from './throttles'

const SECRET_HEX_DIGITS = 40

export const needsSecondStep = ({ settings }: Context, user: Pick<UserRow, 'role'>) =>
  settings.staffSecondStep && isStaff(user)

/** The key is worked out from the seed and the server's secret, so a copy of the database does not give it away. */
const totpOf = ({ settings }: Context, user: UserRow, seed: string) =>
  new TOTP({
    issuer: settings.operator.name,
    label: user.email,
    secret: Secret.fromHex(keyedDigest(settings.secret, 'totp', user.id, seed).slice(0, SECRET_HEX_DIGITS)),
  })

/** Each offer has a new key, so one that someone else saw earlier is worthless. */
const offerSetup = async (tx: Transaction, user: UserRow) => {
  const totpSeed = newId()
  await updateUser(tx, user.id, { totpSeed })
  const totp = totpOf(tx, user, totpSeed)
  return conflict('second_step_setup', {
    details: { authenticator: { key: totp.secret.base32, link: totp.toString() } },
  })
}

/** For a user whose password or reset code was right. Answers null, or a refusal for `commitThenRefuse`. */
export const checkSecondStep = async (tx: Transaction, user: UserRow, code: string | undefined) => {
  if (!needsSecondStep(tx, user)) {
    return null
  }
  const { totpSeed, totpLastStep } = user
  if (code === undefined || totpSeed === null) {
    return totpLastStep === null ? offerSetup(tx, user) : conflict('second_step_needed')
  }

  const guesses = await enterThrottle(tx, { kind: 'secondStep', subject: user.id })
  const totp = totpOf(tx, user, totpSeed)
  const timestamp = tx.clock.steady().getTime()
  const stepsAway = totp.validate({ token: code, timestamp, window: 1 })
  const step = stepsAway === null ? null : totp.counter({ timestamp }) + stepsAway
  // The library accepts a code as often as it is given.
  if (step === null || (totpLastStep !== null && step <= totpLastStep)) {
    return guesses.countWrong(invalid({ secondStepCode: t('accounts.wrongSecondStep') }))
  }
  await updateUser(tx, user.id, { totpLastStep: step })
  return null
}
