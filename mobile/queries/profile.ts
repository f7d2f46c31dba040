import { api, type Me } from '@rental/contract'
import { MINUTE_MS } from '@rental/rules'
import { useQuery } from '@tanstack/react-query'
import { removeSharedFiles } from '@/device/shareFile'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { ApiError, wasRefused } from '@/services/apiError'
import { endSession, wipeAtSignOut } from '@/services/session'
import { fromInstall, type Body } from './account'
import { refreshMe, storeMe } from './me'

// For requests that are safe to repeat. One that sends a code is never among them.
const RETRIES = 2

/** Stores the account that a change answers with. A failure may mean that it changed elsewhere, so it is read again. */
const changeAccount = async (request: Promise<Me>) => {
  try {
    const me = await request
    storeMe(me)
    return me
  } catch (error) {
    void refreshMe()
    throw error
  }
}

export const editProfile = (body: Body<'editProfile'>) =>
  changeAccount(call(api.editProfile, { body, retries: RETRIES }))

/** If no answer comes, the account shows whether the address was taken in, so that no second code has to be sent. */
export const changeEmail = (body: Body<'changeEmail'>) =>
  changeAccount(
    call(api.changeEmail, { body }).catch(async (error: unknown) => {
      const me = wasRefused(error) ? null : await call(api.me).catch(() => null)
      return me && (me.pendingEmail ?? me.email) === body.email ? me : Promise.reject(error)
    }),
  )

export const cancelEmailChange = () => changeAccount(call(api.cancelEmailChange, { retries: RETRIES }))

export const requestEmailCode = () => changeAccount(call(api.requestEmailCode))

export const confirmEmail = (body: Body<'confirmEmail'>) =>
  changeAccount(call(api.confirmEmail, { body, retries: RETRIES }))

export const changePassword = async (body: Body<'changePassword'>) =>
  call(api.changePassword, { body: await fromInstall(body), retries: RETRIES })

/** The file's text, indented for a person to read. */
export const fetchAccountExport = async () => {
  // The HTTP client parses JSON, so a text here is a Wi-Fi login page or a download that was cut short.
  const data: unknown = await call(api.exportAccount, { timeoutMs: 2 * MINUTE_MS })
  if (typeof data !== 'object') {
    throw new ApiError(null, { code: 'unreachable', message: t('common.unreachable') })
  }
  return JSON.stringify(data, null, 2)
}

wipeAtSignOut(removeSharedFiles)

export const deleteAccount = async () => {
  await call(api.deleteAccount)
  await endSession()
}

export const useReceipt = (id: string) =>
  useQuery({
    queryKey: ['receipts', id],
    queryFn: () => call(api.receipt, { params: { id } }),
    meta: { persist: true },
  })
