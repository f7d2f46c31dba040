import { ActivityIndicator, StyleSheet } from 'react-native'
import { useTheme } from '@/config/theme'
import { t } from '@/lang/i18n'

const Loading = () => (
  <ActivityIndicator
    aria-label={t('common.loading')}
    size="large"
    color={useTheme().colors.brand}
    style={styles.spinner}
  />
)

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: 40 },
})

export default Loading
