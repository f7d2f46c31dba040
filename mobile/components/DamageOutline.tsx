import type { Damage } from '@rental/contract'
import { partAt, type Spot } from '@rental/rules'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native'
import { SHORT_SCREEN, sizes } from '@/config/theme'
import { t } from '@/lang/i18n'
import { CAR_DRAWING } from '@/utils/carDrawing'
import CarDrawing from './CarDrawing'
import DamagePin from './DamagePin'
import Text from './Text'
import Touchable from './Touchable'

interface DamageOutlineProps {
  damages: Damage[]
  earlier: Damage[]
  /** A tap on the car. Without it the outline is a smaller picture. */
  onPick?: (spot: Spot) => void
  onOpen?: (index: number) => void
}

const placed = ({ x, y }: Spot) => [styles.mark, { left: `${x * 100}%`, top: `${y * 100}%` }] as const

const shareOf = (offset: number, length: number) => Math.round((1000 * offset) / length) / 1000

const DamageOutline = ({ damages, earlier, onPick, onOpen }: DamageOutlineProps) => {
  // Small phones get a smaller car, so that all of it can be seen at once.
  const tall = useWindowDimensions().height > SHORT_SCREEN
  const [size, setSize] = useState({ width: 0, height: 0 })

  // Uses the responder system, as a press event has no location on the web. A scroll cancels the touch.
  const pick = (event: GestureResponderEvent) => {
    // A browser follows a touch with a click, which would land on whatever has just opened under the finger.
    event.preventDefault()
    const { locationX, locationY } = event.nativeEvent
    const spot = { x: shareOf(locationX, size.width), y: shareOf(locationY, size.height) }
    if ([spot.x, spot.y].every((share) => share >= 0 && share <= 1)) {
      onPick?.(spot)
    }
  }

  const side = (name: 'front' | 'rear' | 'left' | 'right') => (
    <Text
      aria-hidden
      variant="caption"
      color="soft"
      center
      maxFontSizeMultiplier={1.3}
      style={(name === 'left' || name === 'right') && styles.side}
    >
      {t(`rental.damage.${name}`)}
    </Text>
  )

  return (
    <View>
      {side('front')}
      <View style={styles.across}>
        {side('left')}
        <View style={[styles.car, !(onPick && tall) && styles.small]}>
          <View
            accessible
            role="img"
            aria-label={t('rental.damage.outline')}
            style={StyleSheet.absoluteFill}
            onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
            onStartShouldSetResponder={() => Boolean(onPick)}
            onResponderRelease={pick}
          >
            <View style={styles.drawing}>
              <CarDrawing />
            </View>
          </View>
          {earlier.map((damage, index) => (
            <View key={index} aria-hidden style={[placed(damage), styles.passive]}>
              <DamagePin earlier index={index} />
            </View>
          ))}
          {damages.map((damage, index) =>
            onOpen ? (
              <Touchable
                key={index}
                aria-label={t('rental.damage.mark', { number: index + 1, part: t(`rental.parts.${partAt(damage)}`) })}
                onPress={() => onOpen(index)}
                style={[placed(damage)]}
              >
                <DamagePin index={index} />
              </Touchable>
            ) : (
              <View key={index} aria-hidden style={[placed(damage), styles.passive]}>
                <DamagePin index={index} />
              </View>
            ),
          )}
        </View>
        {side('right')}
      </View>
      {side('rear')}
    </View>
  )
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', marginVertical: 5 },
  side: { minWidth: 32 },
  car: { flex: 1, maxWidth: 230, aspectRatio: CAR_DRAWING.width / CAR_DRAWING.height },
  small: { maxWidth: 165 },
  drawing: { flex: 1, pointerEvents: 'none' },
  mark: {
    position: 'absolute',
    width: sizes.touch,
    height: sizes.touch,
    marginLeft: -sizes.touch / 2,
    marginTop: -sizes.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  passive: { pointerEvents: 'none' },
})

export default DamageOutline
