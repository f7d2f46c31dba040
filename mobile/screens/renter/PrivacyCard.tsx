import { api } from '@rental/contract'
import { guyanaDate } from '@rental/rules'
import { Fragment } from 'react'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import Row from '@/components/Row'
import { shareFile } from '@/device/shareFile'
import { t } from '@/lang/i18n'
import { fetchAccountExport } from '@/queries/profile'
import { openPage } from '@/services/pages'
import { serverNow } from '@/services/serverTime'
import DownloadRow from '../common/DownloadRow'

const PAGES = [
  ['terms', 'description', api.termsPage],
  ['privacy', 'privacy-tip', api.privacyPage],
  ['support', 'help-outline', api.supportPage],
] as const

const download = async () =>
  shareFile(`my-data-${guyanaDate(serverNow())}.json`, await fetchAccountExport(), 'application/json')

const PrivacyCard = () => (
  <Card>
    {PAGES.map(([name, icon, page]) => (
      <Fragment key={name}>
        <Row icon={icon} title={t(`renter.profile.pages.${name}`)} onPress={() => openPage(page)} />
        <Divider />
      </Fragment>
    ))}
    <DownloadRow title={t('renter.profile.download')} detail={t('renter.profile.downloadDetail')} download={download} />
  </Card>
)

export default PrivacyCard
