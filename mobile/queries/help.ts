import { api, type HelpReport } from '@rental/contract'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'

const reportsQuery = (id: string) =>
  queryOptions({
    queryKey: ['helpReports', id],
    queryFn: async ({ signal }) => (await call(api.helpReports, { params: { id }, signal })).items,
  })

queryClient.setQueryDefaults(['helpReports'], { meta: { persist: true } })

/** Those that have reached us, oldest first. */
export const useHelpReports = (bookingId: string) => useQuery(reportsQuery(bookingId))

export const storeHelpReport = (report: HelpReport) => {
  const query = reportsQuery(report.bookingId)
  queryClient.setQueryData(query.queryKey, (reports = []) =>
    reports.some(({ id }) => id === report.id)
      ? reports.map((other) => (other.id === report.id ? report : other))
      : [...reports, report],
  )
  void queryClient.invalidateQueries(query)
}
