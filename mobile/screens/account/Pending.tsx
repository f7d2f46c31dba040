import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import BrowseLink from '../common/BrowseLink'
import SupportLine from '../common/SupportLine'
import DocumentsIllustration from './art/DocumentsIllustration'
import AwaitingReview from './AwaitingReview'
import DetailsCard from './details/DetailsCard'
import { addressToConfirm } from './email/addressToConfirm'
import ConfirmEmailCard from './email/ConfirmEmailCard'
import Intro from './Intro'
import SignUpSteps from './SignUpSteps'

const Pending = () => {
  const me = useMe()
  const address = addressToConfirm(me)

  return (
    <AwaitingReview
      meanwhile={
        <>
          {address && <ConfirmEmailCard key={address} address={address} />}
          <BrowseLink />
        </>
      }
      below={
        <>
          <DetailsCard />
          <SupportLine />
        </>
      }
    >
      <SignUpSteps current="review" />
      {/* The picture gives way, so that the code field is on screen without scrolling. */}
      {!address && <DocumentsIllustration outcome="waiting" />}
      <Intro
        center
        heading={t('account.pending.heading')}
        lead={t(address ? 'account.pending.leadUnconfirmed' : 'account.pending.lead', { name: me.firstName })}
      />
    </AwaitingReview>
  )
}

export default Pending
