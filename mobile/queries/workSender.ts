import { api } from '@rental/contract'
import { INSPECTION_SHOTS, type InspectionPhase } from '@rental/rules'
import { notifyManager } from '@tanstack/react-query'
import { readSecret, removeSecret } from '@/device/secrets'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { wasRefused } from '@/services/apiError'
import { discardWithPhotos, slotIn } from '@/services/drafts'
import { photoQueue } from '@/services/photoQueue'
import { bookingIdOf, type Mark, type QueuedWork, type WorkKind } from '@/services/work'
import { workQueue } from '@/services/workQueue'
import { createStore } from '@/utils/store'
import { toast } from '@/utils/toast'
import { refreshBooking, storeBooking } from './bookings'
import { storeHelpReport } from './help'
import { refreshMe, storeMe } from './me'
import { storeInspection } from './rentals'

/** While the user can see it, advice on a document's quality holds the submission up. Once they leave, it is sent. */
export const documentsOnScreen = createStore(false)

const keyOf = (slot: string) => photoQueue.snapshot()[slot]?.imageKey

/** A photo that has gone leaves an empty key, which the server refuses by its field. */
const draftPhotoKey = (draftName: string, photoName: string) => keyOf(slotIn(draftName, photoName)) ?? ''

const toDamages = (marks: Mark[]) =>
  marks.map(({ photoSlot, ...mark }) => ({ ...mark, photoKey: photoSlot && keyOf(photoSlot) }))

// The queue does the retrying.
const once = ({ id }: QueuedWork) => ({ idempotencyKey: id, retries: 0 })

const onBooking = (work: QueuedWork & { bookingId: string }) => ({ ...once(work), params: { id: work.bookingId } })

const sendInspection = (phase: InspectionPhase) => async (work: QueuedWork<'checkIn' | 'checkOut'>) => {
  const { carId, at, fuelPercent, odometer, odometerConfirmed, damageAsked, revision } = work
  const photoKeys = INSPECTION_SHOTS.map((shot) => draftPhotoKey(work.draftName, shot))
  const findings = { photoKeys, fuelPercent, odometer, odometerConfirmed, damages: toDamages(work.marks), damageAsked }
  const body = { phase, carId, at, revision, ...findings }
  storeInspection(await call(api.inspect, { ...onBooking(work), body }), carId)
}

const SENDERS: { [Kind in WorkKind]: (work: QueuedWork<Kind>) => Promise<unknown> } = {
  documents: async (work) => {
    const { draftName, licenseNumber, licenseExpiry } = work
    const body = {
      licenseNumber,
      licenseExpiry,
      idCardKey: draftPhotoKey(draftName, 'id_card'),
      licenseKey: draftPhotoKey(draftName, 'license'),
      selfieKey: draftPhotoKey(draftName, 'selfie'),
    }
    const me = await call(api.submitDocuments, { ...once(work), body }).catch((error: unknown) => {
      // Nothing polls the account, and its status may show that the documents did arrive.
      void refreshMe()
      throw error
    })
    storeMe(me)
  },
  checkInStart: async (work) => {
    const { position, at, carId } = work
    storeBooking(await call(api.startCheckIn, { ...onBooking(work), body: { position, at, carId } }))
  },
  checkIn: sendInspection('check_in'),
  correction: async (work) => {
    const { carId, at, fuelPercent, odometer } = work
    const body = { carId, at, fuelPercent, odometer, damages: toDamages(work.marks) }
    storeInspection(await call(api.correctInspection, { ...onBooking(work), body }), carId)
    toast(t('rental.report.saved'))
  },
  endRental: async (work) => {
    const { position, at, carId, returnsUndone } = work
    storeBooking(await call(api.endRental, { ...onBooking(work), body: { position, at, carId, returnsUndone } }))
  },
  resumeRental: async (work) =>
    storeBooking(await call(api.resumeRental, { ...onBooking(work), body: { returnsUndone: work.returnsUndone } })),
  checkOut: sendInspection('check_out'),
  // Staff hear of a report at once, and its photos follow.
  help: async (work) => {
    const { bookingId, topic, note, position, at, photoSlots } = work
    const report = await call(api.askForHelp, { ...onBooking(work), body: { kind: topic, note, position, at } })
    storeHelpReport(report)
    toast(t('help.form.sent'))
    if (photoSlots.length > 0) {
      await workQueue.add(
        { kind: 'helpPhotos', bookingId, reportId: report.id, slots: photoSlots },
        (other) => other.kind === 'helpPhotos' && other.reportId === report.id,
      )
    }
  },
  helpPhotos: async ({ bookingId, reportId, slots }) => {
    const body = { photoKeys: slots.flatMap((slot) => keyOf(slot) ?? []) }
    storeHelpReport(await call(api.addHelpPhotos, { params: { id: bookingId, reportId }, body, retries: 0 }))
  },
  signOut: async ({ secretKey }) => {
    const token = await readSecret(secretKey)
    if (token) {
      // A refusal means that the token is already revoked.
      await call(api.signOut, { token, retries: 0 }).catch((error) => wasRefused(error) || Promise.reject(error))
    }
    await removeSecret(secretKey)
  },
}

const send = async <Kind extends WorkKind>(work: QueuedWork<Kind>) => {
  await SENDERS[work.kind](work)
  // Screens hear of a stored answer a tick later. Until then the work must still show as waiting, not as never made.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve))
}

const isReady = (work: QueuedWork) => {
  if (!('slots' in work)) {
    return true
  }
  const heedsAdvice = work.kind === 'documents' && documentsOnScreen.get()
  const photos = work.slots.flatMap((slot) => photoQueue.snapshot()[slot] ?? [])
  return photoQueue.isOpen() && photos.every(({ state, advice }) => state === 'uploaded' && !(heedsAdvice && advice))
}

const onSettled = (work: QueuedWork) => {
  const bookingId = bookingIdOf(work)
  // A refusal may mean that something changed, and the answer to a repeat is as old as the first try.
  if (work.owner && (work.refusal || work.tried)) {
    void (bookingId ? refreshBooking(bookingId) : refreshMe())
  }
  if (work.refusal) {
    return
  }
  if (work.kind === 'documents') {
    void discardWithPhotos(work.draftName)
  } else if (work.kind === 'correction' || work.kind === 'helpPhotos') {
    void photoQueue.remove(work.slots)
  }
}

/** Sends queued work until the returned function is called. */
export const startSendingWork = () => {
  const stops = [
    workQueue.start({ isReady, send, onSettled }),
    photoQueue.subscribe(workQueue.sendNext),
    documentsOnScreen.subscribe(workQueue.sendNext),
  ]
  return () => stops.forEach((stop) => stop())
}
