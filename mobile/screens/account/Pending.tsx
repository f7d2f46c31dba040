import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import PapersScene from './art/PapersScene'
import AwaitingReview from './AwaitingReview'
import Intro from './Intro'
import JoinSteps from './JoinSteps'

const Pending = () => (
  <AwaitingReview>
    <JoinSteps current="review" />
    <PapersScene outcome="waiting" />
    <Intro
      center
      heading={t('account.pending.heading')}
      lead={t('account.pending.lead', { name: useMe().firstName })}
    />
  </AwaitingReview>
)

export default Pending
