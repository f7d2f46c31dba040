import type { EmptyStateProps } from '@/components/EmptyState'
import { t } from '@/lang/i18n'

/** What an empty list of cars says: that the fleet has none, or that a filter has left none. */
export const noCars = (wholeFleet: unknown[]): EmptyStateProps =>
  wholeFleet.length === 0
    ? { icon: 'directions-car', title: t('office.fleet.none'), message: t('office.fleet.noneAdvice') }
    : { icon: 'search', title: t('office.fleet.noMatch'), message: t('office.fleet.noMatchAdvice') }
