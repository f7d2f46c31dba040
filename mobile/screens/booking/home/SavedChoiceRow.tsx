import { CommonActions } from '@react-navigation/native'
import { formatInstant, SECOND_MS } from '@rental/rules'
import { View } from 'react-native'
import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import type { Routes } from '@/config/routes'
import { themed } from '@/config/theme'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { forgetChoice, type SavedChoice } from '@/services/savedChoice'
import { formatLength } from '@/utils/duration'
import { choiceOf, moveToSoonestStart, startIsStale } from '@/utils/rentalTimes'

/** Reopens the saved choice on Configure, with its station behind it, where another car or time is one Back away. */
const SavedChoiceRow = ({ choice }: { choice: SavedChoice }) => {
  const styles = useStyles()
  const navigation = useAppNavigation()
  const now = useNow(15 * SECOND_MS)
  const { stationId, carId, startAt, endAt, model, stationName } = choice
  const missed = startIsStale(choice, now)
  const timeChoice = { ...choiceOf(choice), ...(missed && { startAt: null }) }

  const reopen = () => {
    const station: Routes['Station'] = { stationId, choice: timeChoice }
    const configure: Routes['Configure'] = {
      stationId,
      carId,
      reopened: true,
      ...(missed ? { ...moveToSoonestStart(choice, now), missedStartAt: startAt } : { startAt, endAt }),
    }
    navigation.dispatch((state) => {
      // Cut at Home, so that a second tap opens nothing twice.
      const home = state.routes.findIndex(({ name }) => name === 'Home')
      const upToHome = state.routes.slice(0, home + 1).map(({ key, name }) => ({ key, name }))
      const routes = [...upToHome, { name: 'Station', params: station }, { name: 'Configure', params: configure }]
      return CommonActions.reset({ index: routes.length - 1, routes })
    })
  }

  const when = t(missed ? 'visitor.choice.fromSoonest' : 'visitor.choice.from', {
    duration: formatLength(choice),
    time: formatInstant(startAt),
  })

  return (
    <View style={styles.row}>
      <View style={styles.choice}>
        <Row
          icon="bookmark"
          title={t('visitor.choice.title', { model })}
          detail={`${stationName}\n${when}`}
          onPress={reopen}
        />
      </View>
      <IconButton icon="close" label={t('visitor.choice.forget')} color="soft" onPress={forgetChoice} />
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5, marginRight: -10 },
  choice: { flex: 1, paddingRight: 5, borderRightWidth: 1, borderRightColor: colors.hairline },
}))

export default SavedChoiceRow
