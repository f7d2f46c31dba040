import { formatPhone, signInForm, type api } from '@rental/contract'
import { formatDate, guyanaDate } from '@rental/rules'
import type { VersionedPage } from '../config/settings'
import { t } from '../lang/i18n'
import { getPageVersion, listPageVersions } from '../queries/pages'
import { withPassword } from '../services/accounts/credentials'
import { deleteAccountOf } from '../services/accounts/deletion'
import { needsSecondStep } from '../services/accounts/secondStep'
import type { Context, Dependencies } from '../services/dependencies'
import { renderPage } from '../services/pages/layout'
import { currentPage } from '../services/pages/texts'
import { Refusal, refuse } from '../utils/refusal'
import { FileReply } from '../utils/replies'
import type { Controller } from './controller'

const describeVersion = ({ version, publishedAt }: { version: string; publishedAt: Date }) =>
  t('pages.version', { version, date: formatDate(guyanaDate(publishedAt)) })

const showVersion = async (context: Context, page: VersionedPage, asked: string | undefined) => {
  const current = currentPage(context, page).version
  const shown = await getPageVersion(context, page, asked ?? current)
  const others = (await listPageVersions(context, page)).filter(({ version }) => version !== shown.version)
  const html = renderPage(context, {
    title: t(`pages.titles.${page}`),
    problem: shown.version === current ? undefined : t('pages.notCurrent'),
    note: describeVersion(shown),
    html: shown.html,
    versions: others.map((other) => ({ version: other.version, label: describeVersion(other) })),
  })
  return new FileReply(html)
}

export const showTerms: Controller<typeof api.termsPage> = (deps, _caller, { query }) =>
  showVersion(deps, 'terms', query.version)

export const showPrivacy: Controller<typeof api.privacyPage> = (deps, _caller, { query }) =>
  showVersion(deps, 'privacy', query.version)

export const showSupport: Controller<typeof api.supportPage> = async (deps) => {
  const call = t('pages.call', { phone: formatPhone(deps.settings.operator.supportPhone) })
  const { html } = currentPage(deps, 'support')
  return new FileReply(renderPage(deps, { title: t('pages.titles.support'), call, html }))
}

const deletionForm = (context: Context, email = '', problem?: string) =>
  renderPage(context, {
    title: t('pages.titles.delete-account'),
    problem,
    html: currentPage(context, 'delete-account').html,
    deletionForm: {
      email,
      emailLabel: t('pages.deletion.email'),
      passwordLabel: t('pages.deletion.password'),
      submitLabel: t('pages.deletion.submit'),
    },
  })

export const showDeletionForm: Controller<typeof api.deleteAccountPage> = async (deps) =>
  new FileReply(deletionForm(deps))

const deleteWithPassword = async (deps: Dependencies, posted: unknown) => {
  const wrong = refuse(401, 'wrong_password', { message: t('pages.deletion.wrongPassword') })
  const form = signInForm.safeParse(posted).data
  if (!form) {
    throw wrong
  }
  const check = { email: form.email, passwords: [form.password], own: false, wrong }
  const user = await withPassword(deps, check, async (_tx, owner) => owner)
  if (needsSecondStep(deps, user)) {
    throw refuse(403, 'forbidden', { message: t('pages.deletion.staff') })
  }
  await deleteAccountOf(deps, user)
}

/** Answers a page either way: the form again with what went wrong, or word that the account is gone. */
export const submitDeletionForm = async (deps: Dependencies, posted: Record<string, unknown>) => {
  try {
    await deleteWithPassword(deps, posted)
    const done = { title: t('pages.deletion.done.title'), message: t('pages.deletion.done.message') }
    return { status: 200, html: renderPage(deps, done) }
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error
    }
    const typedEmail = typeof posted.email === 'string' ? posted.email : ''
    return { status: error.status, html: deletionForm(deps, typedEmail, error.body.message) }
  }
}
