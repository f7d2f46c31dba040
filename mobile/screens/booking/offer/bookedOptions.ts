import type { Booking, Extra, ProtectionPlan } from '@rental/contract'
import { msBetween } from '@rental/rules'
import type { Routes } from '@/config/routes'

export type OfferedPlan = Omit<ProtectionPlan, 'active'>
export type OfferedExtra = Omit<Extra, 'kind'>

export const optionsOf = ({ protectionPlanId, terms }: Booking) => ({
  protectionPlanId,
  quantities: Object.fromEntries(terms.extras.map(({ extraId, qty }) => [extraId, qty])),
})

const overlay = <Item extends { id: string }>(onSale: Item[], sold: Item[]) => [
  ...onSale.map((item) => sold.find(({ id }) => id === item.id) ?? item),
  ...sold.filter((item) => !onSale.some(({ id }) => id === item.id)),
]

/** What a change chooses from: the booking's own plan and extras as they were sold, even if withdrawn since. */
export const withBookedOptions = (
  { plans, extras }: { plans: OfferedPlan[]; extras: OfferedExtra[] },
  { protectionPlanId, terms }: Booking,
) => ({
  plans: overlay(plans, [{ ...terms.plan, id: protectionPlanId }]),
  extras: overlay(
    extras,
    terms.extras.map(({ extraId, qty, ...sold }) => ({
      ...sold,
      id: extraId,
      maxQty: Math.max(qty, extras.find(({ id }) => id === extraId)?.maxQty ?? 0),
    })),
  ),
})

/** Whether an order is the booking as it stands. */
export const changesNothing = (booking: Booking, order: Routes['Pay']) => {
  const { protectionPlanId, quantities } = optionsOf(booking)
  return (
    order.carId === booking.carId &&
    msBetween(order.startAt, booking.startAt) === 0 &&
    msBetween(order.endAt, booking.endAt) === 0 &&
    order.protectionPlanId === protectionPlanId &&
    Object.entries(order.quantities).every(([extraId, qty]) => qty === (quantities[extraId] ?? 0))
  )
}
