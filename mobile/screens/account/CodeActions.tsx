import { SECOND_MS } from '@rental/rules'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button, { type ButtonProps } from '@/components/Button'
import Notice from '@/components/Notice'
import { useCooldown } from '@/hooks/useCooldown'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { messageOf } from '@/services/apiError'
import { toast } from '@/utils/toast'

interface CodeActionsProps {
  onSendAgain: () => Promise<unknown>
  /** The way to another address. */
  other: Pick<ButtonProps, 'label' | 'onPress'>
}

// Each code cancels the one before, and an address gets only five in an hour.
const COOLDOWN_MS = 2 * SECOND_MS

/** What to do when an emailed code does not come. */
const CodeActions = ({ onSendAgain, other }: CodeActionsProps) => {
  const online = useOnline()
  const { phase, run } = useCooldown(COOLDOWN_MS)
  const [refusal, setRefusal] = useState<string>()

  const sendAgain = () => {
    setRefusal(undefined)
    return onSendAgain().then(
      () => toast(t('account.code.sentAgain')),
      (error: unknown) => setRefusal(messageOf(error)),
    )
  }

  return (
    <>
      <View style={styles.links}>
        <Button
          variant="link"
          label={t('account.code.sendAgain')}
          busy={phase === 'running'}
          disabled={phase === 'cooling' || !online}
          onPress={() => run(sendAgain)}
          style={styles.link}
        />
        <Button variant="link" {...other} style={styles.link} />
      </View>
      <Notice tone="danger" message={refusal} />
    </>
  )
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  link: { maxWidth: '100%' },
})

export default CodeActions
