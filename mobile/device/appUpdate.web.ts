// The server serves the web build itself, so it is never too old.
export const APP_VERSION = undefined

export const openStorePage = async () => location.reload()
