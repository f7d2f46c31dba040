import type { Me } from '@rental/contract'
import { isStaff } from '@rental/rules'
import { useEffect, useRef } from 'react'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { addInstall } from '@/queries/account'
import { useAccountDrafts } from '@/queries/drafts'
import { usePushes } from '@/queries/pushes'
import { prefetchToday } from '@/queries/today'
import { toast } from '@/utils/toast'

interface AccountEffectsProps {
  user: Me
}

/** What runs on every screen while someone is signed in. */
const AccountEffects = ({ user }: AccountEffectsProps) => {
  usePushes(user)
  useAccountDrafts(user)

  const opensOffice = isStaff(user)

  useEffect(() => {
    if (opensOffice) {
      void prefetchToday()
    }
  }, [opensOffice])

  const online = useOnline()
  const installAdded = useRef(false)

  useEffect(() => {
    if (online && !installAdded.current) {
      installAdded.current = true
      addInstall().catch(() => (installAdded.current = false))
    }
  }, [online])

  const lastStatus = useRef(user.status)

  useEffect(() => {
    if (lastStatus.current === 'pending' && user.status === 'approved') {
      toast(t('account.pending.approved'))
    }
    lastStatus.current = user.status
  }, [user.status])

  return null
}

export default AccountEffects
