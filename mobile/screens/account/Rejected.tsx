import { formatDate, fullName } from '@rental/rules'
import { Fragment } from 'react'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import CallSupport from '../common/CallSupport'
import UnsentWork from '../common/UnsentWork'
import DocumentsIllustration from './art/DocumentsIllustration'
import DetailsCard from './details/DetailsCard'
import { reasonTopics } from './details/reasonTopics'
import Intro from './Intro'

const ICONS = { name: 'person', birthDate: 'cake' } as const

const Rejected = ({ navigation }: ScreenProps<'Rejected'>) => {
  const me = useMe()
  const topics = reasonTopics(me.rejectReason ?? '')
  const details = topics.filter((topic) => topic !== 'documents')
  const entered = { name: fullName(me), birthDate: formatDate(me.birthDate) }

  return (
    <Screen footer={<Button label={t('account.rejected.resubmit')} onPress={() => navigation.navigate('Documents')} />}>
      <UnsentWork />
      <DocumentsIllustration outcome="refused" />
      <Intro
        center
        heading={t(topics.includes('documents') ? 'account.rejected.heading' : 'account.rejected.detailsHeading')}
        lead={t(details.length > 0 ? 'account.rejected.detailsLead' : 'account.rejected.lead')}
      />
      <Card title={t('account.rejected.reason')}>
        <Text selectable>{me.rejectReason}</Text>
        {details.map((topic) => (
          <Fragment key={topic}>
            <Divider />
            <Row
              icon={ICONS[topic]}
              title={t(`account.rejected.check.${topic}`)}
              detail={entered[topic]}
              onPress={() => navigation.navigate('EditDetails', { focus: topic })}
            />
          </Fragment>
        ))}
      </Card>
      <DetailsCard />
      <CallSupport variant="link" />
    </Screen>
  )
}

export default Rejected
