import { sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import Text from './Text'

/** White on black, as Guyana's plates are. */
const NumberPlate = ({ plate }: { plate: string }) => {
  const styles = useStyles()
  return (
    <Text variant="strong" color="onNight" accessibilityLabel={t('rental.plate', { plate })} style={styles.plate}>
      {plate}
    </Text>
  )
}

const useStyles = themed(({ colors }) => ({
  plate: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    overflow: 'hidden',
    letterSpacing: 1.5,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.night,
  },
}))

export default NumberPlate
