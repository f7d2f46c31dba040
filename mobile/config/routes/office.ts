import type { adminApi } from '@rental/contract'

export type ResourceName = keyof typeof adminApi

export type OfficeRoutes = {
  OfficeHome: undefined
  ReviewQueue: undefined
  ReviewDetail: { userId: string }
  Undelivered: undefined
  People: undefined
  Person: { userId: string }
  AddStaff: undefined
  AdminList: { resource: ResourceName }
  AdminForm: { resource: ResourceName; id?: string }
  StaffBookings: undefined
  BookingFile: { bookingId: string }
  Ledger: undefined
}
