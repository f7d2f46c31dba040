import { api, type Me } from '@rental/contract'
import { MINUTE_MS } from '@rental/rules'
import { useQuery } from '@tanstack/react-query'
import { removeSharedFiles } from '@/device/shareFile'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { ApiError } from '@/services/apiError'
import { endSession, wipeAtSignOut } from '@/services/session'
import { write } from '@/services/writes'
import { fromInstall, type Body } from './account'
import { refreshMe, storeMe } from './me'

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
  changeAccount(write(api.editProfile, { body, name: t('account.writes.saveDetails') }))

export const changeEmail = (body: Body<'changeEmail'>) =>
  changeAccount(write(api.changeEmail, { body, name: t('account.writes.changeEmail') }))

export const cancelEmailChange = () =>
  changeAccount(write(api.cancelEmailChange, { name: t('account.writes.keepEmail') }))

export const requestEmailCode = () => changeAccount(write(api.requestEmailCode, { name: t('account.writes.sendCode') }))

export const confirmEmail = (body: Body<'confirmEmail'>) =>
  changeAccount(write(api.confirmEmail, { body, name: t('account.writes.confirmEmail') }))

export const changePassword = async (body: Body<'changePassword'>) =>
  write(api.changePassword, { body: await fromInstall(body), name: t('account.writes.setPassword') })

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
  await write(api.deleteAccount, { name: t('account.writes.deleteAccount') })
  await endSession()
}

export const useReceipt = (id: string) =>
  useQuery({
    queryKey: ['receipts', id],
    queryFn: () => call(api.receipt, { params: { id } }),
    meta: { persist: true },
  })
