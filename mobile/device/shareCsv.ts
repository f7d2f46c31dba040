import { shareFile } from './shareFile'

export const shareCsv = (name: string, text: string) => shareFile(name, text, 'text/csv')
