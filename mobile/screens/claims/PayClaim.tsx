import type { Claim } from '@rental/contract'
import { formatMoney, mayPayClaim } from '@rental/rules'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import { payClaim, subjectOf } from '@/queries/payments'
import PaymentScreen from '../booking/payment/PaymentScreen'
import { ClaimHeading } from './ClaimParts'
import { claimScreen } from './claimScreen'

const PayClaim = ({ claim }: { claim: Claim }) => (
  <PaymentScreen
    subject={subjectOf.claim(claim.id)}
    label={t('renter.claims.pay.confirm', { amount: formatMoney(claim.amount) })}
    disabled={!mayPayClaim(claim)}
    note={!mayPayClaim(claim) && t(`renter.claims.follows.${claim.state}`)}
    pay={(card) => payClaim(claim, card)}
    summary={
      <Card>
        <ClaimHeading claim={claim} />
        <Text>{claim.reason}</Text>
        {claim.kind === 'damage' && (
          <Text variant="small" color="soft">
            {t('renter.claims.pay.damage')}
          </Text>
        )}
      </Card>
    }
  />
)

export default claimScreen(PayClaim)
