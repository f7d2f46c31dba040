import { formatPhone } from '@rental/contract'
import { StyleSheet } from 'react-native'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { t } from '@/lang/i18n'
import { useOperator } from '@/queries/operator'
import { dial } from '@/services/dial'

const keepWhole = (phone: string) => phone.replace(/ /g, '\u00A0')

/** Shows the number itself, so that it can also be dialled from another phone. */
const SupportLine = () => {
  const phone = useOperator().data?.supportPhone
  return phone ? (
    <Touchable role="link" onPress={() => dial(phone)} style={styles.line}>
      <Icon name="call" size={16} color="soft" />
      <Text variant="small" color="soft" center maxFontSizeMultiplier={1.5} style={styles.text}>
        {t('visitor.support', { phone: keepWhole(formatPhone(phone)) })}
      </Text>
    </Touchable>
  ) : null
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: 5 },
  text: { flexShrink: 1 },
})

export default SupportLine
