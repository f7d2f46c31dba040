import { refreshBooking } from '@/queries/bookings'
import { sendInspection } from '@/queries/rentals'
import { wasRefused } from '@/services/apiError'
import { photoQueue } from '@/services/photoQueue'
import { useSendWithRetry } from '../useSendWithRetry'
import { parseReadings } from '@/utils/readings'
import type { Guide } from './useGuide'

/** Sends a confirmed inspection once its photos have uploaded. A refusal opens the step that can fix it. */
export const useSendInspection = ({ booking, phase, draft, shots, typedReadings, goTo }: Guide) => {
  const photoKeys = shots.flatMap(({ photo }) => photo?.imageKey ?? [])
  const { readings } = parseReadings(typedReadings)
  const begun = phase === 'check_out' || booking.checkInStartedAt !== null

  const send = async () =>
    readings &&
    sendInspection(booking, {
      phase,
      photoKeys,
      ...readings,
      damages: draft.damages,
      odometerConfirmed: readings.odometer === draft.vouchedKm,
    })

  const showRefusal = (error: unknown) => {
    if (!wasRefused(error)) {
      return
    }
    const { fields, message } = error
    const refusal = Object.values(fields)[0] ?? message
    const unusable = shots.filter((_shot, index) => fields.photoKeys ?? fields[`photoKeys.${index}`])
    if (unusable.length > 0) {
      void photoQueue.remove(unusable.map(({ slot }) => slot))
      goTo('photos', { refusal })
    } else {
      goTo((fields.odometer ?? fields.fuelPercent) ? 'readings' : 'confirm', { refusal })
      void refreshBooking(booking.id)
    }
  }

  const allUploaded = photoKeys.length === shots.length
  useSendWithRetry(draft.confirmed && begun && allUploaded, send, showRefusal)

  return { uploaded: photoKeys.length, readings }
}
