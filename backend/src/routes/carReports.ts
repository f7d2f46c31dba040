import { handleCarReply } from '../services/cars/replies'
import { handleCarReports } from '../services/cars/reports'
import type { Dependencies } from '../services/dependencies'

/** Gives the car gateway its listener, and mounts the routes at which cars report. */
export const carReportRoutes = (deps: Dependencies) =>
  deps.cars.listen({
    reports: (reports) => handleCarReports(deps, reports),
    reply: (reply) => handleCarReply(deps, reply),
  })
