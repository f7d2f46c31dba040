import type { api } from '@rental/contract'
import { getSheetFleet } from '../queries/fleetSheet'
import { fleetCsv } from '../services/sheets/carExport'
import { importCars } from '../services/sheets/carImport'
import { readCarRows } from '../services/sheets/carRows'
import { readCarTable } from '../services/sheets/carTable'
import { documentWork } from '../utils/heavyWork'
import { FileReply } from '../utils/replies'
import type { Controller } from './controller'

export const exportCsv: Controller<typeof api.exportCars> = async (deps) =>
  new FileReply(fleetCsv(await getSheetFleet(deps)), { 'Content-Disposition': 'attachment; filename="cars.csv"' })

export const importFile: Controller<typeof api.importCars> = async (deps, _caller, { file, query }) => {
  const { table, rows } = await documentWork(async () => {
    const found = await readCarTable(file)
    return { table: found, rows: await readCarRows(found, query.dateOrder) }
  }, deps)
  return deps.transaction((tx) => importCars(tx, table, rows, query.preview === 'true'))
}
