import type { Point } from '@rental/rules'
import { View } from 'react-native'
import Icon, { type IconName } from '@/components/Icon'
import Text from '@/components/Text'
import { sizes, themed } from '@/config/theme'
import type { MapMarker } from '@/device/map/canvasProps'
import { t } from '@/lang/i18n'
import { FIT_MARGIN } from '@/utils/mercator'

const WIDEST_NAME = 135
// How far a name may reach from its pin towards the edge of a fitted view.
const OUTWARD_REACH = FIT_MARGIN.x - 2

interface PinProps {
  icon: IconName
  text?: string | number
  muted?: boolean
}

// Pins keep their size under large text, or they would cover each other. The list has the same facts.
export const Pin = ({ icon, text, muted }: PinProps) => {
  const styles = useStyles()
  const textColor = muted ? 'soft' : 'onPrimary'
  return (
    <View style={styles.pin}>
      <View style={[styles.bubble, muted && styles.muted]}>
        <Icon name={icon} size={18} color={textColor} />
        {text !== undefined && (
          <Text variant="strong" color={textColor} allowFontScaling={false}>
            {text}
          </Text>
        )}
      </View>
      <View style={[styles.tip, muted && styles.muted]} />
    </View>
  )
}

interface NamePlacement {
  side: 'above' | 'below'
  /** Where the middle of the view is. A name is centred on its pin, and a long one grows only this way. */
  inward: 'left' | 'right'
}

const PinName = ({ name, side, inward }: NamePlacement & { name: string }) => {
  const styles = useStyles()
  return (
    <View style={[styles.nameRoom, styles[inward], side === 'above' && styles.overPin]}>
      <View style={styles.centred}>
        <Text variant="caption" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {name}
        </Text>
      </View>
    </View>
  )
}

export const nameMarker = ({ id, point }: MapMarker, name: string, { side, inward }: NamePlacement): MapMarker => ({
  id: `${id} ${side} ${inward}`,
  point,
  anchor: side === 'above' ? 'bottom' : 'top',
  view: <PinName name={name} side={side} inward={inward} />,
})

const PositionDot = () => {
  const styles = useStyles()
  return (
    <View style={styles.spot}>
      <View style={styles.halo} />
      <View style={styles.dot} />
    </View>
  )
}

export const positionMarkers = (point: Point | null): MapMarker[] =>
  point ? [{ id: 'position', point, anchor: 'centre', label: t('booking.map.you'), view: <PositionDot /> }] : []

const useStyles = themed(({ colors }) => ({
  pin: { minWidth: sizes.touch, height: sizes.touch, alignItems: 'center', paddingHorizontal: 2, paddingTop: 2 },
  bubble: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 9,
    borderRadius: 17,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  tip: {
    position: 'absolute',
    bottom: 3,
    width: 12,
    height: 12,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    transform: [{ rotate: '45deg' }],
  },
  muted: { backgroundColor: colors.muted, borderColor: colors.outline },
  nameRoom: { width: 2 * (WIDEST_NAME - OUTWARD_REACH) },
  left: { alignItems: 'flex-end', paddingRight: WIDEST_NAME - 2 * OUTWARD_REACH },
  right: { alignItems: 'flex-start', paddingLeft: WIDEST_NAME - 2 * OUTWARD_REACH },
  centred: { minWidth: 2 * OUTWARD_REACH, alignItems: 'center' },
  name: {
    maxWidth: WIDEST_NAME,
    marginTop: 1,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: sizes.cardRadius,
    overflow: 'hidden',
    fontWeight: '600',
    backgroundColor: colors.card,
  },
  overPin: { paddingBottom: sizes.touch },
  spot: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, borderRadius: 20, opacity: 0.2, backgroundColor: colors.position },
  dot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.onNight,
    backgroundColor: colors.position,
  },
}))
