import { DOCUMENT_KINDS, type PersonFile } from '@rental/contract'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { forgetPhotos } from '@/queries/photos'
import EnlargeablePhoto from '../../common/EnlargeablePhoto'
import { formatWhen } from '../shell/formatWhen'
import Table, { type Column } from '../shell/Table'

const LOOK_COLUMNS: Column<PersonFile['looks'][number] & { id: string }>[] = [
  { title: t('office.people.name'), cell: ({ by }) => by ?? t('office.people.documents.formerStaff') },
  { title: t('office.people.documents.when'), cell: ({ at }) => formatWhen(at) },
]

interface PersonDocumentsProps {
  person: PersonFile
  onSeen: () => unknown
}

/** The server records each photo that it sends, so they are fetched only when asked for, and afresh each time. */
const PersonDocuments = ({ person: { documents, looks }, onSeen }: PersonDocumentsProps) => {
  const [shown, setShown] = useState(false)
  const offlineReason = useOfflineReason()
  const title = t('office.people.documents.title')
  if (documents.length === 0) {
    return (
      <Card title={title}>
        <Text color="soft">{t('office.people.documents.none')}</Text>
      </Card>
    )
  }

  const show = () => {
    forgetPhotos(documents.map(({ imageKey }) => imageKey))
    setShown(true)
  }

  return (
    <>
      <Card title={title}>
        <Text variant="small" color="soft">
          {t('office.people.documents.recorded')}
        </Text>
        {shown ? (
          <View style={styles.photos}>
            {DOCUMENT_KINDS.map((kind) => (
              <EnlargeablePhoto
                key={kind}
                imageKey={documents.find((document) => document.kind === kind)?.imageKey}
                label={t(`account.documents.${kind}.label`)}
                contentFit="contain"
                onLoad={kind === 'id_card' ? () => onSeen() : undefined}
                style={styles.photo}
              />
            ))}
          </View>
        ) : (
          <Button
            small
            variant="secondary"
            icon="visibility"
            label={t('office.people.documents.show')}
            disabledReason={offlineReason}
            onPress={show}
          />
        )}
      </Card>
      <Table
        label={t('office.people.documents.looks')}
        titled
        items={looks.map((look, index) => ({ ...look, id: String(index) }))}
        columns={LOOK_COLUMNS}
        pageSize={5}
        empty={t('office.people.documents.noLooks')}
      />
    </>
  )
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: 5 },
  photo: { flex: 1, aspectRatio: 4 / 3 },
})

export default PersonDocuments
