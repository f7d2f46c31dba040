import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState } from 'react'
import { t } from '@/lang/i18n'
import Dialog from './Dialog'

interface DiscardGuardProps {
  when: boolean
}

/** Asks before going back would lose what was typed. */
const DiscardGuard = ({ when }: DiscardGuardProps) => {
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState<NavigationAction | null>(null)
  usePreventRemove(when, ({ data }) => setLeaving(data.action))

  return (
    leaving && (
      <Dialog
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirm={{ label: t('common.discard.confirm'), variant: 'danger', onPress: () => navigation.dispatch(leaving) }}
        dismissLabel={t('common.discard.keep')}
        onDismiss={() => setLeaving(null)}
      />
    )
  )
}

export default DiscardGuard
