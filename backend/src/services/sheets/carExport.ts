import { SHEET_COLUMNS, type SheetColumn } from '@rental/contract'
import { stringify } from 'csv-stringify/sync'
import { t } from '../../lang/i18n'
import type { SheetCar, SheetFleet } from '../../queries/fleetSheet'
import { headingOf } from './carTable'
import { bareWord, keepAsText } from './cells'

const FREE_TEXT: SheetColumn[] = ['plate', 'model', 'station', 'deviceId', 'keyHint']

/** Gives the text of a car's cell. A station whose name another has too is written as its id. */
export const cellWriter = (stations: SheetFleet['stations']) => {
  const bareNames = stations.map(({ name }) => bareWord(name))
  const isShared = (name: string) => bareNames.indexOf(bareWord(name)) !== bareNames.lastIndexOf(bareWord(name))
  const names = new Map(stations.map(({ id, name }) => [id, isShared(name) ? id : name]))
  return (car: SheetCar, column: SheetColumn) => {
    if (column === 'inMaintenance') {
      return t(car.inMaintenance ? 'fleet.cells.yes' : 'fleet.cells.no')
    }
    return String((column === 'station' ? names.get(car.stationId) : car[column]) ?? '')
  }
}

export const fleetCsv = ({ cars, stations }: SheetFleet) => {
  const write = cellWriter(stations)
  const rows = cars.map((car) =>
    SHEET_COLUMNS.map((column) => (FREE_TEXT.includes(column) ? keepAsText(write(car, column)) : write(car, column))),
  )
  // The byte order mark tells spreadsheets that the text is in UTF-8.
  return stringify([SHEET_COLUMNS.map(headingOf), ...rows], {
    bom: true,
    quoted_match: /[;\t\r\n]/,
    record_delimiter: 'windows',
  })
}
