import type { IconName } from '@/components/Icon'
import type { RouteName, Routes } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import { RESOURCE_NAMES, getResource } from '../admin/resources'

export interface MenuEntry {
  label: string
  icon: IconName
  route: RouteName
  params?: object
  forAgents?: boolean
}

const entry = <Name extends RouteName>(
  route: Name,
  icon: IconName,
  label: string,
  more?: { params?: Routes[Name]; forAgents?: boolean },
): MenuEntry => ({ route, icon, label, ...more })

const SECTIONS = [
  {
    title: t('office.menu.work'),
    entries: [
      entry('OfficeHome', 'today', t('office.today.title'), { forAgents: true }),
      entry('ReviewQueue', 'how-to-reg', t('office.review.queueTitle'), { forAgents: true }),
      entry('Fleet', 'map', t('office.fleet.title')),
      entry('Calendar', 'view-timeline', t('office.calendar.title')),
      entry('StaffBookings', 'event-note', t('office.bookings.title')),
      entry('People', 'people', t('office.people.title')),
      entry('Returns', 'fact-check', t('office.claims.returns.title')),
      entry('Undelivered', 'forward-to-inbox', t('office.review.undelivered.title'), { forAgents: true }),
    ],
  },
  {
    title: t('office.menu.money'),
    entries: [
      entry('Claims', 'gavel', t('renter.claims.listTitle')),
      entry('MonthEnd', 'bar-chart', t('office.monthEnd.title')),
      entry('Ledger', 'receipt-long', t('office.ledger.title')),
    ],
  },
  {
    title: t('office.admin'),
    entries: RESOURCE_NAMES.map((resource) =>
      entry('AdminList', getResource(resource).icon, t(`office.resources.${resource}.title`), { params: { resource } }),
    ),
  },
]

/** What this staff member may open. A wide window has it at the side, and a phone at the top of Today. */
export const useMenu = () => {
  const isFleet = useMe().role === 'fleet'
  return SECTIONS.map(({ title, entries }) => ({
    title,
    entries: entries.filter(({ forAgents }) => isFleet || forAgents),
  })).filter(({ entries }) => entries.length > 0)
}
