export const readSecret = async (key: string) => localStorage.getItem(key)

export const writeSecret = async (key: string, value: string) => localStorage.setItem(key, value)

export const removeSecret = async (key: string) => localStorage.removeItem(key)
