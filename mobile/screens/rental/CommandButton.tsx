import { COMMAND_MS, SECOND_MS, type LockAction } from '@rental/rules'
import { useEffect, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { themed, useTheme } from '@/config/theme'
import { t } from '@/lang/i18n'
import { clamp } from '@/utils/clamp'
import type { CommandAttempt } from './useCarCommand'

const RING = { cx: 50, cy: 50, r: 47.5, fill: 'none', strokeWidth: 4 }
const RING_LENGTH = 2 * Math.PI * RING.r
const TICK_MS = 100

interface CommandButtonProps {
  action: LockAction
  attempt: CommandAttempt | undefined
  /** Disables the button, and is shown under it. */
  disabledReason: string | undefined
  reasonShownAbove?: boolean
  onPress: () => void
}

const useWaitedMs = (since: number | undefined) => {
  const [now, setNow] = useState(0)
  useEffect(() => {
    const timer = since === undefined ? undefined : setInterval(() => setNow(Date.now()), TICK_MS)
    return () => clearInterval(timer)
  }, [since])
  return since === undefined ? 0 : clamp(now - since, 0, COMMAND_MS)
}

const ProgressRing = ({ size, share, muted }: { size: number; share: number | undefined; muted: boolean }) => {
  const { colors } = useTheme()
  return (
    <Svg aria-hidden viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
      <Circle {...RING} stroke={muted ? colors.muted : colors.wash} />
      {share !== undefined && (
        <Circle
          {...RING}
          stroke={colors.brand}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH * share, RING_LENGTH]}
          transform="rotate(-90 50 50)"
        />
      )}
    </Svg>
  )
}

/** One large button. Its ring fills as the car's 20 seconds pass. */
const CommandButton = ({ action, attempt, disabledReason, reasonShownAbove, onPress }: CommandButtonProps) => {
  const styles = useStyles()
  const size = clamp(useWindowDimensions().height * 0.28, 170, 230)
  const waiting = attempt?.state === 'waiting' || attempt?.state === 'acked'
  const waitedMs = useWaitedMs(waiting ? attempt.startedAt : undefined)
  const inactive = !waiting && disabledReason !== undefined
  const retrying = attempt !== undefined && !waiting
  const restingLabel = t(retrying ? 'common.retry' : `rental.command.${action}`)
  const label = waiting ? t(`rental.command.waiting.${action}`) : restingLabel
  const restingColor = inactive ? 'soft' : 'onPrimary'
  const textColor = waiting ? 'primary' : restingColor
  const seconds = Math.max(1, Math.ceil((COMMAND_MS - waitedMs) / SECOND_MS))

  return (
    <View style={styles.block}>
      <View style={{ width: size, height: size }}>
        <ProgressRing size={size} share={waiting ? waitedMs / COMMAND_MS : undefined} muted={inactive || waiting} />
        <Touchable
          aria-label={label}
          aria-busy={waiting}
          accessibilityHint={disabledReason}
          disabled={waiting || inactive}
          onPress={onPress}
          style={[
            styles.button,
            { margin: size * 0.075, borderRadius: size / 2 },
            inactive && styles.inactive,
            waiting && styles.waiting,
          ]}
        >
          <Icon name={action === 'unlock' ? 'lock-open' : 'lock'} size={Math.round(size * 0.26)} color={textColor} />
          <Text variant="button" color={textColor} center maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touchable>
      </View>
      {waiting && (
        <View
          accessible
          role="progressbar"
          aria-label={t('rental.command.progress')}
          aria-valuemin={0}
          aria-valuemax={COMMAND_MS / SECOND_MS}
          aria-valuenow={Math.floor(waitedMs / SECOND_MS)}
        >
          <Text color="soft" center style={styles.figures}>
            {t('rental.command.secondsLeft', { seconds })}
          </Text>
        </View>
      )}
      {!waiting && (
        <Text color="soft" center aria-live="polite" style={styles.caption}>
          {!reasonShownAbove && disabledReason}
        </Text>
      )}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  block: { alignItems: 'center', gap: 10 },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 5, backgroundColor: colors.primary },
  inactive: { backgroundColor: colors.muted },
  waiting: { backgroundColor: colors.wash },
  figures: { fontVariant: ['tabular-nums'] },
  caption: { minHeight: 22 },
}))

export default CommandButton
