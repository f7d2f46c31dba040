import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import DocumentsIllustration from './art/DocumentsIllustration'
import AwaitingReview from './AwaitingReview'
import Intro from './Intro'
import SignUpSteps from './SignUpSteps'

const Pending = () => (
  <AwaitingReview>
    <SignUpSteps current="review" />
    <DocumentsIllustration outcome="waiting" />
    <Intro
      center
      heading={t('account.pending.heading')}
      lead={t('account.pending.lead', { name: useMe().firstName })}
    />
  </AwaitingReview>
)

export default Pending
