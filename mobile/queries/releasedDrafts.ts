import { DOCUMENT_KINDS, licenseForm, type Booking } from '@rental/contract'
import type { InspectionPhase } from '@rental/rules'
import { draftOfSlot, dropDraft, listDrafts, readDraft, slotIn, writeDraft } from '@/services/drafts'
import { draftNamesOf, NEW_DRAFT, toInspectionWork, type InspectionDraft } from '@/services/inspectionDraft'
import { photoQueue } from '@/services/photoQueue'
import { workQueue } from '@/services/workQueue'
import { cachedBooking, cachedConditionReport } from './rentals'

// Release 0.1.0 named a draft after its booking alone, and marked confirmed work in the draft itself.
const INSPECTION = /^(check_in|check_out):([^:]+)$/
const CORRECTION = /^correction:([^:]+):(\d\d?)$/
const SUBMIT = /^(documents:.+):submit$/

type ReleasedInspection = Partial<InspectionDraft> & { confirmed?: boolean }

const upgradeInspection = async (oldName: string, phase: InspectionPhase, booking: Booking) => {
  const name = draftNamesOf(booking, [])[phase]
  const { confirmed, ...kept } = (await readDraft<ReleasedInspection>(oldName)) ?? {}
  // The start of check-in was not kept, so without one the renter confirms again at the car.
  const canBeSent = confirmed && (phase === 'check_out' || booking.checkInStartedAt)
  const damageAsked = phase === 'check_in' && kept.step === 'confirm'
  const draft = { ...NEW_DRAFT, ...kept, damageAsked, revision: canBeSent ? 1 : 0 }
  await writeDraft(name, draft)
  await photoQueue.renameSlots((slot) => (draftOfSlot(slot) === oldName ? name + slot.slice(oldName.length) : slot))
  const work = canBeSent && toInspectionWork(booking, phase, name, draft)
  if (work) {
    await workQueue.add(work)
  }
}

const upgrade = async (oldName: string, documentsDraft: string) => {
  const [, phase, inspected] = INSPECTION.exec(oldName) ?? []
  const [, corrected, count] = CORRECTION.exec(oldName) ?? []
  const [, submitted] = SUBMIT.exec(oldName) ?? []
  const booking = cachedBooking(inspected ?? corrected ?? '')

  if (booking && inspected) {
    await upgradeInspection(oldName, phase as InspectionPhase, booking)
  } else if (booking && Number(count) === cachedConditionReport(booking.id)?.checkIn?.corrections.length) {
    await writeDraft(draftNamesOf(booking, []).correction, await readDraft(oldName))
  } else if (submitted === documentsDraft && (await readDraft(oldName))) {
    const license = licenseForm.safeParse(await readDraft(submitted)).data
    const slots = DOCUMENT_KINDS.map((kind) => slotIn(submitted, kind))
    if (license) {
      await workQueue.add({ kind: 'documents', draftName: submitted, slots, ...license })
    }
  }
  if (inspected ?? corrected ?? submitted) {
    await dropDraft(oldName)
  }
}

/** Gives that release's drafts the car that the phone last knew for their booking, and queues what was confirmed. */
export const upgradeReleasedDrafts = async (documentsDraft: string) => {
  for (const name of await listDrafts()) {
    await upgrade(name, documentsDraft)
  }
}
