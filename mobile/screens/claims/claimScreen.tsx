import type { Claim } from '@rental/contract'
import type { ComponentType } from 'react'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import type { Routes } from '@/config/routes'
import { t } from '@/lang/i18n'
import { useClaims } from '@/queries/claims'

/** Loads the claim that a screen's parameters name. The list that the phone has saved may be older than the claim. */
export const claimScreen = (Content: ComponentType<{ claim: Claim }>) =>
  function ClaimScreen({ route: { params } }: { route: { params: Routes['Claim'] } }) {
    const query = useClaims(params.bookingId)
    const claim = query.data?.find(({ id }) => id === params.claimId)
    if (claim) {
      return <Content claim={claim} />
    }
    const { error, fetchStatus, refetch } = query
    return (
      <Screen>
        {query.isSuccess && fetchStatus === 'idle' ? (
          <EmptyState icon="search-off" title={t('renter.claims.gone')} />
        ) : (
          <QueryState query={{ data: undefined, error, fetchStatus, refetch }} />
        )}
      </Screen>
    )
  }
