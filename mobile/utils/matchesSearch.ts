const plain = (text: string) => text.toLowerCase().replace(/[\s-]/g, '')

/** True when every typed word is in the text, whatever its case and spacing: `pad4172` finds `PAD 4172`. */
export const matchesSearch = (text: string, typed: string) =>
  typed.split(/\s+/).every((word) => plain(text).includes(plain(word)))
