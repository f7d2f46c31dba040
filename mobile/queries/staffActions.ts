import { api, type BookingFile, type STAFF_ACTIONS } from '@rental/contract'
import { addMs, COMMAND_MS } from '@rental/rules'
import { t } from '@/lang/i18n'
import { serverNow } from '@/services/serverTime'
import { write } from '@/services/writes'
import { refreshOffice, storeBookingFile } from './office'

export type StaffAction = (typeof STAFF_ACTIONS)[number]

export interface StaffActionInput {
  reason: string
  carId?: string
  kmStart?: number
  kmEnd?: number
  expectedCharge?: number
  amount?: number
}

const send = (
  action: StaffAction,
  file: BookingFile,
  { reason, carId = '', amount = 0, ...completion }: StaffActionInput,
) => {
  const name = t('office.actions.named', { action: t(`office.actions.${action}.label`), plate: file.car.plate })
  const to = { params: { id: file.id }, name }
  switch (action) {
    case 'lock':
    case 'unlock': {
      const validUntil = addMs(serverNow(), COMMAND_MS).toISOString()
      return write(api.staffCommand, { ...to, body: { reason, action, validUntil } })
    }
    case 'move':
      return write(api.moveBooking, { ...to, body: { reason, carId } })
    case 'cancel':
      return write(api.staffCancel, { ...to, body: { reason, expectedStatus: file.status } })
    case 'waive':
      return write(api.waiveRental, { ...to, body: { reason } })
    case 'complete':
      return write(api.staffComplete, { ...to, body: { reason, ...completion } })
    case 'refund':
      return write(api.refundPart, { ...to, body: { reason, amount } })
    case 'suspend':
    case 'reinstate':
      return write(action === 'suspend' ? api.suspendUser : api.reinstateUser, {
        params: { id: file.renter?.id ?? '' },
        body: { reason },
        name,
      })
  }
}

/** Refetches after a refusal too, which often means that the booking has changed. */
export const runStaffAction = async (...request: Parameters<typeof send>) => {
  try {
    const file = await send(...request)
    if (file) {
      storeBookingFile(file)
    }
  } finally {
    void refreshOffice()
  }
}
