import { api, type OnWire } from '@rental/contract'
import { call } from '@/services/api'
import { hasRefusalCode } from '@/services/apiError'
import { refreshMe, startSession, storeMe } from './me'

type Body<Name extends keyof typeof api> = OnWire<(typeof api)[Name], 'body'>

export const signIn = async (body: Body<'signIn'>) => startSession(await call(api.signIn, { body }))

/** If the email is taken, tries to sign in: an earlier try may have created the account and lost its reply. */
export const signUp = async (body: Body<'signUp'>) => {
  try {
    await startSession(await call(api.signUp, { body }))
  } catch (error) {
    if (!hasRefusalCode(error, 'email_taken')) {
      throw error
    }
    await signIn(body).catch(() => Promise.reject(error))
  }
}

export const requestResetCode = (body: Body<'requestResetCode'>) => call(api.requestResetCode, { body })

export const resetPassword = async (body: Body<'resetPassword'>) =>
  startSession(await call(api.resetPassword, { body }))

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
