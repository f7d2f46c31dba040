export type RentalRoutes = Record<
  'CheckIn' | 'Unlock' | 'Drive' | 'CheckOut' | 'ConditionReport' | 'CorrectReport',
  { bookingId: string }
>
