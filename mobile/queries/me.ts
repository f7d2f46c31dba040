import { api, type Me } from '@rental/contract'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { beginSession } from '@/services/session'

export const meQuery = queryOptions({ queryKey: ['me'], queryFn: () => call(api.me) })

queryClient.setQueryDefaults(meQuery.queryKey, { meta: { persist: true } })

export const storeMe = (me: Me) => {
  // A read that began before this write would overwrite it with older data.
  void queryClient.cancelQueries(meQuery)
  queryClient.setQueryData(meQuery.queryKey, me)
}

export const usePolledMe = (refetchInterval: number) => useQuery({ ...meQuery, refetchInterval, refetchOnMount: false })

export const refreshMe = () => queryClient.invalidateQueries(meQuery)

/** Takes the reply to a sign-up, a sign-in or a password reset. */
export const startSession = ({ token, user }: { token: string; user: Me }) =>
  beginSession({ token, userId: user.id }, () => storeMe(user))
