import type { Car } from '@rental/contract'
import type { ViewStyle } from 'react-native'
import Photo from '@/components/Photo'
import { sizes, useTheme } from '@/config/theme'

interface CarPhotoProps {
  car: Pick<Car, 'model' | 'photoKey'>
  style: ViewStyle
}

/** On white in either scheme, as most car photos are. */
const CarPhoto = ({ car, style }: CarPhotoProps) =>
  <Photo imageKey={car.photoKey} label={car.model} style={[{ backgroundColor: useTheme().colors.onNight, borderRadius: sizes.cardRadius }, style]} />

export default CarPhoto
