import { EXTRA_KINDS, FUELS, TRANSMISSIONS } from '@rental/contract'
import { formatDate, formatMoney, PAPERS } from '@rental/rules'
import type { IconName } from '@/components/Icon'
import type { ResourceName } from '@/config/routes/office'
import type { Tone } from '@/config/theme'
import { t } from '@/lang/i18n'
import type { AdminRecord } from '@/queries/admin'
import type { Field } from './fields'

interface Resource<Item> {
  icon: IconName
  fields: Field[]
  summary(record: Item): { title: string; detail: string; pill?: false | { label: string; tone: Tone } }
  /** The record as its form shows it, where that differs. */
  editable?(record: Item): object
}

const activeField: Field = { name: 'active', kind: 'yesNo', initial: 'true' }

const hiddenPill = (active: boolean) => !active && ({ label: t('office.list.hidden'), tone: 'neutral' } as const)

const RESOURCES: { [Name in ResourceName]: Resource<AdminRecord<Name>> } = {
  stations: {
    icon: 'place',
    summary: ({ name, address, active }) => ({ title: name, detail: address, pill: hiddenPill(active) }),
    fields: [
      { name: 'name', kind: 'text', listed: 2 },
      { name: 'address', kind: 'text', listed: 3 },
      { name: 'bayNote', kind: 'paragraph', optional: true, hint: t('office.form.bayNoteHint') },
      activeField,
      { name: 'lat', kind: 'degrees', startsColumn: true, hint: t('office.form.latHint') },
      { name: 'lng', kind: 'degrees', hint: t('office.form.lngHint') },
      { name: 'returnRadiusM', kind: 'whole', initial: '100', listed: 1.5 },
    ],
  },
  cars: {
    icon: 'directions-car',
    summary: ({ plate, model, hourlyRate, dailyRate, status }) => ({
      title: `${plate} · ${model}`,
      detail: t('office.list.carDetail', { hourly: formatMoney(hourlyRate), daily: formatMoney(dailyRate) }),
      pill: status !== 'available' && {
        label: t(`office.list.${status}`),
        tone: status === 'maintenance' ? 'warning' : 'info',
      },
    }),
    editable: (car) => ({ ...car, status: car.status === 'maintenance' ? car.status : 'available' }),
    fields: [
      { name: 'photoKey', kind: 'photo', optional: true },
      { name: 'plate', kind: 'text', listed: 1 },
      { name: 'model', kind: 'text', listed: 2 },
      { name: 'stationId', kind: 'station' },
      {
        name: 'status',
        kind: 'choice',
        initial: 'available',
        options: [
          { value: 'available', label: t('office.form.inService') },
          { value: 'maintenance', label: t('office.list.maintenance') },
        ],
      },
      { name: 'seats', kind: 'whole', initial: '5', listed: 0.5 },
      {
        name: 'transmission',
        kind: 'choice',
        initial: 'auto',
        options: TRANSMISSIONS.map((value) => ({ value, label: t(`common.transmission.${value}`) })),
      },
      {
        name: 'fuel',
        kind: 'choice',
        initial: 'petrol',
        options: FUELS.map((value) => ({ value, label: t(`common.fuel.${value}`) })),
      },
      { name: 'hourlyRate', kind: 'price', listed: 1, startsColumn: true },
      { name: 'dailyRate', kind: 'price', listed: 1 },
      { name: 'kmPerDayIncluded', kind: 'whole', listed: 1.4 },
      { name: 'extraKmRate', kind: 'price', listed: 1.4 },
      { name: 'deviceId', kind: 'text' },
      { name: 'keyHint', kind: 'text', optional: true, hint: t('office.form.keyHintHint') },
      ...PAPERS.map((name): Field => ({ name, kind: 'date', optional: true, hint: t('office.form.expiryHint') })),
    ],
  },
  protectionPlans: {
    icon: 'shield',
    summary: ({ name, pricePerDay, deductible, active }) => ({
      title: name,
      detail: t('office.list.planDetail', { price: formatMoney(pricePerDay), deductible: formatMoney(deductible) }),
      pill: hiddenPill(active),
    }),
    editable: (plan) => ({ ...plan, deposit: plan.depositFollowsDeductible ? null : plan.deposit }),
    fields: [
      { name: 'name', kind: 'text', listed: 2 },
      { name: 'pricePerDay', kind: 'price', listed: 1 },
      { name: 'deductible', kind: 'whole', listed: 1 },
      { name: 'deposit', kind: 'whole', optional: true, hint: t('office.form.depositHint') },
      activeField,
    ],
  },
  extras: {
    icon: 'child-friendly',
    summary: ({ label, unitPrice, perDay, maxQty }) => ({
      title: label,
      detail: t(perDay ? 'office.list.dailyExtra' : 'office.list.onceExtra', {
        price: formatMoney(unitPrice),
        max: maxQty,
      }),
    }),
    fields: [
      {
        name: 'kind',
        kind: 'choice',
        initial: 'baby_seat',
        options: EXTRA_KINDS.map((value) => ({ value, label: t(`office.form.${value}`) })),
      },
      { name: 'label', kind: 'text', listed: 2 },
      { name: 'kmPerUnit', kind: 'whole', shownWhen: ({ kind }) => kind === 'km_pack' },
      { name: 'unitPrice', kind: 'price', listed: 1 },
      { name: 'perDay', kind: 'yesNo', initial: 'false', listed: 1 },
      { name: 'maxQty', kind: 'whole', initial: '2', listed: 1 },
    ],
  },
  holidays: {
    icon: 'event',
    summary: ({ name, date }) => ({ title: name, detail: formatDate(date) }),
    fields: [
      { name: 'name', kind: 'text', listed: 2 },
      { name: 'date', kind: 'date', listed: 3 },
    ],
  },
}

export const RESOURCE_NAMES = Object.keys(RESOURCES) as ResourceName[]

export const getResource = (name: ResourceName): Resource<AdminRecord> => RESOURCES[name]
