export type RentalRoutes = Record<'CheckIn' | 'Unlock' | 'Drive' | 'CheckOut' | 'ConditionReport', { bookingId: string }>
