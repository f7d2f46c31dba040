import { api, type OnWire } from '@rental/contract'
import { call } from '@/services/api'
import { hasRefusalCode } from '@/services/apiError'
import { getInstallId } from '@/services/install'
import { refreshMe, startSession, storeMe } from './me'

export type Body<Name extends keyof typeof api> = OnWire<(typeof api)[Name], 'body'>

export const fromInstall = async <Fields extends object>(body: Fields) => ({ ...body, installId: await getInstallId() })

export const signIn = async (body: Body<'signIn'>) =>
  startSession(await call(api.signIn, { body: await fromInstall(body) }))

/** If the email is taken, tries to sign in: an earlier try may have created the account and lost its reply. */
export const signUp = async (body: Body<'signUp'>) => {
  try {
    await startSession(await call(api.signUp, { body: await fromInstall(body) }))
  } catch (error) {
    if (!hasRefusalCode(error, 'email_taken')) {
      throw error
    }
    await signIn(body).catch(() => Promise.reject(error))
  }
}

export const requestResetCode = async (body: Body<'requestResetCode'>) =>
  call(api.requestResetCode, { body: await fromInstall(body) })

/** If no answer comes, tries the new password: the server may have set it, and spent the code. */
export const resetPassword = async (body: Body<'resetPassword'>) => {
  try {
    await startSession(await call(api.resetPassword, { body: await fromInstall(body) }))
  } catch (error) {
    if (!hasRefusalCode(error, 'unreachable')) {
      throw error
    }
    await signIn({ email: body.email, password: body.password }).catch(() => Promise.reject(error))
  }
}

/** For a phone that was signed in before it had an id, and so that the server knows that it is still in use. */
export const addInstall = async () => {
  const installId = await getInstallId()
  if (installId) {
    await call(api.addInstall, { body: { installId } })
  }
}

/** Submitting the same documents twice is harmless, so the request is retried. */
export const submitDocuments = async (body: Body<'submitDocuments'>) => {
  try {
    storeMe(await call(api.submitDocuments, { body, retries: 2 }))
  } catch (error) {
    // The server may have saved the documents though its reply was lost. The account's status shows whether it did.
    void refreshMe()
    throw error
  }
}
