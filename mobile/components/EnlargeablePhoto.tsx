import { useState } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import Icon from './Icon'
import Photo, { type PhotoProps } from './Photo'
import PhotoViewer from './PhotoViewer'
import Touchable from './Touchable'

interface EnlargeablePhotoProps extends Pick<PhotoProps, 'imageKey' | 'label' | 'fit' | 'onLoad'> {
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>
}

/** A private photo's thumbnail, which is quick on a weak signal. The full photo is fetched when it is enlarged. */
const EnlargeablePhoto = ({ imageKey, label, fit, onLoad, style }: EnlargeablePhotoProps) => {
  const styles = useStyles()
  const [enlarged, setEnlarged] = useState(false)
  const photo = { imageKey, label, isPrivate: true, style: StyleSheet.absoluteFill }

  return (
    <>
      <Touchable aria-label={t('common.enlarge', { label })} onPress={() => setEnlarged(true)} style={[styles.tile, style]}>
        <Photo {...photo} fit={fit} onLoad={onLoad} />
        <View style={styles.lens}><Icon name="zoom-in" size={18} color="onNight" /></View>
      </Touchable>
      {enlarged && (
        <PhotoViewer title={label} onClose={() => setEnlarged(false)}>
          <View aria-hidden style={StyleSheet.absoluteFill}><Photo {...photo} /></View>
          <Photo {...photo} size="full" />
        </PhotoViewer>
      )}
    </>
  )
}

const useStyles = themed(({ colors }) => ({
  tile: { overflow: 'hidden', borderRadius: sizes.cardRadius, backgroundColor: colors.muted },
  lens: { position: 'absolute', right: 5, bottom: 5, padding: 4, borderRadius: 13, backgroundColor: colors.scrim },
}))

export default EnlargeablePhoto
