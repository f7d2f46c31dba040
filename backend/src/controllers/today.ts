import type { api } from '@rental/contract'
import { getToday } from '../queries/today'
import type { Controller } from './controller'

/** Who rents which car is for fleet managers. */
export const show: Controller<typeof api.today> = async (deps, caller) => {
  const today = await getToday(deps, deps.clock.now())
  const unnamed = ({ count, items }: typeof today.pickUps) => ({
    count,
    items: items.map((booking) => ({ ...booking, renterName: null })),
  })
  return caller.role === 'fleet'
    ? today
    : { ...today, pickUps: unnamed(today.pickUps), returns: unnamed(today.returns) }
}
