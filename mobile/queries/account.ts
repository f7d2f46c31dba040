import { api, type OnWire } from '@rental/contract'
import { call } from '@/services/api'
import { hasRefusalCode } from '@/services/apiError'
import { refreshMe, startSession, storeMe } from './me'

type Body<Name extends keyof typeof api> = OnWire<(typeof api)[Name], 'body'>

export const signIn = async (body: Body<'signIn'>) => startSession(await call(api.signIn, { body }))

/** On a weak signal an earlier try may have made the account and lost its answer. Then the same password signs in. */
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

/** The server takes the same documents twice without harm, so they are retried. */
export const submitDocuments = async (body: Body<'submitDocuments'>) => {
  try {
    storeMe(await call(api.submitDocuments, { body, retries: 2 }))
  } catch (error) {
    // The documents may be in although the answer is not, and the account says which.
    void refreshMe()
    throw error
  }
}
