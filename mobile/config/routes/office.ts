import type { adminApi } from '@rental/contract'
import type { FleetGroup } from '@rental/rules'
import type { ClaimKind } from '@rental/rules'

export type ResourceName = keyof typeof adminApi

export type OfficeRoutes = {
  OfficeHome: undefined
  ReviewQueue: undefined
  ReviewDetail: { userId: string }
  Undelivered: undefined
  People: undefined
  Person: { userId: string }
  AddStaff: undefined
  Fleet: { group?: FleetGroup } | undefined
  Car: { carId: string }
  FleetSheet: undefined
  Calendar: undefined
  AdminList: { resource: ResourceName }
  AdminForm: { resource: ResourceName; id?: string }
  StaffBookings: undefined
  BookingFile: { bookingId: string }
  Returns: undefined
  InspectReturn: { bookingId: string }
  Claims: undefined
  NewClaim: { bookingId: string; kind: ClaimKind }
  MonthEnd: undefined
  Ledger: undefined
}
