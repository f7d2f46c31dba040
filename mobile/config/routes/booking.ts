export type BookingRoutes = {
  Home: undefined
  Station: { stationId: string }
  Configure: undefined
  Pay: undefined
  BookingDetail: { bookingId: string }
  Extend: { bookingId: string }
  ApproveDeposit: { bookingId: string }
  PayBalance: undefined
  SavedCard: undefined
}
