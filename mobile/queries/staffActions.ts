import { api, type BookingFile, type STAFF_ACTIONS } from '@rental/contract'
import { call } from '@/services/api'
import { refreshOffice } from './office'

export type StaffAction = (typeof STAFF_ACTIONS)[number]

export interface StaffActionInput {
  reason: string
  carId?: string
  kmEnd?: number
  amount?: number
}

const send = (
  action: StaffAction,
  file: BookingFile,
  { reason, carId = '', kmEnd, amount = 0 }: StaffActionInput,
  idempotencyKey: string,
) => {
  const params = { id: file.id }
  switch (action) {
    case 'lock':
    case 'unlock':
      return call(api.staffCommand, { params, body: { reason, action } })
    case 'move':
      return call(api.moveBooking, { params, body: { reason, carId } })
    case 'cancel':
      return call(api.staffCancel, { params, body: { reason } })
    case 'complete':
      return call(api.staffComplete, { params, body: { reason, kmEnd } })
    case 'refund':
      return call(api.refundPart, { params, body: { reason, amount }, idempotencyKey })
    case 'suspend':
    case 'reinstate':
      return call(action === 'suspend' ? api.suspendUser : api.reinstateUser, {
        params: { id: file.renter?.id ?? '' },
        body: { reason },
      })
  }
}

/** Refetches after a failure too, because a request that got no reply may still have been carried out. */
export const runStaffAction = (...request: Parameters<typeof send>): Promise<unknown> =>
  send(...request).finally(() => void refreshOffice())
