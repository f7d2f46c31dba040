import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query'
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client'
import { readSavedAnswers } from './savedAnswers'

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps a query on the phone, to be shown offline and after a restart. */
    queryMeta: { persist?: boolean }
  }
}

// The HTTP client does the retrying. A write fails at once when offline: queued, it could open a car hours later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
})

// Raising it drops what is saved. For a field that was added, give it a value in savedAnswers.ts instead.
const CACHE_VERSION = 1

type SavedQuery = PersistedClient['clientState']['queries'][number]

// Android cannot read back a value past 2 MB, and the app's 6 MB are shared with its unsent work. A character is at
// most three bytes.
const MAX_SAVED_CHARACTERS = 600_000
const NEEDED_AT_THE_CAR = ['me', 'operator', 'bookings,open']

const isNeeded = ({ queryKey }: SavedQuery) => Number(NEEDED_AT_THE_CAR.includes(queryKey.join()))

/** What a rental needs comes first, and then the newest. */
const thoseThatFit = (queries: SavedQuery[]) => {
  let room = MAX_SAVED_CHARACTERS
  return [...queries]
    .sort((one, other) => isNeeded(other) - isNeeded(one) || other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length
      const fits = size <= room
      room -= fits ? size : 0
      return fits
    })
}

const withoutFailure = (query: SavedQuery): SavedQuery => ({
  ...query,
  state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
})

const serialize = ({ clientState, ...rest }: PersistedClient) => {
  const textOf = (queries: SavedQuery[]) => JSON.stringify({ ...rest, clientState: { ...clientState, queries } })
  const queries = clientState.queries.map(withoutFailure)
  const whole = textOf(queries)
  return whole.length <= MAX_SAVED_CHARACTERS ? whole : textOf(thoseThatFit(queries))
}

let stopSaving: (() => void) | undefined

const persister = createAsyncStoragePersister({
  storage: {
    getItem: (key) => AsyncStorage.getItem(key),
    // A throttled write can come due after sign-out.
    setItem: (key, value) => stopSaving && AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
  },
  key: 'saved-queries',
  throttleTime: 250,
  serialize,
  deserialize: readSavedAnswers,
})

const isPaged = (data: unknown): data is InfiniteData<unknown> => data instanceof Object && 'pageParams' in data

const dehydrateOptions = {
  // Everything saved is written out at each change and read at each start, so a long history keeps only its first page.
  serializeData: (data: unknown) =>
    isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data,
  // The library's own test is "succeeded last time", which would drop a booking after one failed refetch.
  shouldDehydrateQuery: (query: Query) => query.meta?.persist === true && query.state.data !== undefined,
  shouldDehydrateMutation: () => false,
}

export const openCache = async (userId: string) => {
  const saving = { queryClient, persister, buster: `${CACHE_VERSION}:${userId}` }
  // A copy that cannot be read is removed by the library, and fetched afresh.
  await persistQueryClientRestore({ ...saving, maxAge: Infinity }).catch(() => undefined)
  stopSaving = persistQueryClientSubscribe({ ...saving, dehydrateOptions })
}

export const wipeCache = async () => {
  queryClient.clear()
  stopSaving?.()
  stopSaving = undefined
  await persister.removeClient()
}
