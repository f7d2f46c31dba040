import { StyleSheet } from 'react-native'
import { sizes } from '@/config/theme'
import { carThumbnailUrl } from '@/services/api'
import RemoteImage, { type RemoteImageProps } from './RemoteImage'

/** A car's photo. It is public, so the phone keeps it on disk. */
const CarImage = ({ imageKey, label, style }: Pick<RemoteImageProps, 'imageKey' | 'label' | 'style'>) => (
  <RemoteImage
    imageKey={imageKey}
    uri={imageKey ? carThumbnailUrl(imageKey) : undefined}
    label={label}
    fallbackIcon="directions-car"
    cachePolicy="memory-disk"
    style={[Boolean(imageKey) && styles.photo, style]}
  />
)

const styles = StyleSheet.create({
  photo: { borderRadius: sizes.cardRadius, backgroundColor: 'transparent' },
})

export default CarImage
