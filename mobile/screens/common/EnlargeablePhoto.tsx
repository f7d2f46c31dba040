import { useState } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import Icon from '@/components/Icon'
import PhotoViewer from '@/components/PhotoViewer'
import Touchable from '@/components/Touchable'
import { sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import PrivatePhoto, { type PrivatePhotoProps } from './PrivatePhoto'

interface EnlargeablePhotoProps extends Pick<PrivatePhotoProps, 'imageKey' | 'label' | 'contentFit' | 'onLoad'> {
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>
}

/** A private photo's thumbnail, which is quick on a weak signal. The full photo is fetched when it is enlarged. */
const EnlargeablePhoto = ({ imageKey, label, contentFit, onLoad, style }: EnlargeablePhotoProps) => {
  const styles = useStyles()
  const [enlarged, setEnlarged] = useState(false)
  const photo = { imageKey, label }

  return (
    <>
      <Touchable
        aria-label={t('common.enlarge', { label })}
        onPress={() => setEnlarged(true)}
        style={[styles.tile, style]}
      >
        <PrivatePhoto {...photo} contentFit={contentFit} onLoad={onLoad} />
        <View style={styles.lens}>
          <Icon name="zoom-in" size={18} color="onNight" />
        </View>
      </Touchable>
      {enlarged && (
        <PhotoViewer title={label} onClose={() => setEnlarged(false)}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <PrivatePhoto {...photo} />
          </View>
          <PrivatePhoto {...photo} size="full" />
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
