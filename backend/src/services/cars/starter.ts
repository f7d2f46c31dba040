import {
  couldAnswer,
  isStarterAction,
  SECOND_MS,
  STARTER_AWAITS,
  starterAfterReply,
  type StarterAction,
} from '@rental/rules'
import type { CarReply } from '../../gateways/cars'
import { t } from '../../lang/i18n'
import type { CarRow } from '../../models/cars'
import { carForUpdate, updateCar } from '../../queries/cars'
import { newId } from '../../utils/ids'
import type { Dependencies, Transaction } from '../dependencies'
import { alertStaff } from '../office/alerts'

// What made a block safe may not hold for long.
const SEND_WITHIN_MS = 3 * SECOND_MS

/** Starter commands are kept on the car and not among its lock commands, so that one never stands in a renter's way. */
export const recordStarterCommand = (tx: Transaction, carId: string, action: StarterAction) =>
  updateCar(tx, carId, { starter: STARTER_AWAITS[action], starterSentAt: tx.clock.now() })

/** A lift that never left has no reply to come, so an older one's must not pass for it: a block may follow that. */
export const stopAwaitingUnblock = async (tx: Transaction, carId: string) => {
  const { starter } = await carForUpdate(tx, carId)
  if (starter === 'unblocking') {
    await updateCar(tx, carId, { starter: 'blocking' })
  }
}

/** After the commit. One that fails is not kept: a later report decides afresh. */
export const sendStarterCommand = async (deps: Dependencies, car: CarRow, action: StarterAction) => {
  const delivery = await deps.cars.send(car.deviceId, action, SEND_WITHIN_MS)
  if (delivery.outcome !== 'sent') {
    deps.log.warn('A starter command was not handed to its car', { carId: car.id, action, ...delivery })
  }
  if (delivery.outcome === 'not_sent' && action === 'unblock') {
    await deps.transaction((tx) => stopAwaitingUnblock(tx, car.id))
  }
  if (delivery.outcome === 'queued') {
    const message = t('rentals.alerts.queued', { plate: car.plate, action })
    await deps.transaction((tx) => alertStaff(tx, { kind: 'command_queued', subject: newId(), message, carId: car.id }))
  }
}

/** A tracker may word every reply alike. It works in order, so a starter command that is awaited comes first. */
export const isStarterReply = ({ starter }: CarRow, { fits }: CarReply) =>
  fits.some(isStarterAction) && (starter === 'blocking' || starter === 'unblocking' || fits.every(isStarterAction))

/** Answers the starter's new state. A reply from before the newest command says nothing of it. */
export const recordStarterReply = async (tx: Transaction, car: CarRow, reply: CarReply) => {
  if (car.starterSentAt && !couldAnswer(car.starterSentAt, reply.at, tx.clock.now())) {
    return car.starter
  }
  const starter = starterAfterReply(car.starter, reply.fits)
  await updateCar(tx, car.id, { starter })
  return starter
}
