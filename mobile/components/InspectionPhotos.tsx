import { INSPECTION_SHOTS } from '@rental/rules'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import Photo from './Photo'
import PhotoViewer from './PhotoViewer'
import Text from './Text'
import Touchable from './Touchable'

const InspectionPhotos = ({ photoKeys }: { photoKeys: string[] }) => {
  const styles = useStyles()
  const photos = INSPECTION_SHOTS.map((shot, index) => ({ imageKey: photoKeys[index], label: t(`rental.shots.${shot}.name`) }))
  const [enlarged, setEnlarged] = useState<typeof photos[number]>()

  return (
    <View style={styles.grid}>
      {photos.map((photo) => (
        <Touchable key={photo.label} aria-label={t('rental.report.enlarge', { name: photo.label })} onPress={() => setEnlarged(photo)} style={styles.tile}>
          <Photo {...photo} isPrivate fit="cover" style={styles.thumb} />
          <Text variant="caption" color="soft">{photo.label}</Text>
        </Touchable>
      ))}
      {enlarged && (
        <PhotoViewer title={enlarged.label} onClose={() => setEnlarged(undefined)}>
          <Photo {...enlarged} isPrivate size="full" style={StyleSheet.absoluteFill} />
        </PhotoViewer>
      )}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, columnGap: '2%' },
  tile: { width: '31.9%', gap: 2 },
  thumb: { aspectRatio: 4 / 3, borderRadius: sizes.cardRadius, backgroundColor: colors.muted },
}))

export default InspectionPhotos
