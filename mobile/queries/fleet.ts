import { api, type CarBlock, type CarFile, type DateOrder, type OnWire } from '@rental/contract'
import { addMs, COMMAND_MS, MINUTE_MS, SECOND_MS, type CalendarDate, type LockAction } from '@rental/rules'
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query'
import type { PickedFile } from '@/device/pickFile'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { serverNow } from '@/services/serverTime'
import { write } from '@/services/writes'
import { refreshOffice } from './office'

export type NamedCar = Pick<CarFile, 'id' | 'plate'>

const LIVE_MS = 30 * SECOND_MS

export const useFleet = () =>
  useQuery({ queryKey: ['office', 'fleet'], queryFn: () => call(api.fleet), refetchInterval: LIVE_MS })

export const carFileQuery = (id: string) =>
  queryOptions({
    queryKey: ['office', 'car', id],
    queryFn: () => call(api.carFile, { params: { id } }),
    refetchInterval: ({ state }) => (state.data?.commands[0]?.state === 'sent' ? SECOND_MS : LIVE_MS),
  })

export const useCarFile = (id: string) => useQuery(carFileQuery(id))

/** A week from that date, or from the server's today. */
export const useCalendar = (from: CalendarDate | undefined) =>
  useQuery({
    queryKey: ['office', 'calendar', from],
    queryFn: () => call(api.calendar, { query: { from } }),
    placeholderData: keepPreviousData,
    refetchInterval: MINUTE_MS,
  })

/** After a refusal too, which often means that someone else has changed the car. */
const thenRefresh = <Result>(change: Promise<Result>) => change.finally(() => void refreshOffice())

export const commandCar = ({ id, plate }: NamedCar, action: LockAction, reason: string) => {
  const body = { action, reason, validUntil: addMs(serverNow(), COMMAND_MS).toISOString() }
  return thenRefresh(
    write(api.carCommand, { params: { id }, body, name: t(`office.car.command.${action}`, { plate }) }),
  )
}

export const addBlock = ({ id, plate }: NamedCar, body: OnWire<typeof api.addBlock, 'body'>) =>
  thenRefresh(write(api.addBlock, { params: { id }, body, name: t('office.blocks.addTitle', { plate }) }))

export const removeBlock = ({ id: blockId, carId: id, reason }: CarBlock) =>
  thenRefresh(write(api.removeBlock, { params: { id, blockId }, name: t('office.blocks.remove', { reason }) }))

export const fetchCarsCsv = () => call(api.exportCars)

export interface ChosenSheet {
  file: PickedFile
  dateOrder?: DateOrder
}

const sheetRequest = ({ file, dateOrder }: ChosenSheet, preview: 'true' | 'false') => {
  const form = new FormData()
  form.append('file', file.part)
  // `write` tells one request from another by its JSON.
  const body = Object.assign(form, { toJSON: () => [file.uri, dateOrder] })
  return { body, query: { preview, dateOrder }, timeoutMs: 5 * MINUTE_MS }
}

export const previewImport = (sheet: ChosenSheet) => call(api.importCars, sheetRequest(sheet, 'true'))

export const importSheet = (sheet: ChosenSheet) => {
  const name = t('office.sheet.importNamed', { name: sheet.file.name })
  return thenRefresh(write(api.importCars, { ...sheetRequest(sheet, 'false'), name })).finally(
    () => void queryClient.invalidateQueries({ queryKey: ['admin', 'cars'] }),
  )
}
