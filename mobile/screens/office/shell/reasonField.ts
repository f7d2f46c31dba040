import { t } from '@/lang/i18n'

/** The props of the field in which staff say why they do something. */
export const REASON = {
  name: 'reason',
  label: t('office.actions.reason'),
  hint: t('office.actions.reasonHint'),
  multiline: true,
} as const
