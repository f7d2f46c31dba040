import { SECOND_MS } from '@rental/rules'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import { useTheme } from '@/config/theme'
import { useGuardedAction } from '@/hooks/useGuardedAction'
import { t } from '@/lang/i18n'

interface DownloadRowProps {
  title: string
  detail: string
  end?: ReactNode
  download: () => Promise<unknown>
}

const DownloadRow = ({ download, end, ...texts }: DownloadRowProps) => {
  const { colors } = useTheme()
  const { busy, refusal, run } = useGuardedAction(download, SECOND_MS)

  return (
    <>
      <Row
        icon="download"
        {...texts}
        end={busy ? <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} /> : end}
        onPress={run}
      />
      <Notice tone="danger" message={refusal} />
    </>
  )
}

export default DownloadRow
