import type { LiveCar } from '@rental/contract'
import { FLEET_GROUPS, fleetGroupOf, MINUTE_MS } from '@rental/rules'
import { useState } from 'react'
import Button from '@/components/Button'
import Choices from '@/components/Choices'
import Notice from '@/components/Notice'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { useFleet } from '@/queries/fleet'
import { matchesSearch } from '@/utils/matchesSearch'
import FilterBar from '../shell/FilterBar'
import Table, { type Column } from '../shell/Table'
import { describeAge, describeFuel, describeOdometer, describePlace } from './carFigures'
import FleetMap from './FleetMap'
import { noCars } from './noCars'
import SheetButton from './SheetButton'
import StatePill from './StatePill'

const GROUPS = ['all', ...FLEET_GROUPS] as const

const inGroup = (cars: LiveCar[], group: (typeof GROUPS)[number]) =>
  cars.filter(({ state }) => group === 'all' || fleetGroupOf(state) === group)

const Fleet = ({ navigation, route }: ScreenProps<'Fleet'>) => {
  const fleet = useFleet()
  const now = useNow(MINUTE_MS)
  const [typed, setTyped] = useState('')
  const [picked, setPicked] = useState<string[]>()
  const group = route.params?.group ?? 'all'

  if (!fleet.data) {
    return (
      <Screen>
        <QueryState query={fleet} />
      </Screen>
    )
  }
  const stations = new Map(fleet.data.stations.map((station) => [station.id, station]))
  const stationName = ({ stationId }: LiveCar) => stations.get(stationId)?.name ?? ''
  const found = fleet.data.cars.filter((car) => matchesSearch(`${car.plate} ${car.model} ${stationName(car)}`, typed))
  const cars = inGroup(found, group)
  const open = ({ id }: LiveCar) => navigation.navigate('Car', { carId: id })

  const columns: Column<LiveCar>[] = [
    { title: t('office.columns.car'), share: 5, cell: ({ plate, model }) => `${plate} · ${model}` },
    { title: t('office.fleet.state'), share: 3, cell: ({ state }) => <StatePill state={state} /> },
    { title: t('office.columns.station'), share: 4, cell: stationName },
    { title: t('office.fleet.position'), share: 4, cell: (car) => describePlace(car, stations.get(car.stationId)) },
    { title: t('office.fleet.positionAge'), share: 3, cell: ({ positionAt }) => describeAge(positionAt, now) },
    { title: t('rental.readings.fuel'), numeric: true, cell: describeFuel },
    { title: t('rental.readings.odometer'), share: 2.5, numeric: true, cell: describeOdometer },
  ]

  return (
    <Screen wide onRefresh={fleet.refetch}>
      <FilterBar
        search={{ value: typed, onChange: setTyped, hint: t('office.fleet.searchHint') }}
        choices={
          <Choices
            label={t('office.fleet.show')}
            options={GROUPS.map((value) => ({
              value,
              label: t(`office.fleet.groups.${value}`, { cars: inGroup(found, value).length }),
            }))}
            value={group}
            onChange={(chosen) => navigation.setParams({ group: chosen === 'all' ? undefined : chosen })}
          />
        }
      >
        <SheetButton />
        <Button
          small
          variant="secondary"
          icon="add"
          label={t('office.resources.cars.add')}
          onPress={() => navigation.navigate('AdminForm', { resource: 'cars' })}
        />
      </FilterBar>
      {fleet.data.cars.length > 0 && (
        <FleetMap cars={cars} filter={`${group} ${typed}`} onOpen={open} onPickCars={setPicked} />
      )}
      <Notice
        message={picked && t('office.fleet.atPin')}
        action={{ label: t('office.fleet.showAll'), onPress: () => setPicked(undefined) }}
      />
      <Table
        label={t('office.fleet.title')}
        items={cars.filter(({ id }) => picked?.includes(id) ?? true)}
        columns={columns}
        filter={[group, typed, picked]}
        onOpen={open}
        empty={noCars(fleet.data.cars)}
      />
    </Screen>
  )
}

export default Fleet
