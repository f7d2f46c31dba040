import type { TimeChoice } from '@/utils/rentalTimes'

/** The id of the booking that is being changed. Without it, the screens make a new one. */
type Changing = { changing?: string }

type CarAndTimes = Changing & { stationId: string; carId: string; startAt: string; endAt: string }

export type BookingRoutes = {
  Home: undefined
  Station: Changing & { stationId: string; choice?: TimeChoice }
  /** A saved choice is `reopened`, with its `missedStartAt` if the start had to move. */
  Configure: CarAndTimes & { reopened?: boolean; missedStartAt?: string }
  /** `quantities` goes from an extra's id to how many. */
  Pay: CarAndTimes & { protectionPlanId: string; quantities: Record<string, number> }
  BookingDetail: { bookingId: string; justPaid?: boolean }
  Extend: { bookingId: string; endAt?: string }
  ApproveDeposit: { bookingId: string }
  PayBalance: undefined
  SavedCard: undefined
}
