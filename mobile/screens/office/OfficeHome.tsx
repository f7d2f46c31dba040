import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import { useWide } from '@/components/useWide'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { useAttention } from '@/queries/office'
import NeedsAttention from './NeedsAttention'
import MenuCards from './shell/MenuCards'

const OfficeHome = () => {
  const attention = useAttention()
  useRefetchOnReturn(attention.refetch)

  return (
    <Screen wide onRefresh={attention.refetch}>
      {!useWide() && <MenuCards />}
      {attention.data ? <NeedsAttention items={attention.data.items} /> : <QueryState query={attention} />}
    </Screen>
  )
}

export default OfficeHome
