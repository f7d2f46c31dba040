export const shareFile = async (name: string, text: string, type: string) => {
  const href = URL.createObjectURL(new Blob([text], { type }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  URL.revokeObjectURL(href)
}

/** A download belongs to the browser. */
export const removeSharedFiles = () => {}
