import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export const shareCsv = async (name: string, text: string) => {
  const file = new File(Paths.cache, name)
  file.write(text)
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' })
}
