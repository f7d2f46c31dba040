import { View } from 'react-native'
import Card from '@/components/Card'
import { column, sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import { CAR_PHOTO_HEIGHT } from './CarCard'

/** Holds the place of the first car while the list is on its way. */
const CarCardOutline = () => {
  const styles = useStyles()
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.margin}>
      <Card>
        <View style={[styles.blank, styles.name]} />
        <View style={[styles.blank, styles.photo]} />
        <View style={[styles.blank, styles.facts]} />
        <View style={[styles.blank, styles.price]} />
        <View style={[styles.blank, styles.button]} />
      </Card>
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  margin: { ...column, paddingHorizontal: sizes.gutter },
  blank: { borderRadius: sizes.cardRadius, backgroundColor: colors.muted },
  name: { width: '45%', height: 26 },
  photo: { height: CAR_PHOTO_HEIGHT },
  facts: { width: '75%', height: 28 },
  price: { width: '30%', height: 44, marginVertical: 25, alignSelf: 'flex-end' },
  button: { height: sizes.control, borderRadius: sizes.controlRadius },
}))

export default CarCardOutline
