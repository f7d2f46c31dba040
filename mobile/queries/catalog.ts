import { api, type Car, type TakenCar } from '@rental/contract'
import { MINUTE_MS } from '@rental/rules'
import { queryOptions, useQuery, type QueryKey } from '@tanstack/react-query'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { serverNow } from '@/services/serverTime'
import { credentials } from '@/services/session'
import { FIRST_CHOICE, timesOf, type TimeChoice } from '@/utils/rentalTimes'
import { fetchAllPages } from './paging'

const ROOT = 'catalog'

export interface StationCars {
  free: Car[]
  taken: TakenCar[]
}

const stationsQuery = queryOptions({
  queryKey: [ROOT, 'stations'],
  queryFn: ({ signal }) => fetchAllPages((query) => call(api.stations, { query, signal })),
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

/** `onPartial` gets the start of the full list, in which taken cars come after all the free ones. */
const fetchCars = async (
  id: string,
  choice: TimeChoice,
  signal: AbortSignal,
  onPartial?: (part: StationCars) => void,
): Promise<StationCars> => {
  const times = timesOf(choice, serverNow())
  const request = (page: object) => ({ params: { id }, query: { ...page, ...times }, signal })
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

const carsQuery = (stationId: string, choice: TimeChoice) => {
  const isFirstChoice = choice.startAt === FIRST_CHOICE.startAt && choice.lengthMs === FIRST_CHOICE.lengthMs
  // Only the default times are saved. Otherwise a list for every time ever tried would pile up on the phone.
  const cacheOptions = isFirstChoice && !isVisitor() ? { meta: { persist: true } } : { gcTime: 30 * MINUTE_MS }
  return queryOptions({
    queryKey: [...carsKey(stationId), choice] as QueryKey,
    queryFn: ({ queryKey, signal }) => {
      // On a refetch, the old list stays until the new one is complete.
      const isFirstRead = !queryClient.getQueryData(queryKey)
      return fetchCars(stationId, choice, signal, (part) => isFirstRead && queryClient.setQueryData(queryKey, part))
    },
    ...cacheOptions,
  })
}

export const useStations = (refetchInterval: number | false = false) => useQuery({ ...stationsQuery, refetchInterval })

/** With `recheck`, even a recent answer is fetched again. */
export const useRentalOptions = (recheck = false) =>
  useQuery({ ...optionsQuery, refetchOnMount: recheck ? 'always' : true })

/** While another time loads, the last list stays, marked by `isPlaceholderData`. */
export const useStationCars = (stationId: string, choice: TimeChoice, enabled: boolean) =>
  useQuery({ ...carsQuery(stationId, choice), enabled, placeholderData: (previous) => previous })

const findCar = (cars: StationCars | undefined, carId: string) =>
  [...(cars?.free ?? []), ...(cars?.taken ?? [])].find(({ id }) => id === carId)

const lastListedQuery = (stationId: string, carId: string) =>
  queryOptions({
    queryKey: [...carsKey(stationId), { carId }] as QueryKey,
    queryFn: ({ signal }) => fetchCars(stationId, FIRST_CHOICE, signal),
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
    ...(checkFor ? carsQuery(stationId, checkFor) : lastListedQuery(stationId, carId)),
    select: (cars): Car | TakenCar | null => findCar(cars, carId) ?? null,
  })
