import { api, pathTo } from '@rental/contract'

export const withPdfPath = <Listed extends { number: number }>(bookingId: string, listed: Listed) => ({
  ...listed,
  pdfPath: pathTo(api.invoicePdf, { id: bookingId, number: String(listed.number) }),
})
