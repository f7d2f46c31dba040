import { StyleSheet, View } from 'react-native'
import DamageList, { CLOSE_UP_SIZE } from '@/components/DamageList'
import { sizes } from '@/config/theme'
import { usePhotos } from '@/hooks/usePhotos'
import type { Mark } from '@/services/work'
import QueuedImage from '../../common/QueuedImage'

interface MarkListProps {
  marks: Mark[]
  onOpen?: (index: number) => void
}

/** Marks that are still on the phone, with their close-ups. */
const MarkList = ({ marks, onOpen }: MarkListProps) => {
  const photos = usePhotos()
  const closeUp = ({ photoSlot = '' }: Mark, label: string) => {
    const photo = photos[photoSlot]
    return (
      photo && (
        <View style={styles.closeUp}>
          <QueuedImage photo={photo} label={label} />
        </View>
      )
    )
  }
  return <DamageList damages={marks} closeUp={closeUp} onOpen={onOpen} />
}

const styles = StyleSheet.create({
  closeUp: { ...CLOSE_UP_SIZE, overflow: 'hidden', borderRadius: sizes.cardRadius },
})

export default MarkList
