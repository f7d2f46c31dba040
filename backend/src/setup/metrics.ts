import { SECOND_MS } from '@rental/rules'
import express, { type Request } from 'express'
import { createServer, type Server } from 'node:http'
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client'
import { SERVICES } from '../config/services'
import type { Database } from '../db/database'
import { countWorkload } from '../queries/monitoring'
import type { Dependencies } from '../services/dependencies'
import { within } from '../utils/deadline'

const PREFIX = 'car_rental_'
const COUNT_MS = 2 * SECOND_MS

const WORKLOAD = {
  messages_waiting: 'Emails and pushes that are still to be sent',
  movements_unsettled: 'Movements of money whose outcome is not recorded yet',
  cars_rented: 'Cars that a renter has now',
  cars_silent: 'Cars in service that have not reported for 10 minutes',
}

/** Serves `GET /metrics` for Prometheus. It is a server of its own, so that no proxy rule is needed to hide it. */
export const createMetricsServer = (deps: Dependencies, database: Pick<Database, 'connections'>, watched: Server) => {
  const registry = new Registry()
  collectDefaultMetrics({ register: registry })

  const requests = new Histogram({
    name: `${PREFIX}request_duration_seconds`,
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.05, 0.1, 0.25, 1, 5, 20],
    registers: [registry],
  })
  watched.prependListener('request', (request, response) => {
    const stop = requests.startTimer()
    // The route's pattern, as an address can name a person, and there is no end of them.
    const route = () => (request as Request).route?.path ?? 'other'
    response.on('finish', () => stop({ method: request.method, route: route(), status: response.statusCode }))
  })

  // Made anew for each scrape, so that a count which could not be read is absent and not stale.
  const readGauges = async () => {
    const gauges = new Registry()
    const gauge = (name: string, help: string, ...labelNames: string[]) =>
      new Gauge({ name: PREFIX + name, help, labelNames, registers: [gauges] })

    const up = gauge('service_up', '0 while a service is failing for this process', 'service')
    SERVICES.forEach((service) => up.set({ service }, Number(!deps.monitor.failingSince(service))))

    const connections = gauge('database_connections', 'Connections, and queries that wait for one', 'share', 'state')
    for (const { share, total, idle, waiting } of database.connections?.() ?? []) {
      for (const [state, count] of Object.entries({ busy: total - idle, idle, waiting })) {
        connections.set({ share, state }, count)
      }
    }

    const counts = await within(COUNT_MS, countWorkload(deps, deps.clock.now())).catch(() => ({}))
    for (const [name, count] of Object.entries<number>(counts)) {
      gauge(name, WORKLOAD[name as keyof typeof WORKLOAD]).set(count)
    }
    return gauges
  }

  return createServer(
    express().get('/metrics', async (_request, response) => {
      response.type(registry.contentType).send(await Registry.merge([registry, await readGauges()]).metrics())
    }),
  )
}
