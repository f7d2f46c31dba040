import { tsImport } from 'tsx/esm/api'

export default async () => {
  const { makeTemplate } = await tsImport('./databases.ts', import.meta.url)
  await makeTemplate()
}
