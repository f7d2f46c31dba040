import type { api } from '@rental/contract'
import { commandStateProblem, hasTimedOut, isBefore, reachProblem } from '@rental/rules'
import { eq, sql } from 'drizzle-orm'
import { setTimeout as sleep } from 'node:timers/promises'
import { prepared } from '../../gateways/database'
import { bookings } from '../../models/bookings'
import { lockCommands } from '../../models/rentals'
import { ownedBy } from '../../services/bookingViews'
import { lockCar, whereCarIs } from '../../services/carScene'
import { dispatchCommand, openCommandIn, toLockCommand } from '../../services/commands'
import type { Dependencies } from '../../services/dependencies'
import { conflict, found } from '../../utils/refusal'
import type { Controller } from '../controller'
import { atTheCar, refuseProblem, withCarBack } from './atTheCar'

// The ack may reach another process, so the database is where it is looked for.
const POLL_MS = 100

export const sendCommand: Controller<typeof api.sendCommand> = async (
  deps,
  caller,
  { body: { bookingId, action, position, validUntil } },
) => {
  const command = await atTheCar(deps, caller, bookingId, async (tx, scene) => {
    const now = tx.clock.now()
    if (validUntil && isBefore(validUntil, now)) {
      throw conflict('request_expired')
    }
    refuseProblem(
      commandStateProblem(withCarBack(scene), action, now) ?? reachProblem(position, await whereCarIs(tx, scene)),
      scene.booking,
      now,
    )
    return openCommandIn(tx, scene, { action, sentBy: caller.id, position })
  })
  await dispatchCommand(deps, command)
  return toLockCommand(command)
}

const commandById = prepared('command_by_id', (db) =>
  db
    .select({ command: lockCommands, userId: bookings.userId })
    .from(lockCommands)
    .leftJoin(bookings, eq(bookings.id, lockCommands.bookingId))
    .where(eq(lockCommands.id, sql.placeholder('id'))),
)

const readCommand = async (deps: Dependencies, id: string) => {
  const seen = found(await commandById(deps, { id }))
  if (seen.command.state !== 'sent' || !hasTimedOut(seen.command.sentAt, deps.clock.now())) {
    return seen
  }
  await deps.transaction((tx) => lockCar(tx, seen.command.carId))
  return found(await commandById(deps, { id }))
}

export const showCommand: Controller<typeof api.command> = async (deps, caller, { params, query }) => {
  const deadline = performance.now() + query.waitMs
  const seen = await readCommand(deps, params.id)
  let { command } = caller.role === 'fleet' ? seen : ownedBy(caller, seen)
  while (command.state === 'sent' && performance.now() < deadline) {
    await sleep(Math.min(POLL_MS, deadline - performance.now()))
    command = (await readCommand(deps, params.id)).command
  }
  return toLockCommand(command)
}
