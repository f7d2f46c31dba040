import { hearReply } from '../services/carReplies'
import { hearReports } from '../services/carReports'
import type { Dependencies } from '../services/dependencies'

/** Gives the car gateway its listener, and mounts the routes at which cars report. */
export const carReports = (deps: Dependencies) =>
  deps.cars.listen({
    reports: (reports) => hearReports(deps, reports),
    reply: (reply) => hearReply(deps, reply),
  })
