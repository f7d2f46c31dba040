import * as z from 'zod'
import { endpoint } from '../endpoint'
import { calendarDate, id, instant, pageOf, pageQuery, reason } from '../fields'
import { user } from './accounts'

export const DOCUMENT_KINDS = ['id_card', 'license', 'selfie'] as const
export const REVIEW_FLAGS = [
  'license_expired',
  'license_shortened',
  'license_suspended',
  'license_on_other_account',
  'rejected_before',
  'renewal',
  'name_changed',
] as const

export const identityDocument = z.object({
  id,
  userId: id,
  kind: z.enum(DOCUMENT_KINDS),
  imageKey: id,
  licenseNumber: z.string().nullable(),
  licenseExpiry: calendarDate.nullable(),
  uploadedAt: instant,
})

const decision = z.object({
  approved: z.boolean(),
  reason: z.string().nullable(),
  decidedBy: z.string().nullable(),
  decidedAt: instant,
})

const review = user.extend({
  /** Names the documents shown. Sent with a decision, it keeps the decision off documents that replaced them. */
  submissionId: id.nullable(),
  documents: z.array(identityDocument),
  validatedName: z.string().nullable(),
  flags: z.array(z.enum(REVIEW_FLAGS)),
  decisions: z.array(decision),
})

const applicant = user.extend({
  /** The photos that wait for review, in no set order. */
  photoKeys: z.array(id),
})

const undelivered = z.object({
  id,
  channel: z.enum(['mail', 'push']),
  to: z.string(),
  subject: z.string(),
  attempts: z.int(),
  lastError: z.string(),
  createdAt: instant,
})

export type Review = z.input<typeof review>
export type Undelivered = z.input<typeof undelivered>

const seen = z.object({ submissionId: id.optional() })

export const rejectForm = z.object({ reason })

const decisionRefusals = { 403: ['own_account'], 409: ['already_decided', 'documents_replaced'] } as const

export const reviewsApi = {
  reviewQueue: endpoint({
    method: 'get',
    path: '/reviews',
    access: 'staff',
    summary: 'Users who wait for review, oldest first',
    query: pageQuery,
    reply: pageOf(applicant),
  }),
  review: endpoint({
    method: 'get',
    path: '/reviews/:userId',
    access: 'staff',
    summary: 'A user with their documents, flags and earlier decisions',
    reply: review,
  }),
  approve: endpoint({
    method: 'post',
    path: '/reviews/:userId/approve',
    access: 'staff',
    summary: 'Approve, and send the confirmation email and push',
    body: seen,
    reply: user,
    refusals: { ...decisionRefusals, 409: [...decisionRefusals[409], 'license_unusable'] },
  }),
  reject: endpoint({
    method: 'post',
    path: '/reviews/:userId/reject',
    access: 'staff',
    summary: 'Reject, and email the reason',
    body: seen.extend(rejectForm.shape),
    reply: user,
    refusals: decisionRefusals,
  }),
  undelivered: endpoint({
    method: 'get',
    path: '/staff/undelivered',
    access: 'staff',
    summary: 'Mail and pushes that have failed so far',
    query: pageQuery,
    reply: pageOf(undelivered),
  }),
  resend: endpoint({
    method: 'post',
    path: '/staff/undelivered/:id/resend',
    access: 'staff',
    summary: 'Try a failed message again now',
  }),
}
