import { SHEET_COLUMNS, type SheetColumn } from '@rental/contract'
import { barePlate, PAPERS } from '@rental/rules'
import { t } from '../../lang/i18n'
import {
  getSheetFleet,
  holdForImport,
  releaseTrackers,
  upsertSheetCars,
  type SheetCar,
  type SheetFleet,
} from '../../queries/fleetSheet'
import { newId } from '../../utils/ids'
import type { Transaction } from '../dependencies'
import { cellWriter } from './carExport'
import type { CarRowValues, RowProblem } from './carRows'
import { headingOf, type CarTable } from './carTable'
import { bareWord } from './cells'
import { refuseSheet } from './problems'

const CHANGES_SHOWN = 500

const OPTIONAL: SheetColumn[] = ['keyHint', 'inMaintenance', ...PAPERS]

interface PlannedCar {
  row: number
  before: SheetCar | undefined
  after: SheetCar
}

const stationFinder = ({ stations }: SheetFleet) => {
  const byName = new Map<string, string[]>()
  for (const { id, name } of stations) {
    byName.set(bareWord(name), [...(byName.get(bareWord(name)) ?? []), id])
  }
  const ids = new Set(stations.map(({ id }) => id))
  return (text: string) => (ids.has(text) ? [text] : (byName.get(bareWord(text)) ?? []))
}

/** Judged by the fleet as the file leaves it, so a tracker may move from one of its cars to another. */
const trackerProblems = (planned: PlannedCar[], fleet: SheetFleet) => {
  const inFile = new Set(planned.map(({ after }) => after.id))
  const others = [...fleet.cars.filter(({ id }) => !inFile.has(id)), ...fleet.removedButBooked]
  const taken = new Map(others.map(({ deviceId, plate }) => [deviceId, plate]))
  const keepsTracker = ({ before, after }: PlannedCar) => Number(before?.deviceId === after.deviceId)
  return planned
    .toSorted((one, other) => keepsTracker(other) - keepsTracker(one))
    .flatMap(({ row, after }): RowProblem[] => {
      const plate = after.deviceId && taken.get(after.deviceId)
      taken.set(after.deviceId, plate || after.plate)
      return plate ? [{ row, column: 'deviceId', message: t('fleet.cells.deviceTaken', { plate }) }] : []
    })
}

/** What each row makes of its car. Refuses with every problem of the file, if it has any. */
const planImport = ({ headings }: CarTable, rows: CarRowValues[], fleet: SheetFleet) => {
  const stored = new Map(fleet.cars.map((car) => [barePlate(car.plate), car]))
  const findStations = stationFinder(fleet)
  const missing = SHEET_COLUMNS.filter((column) => !headings.has(column) && !OPTIONAL.includes(column))
  const problems = rows.flatMap((read) => read.problems)
  const planned = new Map<string, PlannedCar>()

  for (const { row, values } of rows) {
    const { station, plate, ...fields } = values
    const complain = (column: SheetColumn, message: string) => problems.push({ row, column, message })
    const [stationId, namesake] = station === undefined ? [] : findStations(station)
    if (station !== undefined && (!stationId || namesake)) {
      complain('station', t(namesake ? 'fleet.cells.unclearStation' : 'fleet.cells.unknownStation', { text: station }))
    }
    if (plate === undefined) {
      continue
    }
    const before = stored.get(barePlate(plate))
    const earlier = planned.get(barePlate(plate))
    if (earlier) {
      complain('plate', t('fleet.cells.repeated', { row: earlier.row }))
    } else if (!before && missing[0]) {
      complain(missing[0], t('fleet.cells.missingColumn', { plate, columns: missing.map(headingOf).join(', ') }))
    } else {
      // A new car lacks a field only if its row has a problem, and then the plan is not used.
      const base = before ?? ({ id: newId(), plate, inMaintenance: false } as SheetCar)
      planned.set(barePlate(plate), { row, before, after: { ...base, ...fields, ...(stationId && { stationId }) } })
    }
  }

  problems.push(...trackerProblems([...planned.values()], fleet))
  if (problems.length > 0) {
    const named = problems
      .sort((one, other) => one.row - other.row)
      .map(({ row, column, message }) => ({ row, column: headings.get(column) ?? headingOf(column), message }))
    throw refuseSheet(
      named,
      problems.some(({ unclearDate }) => unclearDate),
    )
  }
  const write = cellWriter(fleet.stations)
  const changedCells = ({ before, after }: PlannedCar) =>
    SHEET_COLUMNS.map((column) => ({
      column: headingOf(column),
      before: before ? write(before, column) : '',
      after: write(after, column),
    })).filter((cell) => cell.before !== cell.after)
  return [...planned.values()]
    .map((car) => ({ ...car, cells: changedCells(car) }))
    .filter(({ cells }) => cells.length > 0)
}

const storedIds = (cars: PlannedCar[]) => cars.flatMap(({ before }) => before?.id ?? [])

/** Only the cars that change are held, so the doors of the others do not wait. The plan is made again once they are. */
const applyImport = async (tx: Transaction, plan: () => Promise<ReturnType<typeof planImport>>) => {
  await holdForImport(tx, storedIds(await plan()))
  const changed = await plan()
  await releaseTrackers(tx, storedIds(changed.filter(({ before, after }) => before?.deviceId !== after.deviceId)))
  await upsertSheetCars(
    tx,
    changed.map(({ after }) => after),
  )
  return changed
}

export const importCars = async (tx: Transaction, table: CarTable, rows: CarRowValues[], preview: boolean) => {
  const plan = async () => planImport(table, rows, await getSheetFleet(tx))
  const changed = await (preview ? plan() : applyImport(tx, plan))
  const updated = storedIds(changed).length
  return {
    created: changed.length - updated,
    updated,
    unchanged: rows.length - changed.length,
    changes: changed
      .slice(0, CHANGES_SHOWN)
      .map(({ row, before, after, cells }) => ({ row, plate: after.plate, created: !before, cells })),
    ignoredColumns: table.ignoredColumns,
  }
}
