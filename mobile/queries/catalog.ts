import { api, type Car, type TakenCar } from '@rental/contract'
import { MINUTE_MS } from '@rental/rules'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { serverNow } from '@/services/serverTime'
import { FIRST_CHOICE, timesOf, type TimeChoice } from '@/utils/rentalTimes'
import { allPages } from './paging'

const ROOT = 'catalog'

export interface StationCars {
  free: Car[]
  taken: TakenCar[]
}

const stationsQuery = queryOptions({
  queryKey: [ROOT, 'stations'],
  queryFn: ({ signal }) => allPages((query) => call(api.stations, { query, signal })),
  meta: { persist: true },
})

const optionsQuery = queryOptions({
  queryKey: [ROOT, 'options'],
  queryFn: async ({ signal }) => {
    const [plans, extras] = await Promise.all([
      allPages((query) => call(api.protectionPlans, { query, signal })),
      allPages((query) => call(api.extras, { query, signal })),
    ])
    return { plans: plans.sort((one, other) => one.pricePerDay - other.pricePerDay), extras }
  },
  staleTime: MINUTE_MS,
  meta: { persist: true },
})

const carsKey = (stationId: string) => [ROOT, 'cars', stationId]

const carsQuery = (stationId: string, choice: TimeChoice) => {
  const isFirstChoice = choice.startAt === FIRST_CHOICE.startAt && choice.lengthMs === FIRST_CHOICE.lengthMs
  return queryOptions({
    queryKey: [...carsKey(stationId), choice],
    queryFn: async ({ signal }): Promise<StationCars> => {
      const params = { id: stationId }
      const times = timesOf(choice, serverNow())
      const [free, taken] = await Promise.all([
        allPages((page) => call(api.freeCars, { params, query: { ...page, ...times }, signal })),
        allPages((page) => call(api.takenCars, { params, query: { ...page, ...times }, signal })),
      ])
      return { free, taken }
    },
    // Every time ever tried would otherwise pile up on the phone.
    ...isFirstChoice ? { meta: { persist: true } } : { gcTime: 30 * MINUTE_MS },
  })
}

export const useStations = (refetchInterval: number | false = false) => useQuery({ ...stationsQuery, refetchInterval })

export const useRentalOptions = () => useQuery(optionsQuery)

/** While another time loads, the last list stays, marked by `isPlaceholderData`. */
export const useStationCars = (stationId: string, choice: TimeChoice, enabled: boolean) =>
  useQuery({ ...carsQuery(stationId, choice), enabled, placeholderData: (previous) => previous })

const findCar = (cars: StationCars | undefined, carId: string) => [...cars?.free ?? [], ...cars?.taken ?? []].find(({ id }) => id === carId)

/** The car as the Station screen last showed it, with no round trip. Null once it is off the station's lists. */
export const useCar = (stationId: string, carId: string) => useQuery({
  ...carsQuery(stationId, FIRST_CHOICE),
  queryKey: [...carsKey(stationId), carId],
  initialData: () => queryClient.getQueryCache().findAll({ queryKey: carsKey(stationId) })
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .map(({ state }) => state.data as StationCars | undefined)
    .find((cars) => findCar(cars, carId)),
  select: (cars): Car | null => findCar(cars, carId) ?? null,
  staleTime: Infinity,
  gcTime: 0,
  meta: {},
})
