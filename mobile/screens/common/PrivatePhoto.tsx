import { StyleSheet } from 'react-native'
import RemoteImage, { type RemoteImageProps } from '@/components/RemoteImage'
import { usePrivatePhoto, type PhotoSize } from '@/queries/photos'

export interface PrivatePhotoProps extends Pick<RemoteImageProps, 'imageKey' | 'label' | 'contentFit' | 'onLoad'> {
  fallbackIcon?: RemoteImageProps['fallbackIcon']
  size?: PhotoSize
}

/** A document or an inspection photo, filling its parent. */
const PrivatePhoto = ({ size = 'thumb', fallbackIcon = 'broken-image', ...picture }: PrivatePhotoProps) => {
  const { data, isFetching } = usePrivatePhoto(picture.imageKey, size)
  return (
    <RemoteImage
      {...picture}
      uri={data}
      unavailable={!data && !isFetching}
      fallbackIcon={fallbackIcon}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  )
}

export default PrivatePhoto
