import { useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useTheme } from '@/config/theme'

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => unknown
}

/** Shows its spinner only for a pull, not for a background refetch. */
const PullToRefresh = ({ onRefresh, ...rest }: PullToRefreshProps) => {
  const { colors } = useTheme()
  const [refreshing, setRefreshing] = useState(false)

  const refresh = () => {
    setRefreshing(true)
    void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false))
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      {...rest}
    />
  )
}

export default PullToRefresh
