import { api } from '@rental/contract'
import { guyanaDate, SECOND_MS } from '@rental/rules'
import { Fragment } from 'react'
import { ActivityIndicator } from 'react-native'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import { useTheme } from '@/config/theme'
import { shareFile } from '@/device/shareFile'
import { useGuardedAction } from '@/hooks/useGuardedAction'
import { t } from '@/lang/i18n'
import { fetchAccountExport } from '@/queries/profile'
import { openPage } from '@/services/pages'
import { serverNow } from '@/services/serverTime'

const PAGES = [
  ['terms', 'description', api.termsPage],
  ['privacy', 'privacy-tip', api.privacyPage],
  ['support', 'help-outline', api.supportPage],
] as const

const download = async () =>
  shareFile(`my-data-${guyanaDate(serverNow())}.json`, await fetchAccountExport(), 'application/json')

const DownloadData = () => {
  const { colors } = useTheme()
  const { busy, refusal, run } = useGuardedAction(download, SECOND_MS)

  return (
    <>
      <Row
        icon="download"
        title={t('renter.profile.download')}
        detail={t('renter.profile.downloadDetail')}
        end={busy && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
        onPress={run}
      />
      <Notice tone="danger" message={refusal} />
    </>
  )
}

const PrivacyCard = () => (
  <Card>
    {PAGES.map(([name, icon, page]) => (
      <Fragment key={name}>
        <Row icon={icon} title={t(`renter.profile.pages.${name}`)} onPress={() => openPage(page)} />
        <Divider />
      </Fragment>
    ))}
    <DownloadData />
  </Card>
)

export default PrivacyCard
