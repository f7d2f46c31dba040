import Button from '@/components/Button'
import Card from '@/components/Card'
import DiscardGuard from '@/components/DiscardGuard'
import Notice from '@/components/Notice'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import DetailsFields from '../account/details/DetailsFields'
import { useDetailsForm } from '../account/details/useDetailsForm'

const DetailsForm = () => {
  const details = useDetailsForm()
  const { isDirty, busy, refusal, save } = details
  const offlineReason = useOfflineReason()

  return (
    <Card title={t('renter.profile.details')}>
      <DetailsFields details={details} />
      <Notice tone="danger" message={refusal} />
      {isDirty && <Button label={t('common.save')} onPress={save} busy={busy} disabledReason={offlineReason} />}
      <DiscardGuard when={isDirty && !busy} />
    </Card>
  )
}

export default DetailsForm
