import { View } from 'react-native'
import IconBadge from '@/components/IconBadge'
import { themed } from '@/config/theme'
import DocumentSketch from './DocumentSketch'

interface DocumentsIllustrationProps {
  outcome: 'waiting' | 'refused'
}

/** An ID card and a licence, with a badge for the state of the review. */
const DocumentsIllustration = ({ outcome }: DocumentsIllustrationProps) => {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.circle}>
      <View style={styles.behind}>
        <DocumentSketch kind="id_card" width={120} />
      </View>
      <View style={styles.inFront}>
        <DocumentSketch kind="license" width={120} />
      </View>
      <View style={styles.stamp}>
        {outcome === 'waiting' ? (
          <IconBadge name="hourglass-top" tone="info" />
        ) : (
          <IconBadge name="priority-high" tone="danger" />
        )}
      </View>
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  circle: { width: 130, height: 130, alignSelf: 'center', borderRadius: 65, backgroundColor: colors.wash },
  behind: { position: 'absolute', top: 5, left: -8, transform: [{ rotate: '-12deg' }] },
  inFront: { position: 'absolute', top: 28, left: 14, transform: [{ rotate: '5deg' }] },
  stamp: { position: 'absolute', right: -12, bottom: 0, padding: 3, borderRadius: 23, backgroundColor: colors.page },
}))

export default DocumentsIllustration
