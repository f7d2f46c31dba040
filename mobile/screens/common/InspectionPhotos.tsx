import { INSPECTION_SHOTS } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import EnlargeablePhoto from './EnlargeablePhoto'

export const PhotoGrid = ({ photos }: { photos: { imageKey: string | undefined; label: string }[] }) => (
  <View style={styles.grid}>
    {photos.map(({ imageKey, label }) => (
      <View key={label} style={styles.tile}>
        <EnlargeablePhoto imageKey={imageKey} label={label} contentFit="cover" style={styles.thumb} />
        <Text aria-hidden variant="caption" color="soft" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </View>
    ))}
  </View>
)

const InspectionPhotos = ({ photoKeys }: { photoKeys: string[] }) => (
  <PhotoGrid
    photos={INSPECTION_SHOTS.map((shot, index) => ({
      imageKey: photoKeys[index],
      label: t(`rental.shots.${shot}.name`),
    }))}
  />
)

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, columnGap: '2%' },
  tile: { width: '31.9%', gap: 2 },
  thumb: { aspectRatio: 4 / 3 },
})

export default InspectionPhotos
