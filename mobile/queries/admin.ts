import { adminApi, type OnWire } from '@rental/contract'
import { queryOptions, useQuery } from '@tanstack/react-query'
import type { ResourceName } from '@/config/routes/office'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { write } from '@/services/writes'
import { carFileQuery } from './fleet'
import { refreshOffice } from './office'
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

/** A car may have been opened from its own page, with the list never read or read long ago. */
export const getCachedRecord = (name: ResourceName, id = ''): AdminRecord | undefined => {
  const list = queryClient.getQueryState(recordsQuery(name).queryKey)
  const listed = list?.data?.find((record) => record.id === id)
  const page = queryClient.getQueryState(carFileQuery(id).queryKey)
  return page?.data && (!list || !listed || page.dataUpdatedAt > list.dataUpdatedAt) ? page.data : listed
}

const updateList = (name: ResourceName, change: (records: AdminRecord[]) => AdminRecord[]) => {
  const query = recordsQuery(name)
  queryClient.setQueryData(query.queryKey, (records) => records && change(records))
  void queryClient.invalidateQueries(query)
  void refreshOffice()
}

/** `values` has passed the resource's own schema. The cast is needed as one form serves all five resources. */
export const saveRecord = async (name: ResourceName, id: string | undefined, values: object, title: string) => {
  const request = {
    body: values as never,
    name: t(id ? 'office.form.writes.save' : 'office.form.writes.add', { title }),
  }
  const saved: AdminRecord = await (id
    ? write(adminApi[name].edit, { ...request, params: { id } })
    : write(adminApi[name].create, request))
  // After a late answer, the list may have the new record already.
  const isSaved = (record: AdminRecord) => record.id === (id ?? saved.id)
  updateList(name, (records) =>
    id || records.some(isSaved) ? records.map((record) => (isSaved(record) ? saved : record)) : [...records, saved],
  )
}

export const removeRecord = async (name: ResourceName, id: string, title: string) => {
  await write(adminApi[name].remove, { params: { id }, name: t('office.form.writes.remove', { title }) })
  updateList(name, (records) => records.filter((record) => record.id !== id))
}
