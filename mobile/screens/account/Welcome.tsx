import type { ReactNode } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Button from '@/components/Button'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { column, dusk, SHORT_SCREEN, sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import WelcomeIllustration from './art/WelcomeIllustration'

const FEATURES = [
  ['event-available', 'book'],
  ['receipt-long', 'prices'],
  ['lock-open', 'unlock'],
] as const

// As a share of the screen's height. Any wider, and the picture would be cropped to the car's wheels.
const WIDEST_PICTURE = 0.8

interface WelcomeProps extends ScreenProps<'Welcome'> {
  supportLine: ReactNode
}

const Welcome = ({ navigation, supportLine }: WelcomeProps) => {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const { height } = useWindowDimensions()

  return (
    <View style={styles.page}>
      <ScrollView bounces={false} tabIndex={0} contentContainerStyle={styles.grow}>
        <View style={[styles.picture, { paddingTop: top + 20, maxWidth: height * WIDEST_PICTURE }]}>
          <WelcomeIllustration />
          <View style={styles.name}>
            <Text variant="heading" aria-level={1} color="onNight">
              {t('common.appName')}
            </Text>
            <Text variant="label" style={styles.hours}>
              {t('account.welcome.hours')}
            </Text>
          </View>
        </View>
        <View style={styles.sheet}>
          <View style={styles.textBlock}>
            <Text variant="title">{t('account.welcome.headline')}</Text>
            <Text color="soft" style={styles.valueLine}>
              {t('account.welcome.valueLine')}
            </Text>
            {height >= SHORT_SCREEN &&
              FEATURES.map(([icon, feature]) => (
                <View key={feature} style={styles.feature}>
                  <Icon name={icon} color="primary" />
                  <Text style={styles.featureText}>{t(`account.welcome.${feature}`)}</Text>
                </View>
              ))}
          </View>
        </View>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom: bottom + 5 }]}>
        <Button label={t('account.signUp.title')} onPress={() => navigation.navigate('SignUp')} />
        <Button variant="secondary" label={t('account.signIn.title')} onPress={() => navigation.navigate('SignIn')} />
        <View style={styles.links}>
          <Button variant="link" icon="map" label={t('visitor.browse')} onPress={() => navigation.navigate('Home')} />
          <View style={styles.support}>{supportLine}</View>
        </View>
      </View>
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.card },
  grow: { flexGrow: 1 },
  picture: {
    flexGrow: 1,
    width: '100%',
    minHeight: 230,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: dusk.zenith,
  },
  name: { ...column, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 20 },
  hours: { paddingHorizontal: 8, overflow: 'hidden', borderRadius: 10, color: dusk.zenith, backgroundColor: dusk.glow },
  sheet: { marginTop: -15, borderTopLeftRadius: 15, borderTopRightRadius: 15, backgroundColor: colors.card },
  textBlock: { ...column, gap: 10, paddingHorizontal: 20, paddingTop: 25 },
  valueLine: { marginTop: -5, marginBottom: 5 },
  feature: { flexDirection: 'row', gap: 10 },
  featureText: { flex: 1 },
  actions: { ...column, gap: 10, padding: 20 },
  links: { marginTop: -5 },
  // The number arrives later, and the buttons must not move under a thumb when it does.
  support: { minHeight: sizes.touch },
}))

export default Welcome
