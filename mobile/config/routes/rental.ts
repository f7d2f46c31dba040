import type { HelpKind } from '@rental/contract'

export type RentalRoutes = Record<
  | 'CheckIn'
  | 'Unlock'
  | 'Drive'
  | 'CheckOut'
  | 'ConditionReport'
  | 'CorrectReport'
  | 'AnotherCar'
  | 'Help'
  | 'LeftSomething',
  { bookingId: string }
> & { HelpReport: { bookingId: string; kind: Exclude<HelpKind, 'left_item'> } }
