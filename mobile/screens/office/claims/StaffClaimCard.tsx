import type { StaffClaim } from '@rental/contract'
import { formatInstant, stateAfter } from '@rental/rules'
import { useState } from 'react'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import type { Decision } from '@/queries/staffClaims'
import { ClaimHeading, ClaimHistory, ClaimPhotos } from '../../claims/ClaimParts'
import DecisionDialog from './DecisionDialog'

const DECISIONS: Decision[] = ['upheld', 'lowered', 'withdrawn']

const StaffClaimCard = ({ claim }: { claim: StaffClaim }) => {
  const [chosen, setChosen] = useState<Decision>()
  return (
    <Card>
      <ClaimHeading claim={claim} />
      {claim.state === 'open' && (
        <Text variant="small" color="soft">
          {t('office.claims.answerBy', { time: formatInstant(claim.answerBy) })}
        </Text>
      )}
      <ClaimHistory claim={claim} />
      <ClaimPhotos claim={claim} />
      {DECISIONS.filter((decision) => stateAfter(claim, decision)).map((decision) => (
        <Button
          key={decision}
          small
          variant="secondary"
          label={t(`office.claims.decide.${decision}.label`)}
          onPress={() => setChosen(decision)}
        />
      ))}
      {chosen && <DecisionDialog claim={claim} decision={chosen} onClose={() => setChosen(undefined)} />}
    </Card>
  )
}

export default StaffClaimCard
