import { sizes, themed } from '@/config/theme'
import { carThumbnailUrl } from '@/services/api'
import RemoteImage, { type RemoteImageProps } from './RemoteImage'

/** A car's photo. It is public, so the phone keeps it on disk. */
const CarImage = ({ imageKey, label, style }: Pick<RemoteImageProps, 'imageKey' | 'label' | 'style'>) => {
  const styles = useStyles()
  return (
    <RemoteImage
      imageKey={imageKey}
      uri={imageKey ? carThumbnailUrl(imageKey) : undefined}
      label={label}
      fallbackIcon="directions-car"
      cachePolicy="memory-disk"
      style={[Boolean(imageKey) && styles.studio, style]}
    />
  )
}

const useStyles = themed(({ colors }) => ({
  studio: { borderRadius: sizes.cardRadius, backgroundColor: colors.studio },
}))

export default CarImage
