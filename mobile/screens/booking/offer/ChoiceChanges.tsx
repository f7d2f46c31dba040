import { formatInstant } from '@rental/rules'
import Notice from '@/components/Notice'
import { t } from '@/lang/i18n'
import type { Offer, OfferSelection } from './useOffer'

interface ChoiceChangesProps {
  wanted: OfferSelection
  offer: Offer
  missedStartAt?: string
}

/** Where what is on offer now differs from what was chosen, so that nothing is swapped in silence. */
const ChoiceChanges = ({ wanted, offer, missedStartAt }: ChoiceChangesProps) => {
  const planWithdrawn = wanted.protectionPlanId !== undefined && wanted.protectionPlanId !== offer.plan.id
  const extraWithdrawn = Object.entries(wanted.quantities).some(
    ([extraId, qty]) => qty > (offer.extras.find(({ id }) => id === extraId)?.qty ?? 0),
  )
  return (
    <>
      <Notice
        icon="schedule"
        message={missedStartAt && t('visitor.changes.start', { time: formatInstant(missedStartAt) })}
      />
      <Notice tone="warning" message={planWithdrawn && t('visitor.changes.plan', { plan: offer.plan.name })} />
      <Notice tone="warning" message={extraWithdrawn && t('visitor.changes.extra')} />
    </>
  )
}

export default ChoiceChanges
