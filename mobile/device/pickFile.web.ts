import type { pickFile as onPhone } from './pickFile'

export const PICKS_PHOTOS = true

export const pickFile: typeof onPhone = async (extensions) => {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: extensions.join(),
    hidden: true,
  })
  // Safari tells nothing to an input that is not in the page.
  document.body.append(input)
  await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click())
  input.remove()
  const file = input.files?.[0]
  if (!file) {
    return null
  }
  // A copy, as a browser refuses to send a file that has been saved again since it was chosen.
  const part = new Blob([await file.arrayBuffer()], { type: file.type })
  return { name: file.name, size: file.size, uri: URL.createObjectURL(part), part }
}
