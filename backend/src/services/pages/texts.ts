import { formatPhone } from '@rental/contract'
import {
  CHECK_IN_OPENS_MS,
  CLAIM_ANSWER_MS,
  CLAIM_WINDOW_MS,
  COMMAND_MS,
  CORRECTION_MS,
  DAMAGE_ANSWER_MS,
  DAY_MS,
  DEFERRED_HOLD_LEAD_MS,
  FINE_WINDOW_MS,
  formatMoney,
  FREE_CANCELLATION_MS,
  FUEL_TOLERANCE_PERCENT,
  HOUR_MS,
  LATE_SURCHARGE_PERCENT,
  LICENSE_REMINDER_DAYS,
  MAX_LEAD_MS,
  MAX_RENTAL_MS,
  MIN_AGE,
  MIN_LEAD_MS,
  MINUTE_MS,
  NO_SHOW_AFTER_CHECK_IN_MS,
  NO_SHOW_MS,
  OUTAGE_GRACE_MS,
  OUTAGE_WINDOW_MS,
  REACH_M,
  SECOND_MS,
  UNATTACHED_PHOTO_MS,
  VAT_PERCENT,
} from '@rental/rules'
import Handlebars from 'handlebars'
import MarkdownIt from 'markdown-it'
import { createHash } from 'node:crypto'
import { SetupError } from '../../config/environment'
import { PAGE_NAMES, VERSIONED_PAGES, type PageName, type Settings, type VersionedPage } from '../../config/settings'
import { DEFAULT_PAGE_TEXTS } from '../../lang/pageTexts'
import { insertAcceptance, insertPageVersion, type Acceptance } from '../../queries/pages'
import { describeError } from '../../utils/log'
import type { Context, Transaction } from '../dependencies'

const VERSION_DIGITS = 12

const markdown = new MarkdownIt()

/** What a page's text may name between double braces. */
const figuresOf = ({ operator, holdDays, claimPrices }: Settings) => ({
  operatorName: operator.name,
  operatorAddress: operator.address,
  vatNumber: operator.vatNumber,
  supportPhone: formatPhone(operator.supportPhone),
  minAge: MIN_AGE,
  vatPercent: VAT_PERCENT,
  lateSurchargePercent: LATE_SURCHARGE_PERCENT,
  minLeadMinutes: MIN_LEAD_MS / MINUTE_MS,
  maxLeadDays: MAX_LEAD_MS / DAY_MS,
  maxRentalDays: MAX_RENTAL_MS / DAY_MS,
  freeCancellationMinutes: FREE_CANCELLATION_MS / MINUTE_MS,
  checkInOpensMinutes: CHECK_IN_OPENS_MS / MINUTE_MS,
  outageWindowMinutes: OUTAGE_WINDOW_MS / MINUTE_MS,
  outageGraceMinutes: OUTAGE_GRACE_MS / MINUTE_MS,
  noShowMinutes: NO_SHOW_MS / MINUTE_MS,
  noShowAfterCheckInMinutes: NO_SHOW_AFTER_CHECK_IN_MS / MINUTE_MS,
  correctionMinutes: CORRECTION_MS / MINUTE_MS,
  commandSeconds: COMMAND_MS / SECOND_MS,
  reachMetres: REACH_M,
  holdDays,
  deferredHoldHours: DEFERRED_HOLD_LEAD_MS / HOUR_MS,
  fuelPricePerPercent: formatMoney(claimPrices.fuelPerPercent),
  fuelTolerancePercent: FUEL_TOLERANCE_PERCENT,
  cleaningFee: formatMoney(claimPrices.cleaning),
  claimDays: CLAIM_WINDOW_MS / DAY_MS,
  fineDays: FINE_WINDOW_MS / DAY_MS,
  claimAnswerHours: CLAIM_ANSWER_MS / HOUR_MS,
  damageAnswerDays: DAMAGE_ANSWER_MS / DAY_MS,
  unusedPhotoDays: UNATTACHED_PHOTO_MS / DAY_MS,
  licenceReminderDays: LICENSE_REMINDER_DAYS,
})

/** The figures go in after the Markdown is read, so a setting is always shown as plain text. */
const render = (settings: Settings, page: PageName) => {
  const template = markdown.render(settings.pageTexts?.[page] ?? DEFAULT_PAGE_TEXTS[page])
  const figures = figuresOf(settings)
  try {
    const html = Handlebars.compile(template, { strict: true })(figures)
    return { html, version: createHash('sha256').update(html).digest('hex').slice(0, VERSION_DIGITS) }
  } catch (error) {
    const known = Object.keys(figures).join(', ')
    throw new SetupError(`${page}.md in PAGES_DIR cannot be used. ${describeError(error).error}\nIt may name: ${known}`)
  }
}

const rendered = new WeakMap<Settings, Map<PageName, ReturnType<typeof render>>>()

/** Today's text of a page. Its version changes whenever a word or a figure does. */
export const currentPage = ({ settings }: Context, page: PageName) => {
  const pages = rendered.get(settings) ?? new Map<PageName, ReturnType<typeof render>>()
  const text = pages.get(page) ?? render(settings, page)
  rendered.set(settings, pages.set(page, text))
  return text
}

/** Call it before the server listens. It checks every text, and stores the versions that users are about to accept. */
export const publishPages = async (context: Context) => {
  PAGE_NAMES.forEach((page) => currentPage(context, page))
  for (const page of VERSIONED_PAGES) {
    await insertPageVersion(context, { page, ...currentPage(context, page), publishedAt: context.clock.now() })
  }
}

export const recordAcceptance = (
  tx: Transaction,
  userId: string,
  occasion: Acceptance['occasion'],
  page: VersionedPage,
) =>
  insertAcceptance(tx, { userId, occasion, page, version: currentPage(tx, page).version, acceptedAt: tx.clock.now() })
