// Welcome needs these, so the web build asks the browser and downloads no library.
export const languageTag = navigator.language

export const digitGroupingSeparator = (1_000_000).toLocaleString(languageTag).match(/\P{N}/u)?.[0]
