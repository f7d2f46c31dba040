import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { Modal, Platform, View } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import EmptyState from '@/components/EmptyState'
import Icon from '@/components/Icon'
import IconButton from '@/components/IconButton'
import Notice from '@/components/Notice'
import TapShield from '@/components/TapShield'
import Text from '@/components/Text'
import { sizes, themed } from '@/config/theme'
import BankPage from '@/device/BankPage'
import { KeyboardAvoidingView } from '@/device/keyboard'
import { t } from '@/lang/i18n'

interface BankCheckProps {
  url: string
  /** The bank has already asked once in this payment. */
  again: boolean
  onClose: () => void
}

/** 3-D Secure, over the screen that pays, so that the form is still there after a refusal. */
const BankCheck = ({ url, again, onClose }: BankCheckProps) => {
  const styles = useStyles()
  const [problem, setProblem] = useState<'page' | 'app'>()
  const title = t('booking.payment.bankTitle')
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      {/* The app's white clock and battery would vanish against this page. */}
      <StatusBar style="auto" />
      <SafeAreaProvider>
        {/* The keyboard library stops Android resizing a modal, which would hide the bank's code field. */}
        <KeyboardAvoidingView behavior={Platform.OS === 'android' ? 'padding' : undefined} style={styles.sheet}>
          <SafeAreaView style={styles.sheet}>
            <View style={styles.bar}>
              <Icon name="verified-user" color="money" />
              <Text variant="strong" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} color="text" onPress={onClose} />
            </View>
            <Notice message={again && t('booking.payment.bankAgain')} />
            <Notice tone="warning" message={problem === 'app' && t('booking.payment.noBankApp')} />
            {problem === 'page' ? (
              <EmptyState
                icon="cloud-off"
                tone="neutral"
                title={t('booking.payment.bankPageFailed')}
                message={t('booking.payment.bankPageAdvice')}
                action={{ label: t('common.retry'), onPress: () => setProblem(undefined) }}
              />
            ) : (
              <BankPage url={url} title={title} onProblem={setProblem} />
            )}
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
      <TapShield />
    </Modal>
  )
}

const useStyles = themed(({ colors }) => ({
  sheet: { flex: 1, backgroundColor: colors.card },
  bar: {
    minHeight: sizes.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: sizes.gutter,
    paddingRight: 5,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  title: { flex: 1 },
}))

export default BankCheck
