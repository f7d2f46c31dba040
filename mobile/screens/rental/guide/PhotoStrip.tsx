import { View } from 'react-native'
import { sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import QueuedImage from '../../common/QueuedImage'
import type { Guide } from './useGuide'

const PhotoStrip = ({ shots }: Pick<Guide, 'shots'>) => {
  const styles = useStyles()
  return (
    <View style={styles.strip}>
      {shots.map(({ shot, photo }) => (
        <View key={shot} style={styles.frame}>
          {photo && <QueuedImage photo={photo} label={t(`rental.shots.${shot}.name`)} />}
        </View>
      ))}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  strip: { flexDirection: 'row', gap: 5 },
  frame: {
    flex: 1,
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.muted,
  },
}))

export default PhotoStrip
