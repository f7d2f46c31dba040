import * as z from 'zod'
import { endpoint } from '../endpoint'
import { allDifferent, id, instant, oneOf, paragraph, position } from '../fields'
import { t } from '../lang/i18n'

export const ROAD_HELP_KINDS = ['breakdown', 'accident', 'other'] as const
export const HELP_KINDS = [...ROAD_HELP_KINDS, 'left_item'] as const
export const MOST_HELP_PHOTOS = 8

export type HelpKind = (typeof HELP_KINDS)[number]

export const helpNote = paragraph(1000)

const photoKeys = z.array(id).max(MOST_HELP_PHOTOS).refine(allDifferent, t('photoRepeated'))

export const helpReport = z.object({
  id,
  bookingId: id,
  kind: z.enum(HELP_KINDS),
  note: z.string(),
  photoKeys: z.array(id),
  /** The phone's, if it knew. */
  position: position.nullable(),
  /** When the renter sent it. With no signal, that is earlier than `createdAt`. */
  madeAt: instant,
  createdAt: instant,
})

export type HelpReport = z.input<typeof helpReport>

export const helpApi = {
  helpReports: endpoint({
    method: 'get',
    path: '/bookings/:id/help-reports',
    summary: 'What the renter has reported on this booking, oldest first',
    reply: z.object({ items: z.array(helpReport), next: z.null() }),
  }),
  askForHelp: endpoint({
    method: 'post',
    path: '/bookings/:id/help-reports',
    summary: 'Report a breakdown, an accident, another problem or something left in the car, which alerts staff',
    body: z.object({
      kind: oneOf(HELP_KINDS),
      note: helpNote.default(''),
      photoKeys: photoKeys.default([]),
      position: position.nullish(),
      at: instant.optional(),
    }),
    status: 201,
    reply: helpReport,
    refusals: { 409: ['wrong_state'] },
  }),
  addHelpPhotos: endpoint({
    method: 'post',
    path: '/bookings/:id/help-reports/:reportId/photos',
    summary: 'Add photos to a report, so that the report itself need not wait for them. Safe to repeat',
    body: z.object({ photoKeys }),
    reply: helpReport,
  }),
}
