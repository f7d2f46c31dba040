import type { api } from '@rental/contract'
import { commandStateProblem, hasTimedOut, isLostDriversCommand, lastPosition, reachProblem } from '@rental/rules'
import { setTimeout as sleep } from 'node:timers/promises'
import { getCommand } from '../queries/commands'
import { ownedBy } from '../services/bookings/access'
import { failTimedOutCommandOf } from '../services/cars/commandFailures'
import { dispatchCommand, openCommand, toCommandReply } from '../services/cars/commands'
import type { Dependencies } from '../services/dependencies'
import { takeDriversWord } from '../services/outages/lostRentals'
import { withOwnRental } from '../services/rentals/access'
import { refuseOtherCar } from '../services/rentals/inspections'
import { refuseProblem } from '../services/rentals/refusals'
import { bookingAtCar } from '../services/rentals/rental'
import { refuseIfExpired } from '../utils/refusal'
import type { Controller } from './controller'

// The ack may reach another process, so the database is where it is looked for.
const POLL_MS = 100

export const send: Controller<typeof api.sendCommand> = async (deps, caller, { body }) => {
  const { bookingId, carId, action, position, validUntil } = body
  const command = await withOwnRental(deps, caller, bookingId, async (tx, rental) => {
    const now = tx.clock.now()
    const booking = bookingAtCar(rental, now)
    refuseIfExpired(validUntil, now)
    refuseOtherCar(booking, carId)
    const pickUpWasLost = isLostDriversCommand(booking, action, rental.car.awaySince !== null, now)
    refuseProblem(pickUpWasLost ? null : commandStateProblem(booking, action, now), booking, now)
    refuseProblem(reachProblem(position, lastPosition(rental.car) ?? rental.station), booking, now)
    const current = pickUpWasLost ? await takeDriversWord(tx, rental) : rental
    return openCommand(tx, current, { action, sentBy: caller.id, position })
  })
  await dispatchCommand(deps, command)
  return toCommandReply(command)
}

/** Fails the command first if its time is up, as the job may not have run yet. */
const getCurrentCommand = async (deps: Dependencies, id: string) => {
  const stored = await getCommand(deps, id)
  const { state, sentAt, carId } = stored.command
  if (state !== 'sent' || !hasTimedOut(sentAt, deps.clock.now())) {
    return stored
  }
  await failTimedOutCommandOf(deps, carId)
  return getCommand(deps, id)
}

export const show: Controller<typeof api.command> = async (deps, caller, { params, query }) => {
  const deadline = performance.now() + query.waitMs
  const current = await getCurrentCommand(deps, params.id)
  let { command } = caller.role === 'fleet' ? current : ownedBy(caller, current)
  while (command.state === 'sent' && performance.now() < deadline && !deps.hangUp?.().aborted) {
    await sleep(Math.min(POLL_MS, deadline - performance.now()))
    command = (await getCurrentCommand(deps, params.id)).command
  }
  return toCommandReply(command)
}
