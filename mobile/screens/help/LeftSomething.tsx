import Button from '@/components/Button'
import Loading from '@/components/Loading'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import TextField from '@/components/TextField'
import type { ScreenProps } from '@/config/routes'
import { t } from '@/lang/i18n'
import CallSupport from '../common/CallSupport'
import OwnReports from './OwnReports'
import { useReportDraft } from './useReportDraft'

const LeftSomething = ({ route }: ScreenProps<'LeftSomething'>) => {
  const { bookingId } = route.params
  const report = useReportDraft(bookingId, 'left_item')
  if (!report) {
    return <Loading />
  }

  const problem = report.isBlank ? t('help.leftItem.noteNeeded') : report.noteField.error
  const send = { label: t('help.leftItem.send'), busy: report.busy, onPress: () => report.send(null) }

  return (
    <Screen footer={<Button {...send} disabledReason={problem} />}>
      <Text variant="heading">{t('help.leftItem.heading')}</Text>
      <Text color="soft">{t('help.leftItem.intro')}</Text>
      <OwnReports bookingId={bookingId} kinds={['left_item']} />
      <TextField label={t('help.leftItem.note')} {...report.noteField} />
      <CallSupport small />
    </Screen>
  )
}

export default LeftSomething
