import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'
import type { QueuedPhoto } from '@/services/photoQueue'
import PrivatePhoto from './PrivatePhoto'

interface QueuedImageProps {
  photo: QueuedPhoto
  label: string
  /** Uncropped and at full size. Otherwise it is a thumbnail. */
  whole?: boolean
}

const QueuedImage = ({ photo: { uri, imageKey }, label, whole }: QueuedImageProps) => {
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
