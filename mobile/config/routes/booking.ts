type CarAndTimes = { stationId: string; carId: string; startAt: string; endAt: string }

export type BookingRoutes = {
  Home: undefined
  Station: { stationId: string }
  Configure: CarAndTimes
  /** `quantities` goes from an extra's id to how many. */
  Pay: CarAndTimes & { protectionPlanId: string; quantities: Record<string, number> }
  BookingDetail: { bookingId: string; justPaid?: boolean }
  Extend: { bookingId: string }
  ApproveDeposit: { bookingId: string }
  PayBalance: undefined
  SavedCard: undefined
}
