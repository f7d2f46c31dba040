import { allDamage, type api } from '@rental/contract'
import { getCarFile, getFleet } from '../queries/fleet'
import { insertStaffAction } from '../queries/staffActions'
import { failTimedOutCommand } from '../services/cars/commandFailures'
import { dispatchCommand, openCommand, toCommandReply } from '../services/cars/commands'
import { carStateForUpdate } from '../services/cars/state'
import { notFound, refuseIfExpired } from '../utils/refusal'
import type { Controller } from './controller'

export const list: Controller<typeof api.fleet> = (deps) => getFleet(deps, deps.clock.now())

export const showCar: Controller<typeof api.carFile> = async (deps, _caller, { params }) => {
  const { marked, ...car } = await getCarFile(deps, params.id, deps.clock.now())
  const marks = marked.flatMap(({ damages, corrections, ...inspection }) =>
    allDamage({ damages, corrections }).map((mark) => ({ ...mark, ...inspection })),
  )
  // The list is newest first, so of a mark that was made twice the map keeps the earlier.
  const distinct = new Map(marks.map((mark) => [`${mark.x} ${mark.y} ${mark.note}`, mark]))
  return { ...car, damages: [...distinct.values()] }
}

/** A command to a rented car joins that rental's record. A confirmed booking is left alone, so none is started. */
export const sendCommand: Controller<typeof api.carCommand> = async (deps, caller, { params, body }) => {
  const { action, reason, validUntil } = body
  const command = await deps.transaction(async (tx) => {
    const state = await failTimedOutCommand(tx, await carStateForUpdate(tx, params.id))
    const createdAt = tx.clock.now()
    // A removed car's tracker may be in another car by now.
    if (state.car.archived) {
      throw notFound()
    }
    refuseIfExpired(validUntil, createdAt)
    const request = { action, sentBy: caller.id, position: null }
    const opened = await openCommand(tx, { ...state, booking: state.activeBooking }, request)
    const { id: commandId, bookingId, repeated } = opened
    if (!repeated) {
      await insertStaffAction(tx, { action, reason, staffId: caller.id, bookingId, commandId, createdAt })
    }
    return opened
  })
  await dispatchCommand(deps, command)
  return toCommandReply(command)
}
