import { View } from 'react-native'
import { useTheme } from '@/config/theme'

const Divider = () => <View style={{ height: 1, backgroundColor: useTheme().colors.hairline }} />

export default Divider
