import { datesIn, lessCredits, sum, totalActivity, type Activity, type InvoiceKind } from '@rental/rules'
import { listCarsAndStations, listInvoiceTotals, listRevenue, listTimeOut, type Month } from '../../queries/reports'
import type { Context } from '../dependencies'

export const reportVat = async (context: Context, month: Month) => {
  const rows = await listInvoiceTotals(context, month)
  const issued = (kind: InvoiceKind) => {
    const total = (field: 'count' | 'subtotal' | 'tax' | 'total') =>
      sum(rows.filter((row) => row.kind === kind).map((row) => row[field]))
    return { count: total('count'), net: total('subtotal'), tax: total('tax'), total: total('total') }
  }
  const { subtotal: net, tax, total } = lessCredits(rows)
  const withoutVat = sum(rows.map((row) => row.withoutVat))
  return {
    vat: { net, tax, total, withoutVat, invoices: issued('invoice'), creditNotes: issued('credit_note') },
    days: datesIn(month).map((date) => ({ date, net: lessCredits(rows.filter((row) => row.date === date)).subtotal })),
  }
}

const IDLE = { rentals: 0, outMs: 0, revenue: 0, claims: 0 }

/** Highest revenue first. A station's cars are those that stand there now, or worked from it in the month. */
export const reportFleet = async (context: Context, month: Month) => {
  const now = context.clock.now()
  const [{ cars, stations }, revenue, timeOut] = await Promise.all([
    listCarsAndStations(context),
    listRevenue(context, month),
    listTimeOut(context, month, now),
  ])
  const activity = [
    ...cars.filter((car) => !car.archived).map(({ id, stationId }) => ({ carId: id, stationId })),
    ...revenue,
    ...timeOut,
  ].map((row) => ({ ...IDLE, ...row }))

  const withTotals = <Row extends { id: string; archived: boolean }>(records: Row[], key: 'carId' | 'stationId') => {
    const byId = new Map(records.map(({ id }): [string, Activity[]] => [id, []]))
    activity.forEach((row) => byId.get(row[key])?.push(row))
    return records
      .flatMap(({ archived, ...record }) => {
        const own = byId.get(record.id) ?? []
        const carCount = new Set(own.map(({ carId }) => carId)).size
        return archived && carCount === 0 ? [] : [{ ...record, ...totalActivity(own, carCount, month, now) }]
      })
      .sort((one, other) => other.revenue - one.revenue)
  }
  return {
    cars: withTotals(cars, 'carId').map(({ stationId: _stationId, ...car }) => car),
    stations: withTotals(stations, 'stationId'),
  }
}
