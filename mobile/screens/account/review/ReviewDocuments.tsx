import { formatPhone, type Review } from '@rental/contract'
import { formatDate, formatInstant, fullName, guyanaInstant, inGuyana, MINUTE_MS } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import KeyValue from '@/components/KeyValue'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import EnlargeablePhoto from '../../common/EnlargeablePhoto'
import type { DocumentKind } from '../documents/kinds'
import Deadline from './Deadline'

interface ReviewDocumentsProps {
  review: Review
  onPhotoShown: (imageKey: string) => void
}

const FLAG_TONES = {
  license_expired: 'danger',
  license_shortened: 'warning',
  license_suspended: 'danger',
  license_on_other_account: 'danger',
  rejected_before: 'warning',
  name_changed: 'warning',
  renewal: 'info',
} as const

/** What an agent decides on: the selfie beside the ID, and the licence above what was typed from it. */
const ReviewDocuments = ({ review, onPhotoShown }: ReviewDocumentsProps) => {
  const { birthDate, email, phone, submittedAt, reviewBy, validatedName, documents, flags, decisions } = review
  const now = useNow(MINUTE_MS)
  const documentOf = (kind: DocumentKind) => documents.find((document) => document.kind === kind)
  const { licenseNumber, licenseExpiry } = documentOf('license') ?? {}
  // During a renewal, the account's own date is still the old licence's.
  const expiryInForce = review.status === 'approved' && reviewBy && review.licenseExpiry

  const tile = (kind: DocumentKind) => {
    const imageKey = documentOf(kind)?.imageKey
    const label = t(`account.documents.${kind}.label`)
    return (
      <EnlargeablePhoto
        imageKey={imageKey}
        label={label}
        contentFit={kind === 'selfie' ? 'cover' : 'contain'}
        onLoad={() => imageKey && onPhotoShown(imageKey)}
        style={styles[kind]}
      />
    )
  }

  return (
    <>
      <View style={styles.top}>
        <Text variant="small" color="soft">
          {submittedAt && formatInstant(submittedAt)}
        </Text>
        {reviewBy && <Deadline reviewBy={reviewBy} now={now} />}
      </View>
      <Text variant="heading" selectable style={styles.name}>
        {fullName(review)}
      </Text>
      {flags.map((flag) => (
        <Notice
          key={flag}
          tone={FLAG_TONES[flag]}
          icon="flag"
          message={t(`account.review.flags.${flag}`, { name: validatedName ?? '' })}
        />
      ))}
      <View style={styles.photos}>
        <View style={styles.pair}>
          {tile('selfie')}
          {tile('id_card')}
        </View>
        {tile('license')}
      </View>
      <Card>
        {licenseNumber && <KeyValue label={t('account.fields.licenseNumber')} value={licenseNumber} />}
        {licenseExpiry && (
          <KeyValue
            label={t(expiryInForce ? 'account.review.newExpiry' : 'account.review.expires')}
            value={formatDate(licenseExpiry)}
          />
        )}
        {expiryInForce && <KeyValue label={t('account.review.expiryInForce')} value={formatDate(expiryInForce)} />}
        <KeyValue
          label={t('account.fields.birthDate')}
          value={t('account.review.born', {
            date: formatDate(birthDate),
            age: inGuyana(now).diff(guyanaInstant(birthDate), 'years'),
          })}
        />
        <KeyValue label={t('account.fields.email')} value={email} />
        <KeyValue
          label={t('account.review.emailState')}
          value={t(review.emailConfirmed ? 'account.review.emailConfirmed' : 'account.review.emailUnconfirmed')}
        />
        <KeyValue label={t('account.fields.phone')} value={formatPhone(phone)} />
      </Card>
      {decisions.length > 0 && (
        <Card title={t('account.review.history')}>
          {decisions.map(({ approved, reason, decidedBy, decidedAt }, index) => (
            <View key={index}>
              <Text variant="strong">
                {t(approved ? 'account.review.approvedBy' : 'account.review.rejectedBy', {
                  agent: decidedBy ?? t('account.review.formerAgent'),
                })}
              </Text>
              <Text variant="small" color="soft">
                {formatInstant(decidedAt)}
              </Text>
              {reason && <Text>{reason}</Text>}
            </View>
          ))}
        </Card>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // Tall enough that the toast about the last decision does not cover this name.
  top: {
    minHeight: 45,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 5,
  },
  name: { marginTop: -10 },
  photos: { gap: 5 },
  pair: { flexDirection: 'row', gap: 5, aspectRatio: 25 / 12 },
  selfie: { flex: 9 },
  id_card: { flex: 16 },
  license: { aspectRatio: 4 / 3 },
})

export default ReviewDocuments
