import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import CallSupport from '../common/CallSupport'
import DocumentsIllustration from './art/DocumentsIllustration'
import Intro from './Intro'

const Rejected = ({ navigation }: ScreenProps<'Rejected'>) => (
  <Screen footer={<Button label={t('account.rejected.resubmit')} onPress={() => navigation.navigate('Documents')} />}>
    <View style={styles.middle}>
      <DocumentsIllustration outcome="refused" />
      <Intro center heading={t('account.rejected.heading')} lead={t('account.rejected.lead')} />
      <Card title={t('account.rejected.reason')}>
        <Text selectable>{useMe().rejectReason}</Text>
      </Card>
      <CallSupport variant="link" />
    </View>
  </Screen>
)

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: 15 },
})

export default Rejected
