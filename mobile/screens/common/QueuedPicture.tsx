import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'
import Photo from '@/components/Photo'
import type { QueuedPhoto } from '@/services/photoQueue'

const QueuedPicture = ({ photo: { uri, imageKey }, label, whole }: { photo: QueuedPhoto, label: string, whole?: boolean }) => {
  const fit = whole ? 'contain' : 'cover'
  return uri
    ? <Image source={uri} accessibilityLabel={label} contentFit={fit} cachePolicy="none" style={StyleSheet.absoluteFill} />
    : <Photo imageKey={imageKey} label={label} size={whole ? 'full' : 'thumb'} fit={fit} isPrivate fallbackIcon={imageKey ? 'cloud-done' : undefined} style={StyleSheet.absoluteFill} />
}

export default QueuedPicture
