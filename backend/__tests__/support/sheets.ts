import { zipSync } from 'fflate'

const BOUNDARY = 'sheet-of-cars'

/** The body and headers that upload `content` as the field `file`. */
export const asUpload = (content) => ({
  body: Buffer.concat(
    [
      `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="cars"\r\n\r\n`,
      content,
      `\r\n--${BOUNDARY}--\r\n`,
    ].map((part) => Buffer.from(part)),
  ),
  headers: { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
})

const cellXml = (cell, address) => {
  if (cell instanceof Date) {
    return `<c r="${address}" s="1"><v>${(cell.getTime() - Date.parse('1899-12-30')) / 86_400_000}</v></c>`
  }
  return typeof cell === 'number'
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`
}

export const rowsXml = (rows) =>
  rows
    .map((cells, index) => {
      const row = index + 1
      return `<row r="${row}">${cells.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + row)).join('')}</row>`
    })
    .join('')

const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'

/** An xlsx file with a sheet for each text of rows. */
export const workbookOf = (...sheets) => {
  const each = (write) => sheets.map((_rows, index) => write(index + 1)).join('')
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATION}"><sheets>${each((at) => `<sheet name="S${at}" sheetId="${at}" r:id="r${at}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="s" Type="${RELATION}/styles" Target="styles.xml"/>${each((at) => `<Relationship Id="r${at}" Type="${RELATION}/worksheet" Target="worksheets/sheet${at}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      sheets.map((rows, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
      ]),
    ),
  }
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, Buffer.from(xml)]))))
}
