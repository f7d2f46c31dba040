import type { Car } from '@rental/contract'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import CarImage from '@/components/CarImage'
import Text from '@/components/Text'

interface CarHeadingProps {
  car: Pick<Car, 'model' | 'photoKey'>
  children: ReactNode
}

const CarHeading = ({ car, children }: CarHeadingProps) => (
  <View style={styles.row}>
    <View style={styles.textBlock}>
      <Text variant="heading">{car.model}</Text>
      {children}
    </View>
    <CarImage imageKey={car.photoKey} label={car.model} style={styles.photo} />
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  textBlock: { flex: 1, gap: 3, alignItems: 'flex-start' },
  photo: { width: '36%', height: 66 },
})

export default CarHeading
