export type RenterRoutes = {
  MyRentals: undefined
  Company: undefined
  Profile: undefined
  Receipt: { bookingId: string }
  Claim: { bookingId: string; claimId: string }
  PayClaim: { bookingId: string; claimId: string }
}
