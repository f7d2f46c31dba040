import { SECOND_MS } from '@rental/rules'
import { handleCarReply } from '../services/cars/replies'
import { handleCarReports } from '../services/cars/reports'
import { forDoors, type Dependencies } from '../services/dependencies'
import { createLaneForEach } from '../utils/lanes'

// While a car's row is held, what it sends waits here and not on the connections that other cars need.
const ONE_AT_A_TIME = { atOnce: 1, mayWait: 100, waitMs: 10 * SECOND_MS }

/** Gives the car gateway its listener, and mounts the routes at which cars report. */
export const carReportRoutes = (deps: Dependencies) => {
  const reportsOf = createLaneForEach(ONE_AT_A_TIME)
  const repliesOf = createLaneForEach(ONE_AT_A_TIME)
  return deps.cars.listen({
    reports: (reports) =>
      reportsOf(reports.map(({ deviceId }) => deviceId).join(), () => handleCarReports(deps, reports)),
    reply(reply) {
      const doors = forDoors(deps)
      // Only its transactions take turns, as a reply may go on to call the bank.
      const transaction: Dependencies['transaction'] = (work) =>
        repliesOf(reply.deviceId, () => doors.transaction(work))
      return handleCarReply({ ...doors, transaction }, reply)
    },
  })
}
