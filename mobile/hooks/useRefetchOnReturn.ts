import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef } from 'react'

/** A screen under another stays mounted, so its query would not otherwise be fetched again on coming back. */
export const useRefetchOnReturn = (refetch: () => unknown) => {
  const seen = useRef(false)

  useFocusEffect(
    useCallback(() => {
      if (seen.current) {
        refetch()
      }
      seen.current = true
    }, [refetch]),
  )
}
