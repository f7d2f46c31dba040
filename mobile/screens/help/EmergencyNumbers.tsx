import { View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import { dial } from '@/services/dial'

const GUYANA_NUMBERS = [
  { service: t('help.emergency.police'), number: '911' },
  { service: t('help.emergency.fire'), number: '912' },
  { service: t('help.emergency.ambulance'), number: '913' },
]

const EmergencyNumbers = () => {
  const styles = useStyles()
  return (
    <Card title={t('help.emergency.title')}>
      <View style={styles.numbers}>
        {GUYANA_NUMBERS.map(({ service, number }) => (
          <Touchable
            key={number}
            aria-label={t('help.emergency.call', { service, number })}
            onPress={() => dial(number)}
            style={styles.tile}
          >
            <View style={styles.number}>
              <Icon name="call" size={18} color="error" />
              <Text variant="price" color="error">
                {number}
              </Text>
            </View>
            <Text variant="label">{service}</Text>
          </Touchable>
        ))}
      </View>
    </Card>
  )
}

const useStyles = themed(({ colors }) => ({
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    minWidth: 90,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.error,
    borderRadius: sizes.controlRadius,
  },
  number: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}))

export default EmergencyNumbers
