import { USER_STATUSES } from '@rental/rules'
import * as z from 'zod'
import { endpoint } from '../endpoint'
import { amount, instant, oneOf, pageOf, pageQuery, paragraph } from '../fields'
import { email, signInForm, signUpForm, user } from './accounts'
import { reasonForm, recordedAction } from './office'
import { identityDocument } from './reviews'

export const STAFF_ROLES = ['agent', 'fleet'] as const

const person = user.extend({ validatedName: z.string().nullable(), balanceDue: amount })

const personFile = person.extend({
  pendingEmail: z.string().nullable(),
  /** The latest that were sent. */
  documents: z.array(identityDocument),
  actions: z.array(recordedAction),
  /** Who of the staff saw the documents, latest first. Photos seen within one minute are one look. */
  looks: z.array(z.object({ by: z.string().nullable(), at: instant })),
})

export type Person = z.input<typeof person>
export type PersonFile = z.input<typeof personFile>

export const peopleApi = {
  people: endpoint({
    method: 'get',
    path: '/admin/users',
    access: 'fleet',
    summary: 'Every account, newest first. `q` finds a name, a validated name, an email, a phone or a licence number',
    query: pageQuery.extend({
      q: paragraph(100).optional(),
      /** Staff, or the renters who have a status. */
      group: oneOf([...USER_STATUSES, 'staff']).optional(),
    }),
    reply: pageOf(person),
  }),
  personFile: endpoint({
    method: 'get',
    path: '/admin/users/:id',
    access: 'fleet',
    summary: 'An account with its documents, its balance, what staff did to it and who looked at its documents',
    reply: personFile,
  }),
  correctEmail: endpoint({
    method: 'post',
    path: '/admin/users/:id/email',
    access: 'fleet',
    summary: "Correct a renter's email. The new address resets no password until they confirm it in the signed-in app",
    body: reasonForm.extend({ email }),
    refusals: { 409: ['email_taken', 'wrong_state'] },
  }),
  addStaff: endpoint({
    method: 'post',
    path: '/admin/staff',
    access: 'fleet',
    summary: "Make a staff account, and answer its first password. `password` is the caller's own",
    body: signUpForm.extend({ role: oneOf(STAFF_ROLES), password: signInForm.shape.password }),
    status: 201,
    reply: z.object({ user, firstPassword: z.string() }),
    refusals: { 409: ['email_taken'] },
  }),
  removeStaff: endpoint({
    method: 'post',
    path: '/admin/staff/:id/remove',
    access: 'fleet',
    summary: "End someone's role and their sessions. The account stays, as a renter's",
    body: reasonForm,
    refusals: { 409: ['wrong_state'] },
  }),
}
