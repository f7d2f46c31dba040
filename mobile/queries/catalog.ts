import { api, type Car, type TakenCar } from '@rental/contract'
import { MINUTE_MS } from '@rental/rules'
import { queryOptions, useQuery, type QueryKey } from '@tanstack/react-query'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { serverNow } from '@/services/serverTime'
import { credentials } from '@/services/session'
import { FIRST_CHOICE, timesOf, TWO_HOURS_MS, type TimeChoice } from '@/utils/rentalTimes'
import { fetchAllPages } from './paging'

const ROOT = 'catalog'

export interface StationCars {
  free: Car[]
  taken: TakenCar[]
}

/** `changing` is a booking whose own slot does not count as taken. */
export interface CarSearch {
  stationId: string
  choice: TimeChoice
  changing?: string
}

const stationsQuery = queryOptions({
  queryKey: [ROOT, 'stations'],
  queryFn: ({ signal }) => fetchAllPages((page) => call(api.stations, { query: { ...page, from: 'soonest' }, signal })),
  meta: { persist: true },
})

const optionsQuery = queryOptions({
  queryKey: [ROOT, 'options'],
  queryFn: async ({ signal }) => {
    const [plans, extras] = await Promise.all([
      fetchAllPages((query) => call(api.protectionPlans, { query, signal })),
      fetchAllPages((query) => call(api.extras, { query, signal })),
    ])
    return { plans: plans.sort((one, other) => one.pricePerDay - other.pricePerDay), extras }
  },
  staleTime: MINUTE_MS,
  meta: { persist: true },
})

const isVisitor = () => credentials.get() === null

// The server answers a visitor with less than a renter, so their lists are kept apart.
const carsKey = (stationId: string) => [ROOT, isVisitor() ? 'visitorCars' : 'cars', stationId]

const searchQuery = ({ choice, changing }: CarSearch) => ({ ...timesOf(choice, serverNow()), changing })

/** `onPartial` gets the start of the full list, in which taken cars come after all the free ones. */
const fetchCars = async (
  search: CarSearch,
  signal: AbortSignal,
  onPartial?: (part: StationCars) => void,
): Promise<StationCars> => {
  const query = searchQuery(search)
  const request = (page: object) => ({ params: { id: search.stationId }, query: { ...page, ...query }, signal })
  const allFree = fetchAllPages(
    (page) => call(api.freeCars, request(page)),
    (free) => onPartial?.({ free, taken: [] }),
  )
  const allTaken = fetchAllPages(
    (page) => call(api.takenCars, request(page)),
    async (taken) => onPartial?.({ free: await allFree, taken }),
  )
  const [free, taken] = await Promise.all([allFree, allTaken])
  return { free, taken }
}

const carsQuery = (search: CarSearch) => {
  const { stationId, choice, changing } = search
  const isSoon = choice.startAt === null && choice.lengthMs <= TWO_HOURS_MS && !changing
  // Only the first choices are saved. Otherwise a list for every time ever tried would pile up on the phone.
  const cacheOptions = isSoon && !isVisitor() ? { meta: { persist: true } } : { gcTime: 30 * MINUTE_MS }
  return queryOptions({
    queryKey: [...carsKey(stationId), { ...choice, changing }] as QueryKey,
    queryFn: ({ queryKey, signal }) => {
      // On a refetch, the old list stays until the new one is complete.
      const isFirstRead = !queryClient.getQueryData(queryKey)
      return fetchCars(search, signal, (part) => isFirstRead && queryClient.setQueryData(queryKey, part))
    },
    ...cacheOptions,
  })
}

export const useStations = (refetchInterval: number | false = false) => useQuery({ ...stationsQuery, refetchInterval })

/** With `recheck`, even a recent answer is fetched again. */
export const useRentalOptions = (recheck = false) =>
  useQuery({ ...optionsQuery, refetchOnMount: recheck ? 'always' : true })

/** While another time loads, the last list stays, marked by `isPlaceholderData`. It says nothing of what is free. */
export const useStationCars = (search: CarSearch, enabled: boolean) =>
  useQuery({ ...carsQuery(search), enabled, placeholderData: (previous) => previous })

export const useNearbyStations = (search: CarSearch, enabled: boolean) =>
  useQuery({
    queryKey: [ROOT, 'nearby', search],
    queryFn: async ({ signal }) =>
      (await call(api.nearbyStations, { params: { id: search.stationId }, query: searchQuery(search), signal })).items,
    enabled,
    gcTime: 0,
  })

const findCar = (cars: StationCars | undefined, carId: string) =>
  [...(cars?.free ?? []), ...(cars?.taken ?? [])].find(({ id }) => id === carId)

const lastListedQuery = (stationId: string, carId: string) =>
  queryOptions({
    queryKey: [...carsKey(stationId), { carId }] as QueryKey,
    queryFn: ({ signal }) => fetchCars({ stationId, choice: FIRST_CHOICE }, signal),
    initialData: () =>
      queryClient
        .getQueryCache()
        .findAll({ queryKey: carsKey(stationId) })
        .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
        .map(({ state }) => state.data as StationCars | undefined)
        .find((cars) => findCar(cars, carId)),
    staleTime: Infinity,
    gcTime: 0,
  })

/**
 * The car as the Station screen last showed it, with no round trip, or else as the server lists it for `checkFor`. Null
 * once it is off the station's lists.
 */
export const useCar = (stationId: string, carId: string, checkFor?: TimeChoice) =>
  useQuery({
    ...(checkFor ? carsQuery({ stationId, choice: checkFor }) : lastListedQuery(stationId, carId)),
    select: (cars): Car | TakenCar | null => findCar(cars, carId) ?? null,
  })
