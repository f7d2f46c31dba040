import { useState } from 'react'
import Button from '@/components/Button'
import Dialog from '@/components/Dialog'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import { useOnline } from '@/hooks/useOnline'
import { usePhotos } from '@/hooks/usePhotos'
import { useQueuedWork } from '@/hooks/useUnsent'
import { t } from '@/lang/i18n'
import { signOut } from '@/queries/work'

/** Asks first when signing out would delete something, or cannot reach the server. */
const SignOutButton = ({ variant = 'secondary' }: { variant?: 'secondary' | 'link' }) => {
  const [asking, setAsking] = useState(false)
  const online = useOnline()
  const waiting = useQueuedWork().flatMap((work) => (work.kind === 'signOut' || work.refusal ? [] : work))
  // An uploaded photo counts too: nobody sees it until the report or the documents that it is part of are sent.
  const photoCount = Object.keys(usePhotos()).length
  const losesWork = waiting.length > 0 || photoCount > 0

  return (
    <>
      <Button
        small
        variant={variant}
        icon="logout"
        label={t('common.signOut')}
        onPress={losesWork || !online ? () => setAsking(true) : signOut}
      />
      <Dialog
        visible={asking}
        title={t('unsent.signOut.title')}
        message={losesWork ? t('unsent.signOut.work') : undefined}
        confirm={{ label: t('unsent.signOut.anyway'), variant: 'danger', onPress: signOut }}
        dismissLabel={t('unsent.signOut.stay')}
        onDismiss={() => setAsking(false)}
      >
        {waiting.map(({ id, kind }) => (
          <Row key={id} icon="cloud-off" title={t(`unsent.waiting.${kind}.title`)} />
        ))}
        {photoCount > 0 && <Row icon="photo-camera" title={t('unsent.signOut.photos', { count: photoCount })} />}
        <Notice tone="warning" icon="cloud-off" message={!online && t('unsent.signOut.offline')} />
      </Dialog>
    </>
  )
}

export default SignOutButton
