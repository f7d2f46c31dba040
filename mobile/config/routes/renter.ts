export type RenterRoutes = {
  MyRentals: undefined
  Profile: undefined
  Receipt: { bookingId: string }
}
