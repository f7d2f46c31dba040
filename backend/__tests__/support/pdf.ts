import { extractText } from 'unpdf'

/** As another program reads it: PDF.js, the reader in Firefox. */
export const readPdf = async (bytes) => {
  const { totalPages, text } = await extractText(new Uint8Array(bytes), { mergePages: true })
  return { pages: totalPages, text: text.replace(/\s+/g, ' ') }
}
