import { api, type OnWire, type Person } from '@rental/contract'
import { fullName } from '@rental/rules'
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { write } from '@/services/writes'
import { refreshOffice } from './office'
import { pagedQuery } from './paging'

export type PeopleSearch = Pick<OnWire<typeof api.people, 'query'>, 'q' | 'group'>

export const usePeople = (search: PeopleSearch) =>
  useInfiniteQuery({
    ...pagedQuery(['office', 'people', search], (page) => call(api.people, { query: { ...search, ...page } })),
    placeholderData: keepPreviousData,
  })

export const usePersonFile = (id: string) =>
  useQuery({ queryKey: ['office', 'person', id], queryFn: () => call(api.personFile, { params: { id } }) })

const WITH_REASON = { suspend: api.suspendUser, reinstate: api.reinstateUser, removeStaff: api.removeStaff }

export type PersonAction = keyof typeof WITH_REASON | 'correctEmail'

export const runPersonAction = (
  action: PersonAction,
  person: Person,
  { reason, email = '' }: { reason: string; email?: string },
) => {
  const name = t('office.people.named', { action: t(`office.actions.${action}.label`), name: fullName(person) })
  const to = { params: { id: person.id }, name }
  const sent =
    action === 'correctEmail'
      ? write(api.correctEmail, { ...to, body: { reason, email } })
      : write(WITH_REASON[action], { ...to, body: { reason } })
  return sent.finally(() => void refreshOffice())
}

export const addStaff = (body: OnWire<typeof api.addStaff, 'body'>) => {
  const name = t('office.people.named', { action: t('office.actions.addStaff.label'), name: fullName(body) })
  return write(api.addStaff, { body, name }).finally(() => void refreshOffice())
}
