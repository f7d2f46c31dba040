import { MINUTE_MS } from '@rental/rules'
import ListEnd from '@/components/ListEnd'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import { useWide } from '@/components/useWide'
import { useNow } from '@/hooks/useNow'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { useToday } from '@/queries/today'
import NeedsAttention from './NeedsAttention'
import Columns from './shell/Columns'
import MenuGrid from './shell/MenuGrid'
import DueBookings from './today/DueBookings'
import Figures from './today/Figures'

/** The menu is above whatever loads, and the rest comes all at once, so nothing moves under a finger. */
const OfficeHome = () => {
  const wide = useWide()
  const now = useNow(MINUTE_MS)
  const query = useToday()
  const today = query.data
  useRefetchOnReturn(query.refetch)

  return (
    <Screen wide onRefresh={query.refetch}>
      {!wide && <MenuGrid />}
      {today ? (
        <>
          {wide && <Figures today={today} now={now} />}
          <Columns shares={[2, 3]}>
            <NeedsAttention items={today.attention} />
            <>
              {!wide && <Figures today={today} now={now} />}
              <DueBookings kind="pickUps" today={today} now={now} />
              <DueBookings kind="returns" today={today} now={now} />
            </>
          </Columns>
          <ListEnd query={query} loadingMore={false} onRetry={query.refetch} />
        </>
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  )
}

export default OfficeHome
