import { useState } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import Icon from '@/components/Icon'
import Photo from '@/components/Photo'
import PhotoViewer from '@/components/PhotoViewer'
import Touchable from '@/components/Touchable'
import { sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import type { DocumentKind } from '../documents/kinds'

interface DocumentTileProps {
  kind: DocumentKind
  imageKey: string | undefined
  onLoad: () => void
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>
}

/** A thumbnail, which is quick on a weak signal. The full photo is fetched when it is enlarged. */
const DocumentTile = ({ kind, imageKey, onLoad, style }: DocumentTileProps) => {
  const styles = useStyles()
  const [enlarged, setEnlarged] = useState(false)
  const label = t(`account.documents.${kind}.label`)
  const photo = { imageKey, label, isPrivate: true, style: StyleSheet.absoluteFill }

  return (
    <>
      <Touchable aria-label={t('account.review.enlarge', { label })} onPress={() => setEnlarged(true)} style={[styles.tile, style]}>
        <Photo {...photo} fit={kind === 'selfie' ? 'cover' : 'contain'} onLoad={onLoad} />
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

export default DocumentTile
