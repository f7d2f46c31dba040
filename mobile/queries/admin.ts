import { adminApi, type OnWire } from '@rental/contract'
import { queryOptions, useQuery } from '@tanstack/react-query'
import type { ResourceName } from '@/config/routes/office'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { fetchAllPages, type Page } from './paging'

export type AdminRecord<Name extends ResourceName = ResourceName> =
  OnWire<(typeof adminApi)[Name]['list'], 'reply'> extends Page<infer Item> ? Item & { id: string } : never

const recordsQuery = <Name extends ResourceName>(name: Name) =>
  queryOptions({
    queryKey: ['admin', name],
    queryFn: ({ queryKey }) =>
      fetchAllPages(
        async (query) =>
          (await call(adminApi[name as ResourceName].list, { query })) as Page<unknown> as Page<AdminRecord<Name>>,
        (part) => queryClient.setQueryData(queryKey, (shown) => shown ?? part),
      ),
    // A car's record tells where its renter is, and holds the id that its tracker logs in with.
    meta: { persist: name !== 'cars' },
  })

export const useRecords = <Name extends ResourceName>(name: Name) => useQuery(recordsQuery(name))

export const getCachedRecord = (name: ResourceName, id?: string) =>
  queryClient.getQueryData(recordsQuery(name).queryKey)?.find((record) => record.id === id)

const updateList = (name: ResourceName, change: (records: AdminRecord[]) => AdminRecord[]) => {
  const query = recordsQuery(name)
  queryClient.setQueryData(query.queryKey, (records) => records && change(records))
  void queryClient.invalidateQueries(query)
}

/** `values` has passed the resource's own schema. The cast is needed as one form serves all five resources. */
export const saveRecord = async (name: ResourceName, id: string | undefined, values: object) => {
  const body = values as never
  const saved: AdminRecord = await (id
    ? call(adminApi[name].edit, { params: { id }, body })
    : call(adminApi[name].create, { body }))
  updateList(name, (records) =>
    id ? records.map((record) => (record.id === id ? saved : record)) : [...records, saved],
  )
}

export const removeRecord = async (name: ResourceName, id: string) => {
  await call(adminApi[name].remove, { params: { id } })
  updateList(name, (records) => records.filter((record) => record.id !== id))
}
