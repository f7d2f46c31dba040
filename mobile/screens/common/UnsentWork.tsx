import { SECOND_MS } from '@rental/rules'
import { useEffect, useState } from 'react'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useOnline } from '@/hooks/useOnline'
import { usePhotos } from '@/hooks/usePhotos'
import { useQueuedWork } from '@/hooks/useUnsent'
import { t } from '@/lang/i18n'
import { closeUpSlots } from '@/services/inspectionDraft'
import { photoQueue } from '@/services/photoQueue'
import { bookingIdOf, isForAnotherCar, type QueuedWork, type WorkKind } from '@/services/work'
import { workQueue } from '@/services/workQueue'

type ShownWork = QueuedWork<Exclude<WorkKind, 'signOut'>>

// On a good signal work is gone before this, and its notice would only make the screen jump.
const SLOW_MS = 1.5 * SECOND_MS

const optionalSlots = (work: ShownWork) => {
  if (work.kind === 'helpPhotos') {
    return work.slots
  }
  return 'marks' in work ? closeUpSlots(work.marks) : []
}

const Waiting = ({ work }: { work: ShownWork }) => {
  const online = useOnline()
  const photos = usePhotos()
  const [slow, setSlow] = useState(false)
  const failed = 'slots' in work ? work.slots.filter((slot) => photos[slot]?.state === 'failed') : []
  const title = t(work.tried ? `unsent.unconfirmed.${work.kind}` : `unsent.waiting.${work.kind}.title`)

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS)
    return () => clearTimeout(timer)
  }, [])

  if (failed.length > 0) {
    const retry = { label: t('unsent.tryPhotoAgain'), onPress: () => failed.map((slot) => photoQueue.retry(slot)) }
    return (
      <>
        <Notice tone="danger" title={title} message={t('unsent.photoFailed')} action={retry} />
        {failed.every((slot) => optionalSlots(work).includes(slot)) && (
          <Button variant="link" label={t('unsent.leavePhotoOut')} onPress={() => photoQueue.remove(failed)} />
        )}
      </>
    )
  }
  const message = t(online ? 'unsent.sending' : 'unsent.offline', { meaning: t(`unsent.waiting.${work.kind}.meaning`) })
  return (
    <Notice
      tone="warning"
      icon={online ? 'cloud-upload' : 'cloud-off'}
      title={title}
      message={(slow || !online) && message}
    />
  )
}

const Refused = ({ work, reason }: { work: ShownWork; reason: string }) => {
  const navigation = useAppNavigation()
  const documentsScreen = useMe().status === 'approved' ? 'RenewLicense' : 'Documents'
  const canBeMended = work.kind === 'documents' && work.refusal?.code === 'invalid'
  const action = canBeMended
    ? { label: t('unsent.openDocuments'), onPress: () => navigation.navigate(documentsScreen) }
    : { label: t('unsent.dismiss'), onPress: () => workQueue.remove(({ id }) => id === work.id) }
  return <Notice tone="danger" title={t(`unsent.refused.${work.kind}`)} message={reason} action={action} />
}

interface UnsentWorkProps {
  /** Narrows it to one booking's work. */
  bookingId?: string
  /** Kinds of which the screen tells in its own way. */
  except?: readonly WorkKind[]
}

/** What is confirmed on this phone and has not reached the server, and what the server refused. */
const UnsentWork = ({ bookingId, except = [] }: UnsentWorkProps) =>
  useQueuedWork()
    .filter((work) => work.kind !== 'signOut')
    .filter((work) => !except.includes(work.kind) || isForAnotherCar(work))
    .filter((work) => !bookingId || bookingIdOf(work) === bookingId)
    .map((work) =>
      work.refusal ? (
        <Refused key={work.id} work={work} reason={work.refusal.message} />
      ) : (
        <Waiting key={work.id} work={work} />
      ),
    )

export default UnsentWork
