export const shareFile = async (name: string, content: string | Uint8Array<ArrayBuffer>, type: string) => {
  const href = URL.createObjectURL(new Blob([content], { type }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  URL.revokeObjectURL(href)
}

/** A download belongs to the browser. */
export const removeSharedFiles = () => {}
