import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Button, { type ButtonProps } from '@/components/Button'
import IconButton from '@/components/IconButton'
import Notice from '@/components/Notice'
import Screen from '@/components/Screen'
import Steps from '@/components/Steps'
import Text from '@/components/Text'
import { sizes } from '@/config/theme'
import { useAndroidBack } from '@/hooks/useAndroidBack'
import { t } from '@/lang/i18n'
import { STEPS } from '@/services/inspectionDraft'
import type { Guide } from './useGuide'

export interface StepProps {
  guide: Guide
  /** A notice from the parent screen, shown on every step. */
  notice?: ReactNode
  /** Why Confirm cannot be tapped yet. */
  confirmBlocker?: string | false
}

interface StepFrameProps extends StepProps {
  title: string
  intro: string
  action: ButtonProps
  /** Above the action. */
  status?: ReactNode
  children: ReactNode
}

const StepFrame = ({
  guide: { draft, recorded, waiting, change, goTo },
  notice,
  title,
  intro,
  action,
  status,
  children,
}: StepFrameProps) => {
  const previous = STEPS[STEPS.indexOf(draft.step) - 1]
  // After Confirm there is nothing left to do here, so Back leaves.
  useAndroidBack(previous && !waiting ? () => goTo(previous) : undefined)

  const footer = (
    <>
      {status}
      <View style={styles.actions}>
        {previous && (
          <IconButton
            icon="arrow-back"
            label={t('rental.guide.previous')}
            onPress={() => goTo(previous)}
            style={styles.previous}
          />
        )}
        <Button {...action} style={styles.action} />
      </View>
    </>
  )

  return (
    <Screen footer={footer}>
      <Steps
        steps={STEPS}
        current={draft.step}
        nameOf={(step) => t(`rental.guide.steps.${step}`)}
        onReturn={(step) => goTo(step)}
      />
      {notice}
      <Notice tone="danger" message={draft.refusal} />
      <Notice
        message={recorded && draft.reopened && t('rental.guide.alreadyRecorded')}
        action={{ label: t('rental.guide.keepRecorded'), onPress: () => change({ reopened: false }) }}
      />
      <View style={styles.textBlock}>
        <Text variant="heading" aria-live="polite">
          {title}
        </Text>
        <Text color="soft">{intro}</Text>
      </View>
      {children}
    </Screen>
  )
}

const styles = StyleSheet.create({
  textBlock: { gap: 5 },
  actions: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  previous: { height: sizes.control },
  action: { flex: 1 },
})

export default StepFrame
