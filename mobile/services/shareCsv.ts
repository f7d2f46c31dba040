import { shareFile } from '@/device/shareFile'

// Excel reads the file as UTF-8 only with this mark, and the HTTP client drops the server's.
const BYTE_ORDER_MARK = '\uFEFF'

export const shareCsv = (name: string, text: string) => shareFile(`${name}.csv`, BYTE_ORDER_MARK + text, 'text/csv')
