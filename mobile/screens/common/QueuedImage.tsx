import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'
import type { QueuedPhoto } from '@/services/photoQueue'
import PrivatePhoto from './PrivatePhoto'

const QueuedImage = ({
  photo: { uri, imageKey },
  label,
  whole,
}: {
  photo: QueuedPhoto
  label: string
  whole?: boolean
}) => {
  const fit = whole ? 'contain' : 'cover'
  return uri ? (
    <Image
      source={uri}
      accessibilityLabel={label}
      contentFit={fit}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <PrivatePhoto
      imageKey={imageKey}
      label={label}
      size={whole ? 'full' : 'thumb'}
      contentFit={fit}
      fallbackIcon={imageKey ? 'cloud-done' : undefined}
    />
  )
}

export default QueuedImage
