import type { ComponentType } from 'react'
import type { ScreenProps } from '@/config/routes'
import { t } from '@/lang/i18n'
import { screen } from './screen'
import { MAY_BROWSE } from './userGroups'

type Components = { [Name in 'Home' | 'Station' | 'Configure']: ComponentType<ScreenProps<Name>> }

/** The screens that need no account. They are passed in, because on the web a visitor's load after Welcome. */
export const browsingScreens = ({ Home, Station, Configure }: Components) => [
  screen('Home', Home, MAY_BROWSE, { title: t('common.tabs.Home') }),
  screen('Station', Station, MAY_BROWSE, { title: t('booking.station.title') }),
  screen('Configure', Configure, MAY_BROWSE, { title: t('booking.configure.title') }),
]
