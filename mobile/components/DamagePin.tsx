import { View } from 'react-native'
import { themed } from '@/config/theme'
import Text from './Text'

interface DamagePinProps {
  index: number
  /** Earlier damage is lettered and new damage numbered, so that colour is not all that tells them apart. */
  earlier?: boolean
}

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'

const letterFor = (index: number) => `${LETTERS[index % LETTERS.length]}${Math.floor(index / LETTERS.length) || ''}`

const DamagePin = ({ index, earlier }: DamagePinProps) => {
  const styles = useStyles()
  return (
    <View style={[styles.pin, earlier && styles.earlier]}>
      <Text variant="label" color={earlier ? 'card' : 'onPrimary'} allowFontScaling={false}>
        {earlier ? letterFor(index) : index + 1}
      </Text>
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  pin: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  earlier: { backgroundColor: colors.soft },
}))

export default DamagePin
