import { use, useRef, type ReactNode } from 'react'
import { Modal, ScrollView, StyleSheet, View } from 'react-native'
import { Modal as PaperModal } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { column, sizes, themed, useTheme } from '@/config/theme'
import { KeyboardAvoidingView } from '@/device/keyboard'
import { t } from '@/lang/i18n'
import Button, { type ButtonProps } from './Button'
import RevealArea from './RevealArea'
import TapShield from './TapShield'
import Text from './Text'
import UnknownOutcome, { OverdueWrites } from './UnknownOutcome'

interface DialogProps {
  visible?: boolean
  title: string
  message?: string
  confirm?: ButtonProps
  dismissLabel?: string
  onDismiss: () => void
  children?: ReactNode
}

// Uses React Native's Modal in place of Paper's Portal, because it holds focus and keeps the screen's contexts.
const Dialog = ({
  visible = true,
  title,
  message,
  confirm,
  dismissLabel = t(confirm ? 'common.cancel' : 'common.close'),
  onDismiss,
  children,
}: DialogProps) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const scroll = useRef<ScrollView>(null)
  const { writes: overdue, onLeave } = use(OverdueWrites)
  const held = confirm?.busy && overdue.length === 0
  const dismiss = () => {
    if (!held) {
      onLeave?.()
      onDismiss()
    }
  }
  // What was sent cannot be taken back, so the button must not offer to.
  const dismissButton = (
    <Button variant="link" label={confirm?.busy ? t('common.close') : dismissLabel} disabled={held} onPress={dismiss} />
  )
  if (!visible) {
    return null
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={dismiss}>
      {/* The screen's insets leave out what its header and tabs cover. A dialog lies over those too. */}
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
          <View style={styles.area}>
            <PaperModal
              visible
              dismissable={!children}
              onDismiss={dismiss}
              theme={{ colors: { backdrop: colors.scrim } }}
              style={styles.margin}
              contentContainerStyle={styles.sheet}
            >
              <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <Text variant="heading">{title}</Text>
                {message ? <Text>{message}</Text> : null}
                <RevealArea scroll={scroll}>
                  {children}
                  {confirm?.busy && overdue.map(({ key, ...write }) => <UnknownOutcome key={key} {...write} />)}
                </RevealArea>
                {confirm && (
                  <View style={styles.actions}>
                    <Button {...confirm} />
                    {dismissButton}
                  </View>
                )}
              </ScrollView>
              {!confirm && <View style={styles.pinned}>{dismissButton}</View>}
            </PaperModal>
          </View>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
      <TapShield />
    </Modal>
  )
}

const useStyles = themed(({ colors }) => ({
  area: { flex: 1 },
  margin: { padding: sizes.gutter },
  sheet: {
    ...column,
    maxWidth: 420,
    maxHeight: '100%',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: sizes.controlRadius,
    backgroundColor: colors.card,
  },
  content: { gap: 15, padding: 20, paddingBottom: 15 },
  actions: { gap: 5, marginTop: 5 },
  // Keeps the dismiss button in view below a long list.
  pinned: { padding: 5, borderTopWidth: 1, borderTopColor: colors.hairline },
}))

export default Dialog
