import { SECOND_MS } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Button, { type ButtonProps } from '@/components/Button'
import Notice from '@/components/Notice'
import { useGuardedAction } from '@/hooks/useGuardedAction'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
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
  const { busy, cooling, refusal, run } = useGuardedAction(
    () => onSendAgain().then(() => toast(t('account.code.sentAgain'))),
    COOLDOWN_MS,
  )

  return (
    <>
      <View style={styles.links}>
        <Button
          variant="link"
          label={t('account.code.sendAgain')}
          busy={busy}
          disabled={cooling || !online}
          onPress={run}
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
