import { MOST_HELP_PHOTOS } from '@rental/contract'
import Button from '@/components/Button'
import Loading from '@/components/Loading'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import TextField from '@/components/TextField'
import type { ScreenProps } from '@/config/routes'
import { useLocation } from '@/hooks/useLocation'
import { useTitle } from '@/hooks/useTitle'
import { t } from '@/lang/i18n'
import EmergencyNumbers from './EmergencyNumbers'
import PhotoList from '../common/PhotoList'
import HelpSteps from './HelpSteps'
import { useReportDraft } from './useReportDraft'

const HelpReport = ({ route, navigation }: ScreenProps<'HelpReport'>) => {
  const { bookingId, kind } = route.params
  const { position } = useLocation()
  const report = useReportDraft(bookingId, kind, () => navigation.popTo('Help', { bookingId }))
  useTitle(t(`help.kinds.${kind}`))
  if (!report) {
    return <Loading />
  }

  const footer = (
    <Button
      label={t('help.form.send')}
      busy={report.busy}
      disabledReason={report.noteField.error ?? (kind === 'other' && report.isBlank && t('help.form.noteNeeded'))}
      onPress={() => report.send(position)}
    />
  )

  return (
    <Screen footer={footer}>
      {kind === 'accident' && <EmergencyNumbers />}
      <HelpSteps kind={kind} />
      {kind !== 'accident' && <EmergencyNumbers />}
      <Text variant="heading">{t('help.form.title')}</Text>
      <TextField
        label={t('help.form.note')}
        hint={t(position ? 'help.form.withPosition' : 'help.form.noPosition')}
        {...report.noteField}
      />
      <PhotoList {...report.photos} most={MOST_HELP_PHOTOS} hint={t('help.form.photoHint')} why={t('help.form.why')} />
    </Screen>
  )
}

export default HelpReport
