import type { Claim, StaffClaim } from '@rental/contract'
import { formatInstant, formatMoney } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import { PhotoGrid } from '../common/InspectionPhotos'
import ClaimPill from './ClaimPill'

// The renter and staff are shown a claim in the same parts.

export const ClaimHeading = ({ claim: { kind, amount, state } }: { claim: Claim }) => (
  <View style={styles.heading}>
    <View style={styles.name}>
      <Text variant="heading">{t(`renter.claims.kinds.${kind}`)}</Text>
      <Text variant="price" color={state === 'withdrawn' ? 'soft' : 'money'}>
        {formatMoney(amount)}
      </Text>
    </View>
    <ClaimPill state={state} />
  </View>
)

export const ClaimPhotos = ({ claim: { photoKeys } }: { claim: Claim }) =>
  photoKeys.length === 0 ? null : (
    <PhotoGrid
      photos={photoKeys.map((imageKey, index) => ({
        imageKey,
        label: t('renter.claims.photo', { number: index + 1 }),
      }))}
    />
  )

export const ClaimHistory = ({ claim: { history } }: { claim: Claim | StaffClaim }) =>
  history.map((entry, index) => (
    <View key={index}>
      <Text variant="label">{t(`renter.claims.events.${entry.event}`, { amount: formatMoney(entry.amount) })}</Text>
      <Text selectable>{entry.reason}</Text>
      <Text variant="small" color="soft">
        {[formatInstant(entry.createdAt), 'by' in entry && entry.by].filter(Boolean).join(' · ')}
      </Text>
    </View>
  ))

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 5 },
  name: { flexShrink: 1 },
})
