import { formatMoney, formatNumber, lessCredits } from '@rental/rules'
import { buffer } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'
import PdfDocument from 'pdfkit'
import { t } from '../../lang/i18n'
import type { InvoiceRow } from '../../models/invoices'
import { listInvoicesOfSale } from '../../queries/invoices'
import { documentWork } from '../../utils/heavyWork'
import type { Waiter } from '../../utils/lanes'
import type { Context } from '../dependencies'
import { createTypesetter, type Box, type Style } from './typesetting'
import { bearsVat, invoiceWords, partyLines } from './wording'

// In points, on US Letter.
const MARGIN = 56
const WIDTH = 500
const BOTTOM = 792 - MARGIN

const box = (from: number, to: number, alignRight = false): Box => ({ x: MARGIN + from, width: to - from, alignRight })

const WHOLE = box(0, WIDTH)
const LEFT = box(0, 230)
const RIGHT = box(250, WIDTH)
const ITEM = box(0, 310)
const QUANTITY = box(320, 380, true)
const AMOUNT = box(390, WIDTH, true)
const TOTAL_LABEL = box(100, 380, true)

const BODY: Style = { size: 10, color: '#212121' }
const STRONG: Style = { ...BODY, size: 12, bold: true }
const SOFT: Style = { size: 8.5, color: '#676767' }
const TITLE: Style = { size: 22, color: '#b84a08', bold: true }
const HAIRLINE = '#d9d8d9'

type Cell = [Box, ...[string, Style][]]

/** Cells side by side, a gap in points, or a line across the page. */
type Row = Cell[] | number | 'rule'

const headed = (where: Box, heading: string, lines: string[]): Cell => [
  where,
  [heading, SOFT],
  ...lines.map((line): [string, Style] => [line, BODY]),
]

const tableRow = (item: string, qty: string, amount: string, style: Style): Row => [
  [ITEM, [item, style]],
  [QUANTITY, [qty, style]],
  [AMOUNT, [amount, style]],
]

const totalRow = (label: string, amount: number, style: Style): Row => [
  [TOTAL_LABEL, [label, style]],
  [AMOUNT, [formatMoney(amount), style]],
]

const paragraph = (text: string, style: Style): Row => [[WHOLE, [text, style]]]

/** `sale` is the note's invoice, with all of its credit notes. */
const creditRows = (note: InvoiceRow, sale: InvoiceRow[]) => {
  const earlier = sale.filter(({ number }) => number < note.number)
  const { total } = lessCredits(earlier)
  const amounts = { before: formatMoney(total), after: formatMoney(total - note.total) }
  return earlier
    .filter(({ number }) => number === note.credits)
    .map((invoice) =>
      t('invoices.pdf.lowers', { number: invoice.number, date: invoiceWords(invoice).date, ...amounts }),
    )
    .flatMap((text) => [paragraph(text, BODY), 10])
}

const rowsOf = (invoice: InvoiceRow, sale: InvoiceRow[]): Row[] => {
  const { title, date, buyer, car, start, end, vat } = invoiceWords(invoice)
  const number = t('invoices.pdf.number', { number: invoice.number })
  return [
    [
      [ITEM, [title, TITLE]],
      [box(320, WIDTH, true), [number, STRONG], [t('invoices.pdf.date', { date }), BODY]],
    ],
    'rule',
    14,
    [
      headed(LEFT, t('invoices.pdf.from'), partyLines(invoice.operator)),
      headed(RIGHT, t('invoices.pdf.to'), buyer.length > 0 ? buyer : [t('invoices.pdf.noName')]),
    ],
    16,
    [
      headed(LEFT, t('payments.fields.car'), [car]),
      headed(RIGHT, t('invoices.pdf.dates'), [t('invoices.pdf.period', { start, end })]),
    ],
    28,
    tableRow(t('invoices.pdf.item'), t('invoices.pdf.qty'), t('invoices.pdf.amount'), SOFT),
    'rule',
    ...invoice.lines.flatMap(({ label, qty, amount }) => [
      tableRow(
        bearsVat(invoice) ? label : t('invoices.pdf.untaxed', { label }),
        formatNumber(qty),
        formatMoney(amount),
        BODY,
      ),
      3,
    ]),
    ...(invoice.lines.length === 0 ? [paragraph(t('invoices.pdf.nothing'), BODY)] : []),
    'rule',
    totalRow(t('payments.fields.subtotal'), invoice.subtotal, BODY),
    3,
    totalRow(vat, invoice.tax, BODY),
    5,
    totalRow(t(`invoices.totals.${invoice.kind}`), invoice.total, STRONG),
    28,
    ...creditRows(invoice, sale),
    paragraph(t('invoices.pdf.currency'), SOFT),
    paragraph(t('invoices.pdf.booking', { id: invoice.bookingId }), SOFT),
  ]
}

const draw = async (invoice: InvoiceRow, sale: InvoiceRow[]) => {
  // Dated as the invoice is, so that every copy has the same bytes. With no font named, PDFKit loads none of its own.
  const info = { Title: invoiceWords(invoice).name, Author: invoice.operator.name, CreationDate: invoice.issuedAt }
  const pdf = new PdfDocument({ size: 'LETTER', font: '', lang: 'en', info })
  const typesetter = createTypesetter(pdf)
  let y = MARGIN

  const drawCells = async (cells: Cell[]) => {
    let columns = cells.map(([where, ...texts]) =>
      texts.flatMap(([text, style]) => typesetter.linesOf(text, where, style)),
    )
    while (columns.length > 0) {
      const top = y
      for (const lines of columns) {
        for (let at = top; lines[0] && at + lines[0].height <= BOTTOM; lines.shift()) {
          lines[0].drawAt(at)
          at += lines[0].height
          y = Math.max(y, at)
          // This thread also answers unlocks. With no pause, each of their many turns would wait for a line.
          await sleep(1)
        }
      }
      columns = columns.filter((lines) => lines.length > 0)
      if (columns.length > 0) {
        pdf.addPage()
        y = MARGIN
      }
    }
  }

  for (const row of rowsOf(invoice, sale)) {
    if (row === 'rule') {
      pdf.rect(MARGIN, y + 4, WIDTH, 0.75).fill(HAIRLINE)
      y += 12
    } else if (typeof row === 'number') {
      y += row
    } else {
      await drawCells(row)
    }
  }
  const [example] = typesetter.codes
  if (example) {
    await drawCells([[WHOLE, [t('invoices.pdf.codes', { example }), SOFT]]])
  }
  pdf.end()
  return buffer(pdf)
}

/** Drawn from the row each time, so no copy of a name outlives its account. */
export const invoicePdf = async (context: Context & Waiter, invoice: InvoiceRow) => {
  const sale = invoice.credits ? await listInvoicesOfSale(context, invoice.bookingId, invoice.claimId) : []
  return documentWork(() => draw(invoice, sale), context)
}
