import type { Review } from '@rental/contract'
import { formatDate, formatInstant, fullName, MINUTE_MS } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import KeyValue from '@/components/KeyValue'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { useWide } from '@/components/useWide'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import EnlargeablePhoto from '../../common/EnlargeablePhoto'
import type { DocumentKind } from '../../account/documents/kinds'
import ContactLines from '../people/ContactLines'
import Columns from '../shell/Columns'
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

/** What an agent decides on: the selfie beside the ID, and the licence next to what was typed from it. */
const ReviewDocuments = ({ review, onPhotoShown }: ReviewDocumentsProps) => {
  const { submittedAt, reviewBy, validatedName, documents, flags, decisions } = review
  const wide = useWide()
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
        style={(wide ? wideTiles : phoneTiles)[kind]}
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
          message={t(`office.review.flags.${flag}`, { name: validatedName ?? '' })}
        />
      ))}
      <Columns shares={[3, 2]}>
        <View style={wide ? styles.widePhotos : styles.photos}>
          {tile('selfie')}
          {tile('id_card')}
          {tile('license')}
        </View>
        <>
          <Card>
            {licenseNumber && <KeyValue label={t('account.fields.licenseNumber')} value={licenseNumber} />}
            {licenseExpiry && (
              <KeyValue
                label={t(expiryInForce ? 'office.review.newExpiry' : 'office.review.expires')}
                value={formatDate(licenseExpiry)}
              />
            )}
            {expiryInForce && <KeyValue label={t('office.review.expiryInForce')} value={formatDate(expiryInForce)} />}
            <ContactLines user={review} />
          </Card>
          {decisions.length > 0 && (
            <Card title={t('office.review.history')}>
              {decisions.map(({ approved, reason, decidedBy, decidedAt }, index) => (
                <View key={index}>
                  <Text variant="strong">
                    {t(approved ? 'office.review.approvedBy' : 'office.review.rejectedBy', {
                      agent: decidedBy ?? t('office.review.formerAgent'),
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
      </Columns>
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
  photos: { aspectRatio: 100 / 124.5 },
  widePhotos: { aspectRatio: 100 / 77 },
})

// Placed by hand, so that resizing the window moves the same three photos and loads none again.
const phoneTiles = StyleSheet.create({
  selfie: { position: 'absolute', left: 0, width: '35.5%', aspectRatio: 35.5 / 48 },
  id_card: { position: 'absolute', right: 0, width: '63%', aspectRatio: 63 / 48 },
  license: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 4 / 3 },
})

const wideTiles = StyleSheet.create({
  selfie: { position: 'absolute', left: 0, width: '39%', aspectRatio: 3 / 4 },
  id_card: { position: 'absolute', right: 0, width: '60%', aspectRatio: 60 / 38 },
  license: { position: 'absolute', right: 0, bottom: 0, width: '60%', aspectRatio: 60 / 38 },
})

export default ReviewDocuments
