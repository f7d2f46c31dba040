import { SECOND_MS } from '@rental/rules'
import { deleteWaitingReturn, listWaitingReturns } from '../queries/restores'
import { HEARTBEAT_MS } from '../services/outages/uptime'
import { rentalForUpdate } from '../services/rentals/rental'
import { completeRental } from '../services/rentals/returns'
import { sweep, type Job } from './job'

const recordHeartbeat: Job = {
  name: 'record a heartbeat',
  everyMs: HEARTBEAT_MS,
  whilePaused: true,
  run: ({ uptime }) => uptime.beat().then(() => 0),
}

const completeWaitingReturns: Job = {
  name: 'complete returns that waited for a pause',
  everyMs: SECOND_MS,
  run: async (deps) =>
    sweep(deps, await listWaitingReturns(deps), (ref) =>
      deps.transaction(async (tx) => {
        const { booking } = await rentalForUpdate(tx, ref)
        await deleteWaitingReturn(tx, booking.id)
        if (booking.status === 'active') {
          await completeRental(tx, booking, booking.kmEnd)
        }
      }),
    ),
}

export const outageJobs = [recordHeartbeat, completeWaitingReturns]
