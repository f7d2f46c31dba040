import type { TimeChoice } from '@/utils/rentalTimes'

type CarAndTimes = { stationId: string; carId: string; startAt: string; endAt: string }

export type BookingRoutes = {
  Home: undefined
  Station: { stationId: string; choice?: TimeChoice }
  /** A saved choice is `reopened`, with its `missedStartAt` if the start had to move. */
  Configure: CarAndTimes & { reopened?: boolean; missedStartAt?: string }
  /** `quantities` goes from an extra's id to how many. */
  Pay: CarAndTimes & { protectionPlanId: string; quantities: Record<string, number> }
  BookingDetail: { bookingId: string; justPaid?: boolean }
  Extend: { bookingId: string }
  ApproveDeposit: { bookingId: string }
  PayBalance: undefined
  SavedCard: undefined
}
