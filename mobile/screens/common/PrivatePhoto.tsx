import { StyleSheet } from 'react-native'
import Picture, { type PictureProps } from '@/components/Picture'
import { usePrivatePhoto, type PhotoSize } from '@/queries/photos'

export interface PrivatePhotoProps
  extends
    Pick<PictureProps, 'imageKey' | 'label' | 'contentFit' | 'onLoad'>,
    Partial<Pick<PictureProps, 'fallbackIcon'>> {
  size?: PhotoSize
}

/** A document or an inspection photo, filling its parent. */
const PrivatePhoto = ({ size = 'thumb', fallbackIcon = 'broken-image', ...picture }: PrivatePhotoProps) => {
  const { data, isFetching } = usePrivatePhoto(picture.imageKey, size)
  return (
    <Picture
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
