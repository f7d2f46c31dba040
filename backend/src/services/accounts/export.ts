import { t } from '../../lang/i18n'
import { listCardConsents } from '../../queries/cardConsents'
import { listClaimViews } from '../../queries/claims'
import { listDocumentLooks } from '../../queries/documentLooks'
import { findCompany } from '../../queries/companies'
import { countInstalls } from '../../queries/installs'
import { listInvoicesOfUser } from '../../queries/invoices'
import { listAcceptances } from '../../queries/pages'
import { getAccountRecords, listBookingIds } from '../../queries/personalData'
import { listDocuments, listSubmissions } from '../../queries/submissions'
import type { Account } from '../../queries/users'
import { toClaim } from '../claims/replies'
import type { Context, Dependencies } from '../dependencies'
import { getBookingFileReply } from '../office/bookingFile'
import { photoFileName } from '../photos/files'
import { toMe } from './users'

const withPhoto = async <Document extends { imageKey: string }>({ photos }: Dependencies, document: Document) => {
  const jpeg = await photos.get(photoFileName(document.imageKey, 'full'))
  return { ...document, photo: jpeg && `data:image/jpeg;base64,${jpeg.toString('base64')}` }
}

const exportSubmissions = async (deps: Dependencies, userId: string) => {
  const exported = []
  for (const { id, submittedAt, approved, reason, decidedAt } of await listSubmissions(deps, userId)) {
    const documents = await listDocuments(deps, id)
    const withPhotos = await Promise.all(documents.map((document) => withPhoto(deps, document)))
    exported.push({ submittedAt, approved, reason, decidedAt, documents: withPhotos })
  }
  return exported
}

/** The booking's file, without the names of the staff who acted on it. */
const exportBooking = async (context: Context, bookingId: string) => {
  const { renter: _renter, commands, actions, ...file } = await getBookingFileReply(context, bookingId)
  return {
    ...file,
    commands: commands.map(({ sentBy: _sentBy, ...command }) => command),
    actions: actions.map(({ by: _by, ...action }) => action),
    claims: (await listClaimViews(context, bookingId)).map(toClaim),
  }
}

/** Everything that is held on a user. Identity photos are in it, and other photos are listed by their keys. */
export const exportPersonalData = async (deps: Dependencies, account: Account) => {
  const bookings = []
  for (const id of await listBookingIds(deps, account.id)) {
    bookings.push(await exportBooking(deps, id))
  }
  return {
    about: t('accounts.export.about', { operator: deps.settings.operator.name, url: deps.settings.publicUrl }),
    exportedAt: deps.clock.now(),
    profile: { ...toMe(account), validatedName: account.validatedName },
    company: await findCompany(deps, account.id),
    acceptances: await listAcceptances(deps, account.id),
    cardConsents: await listCardConsents(deps, account.id),
    rememberedPhones: await countInstalls(deps, account.id),
    ...(await getAccountRecords(deps, account.id)),
    documentsSeenByStaffAt: (await listDocumentLooks(deps, account.id)).map(({ at }) => at),
    bookings,
    invoices: await listInvoicesOfUser(deps, account.id),
    submissions: await exportSubmissions(deps, account.id),
  }
}
