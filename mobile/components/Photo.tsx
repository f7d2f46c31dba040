import { sizes, themed } from '@/config/theme'
import { carThumbnail } from '@/services/api'
import Picture, { type PictureProps } from './Picture'

/** A car's photo. It is public, so the phone keeps it on disk. */
const Photo = ({ imageKey, label, style }: Pick<PictureProps, 'imageKey' | 'label' | 'style'>) => {
  const styles = useStyles()
  return (
    <Picture
      imageKey={imageKey}
      uri={imageKey ? carThumbnail(imageKey) : undefined}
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

export default Photo
