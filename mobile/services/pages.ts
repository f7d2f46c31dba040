import type { Endpoint } from '@rental/contract'
import { Linking } from 'react-native'
import { API_URL } from '@/config/env'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'

type Page = Endpoint & { file: 'text/html' }

/** Opens one of the server's public pages in the browser, or in a new tab, so the screen keeps what was typed. */
export const openPage = ({ path }: Page, version?: string | null) => {
  const url = API_URL + path + (version ? `?version=${encodeURIComponent(version)}` : '')
  return Linking.openURL(url).catch(() => toast(t('visitor.legal.cannotOpen', { url }), 'info'))
}
