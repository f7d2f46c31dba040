import type { CarBlock } from '@rental/contract'
import IconButton from '@/components/IconButton'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import { useOnline } from '@/hooks/useOnline'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { removeBlock } from '@/queries/fleet'
import { toast } from '@/utils/toast'
import { describePeriod } from './entries'

const BlockRow = ({ block }: { block: CarBlock }) => {
  const online = useOnline()
  const { run, busy, refusal } = useWrite(() => removeBlock(block).then(() => toast(t('office.blocks.removed'))))
  const label = t('office.blocks.remove', { reason: block.reason })
  return (
    <>
      <Row
        icon="block"
        title={block.reason}
        detail={describePeriod(block)}
        end={<IconButton icon="delete-outline" color="error" label={label} disabled={busy || !online} onPress={run} />}
      />
      <Notice tone="danger" message={refusal} />
    </>
  )
}

export default BlockRow
