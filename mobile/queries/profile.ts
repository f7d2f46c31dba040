import { api, type OnWire } from '@rental/contract'
import { useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'
import { endSession } from '@/services/session'
import { storeMe } from './me'

export const editProfile = async (body: OnWire<typeof api.editProfile, 'body'>) => {
  const me = await call(api.editProfile, { body })
  storeMe(me)
  return me
}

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
