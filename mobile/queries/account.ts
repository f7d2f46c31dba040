import { api, type OnWire } from '@rental/contract'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { hasRefusalCode } from '@/services/apiError'
import { getInstallId } from '@/services/install'
import { write } from '@/services/writes'
import { startSession } from './me'

export type Body<Name extends keyof typeof api> = OnWire<(typeof api)[Name], 'body'>

export const fromInstall = async <Fields extends object>(body: Fields) => ({ ...body, installId: await getInstallId() })

const requestSession = async (body: Body<'signIn'>) =>
  write(api.signIn, { body: await fromInstall(body), name: t('account.writes.signIn') })

export const signIn = async (body: Body<'signIn'>) => startSession(await requestSession(body))

/** Answers the session to start. Someone who signs up again with their own password gets the account that they have. */
export const createAccount = async (body: Body<'signUp'>) =>
  write(api.signUp, { body: await fromInstall(body), name: t('account.writes.signUp') }).catch((error: unknown) => {
    if (!hasRefusalCode(error, 'email_taken')) {
      throw error
    }
    return requestSession({ email: body.email, password: body.password }).catch(() => Promise.reject(error))
  })

export const requestResetCode = async (body: Body<'requestResetCode'>) =>
  write(api.requestResetCode, { body: await fromInstall(body), name: t('account.writes.sendCode') })

export const resetPassword = async (body: Body<'resetPassword'>) =>
  startSession(await write(api.resetPassword, { body: await fromInstall(body), name: t('account.writes.setPassword') }))

/** For a phone that was signed in before it had an id, and so that the server knows that it is still in use. */
export const addInstall = async () => {
  const installId = await getInstallId()
  if (installId) {
    await call(api.addInstall, { body: { installId } })
  }
}
