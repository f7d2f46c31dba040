import { StyleSheet } from 'react-native'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useSavedChoice } from '@/hooks/useSavedChoice'
import { t } from '@/lang/i18n'

/** In Sign up's header, for a visitor who came by way of a car and was never asked whether they have an account. */
const SignInInstead = () => {
  const navigation = useAppNavigation()
  return (
    useSavedChoice() && (
      <Touchable onPress={() => navigation.replace('SignIn')} style={styles.button}>
        <Text variant="strong" color="onBar" maxFontSizeMultiplier={1.5}>
          {t('account.signIn.title')}
        </Text>
      </Touchable>
    )
  )
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: 10 },
})

export default SignInInstead
